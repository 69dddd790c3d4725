import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isSchedulable, reminderId } from '@/planning/reminders';

import type { Permission, ReminderScheduler } from './Device';

const CHANNEL = 'reminders';

async function androidPermission(): Promise<Permission> {
  // Android prompts only once a channel exists. Setting it again keeps the user's changes to it.
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';

  // Android 13 and later says "denied" before it has ever asked.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function iosPermission(): Promise<Permission> {
  // The top-level status calls a provisional permission undetermined.
  const { ios } = await Notifications.getPermissionsAsync();
  const { NOT_DETERMINED, DENIED } = Notifications.IosAuthorizationStatus;
  if (!ios || ios.status === NOT_DETERMINED) return 'undetermined';
  return ios.status === DENIED ? 'denied' : 'granted';
}

export function createPhoneReminders(): ReminderScheduler {
  const readPermission = Platform.OS === 'android' ? androidPermission : iosPermission;
  // Reminders are scheduled sixty at a time, and those share one question to the system.
  let reading: Promise<Permission> | undefined;
  const permissionStatus = (): Promise<Permission> =>
    (reading ??= readPermission().finally(() => (reading = undefined)));

  // Without a handler nothing shows while the app is open, and without sound Android shows no banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permissionStatus,

    async requestPermission() {
      const before = await permissionStatus();
      if (before !== 'undetermined') return before;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return (await permissionStatus()) === 'granted' ? 'granted' : 'denied';
    },

    async schedule(planId, stepId, fireAt, text) {
      // The library checks neither of these.
      if ((await permissionStatus()) !== 'granted' || !isSchedulable(fireAt, Date.now())) {
        return null;
      }
      return Notifications.scheduleNotificationAsync({
        identifier: reminderId(planId, stepId, fireAt),
        content: {
          ...text,
          data: { planId },
          sound: true,
          priority: Notifications.AndroidNotificationPriority.HIGH,
          // An iOS Focus holds back anything less.
          interruptionLevel: 'timeSensitive',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    onTap(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        const planId = response?.notification.request.content.data?.planId;
        if (typeof planId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(planId);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      // The tap that started the app came before any listener.
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

// expo-notifications 57 as its source behaves on each platform, for the calls that the app makes.
const { Platform } = require('react-native');

const {
  AndroidImportance,
  AndroidNotificationPriority,
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes,
} = {
  ...require('expo-notifications/build/NotificationChannelManager.types'),
  ...require('expo-notifications/build/NotificationPermissions.types'),
  ...require('expo-notifications/build/Notifications.types'),
};

const isAndroid = Platform.OS === 'android';

const phone = {
  reset() {
    Object.assign(phone, {
      /** 'unasked', 'granted', 'refused' or, on iOS, 'provisional'. */
      permission: 'unasked',
      answer: 'granted',
      permissionReads: 0,
      isFocusOn: false,
      channels: new Map(),
      requests: new Map(),
      alarms: new Set(),
      listeners: new Set(),
      handler: undefined,
      lastResponse: null,
    });
  },

  /** Android drops the alarms, but the library still lists them. */
  forceStop: () => isAndroid && phone.alarms.clear(),

  /** The titles that the user gets as banners by this time. */
  async bannersBy(time, { isAppOpen = false } = {}) {
    const behaviour = isAppOpen ? await phone.handler?.handleNotification() : undefined;
    if (isAppOpen && !(behaviour?.shouldShowBanner && (!isAndroid || behaviour.shouldPlaySound))) {
      return [];
    }
    const breaksThrough = ({ content, trigger }) =>
      isAndroid
        ? phone.channels.get(trigger.channelId)?.importance >= AndroidImportance.HIGH
        : !phone.isFocusOn || content.interruptionLevel === 'timeSensitive';
    return [...phone.requests.values()]
      .filter(
        ({ identifier, trigger }) =>
          phone.alarms.has(identifier) && (!trigger.type || trigger.date <= time),
      )
      .filter(breaksThrough)
      .map(({ content }) => content.title);
  },

  tap(identifier) {
    const response = { notification: { request: phone.requests.get(identifier) } };
    phone.lastResponse = response;
    phone.listeners.forEach((listener) => listener(response));
  },
};

async function getPermissionsAsync() {
  phone.permissionReads++;
  const granted = phone.permission === 'granted';
  const canAskAgain = phone.permission !== 'refused';
  if (isAndroid) return { status: granted ? 'granted' : 'denied', granted, canAskAgain };
  const { NOT_DETERMINED, AUTHORIZED, DENIED, PROVISIONAL } = IosAuthorizationStatus;
  return {
    status: { granted: 'granted', refused: 'denied' }[phone.permission] ?? 'undetermined',
    granted,
    canAskAgain,
    ios: {
      status: {
        unasked: NOT_DETERMINED,
        granted: AUTHORIZED,
        refused: DENIED,
        provisional: PROVISIONAL,
      }[phone.permission],
    },
  };
}

module.exports = {
  phone,
  AndroidImportance,
  AndroidNotificationPriority,
  IosAuthorizationStatus,
  SchedulableTriggerInputTypes,
  getPermissionsAsync,

  async requestPermissionsAsync() {
    if (phone.permission === 'unasked' && (!isAndroid || phone.channels.size > 0)) {
      phone.permission = phone.answer;
    }
    return getPermissionsAsync();
  },

  async setNotificationChannelAsync(id, channel) {
    // An app cannot raise an importance that the user has lowered.
    if (!phone.channels.has(id)) phone.channels.set(id, { ...channel });
    return phone.channels.get(id);
  },

  async scheduleNotificationAsync(request) {
    if (!isAndroid && request.trigger.date <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    if (isAndroid && phone.alarms.size >= 500) {
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    }
    phone.requests.set(request.identifier, request);
    phone.alarms.add(request.identifier);
    if (!isAndroid && phone.requests.size > 64) {
      phone.requests.delete(phone.requests.keys().next().value);
    }
    return request.identifier;
  },

  async cancelScheduledNotificationAsync(identifier) {
    phone.requests.delete(identifier);
    phone.alarms.delete(identifier);
  },

  getAllScheduledNotificationsAsync: async () => [...phone.requests.values()],
  setNotificationHandler: (handler) => (phone.handler = handler),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),

  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};

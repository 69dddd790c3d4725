import type { Clock, Permission, ReminderScheduler } from '@/device/Device';
import { SECOND, toIso } from '@/helpers/zone';
import { isSchedulable, reminderId } from '@/planning/reminders';
import type { ReminderText } from '@/planning/reminderText';
import { cell } from '@/state/cell';

const KEY = 'dev:phone';

interface Pending extends ReminderText {
  planId: string;
  stepId: string | null;
  fireAt: string;
}

export type Shown = ReminderText & { planId?: string };

/** What a phone would remember while the app is closed. */
interface Phone {
  permission: Permission;
  pending: Record<string, Pending>;
}

export interface BrowserReminders extends ReminderScheduler {
  permission(): Permission;
  setPermission(permission: Permission): void;
  /** Soonest first. */
  list(): Pending[];
  shown(): Shown[];
  show(notification: Shown): void;
  dismiss(notification: Shown): void;
  tap(notification: Shown): void;
}

export function createBrowserReminders(clock: Clock): BrowserReminders {
  const refuses = new URLSearchParams(location.search).get('notifications') === 'denied';
  const phone = cell<Phone>({
    permission: 'undetermined',
    pending: {},
    ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
  });
  const tray = cell({ shown: [] as Shown[] });
  let tapListener: ((planId: string) => void) | undefined;

  function update(changes: Partial<Phone>): void {
    const next = { ...phone.get(), ...changes };
    localStorage.setItem(KEY, JSON.stringify(next));
    phone.set(next);
  }

  function remove(id: string): void {
    const pending = { ...phone.get().pending };
    delete pending[id];
    update({ pending });
  }

  const permission = (): Permission => phone.get().permission;
  const show = (notification: Shown): void =>
    tray.set({ shown: [notification, ...tray.get().shown].slice(0, 3) });
  const dismiss = (notification: Shown): void =>
    tray.set({ shown: tray.get().shown.filter((other) => other !== notification) });

  function deliverDue(): void {
    for (const [id, reminder] of Object.entries(phone.get().pending)) {
      if (Date.parse(reminder.fireAt) > clock.now()) continue;
      remove(id);
      if (permission() === 'granted') show(reminder);
    }
  }

  if (refuses && permission() === 'granted') update({ permission: 'denied' });
  // Those that came due while the page was closed have had their moment.
  deliverDue();
  tray.set({ shown: [] });
  setInterval(deliverDue, SECOND / 4);

  return {
    async schedule(planId, stepId, fireAt, text) {
      if (permission() !== 'granted' || !isSchedulable(fireAt, clock.now())) return null;
      const id = reminderId(planId, stepId, fireAt);
      const reminder = { planId, stepId, fireAt: toIso(fireAt), ...text };
      update({ pending: { ...phone.get().pending, [id]: reminder } });
      return id;
    },
    cancel: async (id) => remove(id),
    permissionStatus: async () => permission(),
    async requestPermission() {
      if (permission() === 'undetermined') update({ permission: refuses ? 'denied' : 'granted' });
      return permission();
    },
    pending: async () => Object.keys(phone.get().pending),
    onTap(listener) {
      tapListener = listener;
      return () => (tapListener = undefined);
    },

    permission,
    setPermission: (next) => update({ permission: next }),
    list: () => Object.values(phone.get().pending).sort((a, b) => a.fireAt.localeCompare(b.fireAt)),
    shown: () => tray.get().shown,
    show,
    dismiss,
    tap(notification) {
      dismiss(notification);
      if (notification.planId) tapListener?.(notification.planId);
    },
  };
}

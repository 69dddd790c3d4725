import { observable, observe } from '@legendapp/state';

import type { Device, Permission } from '@/device/Device';
import { SECOND, toIso, type Instant } from '@/helpers/zone';
import { targetOf } from '@/planning/plans';
import type { ScheduledReminder } from '@/planning/records';
import {
  DELIVERY_GRACE,
  allot,
  idOf,
  remindersOf,
  type Allotment,
  type Reminder,
  type Shortfall,
} from '@/planning/reminders';
import { reminderText } from '@/planning/reminderText';

import { cell } from './cell';
import type { Collections } from './collections';
import type { Queries } from './queries';

const RETRY_DELAY = 10 * SECOND;

/** Keeps what is pending on the phone equal to what the plans, preferences and time call for. */
export interface ReminderUpkeep {
  /** Undefined until the phone has first answered. */
  permission(): Permission | undefined;
  lacksPermission(): boolean;
  shortfall(): Shortfall;
  requestPermission(): Promise<void>;
  /** Opens the system settings, or asks: they have no switch for an app that never has. */
  changePermission(): Promise<void>;
  /** Brings the phone into line now, and again after every change that matters. */
  start(): void;
  stop(): void;
}

export function createReminderUpkeep(
  { reminders: records }: Collections,
  read: Queries,
  { reminders: scheduler, clock, openSystemSettings }: Device,
): ReminderUpkeep {
  const permission$ = observable<Permission | undefined>();
  const shortfall = cell<Shortfall>({ waiting: [], failed: [] });
  let stopObserving: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isQueued = false;

  function allotmentAt(now: Instant): Allotment {
    const { current, past } = read.agenda();
    const { deadlineLeadMin } = read.preferences();
    const active = current.filter((plan) => plan.status === 'active');
    // With no lead, the deadline reminder is being delivered just as its plan becomes past.
    const older = past.findIndex((plan) => targetOf(plan) <= now - DELIVERY_GRACE);
    const justEnded = older < 0 ? past : past.slice(0, older);
    const reminders = [...active, ...justEnded].flatMap((plan) =>
      remindersOf(plan, read.steps(`plan:${plan.id}`), deadlineLeadMin),
    );
    return allot(reminders, now);
  }

  async function schedule(reminder: Reminder): Promise<ScheduledReminder[]> {
    const { plan, stepId, fireAt, kind } = reminder;
    const text = reminderText(reminder, read.clockStyle());
    const notificationId = await scheduler.schedule(plan.id, stepId, fireAt, text);
    if (notificationId === null || kind === 'refill') return [];
    return [{ id: idOf(reminder), planId: plan.id, stepId, fireAt: toIso(fireAt), notificationId }];
  }

  async function align(): Promise<void> {
    clearTimeout(retry);
    const failed: Reminder[] = [];

    await scheduler.permissionStatus().then((status) => permission$.set(status), retryLater);
    const pending = (await scheduler.pending().catch(retryLater)) ?? [];
    const { wanted, waiting, justDue } = allotmentAt(clock.now());

    // Cancelling comes first, to make room.
    const kept = new Set([...wanted, ...justDue].map(idOf));
    const unwanted = pending.filter((id) => !kept.has(id));
    await Promise.all(unwanted.map((id) => scheduler.cancel(id).catch(retryLater)));

    // Listed ones too: a force-stop on Android clears the alarms but not the list.
    const scheduled = await Promise.all(
      wanted.map((reminder) =>
        schedule(reminder).catch(() => {
          failed.push(reminder);
          retryLater();
          return [];
        }),
      ),
    );

    const list = scheduled.flat();
    if (JSON.stringify(list) !== JSON.stringify(records.get().list)) records.set({ list });
    shortfall.set({ waiting, failed });
  }

  /** Runs never overlap, and any number of requests during one run make just one more. */
  function requestRun(): void {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      if (stopObserving) await align();
    });
  }

  function retryLater(): undefined {
    clearTimeout(retry);
    retry = setTimeout(requestRun, RETRY_DELAY);
  }

  async function requestPermission(): Promise<void> {
    await scheduler.requestPermission().then((status) => permission$.set(status), retryLater);
    requestRun();
  }

  /** Changes exactly when the phone needs changing, which an edit to a draft does not. */
  const fingerprint$ = observable(() => {
    const { wanted, waiting, justDue } = allotmentAt(read.minute());
    const ids = [wanted, waiting, justDue].map((group) => group.map(idOf));
    return JSON.stringify([ids, wanted.map(({ plan }) => plan.updatedAt), read.clockStyle()]);
  });

  return {
    permission: () => permission$.get(),
    lacksPermission: () => (permission$.get() ?? 'granted') !== 'granted',
    shortfall: shortfall.get,
    requestPermission,
    changePermission: async () =>
      permission$.peek() === 'undetermined' ? requestPermission() : openSystemSettings(),

    start() {
      stopObserving ??= observe(fingerprint$, requestRun);
      requestRun();
    },

    stop() {
      stopObserving?.();
      stopObserving = undefined;
      clearTimeout(retry);
    },
  };
}

import { MINUTE, SECOND, type Instant } from '@/helpers/zone';

import { targetOf } from './plans';
import type { Plan, Step } from './records';
import { countBack, type Slot } from './timeline';

/** iOS keeps 64 pending. This leaves room for the refill notice and a few that are just due. */
const ROOM = 60;
/** iOS rejects a time that has passed when the request reaches it. */
const SCHEDULING_MARGIN = 2 * SECOND;
/** A phone may deliver a little late, and cancelling in that gap would lose the reminder. */
export const DELIVERY_GRACE = 2 * MINUTE;
const REFILL_LEAD = 10 * MINUTE;

export type Reminder = { plan: Plan; stepId: string | null; fireAt: Instant } & (
  | { kind: 'step'; slot: Slot }
  | { kind: 'deadline' }
  /** Asks the user to open the app, so that reminders waiting for room get scheduled. */
  | { kind: 'refill' }
);

/** The same reminder always gets the same id, so scheduling it again replaces it. */
export const reminderId = (planId: string, stepId: string | null, fireAt: Instant): string =>
  `${planId}/${stepId ?? ''}/${fireAt}`;

export const idOf = ({ plan, stepId, fireAt }: Reminder): string =>
  reminderId(plan.id, stepId, fireAt);

export const isSchedulable = (fireAt: Instant, now: Instant): boolean =>
  fireAt > now + SCHEDULING_MARGIN;

/** Every reminder that a plan calls for, whether or not its time has passed. */
export function remindersOf(
  plan: Plan,
  steps: readonly Step[],
  deadlineLeadMin: number,
): Reminder[] {
  const target = targetOf(plan);
  const forSteps = countBack(steps, target)
    .filter(({ step }) => step.remind)
    .map((slot): Reminder => ({
      kind: 'step',
      plan,
      slot,
      stepId: slot.step.id,
      fireAt: slot.start - slot.step.leadMin * MINUTE,
    }));
  const fireAt = target - deadlineLeadMin * MINUTE;
  return [...forSteps, { kind: 'deadline', plan, stepId: null, fireAt }];
}

/** The reminders that are called for but are not on the phone. */
export interface Shortfall {
  waiting: readonly Reminder[];
  failed: readonly Reminder[];
}

export interface Allotment {
  /** What should be pending, soonest first. */
  wanted: Reminder[];
  /** Still ahead, but beyond what the phone can hold. */
  waiting: Reminder[];
  /** Too near to schedule and too recent to cancel. */
  justDue: Reminder[];
}

/** Shares the phone's room among the reminders of all plans. */
export function allot(reminders: readonly Reminder[], now: Instant): Allotment {
  const ahead = reminders
    .filter(({ fireAt }) => isSchedulable(fireAt, now))
    .sort((a, b) => a.fireAt - b.fireAt);
  const justDue = reminders.filter(
    ({ fireAt }) => !isSchedulable(fireAt, now) && fireAt > now - DELIVERY_GRACE,
  );
  const wanted = ahead.slice(0, ROOM);
  const waiting = ahead.slice(ROOM);

  const [lastIn, firstOut] = ahead.slice(ROOM - 1);
  if (lastIn && firstOut) {
    const fireAt = Math.max(lastIn.fireAt, firstOut.fireAt - REFILL_LEAD);
    wanted.push({ kind: 'refill', plan: firstOut.plan, stepId: 'refill', fireAt });
  }
  return { wanted, waiting, justDue };
}

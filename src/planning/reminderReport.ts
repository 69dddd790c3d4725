// What the user is told about a plan's reminders.
import { formatTimeBeside, type ClockStyle } from '@/helpers/formatTime';
import { counted, joined } from '@/helpers/text';
import type { Instant } from '@/helpers/zone';

import type { Plan, ScheduledReminder } from './records';
import { isSchedulable, type Reminder, type Shortfall } from './reminders';

export const DRAFT_STATUS = 'Draft · reminders off';

function shareOf({ id }: Plan, shortfall: Shortfall): Record<keyof Shortfall, number> {
  const count = (reminders: readonly Reminder[]): number =>
    reminders.filter(({ plan }) => plan.id === id).length;
  return { waiting: count(shortfall.waiting), failed: count(shortfall.failed) };
}

/** A few words for a plan's row. A past plan has none. */
export function reminderStatus(
  plan: Plan,
  lacksPermission: boolean,
  shortfall: Shortfall,
): { text: string; isOn: boolean } | undefined {
  const { waiting, failed } = shareOf(plan, shortfall);
  if (plan.status === 'past') return;
  if (plan.status === 'draft') return { text: DRAFT_STATUS, isOn: false };
  if (lacksPermission) return { text: 'Active · notifications blocked', isOn: false };
  if (failed > 0) return { text: `${counted(failed, 'reminder')} not set`, isOn: false };
  return { text: joined(' · ', 'Reminders on', waiting > 0 && `${waiting} waiting`), isOn: true };
}

interface Facts {
  /** Every reminder that the plan calls for. */
  called: readonly Reminder[];
  /** Those of all plans that are on the phone. */
  scheduled: readonly ScheduledReminder[];
  shortfall: Shortfall;
  now: Instant;
  style: ClockStyle;
}

/** A line on what is really scheduled for an active plan, then one on each kind that is not. */
export function reminderReport(
  plan: Plan,
  { called, scheduled, shortfall, now, style }: Facts,
): string[] {
  const { waiting, failed } = shareOf(plan, shortfall);
  // Nothing changes a plan while it is active, so its last change is its activation.
  const activatedAt = Math.min(Date.parse(plan.updatedAt), now);
  const skipped = called.filter(({ fireAt }) => !isSchedulable(fireAt, activatedAt)).length;
  const pending = scheduled
    .filter(({ planId }) => planId === plan.id)
    .map(({ fireAt }) => Date.parse(fireAt))
    .filter((fireAt) => fireAt > now);

  let headline = called.some(({ fireAt }) => fireAt > now)
    ? 'No reminders set yet'
    : 'No reminders left';
  if (pending.length > 0) {
    const next = formatTimeBeside(Math.min(...pending), now, style);
    headline = `${counted(pending.length, 'reminder')} set, next at ${next}`;
  }
  return [
    headline,
    skipped > 0 && `${skipped} skipped: the time had already passed`,
    waiting > 0 &&
      `${waiting} waiting for room on the phone. You will be reminded to open Countback for them.`,
    failed > 0 && `${failed} could not be set. Countback keeps trying while it is open.`,
  ].filter((line) => line !== false);
}

import { formatTimeBeside, type ClockStyle } from '@/helpers/formatTime';
import { counted, joined } from '@/helpers/text';
import type { Instant } from '@/helpers/zone';

/** What became of one plan's reminders. */
export interface ReminderTally {
  /** When each of those on the phone fires. */
  pending: Instant[];
  /** How many are still ahead, on the phone or not. */
  ahead: number;
  skipped: number;
  waiting: number;
  failed: number;
}

export function reminderReport(tally: ReminderTally, now: Instant, style: ClockStyle): string {
  const { pending, ahead, skipped, waiting, failed } = tally;
  let headline = ahead === 0 ? 'No reminders left' : 'No reminders set yet';
  if (pending.length > 0) {
    const next = formatTimeBeside(Math.min(...pending), now, style);
    headline = `${counted(pending.length, 'reminder')} set, next at ${next}`;
  }
  return joined(
    '\n',
    headline,
    skipped > 0 && `${skipped} skipped: the time had already passed`,
    waiting > 0 &&
      `${waiting} waiting for room on the phone. You will be reminded to open Countback for them.`,
    failed > 0 && `${failed} could not be set. Countback keeps trying while it is open.`,
  );
}

import type { ReactNode } from 'react';

import { IconLine } from '@/components/IconLine';
import type { Plan } from '@/planning/records';
import { reminderReport } from '@/planning/reminderReport';
import { isSchedulable, remindersOf, type Reminder } from '@/planning/reminders';
import { useRead } from '@/state/context';

/** Says what is really on the phone for an active plan, and what is not. */
export function RemindersLine({ plan }: { plan: Plan }): ReactNode {
  const report = useRead((read) => {
    const now = read.minute();
    const all = remindersOf(
      plan,
      read.steps(`plan:${plan.id}`),
      read.preferences().deadlineLeadMin,
    );
    const countOwn = (reminders: readonly Reminder[]): number =>
      reminders.filter((reminder) => reminder.plan.id === plan.id).length;
    // Nothing changes a plan while it is active, so its last change is its activation.
    const activatedAt = Date.parse(plan.updatedAt);

    const tally = {
      pending: read
        .scheduledReminders()
        .filter(({ planId }) => planId === plan.id)
        .map(({ fireAt }) => Date.parse(fireAt))
        .filter((fireAt) => fireAt > now),
      ahead: all.filter(({ fireAt }) => fireAt > now).length,
      skipped: all.filter(({ fireAt }) => !isSchedulable(fireAt, Math.min(activatedAt, now)))
        .length,
      waiting: countOwn(read.shortfall().waiting),
      failed: countOwn(read.shortfall().failed),
    };
    return reminderReport(tally, now, read.clockStyle());
  });

  return report
    .split('\n')
    .map((line, index) => (
      <IconLine key={line} icon={index ? 'circle-info' : 'bell'} tone="body" text={line} />
    ));
}

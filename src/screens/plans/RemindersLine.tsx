import type { ReactNode } from 'react';

import { IconLine } from '@/components/IconLine';
import type { Plan } from '@/planning/records';
import { reminderReport } from '@/planning/reminderReport';
import { remindersOf } from '@/planning/reminders';
import { useRead } from '@/state/context';

export function RemindersLine({ plan }: { plan: Plan }): ReactNode {
  const lines = useRead((read) =>
    reminderReport(plan, {
      called: remindersOf(plan, read.steps(`plan:${plan.id}`), read.preferences().deadlineLeadMin),
      scheduled: read.scheduledReminders(),
      shortfall: read.shortfall(),
      now: read.minute(),
      style: read.clockStyle(),
    }),
  );
  return lines.map((line, index) => (
    <IconLine key={line} icon={index ? 'circle-info' : 'bell'} tone="body" text={line} />
  ));
}

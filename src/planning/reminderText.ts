import { formatTimeBeside, formatWait, type ClockStyle } from '@/helpers/formatTime';
import { joined } from '@/helpers/text';
import type { Instant } from '@/helpers/zone';

import { targetOf } from './plans';
import type { Reminder } from './reminders';

export interface ReminderText {
  title: string;
  body: string;
}

/** A step's time comes before its name, where a lock screen cannot cut it off. */
export function reminderText(reminder: Reminder, style: ClockStyle): ReminderText {
  const { plan, fireAt } = reminder;
  const target = targetOf(plan);
  const at = (instant: Instant): string => formatTimeBeside(instant, fireAt, style);
  const event = `${plan.title} at ${at(target)}`;

  switch (reminder.kind) {
    case 'step': {
      const { step, start, end } = reminder.slot;
      const [begin, finish] = step.kind === 'travel' ? ['Leave', 'Arrive by'] : ['Start', 'Until'];
      return {
        title: `${begin} at ${at(start)}: ${step.name}`,
        body: `${finish} ${at(end)} · ${event}`,
      };
    }
    case 'deadline': {
      const left = target > fireAt ? `${formatWait(target - fireAt)} to go` : 'It is time';
      return { title: event, body: joined(' · ', left, plan.location) };
    }
    case 'refill':
      return {
        title: 'Open Countback to keep your reminders coming',
        body: `There was no room yet for the next ones of ${event}.`,
      };
  }
}

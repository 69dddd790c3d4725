import { MINUTE, type Instant } from '@/helpers/zone';

import type { Step } from './records';

type Timed = Pick<Step, 'durationMin'>;

export interface Slot {
  step: Step;
  start: Instant;
  end: Instant;
}

export const totalMinutes = (steps: readonly Timed[]): number =>
  steps.reduce((sum, step) => sum + step.durationMin, 0);

export const startOf = (steps: readonly Timed[], target: Instant): Instant =>
  target - totalMinutes(steps) * MINUTE;

/** Lays the steps end to start so that the last ends at the target. */
export function countBack(steps: readonly Step[], target: Instant): Slot[] {
  let end = startOf(steps, target);
  return steps.map((step) => {
    const start = end;
    end += step.durationMin * MINUTE;
    return { step, start, end };
  });
}

export interface Moment {
  /** How many steps have ended. */
  passed: number;
  current: Slot | undefined;
  next: Slot | undefined;
  /** When the next step starts or, with none left, the target. */
  until: Instant;
}

/** Where a plan stands. A step is current from its start until just before its end. */
export function momentOf(steps: readonly Step[], target: Instant, now: Instant): Moment {
  const slots = countBack(steps, target);
  const next = slots.find((slot) => slot.start > now);
  return {
    passed: slots.filter((slot) => slot.end <= now).length,
    current: slots.find((slot) => slot.start <= now && now < slot.end),
    next,
    until: next?.start ?? target,
  };
}

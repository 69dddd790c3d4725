import { limits } from '@/constants/limits';
import { formatDuration } from '@/helpers/formatTime';
import type { Problem } from '@/helpers/outcome';
import { minutesWithin } from '@/helpers/readTime';
import { requiredTextProblem } from '@/helpers/text';

import type { Step } from './records';
import { totalMinutes } from './timeline';
import { withoutCurrentPosition } from './travel';

/** The plan or template that a list of steps belongs to. */
export type Owner = `plan:${string}` | `template:${string}`;

/** What a step is, apart from where it is. */
export type StepContent = Omit<Step, 'id' | 'planId' | 'templateId' | 'order'>;
export type LooseStep = StepContent & Pick<Step, 'id'>;

export const ownerOf = (step: Step): Owner =>
  step.planId === null ? `template:${step.templateId}` : `plan:${step.planId}`;

export function ownerIds(owner: Owner): Pick<Step, 'planId' | 'templateId'> {
  const id = owner.slice(owner.indexOf(':') + 1);
  return owner.startsWith('plan:')
    ? { planId: id, templateId: null }
    : { planId: null, templateId: id };
}

/** Gives steps to an owner, in the order listed. One that is in its place stays the same object. */
export function placeSteps(steps: readonly (Step | LooseStep)[], owner: Owner): Step[] {
  const ids = ownerIds(owner);
  return steps.map((step, order) => {
    if ('order' in step && step.order === order && ownerOf(step) === owner) return step;
    const travel = ids.templateId && step.travel && withoutCurrentPosition(step.travel);
    return { ...step, ...ids, order, ...(travel && { travel }) };
  });
}

export const activity = (name: string, durationMin: number, leadMin: number): StepContent => ({
  name,
  kind: 'activity',
  durationMin,
  remind: true,
  leadMin,
});

export const inserted = <T>(items: readonly T[], index: number, item: T): T[] => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The next duration up or down: by ones up to five minutes, and by fives from there. */
export function nudged(minutes: number, direction: 1 | -1): number {
  const from = Math.round(minutes || 0);
  const unit = from + direction > 5 ? 5 : 1;
  const round = direction > 0 ? Math.ceil : Math.floor;
  return Math.min(limits.stepMinutes, Math.max(1, round((from + direction) / unit) * unit));
}

export const stepNameProblem = (name: string): Problem =>
  requiredTextProblem(name, 'name', limits.stepName);

export const durationProblem = (minutes: number): Problem =>
  minutesWithin(minutes, 1, limits.stepMinutes).problem &&
  `A step takes 1 to ${limits.stepMinutes} whole minutes (up to ${formatDuration(limits.stepMinutes)}).`;

/** Why an owner cannot have this list of steps. */
export function stepListProblem(steps: readonly StepContent[], owner: Owner): Problem {
  const noun = ownerIds(owner).planId ? 'plan' : 'template';
  const excess = totalMinutes(steps) - limits.totalMinutes;
  if (noun === 'template' && steps.length === 0) return 'A template needs at least one step.';
  if (steps.length > limits.steps) return `A ${noun} can have at most ${limits.steps} steps.`;
  if (excess > 0) {
    return `A ${noun} can take at most ${limits.totalMinutes / 60} hours. This is ${formatDuration(excess)} over.`;
  }
}

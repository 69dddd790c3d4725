import { limits } from '@/constants/limits';
import type { Problem } from '@/helpers/outcome';
import { lengthProblem, requiredTextProblem } from '@/helpers/text';
import { toInstant, wallClock, type ClockTime, type Day, type Instant } from '@/helpers/zone';

import type { Plan, Step } from './records';

/** What the user says about a plan, apart from its steps. */
export type PlanDetails = Pick<Plan, 'title' | 'targetAt' | 'location' | 'zone'>;

export const targetOf = (plan: Plan): Instant => Date.parse(plan.targetAt);

/** The clock time that the user picked, wherever they are now. */
export const clockTimeOf = (plan: Plan, deviceZone: string): ClockTime =>
  wallClock(targetOf(plan), plan.zone ?? deviceZone).time;

/** A past plan whose target is ahead again, because the clock was set back, returns as a draft. */
export function statusAt(plan: Plan, now: Instant): Plan['status'] {
  if (now > targetOf(plan)) return 'past';
  return plan.status === 'past' ? 'draft' : plan.status;
}

export interface Agenda {
  /** Soonest first. */
  current: Plan[];
  /** Latest first. */
  past: Plan[];
}

export function agendaOf(plans: readonly Plan[]): Agenda {
  const inOrder = plans
    .map((plan) => ({ plan, target: targetOf(plan) }))
    .sort((a, b) => a.target - b.target)
    .map(({ plan }) => plan);
  return {
    current: inOrder.filter((plan) => plan.status !== 'past'),
    past: inOrder.filter((plan) => plan.status === 'past').reverse(),
  };
}

/** The first day on which a clock time falls after an instant. */
export function firstDayAfter(instant: Instant, time: ClockTime, zone: string): Day {
  const { day } = wallClock(instant, zone);
  return toInstant(day, time, zone) > instant ? day : day + 1;
}

/** A plan that these details would repeat, as when a template is used twice for one day. */
export const twinOf = (
  { title, targetAt }: PlanDetails,
  plans: readonly Plan[],
): Plan | undefined =>
  plans.find((plan) => plan.title === title && targetOf(plan) === Date.parse(targetAt));

export const titleProblem = (title: string): Problem =>
  requiredTextProblem(title, 'title', limits.title);

export const placeProblem = (place: string): Problem => lengthProblem(place, limits.place);

export const targetProblem = (target: Instant, now: Instant): Problem =>
  target > now ? undefined : 'That time has passed. Pick a target in the future.';

export const activationProblem = (plan: Plan, steps: readonly Step[], now: Instant): Problem =>
  steps.length === 0 ? 'Add at least one step' : targetProblem(targetOf(plan), now);

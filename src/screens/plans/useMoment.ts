import { targetOf } from '@/planning/plans';
import type { Plan } from '@/planning/records';
import { momentOf, type Moment } from '@/planning/timeline';
import { useRead } from '@/state/context';

/** Where a plan stands. Renders again when a step starts or ends, not at every tick. */
export function useMoment(plan: Plan): Moment {
  const target = targetOf(plan);
  const steps = useRead((read) => read.steps(`plan:${plan.id}`));
  const lastBoundary = useRead((read) => {
    const now = read.second();
    return now >= target ? target : (momentOf(steps, target, now).current?.start ?? -Infinity);
  });
  return momentOf(steps, target, lastBoundary);
}

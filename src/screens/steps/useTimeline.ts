import { useMemo } from 'react';

import type { Anchor } from '@/planning/rail';
import type { Step } from '@/planning/records';
import { ownerIds, type Owner } from '@/planning/steps';
import { useRead } from '@/state/context';

interface Timeline {
  steps: readonly Step[];
  /** Undefined for a template. */
  anchor: Anchor | undefined;
}

export function useTimeline(owner: Owner): Timeline {
  const { planId } = ownerIds(owner);
  const steps = useRead((read) => read.steps(owner));
  const style = useRead((read) => read.clockStyle());
  const targetAt = useRead((read) => planId && read.plan(planId)?.targetAt);
  const anchor = useMemo(
    () => (targetAt ? { ...style, target: Date.parse(targetAt) } : undefined),
    [style, targetAt],
  );
  return { steps, anchor };
}

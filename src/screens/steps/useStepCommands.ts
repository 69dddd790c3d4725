import { useMemo } from 'react';

import { useToast } from '@/components/Toast';
import type { Problem } from '@/helpers/outcome';
import { useStack } from '@/navigation/routes';
import { placeLine, type Anchor } from '@/planning/rail';
import type { Step } from '@/planning/records';
import type { Owner } from '@/planning/steps';
import { useApp } from '@/state/context';

export interface StepCommands {
  open(step: Step): void;
  /** Does nothing past either end of the list. */
  moveBy(step: Step, places: number): void;
  remove(step: Step): Problem;
}

/** What a drag, a sheet and a screen reader can each do to a step, with the toast that undoes it. */
export function useStepCommands(owner: Owner, anchor: Anchor | undefined): StepCommands {
  const { read, actions } = useApp();
  const navigation = useStack();
  const toast = useToast();

  return useMemo(() => {
    const indexOf = (step: Step): number => read.steps(owner).findIndex(({ id }) => id === step.id);
    return {
      open: ({ id, travel }) =>
        navigation.navigate(travel ? 'TravelSheet' : 'StepSheet', { owner, stepId: id }),

      moveBy(step, places) {
        const from = indexOf(step);
        if (places === 0 || !read.steps(owner)[from + places]) return;
        const problem = actions.moveStep(owner, step.id, from + places);
        if (problem) return toast({ text: problem });
        toast({
          text: `Moved ${step.name} to ${placeLine(read.steps(owner), step, anchor)}`,
          undo: () => actions.moveStep(owner, step.id, from),
        });
      },

      remove(step) {
        const index = indexOf(step);
        const problem = actions.deleteStep(owner, step.id);
        if (problem) return problem;
        toast({
          text: `Deleted ${step.name}`,
          undo() {
            const refusal = actions.restoreStep(owner, step, index);
            if (refusal) toast({ text: refusal });
          },
        });
      },
    };
  }, [owner, anchor, read, actions, navigation, toast]);
}

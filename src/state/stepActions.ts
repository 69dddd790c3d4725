import type { Device } from '@/device/Device';
import type { Problem } from '@/helpers/outcome';
import { toIso } from '@/helpers/zone';
import type { Step } from '@/planning/records';
import {
  inserted,
  moved,
  ownerIds,
  placeSteps,
  stepListProblem,
  type LooseStep,
  type Owner,
  type StepContent,
} from '@/planning/steps';

import type { Collections } from './collections';

/** Each either takes effect or, past a limit, changes nothing and says why. */
export interface StepActions {
  addStep(owner: Owner, content: StepContent): Problem;
  updateStep(owner: Owner, id: string, content: StepContent): Problem;
  moveStep(owner: Owner, id: string, to: number): Problem;
  deleteStep(owner: Owner, id: string): Problem;
  restoreStep(owner: Owner, step: Step, index: number): Problem;
}

export function createStepActions({ plans, steps }: Collections, device: Device): StepActions {
  function edit(owner: Owner, change: (list: readonly Step[]) => readonly LooseStep[]): Problem {
    const list = change(steps.find(owner)?.steps ?? []);
    const problem = stepListProblem(list, owner);
    if (problem) return problem;

    steps.put({ owner, steps: placeSteps(list, owner) });
    const { planId } = ownerIds(owner);
    const plan = planId && plans.find(planId);
    if (plan) plans.put({ ...plan, updatedAt: toIso(device.clock.now()) });
  }

  return {
    addStep: (owner, content) =>
      edit(owner, (list) => [...list, { id: device.newId(), ...content }]),
    updateStep: (owner, id, content) =>
      edit(owner, (list) => list.map((step) => (step.id === id ? { id, ...content } : step))),
    moveStep: (owner, id, to) =>
      edit(owner, (list) => {
        const from = list.findIndex((step) => step.id === id);
        return from < 0 ? list : moved(list, from, to);
      }),
    deleteStep: (owner, id) => edit(owner, (list) => list.filter((step) => step.id !== id)),
    restoreStep: (owner, step, index) => edit(owner, (list) => inserted(list, index, step)),
  };
}

/** Gives `to` its own copy of each of `from`'s steps, in place of any that it had. */
export function copySteps({ steps }: Collections, device: Device, from: Owner, to: Owner): void {
  const copies = steps.find(from)?.steps.map((step) => ({ ...step, id: device.newId() })) ?? [];
  steps.put({ owner: to, steps: placeSteps(copies, to) });
}

import type { Device } from '@/device/Device';
import type { Problem } from '@/helpers/outcome';
import { toIso, type Instant } from '@/helpers/zone';
import { activationProblem, statusAt, type PlanDetails } from '@/planning/plans';
import type { Plan } from '@/planning/records';
import { ownerIds, type Owner } from '@/planning/steps';

import type { Collections } from './collections';
import { copySteps } from './stepActions';

export interface PlanActions {
  /** Makes a draft, with a copy of the steps of a template or another plan. Returns its id. */
  createPlan(details: PlanDetails, source?: Owner): string;
  /** Returns a plan to draft, with any new details. */
  editPlan(id: string, details?: PlanDetails): void;
  activatePlan(id: string): Problem;
  deletePlan(id: string): void;
  /** Files every plan under Current or Past as of `now`. */
  refilePlans(now: Instant): void;
}

// Collections are saved in the order that they change. Steps are written before their plan and
// removed after it, so a kill between the two never leaves a plan without them.
export function createPlanActions(collections: Collections, device: Device): PlanActions {
  const { plans, steps } = collections;

  function update(id: string, changes: Partial<Plan>): void {
    const plan = plans.find(id);
    if (plan) plans.put({ ...plan, ...changes, updatedAt: toIso(device.clock.now()) });
  }

  return {
    createPlan(details, source) {
      const id = device.newId();
      const createdAt = toIso(device.clock.now());
      const templateId = source ? ownerIds(source).templateId : null;
      if (source) copySteps(collections, device, source, `plan:${id}`);
      plans.put({ id, ...details, status: 'draft', createdAt, updatedAt: createdAt, templateId });
      return id;
    },

    editPlan: (id, details) => update(id, { ...details, status: 'draft' }),

    activatePlan(id) {
      const plan = plans.find(id);
      const list = steps.find(`plan:${id}`)?.steps ?? [];
      const problem = plan && activationProblem(plan, list, device.clock.now());
      if (!problem) update(id, { status: 'active' });
      return problem;
    },

    deletePlan(id) {
      plans.remove(id);
      steps.remove(`plan:${id}`);
    },

    refilePlans(now) {
      const misfiled = plans.all().filter((plan) => statusAt(plan, now) !== plan.status);
      plans.put(...misfiled.map((plan) => ({ ...plan, status: statusAt(plan, now) })));
    },
  };
}

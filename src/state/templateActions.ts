import type { Device } from '@/device/Device';
import type { Problem } from '@/helpers/outcome';
import { toIso } from '@/helpers/zone';
import { clockTimeOf } from '@/planning/plans';
import type { Plan, Template } from '@/planning/records';
import type { Owner } from '@/planning/steps';
import { copyName, renameProblem, templateNamed } from '@/planning/templates';

import type { Collections } from './collections';
import { copySteps } from './stepActions';

export interface TemplateActions {
  /** Replaces the template of that name, if there is one. */
  saveAsTemplate(plan: Plan, name: string): void;
  renameTemplate(template: Template, name: string): Problem;
  /** Returns the copy's id. */
  duplicateTemplate(template: Template): string;
  deleteTemplate(id: string): void;
}

// As with plans, steps are written before their template and removed after it.
export function createTemplateActions(collections: Collections, device: Device): TemplateActions {
  const { plans, steps, templates } = collections;
  const newIdentity = (): Pick<Template, 'id' | 'createdAt'> => ({
    id: device.newId(),
    createdAt: toIso(device.clock.now()),
  });

  function putWithSteps(template: Template, source: Owner): string {
    copySteps(collections, device, source, `template:${template.id}`);
    templates.put(template);
    return template.id;
  }

  return {
    saveAsTemplate(plan, name) {
      const template = {
        ...(templateNamed(templates.all(), name) ?? newIdentity()),
        name: name.trim(),
        clockTime: clockTimeOf(plan, device.clock.zone()),
        location: plan.location,
      };
      putWithSteps(template, `plan:${plan.id}`);
    },

    renameTemplate(template, name) {
      const problem = renameProblem(templates.all(), template, name);
      if (!problem) templates.put({ ...template, name: name.trim() });
      return problem;
    },

    duplicateTemplate(template) {
      const name = copyName(templates.all(), template.name);
      return putWithSteps({ ...template, ...newIdentity(), name }, `template:${template.id}`);
    },

    deleteTemplate(id) {
      const madeFromIt = plans.all().filter((plan) => plan.templateId === id);
      plans.put(...madeFromIt.map((plan) => ({ ...plan, templateId: null })));
      templates.remove(id);
      steps.remove(`template:${id}`);
    },
  };
}

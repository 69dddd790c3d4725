import type { Plan, Preferences, ScheduledReminder, Step, Template } from '@/planning/records';
import { ownerOf, type Owner } from '@/planning/steps';

import { cell, table, type Cell, type Table } from './cell';
import type { Stored } from './storage/format';

interface StepList {
  owner: Owner;
  steps: Step[];
}

/** The stored records, observable and indexed for the way that screens read them. */
export interface Collections {
  plans: Table<string, Plan>;
  steps: Table<Owner, StepList>;
  templates: Table<string, Template>;
  reminders: Cell<{ list: ScheduledReminder[] }>;
  preferences: Cell<Preferences>;
}

function byOwner(steps: readonly Step[]): StepList[] {
  const lists = new Map<Owner, Step[]>();
  for (const step of steps) {
    const owner = ownerOf(step);
    if (!lists.has(owner)) lists.set(owner, []);
    lists.get(owner)?.push(step);
  }
  return [...lists].map(([owner, list]) => ({
    owner,
    steps: list.sort((a, b) => a.order - b.order),
  }));
}

export const createCollections = (stored: Stored): Collections => ({
  plans: table(stored.plans, (plan) => plan.id),
  steps: table(byOwner(stored.steps), (list) => list.owner),
  templates: table(stored.templates, (template) => template.id),
  reminders: cell({ list: stored.reminders }),
  preferences: cell(stored.preferences),
});

/** Each collection in the shape that it is stored in. */
export const storedShapes: { [Name in keyof Stored]: (from: Collections) => Stored[Name] } = {
  plans: ({ plans }) => plans.all(),
  steps: ({ steps }) => steps.all().flatMap((list) => list.steps),
  templates: ({ templates }) => templates.all(),
  reminders: ({ reminders }) => reminders.get().list,
  preferences: ({ preferences }) => preferences.get(),
};

import type { ClockStyle } from '@/helpers/formatTime';
import { folded } from '@/helpers/text';
import { wallClock, type Day } from '@/helpers/zone';
import { agendaOf, targetOf, type Agenda } from '@/planning/plans';
import type { Plan, Preferences, ScheduledReminder, Step, Template } from '@/planning/records';
import type { Owner } from '@/planning/steps';
import { momentOf } from '@/planning/timeline';

import { derived } from './cell';
import type { Collections } from './collections';
import type { Ticker } from './ticker';

const NO_STEPS: readonly Step[] = [];

/** Every call is tracked, so a selector that makes one runs again when the answer changes. */
export interface Queries extends Pick<Ticker, 'second' | 'minute' | 'zone'> {
  today(): Day;
  clockStyle(): ClockStyle;
  preferences(): Preferences;
  plan(id: string): Plan | undefined;
  agenda(): Agenda;
  /** The active plan whose next step or target comes first. */
  urgentPlan(): Plan | undefined;
  steps(owner: Owner): readonly Step[];
  template(id: string): Template | undefined;
  /** In order of name. */
  templates(): readonly Template[];
  scheduledReminders(): readonly ScheduledReminder[];
  /** The last use of each activity name, by folded name, most recent first. */
  knownActivities(): ReadonlyMap<string, Step>;
}

export function createQueries(collections: Collections, { second, minute, zone }: Ticker): Queries {
  const { plans, templates, reminders, preferences } = collections;
  const steps = (owner: Owner): readonly Step[] => collections.steps.find(owner)?.steps ?? NO_STEPS;
  const sorted = derived(() => ({
    templates: templates.all().sort((a, b) => a.name.localeCompare(b.name)),
  }));

  const agenda = derived(() => agendaOf(plans.all()));

  function urgentPlan(): Plan | undefined {
    const dues = agenda()
      .current.filter((plan) => plan.status === 'active')
      .map((plan) => ({ plan, ...momentOf(steps(`plan:${plan.id}`), targetOf(plan), minute()) }));
    return dues.sort((a, b) => a.until - b.until)[0]?.plan;
  }

  const knownActivities = derived(() => {
    const latestFirst = plans.all().sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
    const owners = [
      ...latestFirst.map(({ id }): Owner => `plan:${id}`),
      ...templates.all().map(({ id }): Owner => `template:${id}`),
    ];
    const seen = new Set<string>();
    const known = new Map<string, Step>();
    for (const step of owners.flatMap(steps)) {
      // Routines repeat their names, and folding is the costly part.
      if (step.kind === 'travel' || seen.has(step.name)) continue;
      seen.add(step.name);
      const name = folded(step.name);
      if (!known.has(name)) known.set(name, step);
    }
    return known;
  });

  return {
    second,
    minute,
    zone,
    today: () => wallClock(minute(), zone()).day,
    clockStyle: derived(() => ({ zone: zone(), use24h: preferences.get().use24h })),
    preferences: preferences.get,
    plan: plans.find,
    agenda,
    urgentPlan,
    steps,
    template: templates.find,
    templates: () => sorted().templates,
    scheduledReminders: () => reminders.get().list,
    knownActivities,
  };
}

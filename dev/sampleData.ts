import { MINUTE, floorTo, toInstant, toIso, wallClock, type Instant } from '@/helpers/zone';
import type { Plan, TravelMode } from '@/planning/records';
import { activity, placeSteps, type Owner, type StepContent } from '@/planning/steps';
import { travelName, typedPlace } from '@/planning/travel';
import { travelInfoOf } from '@/planning/travelForm';
import type { Stored } from '@/state/storage/format';

const BUFFER = 10;

const activities = (minutesByName: Record<string, number>): StepContent[] =>
  Object.entries(minutesByName).map(([name, minutes]) => activity(name, minutes, 0));

function trip(mode: TravelMode, to: string, minutes: number): StepContent {
  const route = {
    origin: typedPlace('Home'),
    destination: typedPlace(to),
    mode,
    estimatedAt: null,
  };
  return {
    ...activity(travelName(mode, to), minutes + BUFFER, 5),
    kind: 'travel',
    travel: travelInfoOf(route, minutes, BUFFER),
  };
}

const eveningOut = [
  ...activities({ 'Feed the cat': 5, Shower: 20, Dress: 15 }),
  trip('transit', 'Old Town', 20),
];
const schoolRun = [
  ...activities({ 'Wake up': 10, Breakfast: 20, 'Brush teeth': 5, 'Pack bags': 10 }),
  trip('walk', 'School', 10),
];
const flight = [
  ...activities({ Pack: 45, Sleep: 360, 'Shower and dress': 25 }),
  trip('drive', 'Airport', 35),
  ...activities({ 'Bags and security': 60, Board: 30 }),
];
const sourdough = activities({
  'Feed the starter': 480,
  Mix: 60,
  'First rise': 300,
  'Cold proof': 900,
  Bake: 50,
});

type Samples = Pick<Stored, 'plans' | 'steps' | 'templates'>;

/** A few days around `now`, with one plan under way. */
export function sampleData(now: Instant, zone: string): Samples {
  const samples: Samples = { plans: [], steps: [], templates: [] };
  const createdAt = toIso(now - 120 * MINUTE);
  let count = 0;
  const newId = (): string => `sample-${now}-${count++}`;
  const at = (daysAhead: number, hour: number, minute: number): Instant =>
    toInstant(wallClock(now, zone).day + daysAhead, hour * 60 + minute, zone);

  function give(owner: Owner, steps: StepContent[]): void {
    samples.steps.push(
      ...placeSteps(
        steps.map((step) => ({ ...step, id: newId() })),
        owner,
      ),
    );
  }

  function plan(
    title: string,
    location: string | null,
    target: Instant,
    status: Plan['status'],
    steps: StepContent[],
  ): void {
    const id = newId();
    const dates = { targetAt: toIso(target), createdAt, updatedAt: createdAt };
    samples.plans.push({ id, title, location, status, templateId: null, zone, ...dates });
    give(`plan:${id}`, steps);
  }

  function template(name: string, clockTime: number, steps: StepContent[]): void {
    const id = newId();
    samples.templates.push({ id, name, createdAt, clockTime });
    give(`template:${id}`, steps);
  }

  plan('Dinner', 'Old Town', floorTo(5 * MINUTE, now) + 60 * MINUTE, 'active', eveningOut);
  plan('School run', 'School', at(1, 8, 30), 'active', schoolRun);
  plan('Dentist', null, at(1, 15, 15), 'draft', [trip('drive', 'Dentist', 15)]);
  plan('Flight to Lisbon', 'Airport', at(3, 6, 10), 'draft', flight);
  for (const daysAgo of [1, 2, 3]) {
    plan('School run', 'School', at(-daysAgo, 8, 30), 'past', schoolRun);
  }
  template('School run', 8 * 60 + 30, schoolRun);
  template('Early flight', 6 * 60 + 10, flight);
  template('Sourdough', 12 * 60, sourdough);
  return samples;
}

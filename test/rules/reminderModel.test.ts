// Plays random histories against the store and against a model that shares no code with it.
import * as fc from 'fast-check';

import { never } from '../support/fakeDisk';
import { NEW_YORK, june, step } from '../support/records';
import { details, holdsFor, launch, launchWith, settle } from '../support/stores';

const MINUTE = 60_000;
const ROOM = 60;
const zones = [NEW_YORK, 'America/Los_Angeles', 'Asia/Kathmandu'];
const clocks = Object.fromEntries(
  zones.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }).format,
  ]),
);

function expectedReminders({ plans, deadlineLeadMin }, now) {
  const all = [];
  for (const { id, target, steps } of plans.filter(({ isActive }) => isActive)) {
    all.push({ id, name: 'Plan', fireAt: target - deadlineLeadMin * MINUTE, names: target });
    let start = target;
    for (const { name, durationMin, remind, leadMin } of steps.toReversed()) {
      start -= durationMin * MINUTE;
      if (remind) all.push({ id, name, fireAt: start - leadMin * MINUTE, names: start });
    }
  }
  return all.filter(({ fireAt }) => fireAt > now).sort((a, b) => a.fireAt - b.fireAt);
}

function titleOf({ name, names }, zone, use24h) {
  const [hour, minute] = clocks[zone](names).split(':');
  const time = use24h
    ? `${hour}:${minute}`
    : `${((+hour + 11) % 12) + 1}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
  return name === 'Plan' ? `Plan at ${time}` : `Start at ${time}: ${name}`;
}

const anyStep = fc.record({
  durationMin: fc.integer({ min: 1, max: 45 }),
  remind: fc.constantFrom(true, true, true, false),
  leadMin: fc.constantFrom(0, 5, 30, 120),
});
const anySteps = fc
  .oneof(fc.array(anyStep, { maxLength: 4 }), fc.array(anyStep, { minLength: 35, maxLength: 45 }))
  .map((steps) => steps.map((fields, index) => step(`S${index}`, 0, fields)));
const minutesAhead = fc.integer({ min: 1, max: 2500 });

const targetIn = ({ clock }, minutes) => (Math.floor(clock.time / MINUTE) + minutes) * MINUTE;
const planDetails = (target) => details('Plan', new Date(target).toISOString());

function activate(world, plan) {
  world.store.actions.activatePlan(plan.id);
  plan.isActive = plan.steps.length > 0 && plan.target > world.clock.time;
}

/** Each event is its inputs and what it does to both the app and the model. */
const events = {
  create: [
    [minutesAhead, anySteps],
    (world, minutes, steps) => {
      const target = targetIn(world, minutes);
      const plan = { id: world.store.actions.createPlan(planDetails(target)), target, steps };
      for (const content of steps) world.store.actions.addStep(`plan:${plan.id}`, content);
      world.plans.push(plan);
      activate(world, plan);
    },
  ],
  activate: [[], (world) => world.chosen && activate(world, world.chosen)],
  edit: [
    [minutesAhead, fc.boolean()],
    (world, minutes, reactivates) => {
      const { chosen, store } = world;
      if (!chosen) return;
      const owner = `plan:${chosen.id}`;
      Object.assign(chosen, {
        isActive: false,
        target: targetIn(world, minutes),
        steps: chosen.steps.slice(0, -1),
      });
      store.actions.editPlan(chosen.id, planDetails(chosen.target));
      store.actions.deleteStep(owner, store.read.steps(owner).at(-1)?.id);
      if (reactivates) activate(world, chosen);
    },
  ],
  duplicate: [
    [minutesAhead],
    (world, minutes) => {
      if (!world.chosen) return;
      const target = targetIn(world, minutes);
      const id = world.store.actions.createPlan(planDetails(target), `plan:${world.chosen.id}`);
      world.plans.push({ id, target, steps: world.chosen.steps });
    },
  ],
  delete: [
    [],
    (world) => {
      world.store.actions.deletePlan(world.chosen?.id);
      world.plans = world.plans.filter((plan) => plan !== world.chosen);
    },
  ],
  prefer: [
    [fc.integer({ min: 0, max: 120 }), fc.boolean()],
    (world, deadlineLeadMin, use24h) => {
      Object.assign(world, { deadlineLeadMin, use24h });
      world.store.actions.setPreferences({ deadlineLeadMin, use24h });
    },
  ],
  permit: [
    [fc.constantFrom('granted', 'denied')],
    (world, permission) => {
      world.reminders.permission = permission;
      world.store.wake();
    },
  ],
  jump: [
    [fc.integer({ min: -200, max: 900 }), fc.constantFrom(...zones)],
    (world, minutes, zone) => {
      Object.assign(world.clock, { time: world.clock.time + minutes * MINUTE, place: zone });
      for (const plan of world.plans) plan.isActive &&= plan.target > world.clock.time;
      world.store.wake();
    },
  ],
  foreground: [[], (world) => world.store.wake()],
  falter: [
    [fc.array(fc.boolean(), { maxLength: 6 })],
    (world, failures) => (world.failures = [...failures]),
  ],
  slow: [[fc.integer({ min: 0, max: 200 })], (world, delay) => (world.delay = delay)],
  kill: [
    [],
    async (world) => {
      world.life++;
      world.store.close();
      world.store = await launch(world.store.device);
    },
  ],
};

const anyEvent = fc
  .constantFrom('create', 'create', ...Object.keys(events))
  .chain((name) =>
    fc.tuple(
      fc.constant(name),
      fc.tuple(...events[name][0]),
      fc.nat(9),
      fc.constantFrom(0, 0, 70, 400),
    ),
  );

async function play(history) {
  const store = await launchWith({}, { now: june(10, '12:00:30') });
  const world = {
    ...store.device,
    store,
    plans: [],
    deadlineLeadMin: 10,
    use24h: true,
    failures: [],
    delay: 0,
    life: 0,
  };
  let calls = 0;
  world.reminders.onCall = async () => {
    const { life, delay } = world;
    // Uneven, so that calls finish out of order.
    if (delay) await new Promise((resolve) => setTimeout(resolve, (++calls * 37) % delay));
    if (life !== world.life) await never();
    if (world.failures.shift()) throw new Error('The scheduler failed');
  };

  for (const [name, inputs, choice, pause] of history) {
    world.chosen = world.plans[choice % world.plans.length];
    await events[name][1](world, ...inputs);
    await settle(pause);
  }
  world.failures = [];
  await settle(30_000);
  world.store.close();
  return world;
}

test('after any history, no reminder is missing, doubled or left over', async () => {
  const seen = { some: 0, overflow: 0 };
  const property = fc.asyncProperty(
    fc.array(anyEvent, { minLength: 3, maxLength: 16 }),
    async (history) => {
      const world = await play(history);
      const expected = expectedReminders(world, world.clock.time);
      const pending = world.reminders.list().filter(({ stepId }) => stepId !== 'refill');

      if (world.reminders.permission === 'denied') {
        // Nothing can be set or reworded then, but nothing may be left over.
        const isExpected = ({ planId, fireAt }) =>
          expected.some((one) => one.id === planId && one.fireAt === Date.parse(fireAt));
        return expect(pending.filter((one) => !isExpected(one))).toEqual([]);
      }

      const allowed = new Set(
        expected.map(
          (one) => `${one.id} ${one.fireAt} ${titleOf(one, world.clock.place, world.use24h)}`,
        ),
      );
      const lines = pending.map(
        ({ planId, fireAt, title }) =>
          `${planId} ${Date.parse(fireAt)} ${title.replace(/at \w{3} /, 'at ')}`,
      );
      expect(lines.filter((line) => !allowed.delete(line))).toEqual([]);
      expect(pending.map(({ fireAt }) => Date.parse(fireAt))).toEqual(
        expected.slice(0, ROOM).map(({ fireAt }) => fireAt),
      );
      expect(world.reminders.list().length - pending.length).toBe(expected.length > ROOM ? 1 : 0);
      seen.some += expected.length > 0;
      seen.overflow += expected.length > ROOM;
    },
  );

  await holdsFor(property, 1000);
  expect(seen.some).toBeGreaterThan(300);
  expect(seen.overflow).toBeGreaterThan(20);
});

import { isDeepStrictEqual } from 'node:util';

import { readValue, writeValue } from '@/state/storage/values';

import { fakeDisk } from '../support/fakeDisk';
import { numbered, plan, step, stored, template } from '../support/records';
import { contentsOf, details, launchWith, settle } from '../support/stores';

const actionsByName = {
  'create a plan': ({ actions }) => actions.createPlan(details('New')),
  'apply a template': ({ actions }) => actions.createPlan(details('New'), 'template:evening'),
  'duplicate a plan': ({ actions }) => actions.createPlan(details('New'), 'plan:dinner'),
  'edit a plan': ({ actions }) => actions.editPlan('active', details('Changed')),
  'activate a plan': ({ actions }) => actions.activatePlan('dinner'),
  'delete a plan': ({ actions }) => actions.deletePlan('active'),
  'add a step': ({ actions }) => actions.addStep('plan:dinner', step('Walk', 5)),
  'change a step': ({ actions }) => actions.updateStep('plan:dinner', 'dinner-0', step('Bath', 40)),
  'move a step': ({ actions }) => actions.moveStep('template:evening', 'evening-1', 0),
  'delete a step': ({ actions }) => actions.deleteStep('plan:dinner', 'dinner-0'),
  'save a template': ({ actions, read }) => actions.saveAsTemplate(read.plan('dinner'), 'New'),
  'replace a template': ({ actions, read }) =>
    actions.saveAsTemplate(read.plan('active'), 'Evening'),
  'rename a template': ({ actions, read }) =>
    actions.renameTemplate(read.template('evening'), 'Late'),
  'duplicate a template': ({ actions, read }) =>
    actions.duplicateTemplate(read.template('evening')),
  'delete a template': ({ actions }) => actions.deleteTemplate('evening'),
  'set a preference': ({ actions }) => actions.setPreferences({ deadlineLeadMin: 5 }),
};

const everyday = [
  plan({ templateId: 'evening' }),
  plan({ id: 'active', status: 'active', steps: numbered(3, 5) }),
  template(),
];
const history = (count) =>
  Array.from({ length: count }, (_, index) =>
    plan({
      id: `${index}`.padEnd(36, '_'),
      status: 'past',
      targetAt: '2020-01-01T00:00:00.000Z',
      steps: numbered(8, 10),
    }),
  );

async function savedRows(...records) {
  const disk = fakeDisk();
  for (const [key, text] of Object.entries(stored(...records))) await writeValue(disk, key, text);
  return Object.fromEntries(disk.rows);
}

/** What a kill before each of an action's writes would leave on the disk, and last, what no kill does. */
async function playWithKills(rows, act) {
  const store = await launchWith(rows);
  const { disk } = store.device;
  const before = contentsOf(store);
  const remains = [];
  disk.onCall = (kind) => void (kind === 'write' && remains.push(Object.fromEntries(disk.rows)));
  await act(store);
  await settle();
  store.close();
  return { before, after: contentsOf(store), remains: [...remains, Object.fromEntries(disk.rows)] };
}

async function opened(rows) {
  const store = await launchWith(rows);
  store.close();
  expect([store.read.lock, store.read.damagedCollections()]).toEqual([undefined, []]);
  return contentsOf(store);
}

/** Each record, and each list of steps, must be as it was before the action or after it. */
async function expectWholeAtEveryKill(rows, act) {
  const { before, after, remains } = await playWithKills(rows, act);
  const parts = [(record) => record?.steps, (record) => record && { ...record, steps: [] }];
  for (const left of remains) {
    const found = await opened(left);
    const states = left === remains.at(-1) ? [after] : [before, after];
    const isWhole = (owner) =>
      parts.every((part) =>
        states.some((state) => isDeepStrictEqual(part(state[owner]), part(found[owner]))),
      );
    expect(
      Object.keys({ ...before, ...after, ...found }).filter((owner) => !isWhole(owner)),
    ).toEqual([]);
  }
  expect(remains.length).toBeGreaterThan(1);
}

describe.each([
  ['a few plans', 0],
  ['steps kept in parts', 400],
])('with %s', (_, pastPlans) => {
  const saved = savedRows(...everyday, ...history(pastPlans));

  test('only a large value is in parts', async () => {
    expect(await saved).toMatchObject({
      plans: expect.stringMatching(/^\[/),
      steps: expect.stringMatching(pastPlans ? /^{"slot"/ : /^\[/),
    });
  });

  test.each(Object.entries(actionsByName))(
    'a kill while you %s loses nothing',
    async (_name, act) => expectWholeAtEveryKill(await saved, act),
  );
});

test.each([
  ['apply a template', 'delete a plan'],
  ['delete a plan', 'apply a template'],
  ['delete a plan', 'add a step'],
  ['duplicate a plan', 'delete a template'],
  ['delete a template', 'save a template'],
])('a kill loses nothing when you %s and %s behind a slow write', (...names) =>
  expectWholeAtEveryKill(stored(...everyday), async (store) => {
    const { disk } = store.device;
    const { onCall } = disk;
    let resume;
    disk.onCall = () => new Promise((resolve) => (resume = resolve));
    for (const name of ['set a preference', ...names]) {
      actionsByName[name](store);
      await settle();
    }
    disk.onCall = onCall;
    resume();
  }),
);

test('7,300 plans of 8 steps survive a kill at every point of an edit', async () => {
  const rows = await savedRows(...everyday, ...history(7300));
  const { after, remains } = await playWithKills(rows, actionsByName['add a step']);
  expect(Object.keys(after)).toHaveLength(7303);
  expect(isDeepStrictEqual(await opened(remains.at(-1)), after)).toBe(true);

  // Opening each of them would take minutes. Each reads as one of the two that were opened.
  for (const key of ['plans', 'steps']) {
    const textIn = (left) => readValue(fakeDisk(left), key);
    const sound = [await textIn(rows), await textIn(remains.at(-1))];
    for (const left of remains) expect(sound.includes(await textIn(left))).toBe(true);
  }
  expect(remains.length).toBeGreaterThan(20);
});

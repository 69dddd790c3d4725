import * as fc from 'fast-check';

import { failing } from '../support/fakeDisk';
import { numbered, plan, step, stored, template } from '../support/records';
import {
  contentsOf,
  details,
  holdsFor,
  launch,
  launchWith,
  relaunch,
  settle,
} from '../support/stores';

const backupsOf = ({ device }, key) =>
  [...device.disk.rows]
    .filter(([name]) => name.startsWith(`backup:${key}:`))
    .map(([, text]) => text);

async function soundRows() {
  const store = await launchWith(
    stored(plan({ status: 'active' }), template(), {
      preferences: { bufferMin: 25, use24h: false },
    }),
  );
  store.close();
  return Object.fromEntries(store.device.disk.rows);
}

function touchEverything({ actions, read }) {
  const id = actions.createPlan(details('New'));
  actions.addStep(`plan:${id}`, step('Walk', 5));
  actions.saveAsTemplate(read.plan(id), 'New');
  actions.activatePlan(id);
  actions.setPreferences({ leadMin: 5 });
}

const spoilOne = (text) =>
  text.startsWith('[') ? text.replace('[', '[{"id":7},null,') : text.replace('{', '{"leadMin":-1,');

const damages = {
  'is cut off': (text) => text.slice(0, text.length / 2),
  'is empty': () => '',
  'is not JSON': () => '\u0000<html>',
  'is null': () => 'null',
  'has the wrong shape': (text) => (text.startsWith('[') ? `{"list":${text}}` : `[${text}]`),
  'has a bad record': spoilOne,
};

describe.each(['plans', 'steps', 'templates', 'reminders', 'preferences'])('when %s', (key) => {
  test.each(Object.entries(damages))(
    '%s, it is backed up once, and the rest is kept',
    async (_, damage) => {
      const rows = await soundRows();
      const text = damage(rows[key]);
      let store = await launchWith({ ...rows, [key]: text });
      expect(store.read.damagedCollections()).toEqual([key]);

      store = await relaunch(store);
      touchEverything(store);
      const edited = contentsOf(store);
      store = await relaunch(store);
      store.close();
      expect(backupsOf(store, key)).toEqual([text]);
      expect(store.read.damagedCollections()).toEqual([]);
      expect(contentsOf(store)).toEqual(edited);
      for (const other of ['plans', 'steps', 'templates'].filter((name) => name !== key)) {
        expect(JSON.parse(store.device.disk.rows.get(other))).toEqual(
          expect.arrayContaining(JSON.parse(rows[other])),
        );
      }
    },
  );

  test('has a bad record, its neighbours load', async () => {
    const rows = await soundRows();
    const store = await launchWith({ ...rows, [key]: spoilOne(rows[key]) });
    expect(contentsOf(store)).toEqual(contentsOf(await launchWith(rows)));
    expect(store.read.preferences()).toMatchObject({ bufferMin: 25, leadMin: 0 });
  });

  test('cannot be read, nothing is written and reminders are left alone', async () => {
    const first = await launchWith(await soundRows());
    const rows = new Map(first.device.disk.rows);
    first.device.disk.onCall = failing('read', new RegExp(`^${key}$`));
    const store = await relaunch(first);
    touchEverything(store);
    await store.actions.requestPermission();
    store.wake();
    await settle(20_000);
    expect(store.read.lock).toBe('unreadable');
    expect(store.device.disk.rows).toEqual(rows);
    expect(store.device.reminders.list()).toHaveLength(3);
  });
});

test('a datetime that cannot be read makes its record a bad one', async () => {
  const { read } = await launchWith(
    stored(plan(), plan({ id: 'odd', targetAt: '2027-06-10T18:00:00+02' })),
  );
  expect(read.agenda().current.map(({ id }) => id)).toEqual(['dinner']);
  expect(read.damagedCollections()).toEqual(['plans']);
});

test('a second damage does not replace the first backup', async () => {
  const store = await launchWith({ plans: 'first' });
  store.device.disk.rows.set('plans', 'second');
  expect(backupsOf(await relaunch(store), 'plans')).toEqual(['first', 'second']);
});

test('a damaged value is not overwritten until its backup is safe', async () => {
  const first = await launchWith({});
  const { disk } = first.device;
  disk.rows.set('plans', '[{"id"');
  disk.onCall = failing('write', /^backup:/);
  const store = await relaunch(first);
  store.actions.createPlan(details('New'));
  await settle(10_000);
  expect([disk.rows.get('plans'), store.read.isSaveFailing()]).toEqual(['[{"id"', true]);

  disk.onCall = undefined;
  await settle(3000);
  expect(backupsOf(store, 'plans')).toEqual(['[{"id"']);
  expect(JSON.parse(disk.rows.get('plans'))).toMatchObject([{ title: 'New' }]);
});

test('edits made on a full disk are saved once there is room', async () => {
  const store = await launchWith(await soundRows());
  store.device.disk.onCall = failing('write');
  touchEverything(store);
  await settle(10_000);
  expect(store.read.isSaveFailing()).toBe(true);
  store.device.disk.onCall = undefined;
  await settle(3000);
  expect(store.read.isSaveFailing()).toBe(false);
  expect(contentsOf(await relaunch(store))).toEqual(contentsOf(store));
});

test('data from a newer format is never overwritten', async () => {
  const rows = { format: '2', plans: '{"byId":{}}' };
  const store = await launchWith(rows);
  touchEverything(store);
  await settle();
  expect(store.read.lock).toBe('newer');
  expect(Object.fromEntries(store.device.disk.rows)).toEqual(rows);
});

describe('a large value', () => {
  const emoji = numbered(50, 5).map(([name, minutes]) => [name + '🙂'.repeat(50), minutes]);
  const rows = stored(
    ...Array.from({ length: 100 }, (_, index) => plan({ id: `p${index}`, steps: emoji })),
  );

  async function inParts() {
    const store = await launchWith(rows);
    store.actions.deleteStep('plan:p0', 'p0-0');
    await settle();
    store.close();
    return store;
  }

  test('loads when it is plain, and comes back whole from its parts', async () => {
    const store = await inParts();
    expect(JSON.parse(store.device.disk.rows.get('steps')).parts).toBeGreaterThan(1);
    expect(store.read.steps('plan:p99')).toHaveLength(50);
    expect(contentsOf(await launch(store.device))).toEqual(contentsOf(store));
  });

  test.each([
    ['a part is lost', (disk) => disk.delete('part/steps/a/1')],
    ['its pointer is damaged', (disk) => disk.set('steps', '{"slot"')],
  ])('keeps what is left when %s', async (_, damage) => {
    const { device } = await inParts();
    const survivor = device.disk.rows.get('part/steps/a/0');
    damage(device.disk.rows);
    const store = await launch(device);
    expect(store.read.damagedCollections()).toEqual(['steps']);
    touchEverything(store);
    await settle();
    expect(
      [...device.disk.rows].some(
        ([key, text]) => key.includes('backup:steps:') && text.startsWith(survivor),
      ),
    ).toBe(true);
  });
});

test('any text comes back as it was typed', () => {
  const tricky = fc.constantFrom(
    '2027-06-10T18:00:00.000Z',
    '<b>&amp;</b>',
    'مرحبا 12',
    '👨‍👩‍👧',
    '{"__LSType":"Map"}',
    '__proto__',
    '\ud83d',
  );
  return holdsFor(
    fc.asyncProperty(fc.oneof(tricky, fc.string({ unit: 'binary' })), async (text) => {
      const store = await launchWith({});
      const id = store.actions.createPlan({ ...details(text), location: text });
      store.actions.addStep(`plan:${id}`, step(text, 5));
      const { read, close } = await relaunch(store);
      close();
      expect([
        read.plan(id).title,
        read.plan(id).location,
        read.steps(`plan:${id}`)[0].name,
      ]).toEqual([text, text, text]);
    }),
    100,
  );
});

import format1 from '../fixtures/format-1.json';
import { contentsOf, launchWith, relaunch } from '../support/stores';

// The fixture is what a released app wrote. It never changes: a new format gets one of its own.
test('format 1 opens whole, and is still whole after the app has saved it again', async () => {
  const records = (key) => JSON.parse(format1[key]);
  const entries = (kind) =>
    records(`${kind}s`).map((record) => [
      `${kind}:${record.id}`,
      { ...record, steps: records('steps').filter((step) => step[`${kind}Id`] === record.id) },
    ]);
  const expected = Object.fromEntries([...entries('plan'), ...entries('template')]);

  const store = await launchWith(format1);
  expect(store.read.damagedCollections()).toEqual([]);
  expect(contentsOf(store)).toEqual(expected);
  expect(store.read.preferences()).toMatchObject(records('preferences'));
  expect(store.device.reminders.list().map(({ fireAt }) => fireAt)).toEqual(
    records('reminders').map(({ fireAt }) => fireAt),
  );

  store.actions.deleteTemplate(store.actions.duplicateTemplate(store.read.templates()[0]));
  expect(contentsOf(await relaunch(store))).toEqual(expected);
});

import * as fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';

import { openStore } from '@/state/store';

import { fakeDevice } from './fakeDevice';
import { NEW_YORK, june } from './records';

export const holdsFor = (property, numRuns = 300) =>
  fc.assert(property, { seed: 20270610, numRuns });

/** Lets writes and reminders catch up. Needs Jest's fake timers. */
export async function settle(ms = 0) {
  const slices = ms ? 20 : 2;
  for (let slice = 0; slice < slices; slice++) {
    await setImmediate();
    jest.advanceTimersByTime(ms / slices);
  }
  await setImmediate();
}

export async function launch(device) {
  const store = await openStore(device);
  store.wake();
  await settle();
  return { ...store, device };
}

/** A store on a fresh phone that allows notifications. */
export function launchWith(storage, options) {
  const device = fakeDevice({ storage, ...options });
  device.reminders.permission = 'granted';
  return launch(device);
}

export async function relaunch(store) {
  await settle();
  store.close();
  return launch(store.device);
}

export const details = (title, targetAt = june(11, '18:00')) => ({
  title,
  targetAt,
  location: null,
  zone: NEW_YORK,
});

/** Every plan and template with its steps, by owner, as plain data. */
export function contentsOf({ read }) {
  const { current, past } = read.agenda();
  const entry = (kind) => (record) => {
    const owner = `${kind}:${record.id}`;
    return [owner, { ...record, steps: read.steps(owner) }];
  };
  const entries = [
    ...[...current, ...past].map(entry('plan')),
    ...read.templates().map(entry('template')),
  ];
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

import { fakeDisk } from './fakeDisk';
import { fakeReminders } from './fakeReminders';
import { NEW_YORK, NOON } from './records';

export const fixedRoutes = (minutes) => ({ estimate: async () => minutes });
const offlineRoutes = { estimate: () => Promise.reject(new Error('unavailable')) };

/** A phone whose clock stands still until a test sets `time` or `place`. */
export function fakeDevice({
  now = NOON,
  zone = NEW_YORK,
  storage,
  refusesPermission,
  ...parts
} = {}) {
  const clock = {
    time: Date.parse(now),
    place: zone,
    now: () => clock.time,
    zone: () => clock.place,
  };
  let ids = 0;
  return {
    clock,
    disk: fakeDisk(storage),
    reminders: fakeReminders(clock, { answer: refusesPermission ? 'denied' : 'granted' }),
    routes: offlineRoutes,
    locate: async () => ({ value: { latitude: 40.7, longitude: -74 } }),
    // As long as a UUID, so that stored sizes are true to life.
    newId: () => `id-${++ids}`.padEnd(36, '_'),
    tick() {},
    openSystemSettings() {},
    ...parts,
  };
}

import * as Location from 'expo-location';

import type { Outcome } from '@/helpers/outcome';
import { SECOND } from '@/helpers/zone';
import type { Coordinates } from '@/planning/travel';

/** The library's one-shot position has no time limit of its own. */
const PATIENCE = 10 * SECOND;

export async function locatePhone(): Promise<Outcome<Coordinates>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.hasServicesEnabledAsync())) {
      return { problem: 'Location services are off.' };
    }
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'Countback is not allowed to use your location.' };

    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      new Promise<void>((giveUp) => (timer = setTimeout(giveUp, PATIENCE))),
    ]);
    if (!position) return { problem: 'Finding your location took too long.' };
    const { latitude, longitude } = position.coords;
    return { value: { latitude, longitude } };
  } catch {
    return { problem: 'Your location could not be found.' };
  } finally {
    clearTimeout(timer);
  }
}

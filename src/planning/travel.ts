import { limits } from '@/constants/limits';
import { clip, joined } from '@/helpers/text';

import type { TravelInfo, TravelMode } from './records';

export const CURRENT_LOCATION = 'Current location';

export const modeNames: Record<TravelMode, string> = {
  drive: 'Drive',
  walk: 'Walk',
  transit: 'Transit',
};

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Place {
  label: string;
  coordinates?: Coordinates;
}

export const placeAt = (label: string, latitude: number | null, longitude: number | null): Place =>
  latitude === null || longitude === null
    ? { label }
    : { label, coordinates: { latitude, longitude } };

const LAT_LON = /^\(?([-+]?\d{1,2}(?:\.\d+)?)\s*,\s*([-+]?\d{1,3}(?:\.\d+)?)\)?$/;

/** Typed text has coordinates only when it is a "lat, lon" pair: nothing is looked up. */
export function typedPlace(label: string): Place {
  const [, latitude = NaN, longitude = NaN] = LAT_LON.exec(label.trim())?.map(Number) ?? [];
  const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isOnEarth ? placeAt(label, latitude, longitude) : { label };
}

/** Moves a place to a point on the map. A name that the user typed for it stays. */
export function pinnedPlace({ label }: Place, coordinates: Coordinates): Place {
  const isNamed = label.trim() && !typedPlace(label).coordinates;
  const pair = `${coordinates.latitude.toFixed(5)}, ${coordinates.longitude.toFixed(5)}`;
  return { label: isNamed ? label : pair, coordinates };
}

export const travelName = (mode: TravelMode, destination: string): string =>
  clip(joined(' to ', modeNames[mode], destination.trim()), limits.stepName);

/** Where the user once stood says nothing of where they will be next time. */
export const withoutCurrentPosition = (travel: TravelInfo): TravelInfo =>
  travel.originLabel === CURRENT_LOCATION
    ? { ...travel, originLat: null, originLon: null }
    : travel;

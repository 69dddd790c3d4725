import { limits } from '@/constants/limits';
import type { Outcome } from '@/helpers/outcome';
import { readMinutes } from '@/helpers/readStepLine';
import { minutesWithin } from '@/helpers/readTime';

import type { Preferences, TravelInfo, TravelMode } from './records';
import { placeAt, typedPlace, type Place } from './travel';

export interface Route {
  origin: Place;
  destination: Place;
  mode: TravelMode;
}

/** A trip as its sheet holds it, with the numbers as typed. */
export interface Trip extends Route {
  minutes: string;
  buffer: string;
  /** Set while `minutes` holds an estimate. */
  estimatedAt: string | null;
}

export const newTrip = ({ travelMode, bufferMin }: Preferences, destination: string): Trip => ({
  origin: typedPlace(''),
  destination: typedPlace(destination),
  mode: travelMode,
  minutes: '',
  buffer: String(bufferMin),
  estimatedAt: null,
});

export const tripOf = (travel: TravelInfo): Trip => ({
  origin: placeAt(travel.originLabel, travel.originLat, travel.originLon),
  destination: placeAt(travel.destLabel, travel.destLat, travel.destLon),
  mode: travel.mode,
  minutes: String(travel.estimateMin ?? ''),
  buffer: String(travel.bufferMin),
  estimatedAt: travel.manualOverride ? null : travel.estimatedAt,
});

/** An estimate holds only for the route that it was made for. Typed minutes stay. */
export const rerouted = (trip: Trip, changes: Partial<Route>): Trip => ({
  ...trip,
  ...changes,
  ...(trip.estimatedAt && { minutes: '', estimatedAt: null }),
});

export const readTravelMinutes = (typed: string): Outcome<number> =>
  typed.trim()
    ? minutesWithin(readMinutes(typed), 0, limits.stepMinutes)
    : { problem: 'Enter how many minutes the trip takes.' };

/** A buffer or a lead time. */
export const readMargin = (typed: string): Outcome<number> =>
  minutesWithin(readMinutes(typed), 0, limits.marginMinutes);

export function travelInfoOf(
  trip: Omit<Trip, 'minutes' | 'buffer'>,
  estimateMin: number,
  bufferMin: number,
): TravelInfo {
  const { origin, destination, mode, estimatedAt } = trip;
  return {
    originLabel: origin.label.trim(),
    originLat: origin.coordinates?.latitude ?? null,
    originLon: origin.coordinates?.longitude ?? null,
    destLabel: destination.label.trim(),
    destLat: destination.coordinates?.latitude ?? null,
    destLon: destination.coordinates?.longitude ?? null,
    mode,
    estimateMin,
    manualOverride: estimatedAt === null,
    bufferMin,
    estimatedAt,
  };
}

// The only module that converts between instants and wall clocks. It avoids Date's local getters
// because Hermes keeps the offset it started with, which is wrong after a flight.
import { cached } from './cached';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

/** Milliseconds since the epoch. */
export type Instant = number;
/** A calendar date, as days since 1970-01-01. */
export type Day = number;
/** A clock time, as minutes since midnight. */
export type ClockTime = number;

export const toIso = (instant: Instant): string => new Date(instant).toISOString();

export const floorTo = (unit: number, instant: Instant): Instant =>
  Math.floor(instant / unit) * unit;

const offsetReader = cached((timeZone: string) => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return cached((instant: Instant) => {
    // Not formatToParts: on iOS, Hermes does not say which part is which.
    const fields = formatter.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = NaN, date, year = NaN, hour = NaN, minute] = fields;
    return Date.UTC(year, month - 1, date, hour % 24, minute) - instant;
  });
});

/** Intl is slow on phones, so a day whose two ends agree is asked about only once. */
function offsetAt(instant: Instant, zone: string): number {
  const read = offsetReader(zone);
  const dayStart = floorTo(DAY, instant);
  return read(dayStart) === read(dayStart + DAY) ? read(dayStart) : read(floorTo(MINUTE, instant));
}

export function isKnownZone(zone: string): boolean {
  try {
    offsetReader(zone);
    return true;
  } catch {
    return false;
  }
}

export function wallClock(instant: Instant, zone: string): { day: Day; time: ClockTime } {
  const wall = instant + offsetAt(instant, zone);
  const day = Math.floor(wall / DAY);
  return { day, time: Math.floor((wall - day * DAY) / MINUTE) };
}

/** The instants at which clocks read this: none in spring's gap, two in autumn's repeat. */
export function occurrences(day: Day, time: ClockTime, zone: string): Instant[] {
  const wall = day * DAY + time * MINUTE;
  const offsets = new Set([offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]);
  return [...offsets]
    .filter((offset) => offsetAt(wall - offset, zone) === offset)
    .map((offset) => wall - offset);
}

/** A time that occurs twice is the first. One that clocks skip moves forward with them. */
export function toInstant(day: Day, time: ClockTime, zone: string): Instant {
  const wall = day * DAY + time * MINUTE;
  return occurrences(day, time, zone)[0] ?? wall - offsetAt(wall - DAY, zone);
}

/** How many minutes clocks move between two instants: positive in spring, negative in autumn. */
export const clockShift = (from: Instant, to: Instant, zone: string): number =>
  (offsetAt(to, zone) - offsetAt(from, zone)) / MINUTE;

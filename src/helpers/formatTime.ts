import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { cached } from './cached';
import {
  DAY,
  MINUTE,
  SECOND,
  occurrences,
  wallClock,
  type ClockTime,
  type Day,
  type Instant,
} from './zone';

extend(utc);

export interface ClockStyle {
  zone: string;
  use24h: boolean;
}

const pad = (value: number): string => String(value).padStart(2, '0');

// A drag asks for the same two or three weekdays fifty times over at each new place.
const dayFormats = cached((pattern: string) =>
  cached((day: Day) =>
    dayjs(day * DAY)
      .utc()
      .format(pattern),
  ),
);

export const formatDay = (day: Day, pattern: string): string => dayFormats(pattern)(day);

/** "Today", "Tomorrow", "Yesterday" or the weekday. */
export const dayName = (day: Day, today: Day): string =>
  ['Yesterday', 'Today', 'Tomorrow'][day - today + 1] ?? formatDay(day, 'dddd');

/** "Today", "Fri, Jun 11", or with the year when it is another. */
export function formatDate(day: Day, today: Day): string {
  if (Math.abs(day - today) <= 1) return dayName(day, today);
  const thisYear = formatDay(day, 'YYYY') === formatDay(today, 'YYYY');
  return formatDay(day, thisYear ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}

export function formatClockTime(time: ClockTime, use24h: boolean): string {
  const hour = Math.floor(time / 60);
  const minute = pad(time % 60);
  return use24h
    ? `${pad(hour)}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "17:25". In the hour that autumn repeats, "01:30 (1st)" or "01:30 (2nd)". */
export function formatTime(instant: Instant, { zone, use24h }: ClockStyle): string {
  const { day, time } = wallClock(instant, zone);
  const text = formatClockTime(time, use24h);
  const [, repeat] = occurrences(day, time, zone);
  if (repeat === undefined) return text;
  return `${text} (${instant < repeat ? '1st' : '2nd'})`;
}

export const formatWeekdayTime = (instant: Instant, style: ClockStyle): string =>
  `${formatDay(wallClock(instant, style.zone).day, 'ddd')} ${formatTime(instant, style)}`;

/** The time, with its weekday when `other` is on another day, or its date when that is far off. */
export function formatTimeBeside(instant: Instant, other: Instant, style: ClockStyle): string {
  const { day } = wallClock(instant, style.zone);
  const daysApart = Math.abs(day - wallClock(other, style.zone).day);
  if (daysApart >= 7) return `${formatTime(instant, style)} on ${formatDay(day, 'ddd, MMM D')}`;
  return daysApart ? formatWeekdayTime(instant, style) : formatTime(instant, style);
}

/** "15:00 (18:00 New York)" when clocks in the zone it was planned in read otherwise. */
export function formatTarget(
  target: Instant,
  plannedIn: string | undefined,
  style: ClockStyle,
): string {
  const here = formatTime(target, style);
  if (!plannedIn) return here;
  const home = { ...style, zone: plannedIn };
  const sameDay = wallClock(target, plannedIn).day === wallClock(target, style.zone).day;
  const there = sameDay ? formatTime(target, home) : formatWeekdayTime(target, home);
  const city = plannedIn.replace(/.*\//, '').replace(/_/g, ' ');
  return there === here ? here : `${here} (${there} ${city})`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

/** A wait to the minute, or in days when it is long. */
export function formatWait(ms: number): string {
  if (ms >= 2 * DAY) return `${Math.floor(ms / DAY)} days`;
  return formatDuration(Math.ceil(ms / MINUTE));
}

/** A wait to the second: "12:05" or "3:15:00". */
export function formatCountdown(ms: number): string {
  if (ms >= 2 * DAY) return formatWait(ms);
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${head}:${pad(seconds % 60)}`;
}

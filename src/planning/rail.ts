import {
  formatDay,
  formatDuration,
  formatTime,
  formatTimeBeside,
  formatWeekdayTime,
  type ClockStyle,
} from '@/helpers/formatTime';
import { counted } from '@/helpers/text';
import { MINUTE, clockShift, wallClock, type Instant } from '@/helpers/zone';

import type { Step } from './records';
import { countBack, startOf, totalMinutes } from './timeline';

/** What steps count back from. A template has none, and shows offsets in place of clock times. */
export interface Anchor extends ClockStyle {
  target: Instant;
}

/** "Start by 17:25", or for a template "Start 35 min before". */
export function startLine(minutes: number, anchor: Anchor | undefined): string {
  if (!anchor) return `Start ${formatDuration(minutes)} before`;
  return `Start by ${formatTimeBeside(anchor.target - minutes * MINUTE, anchor.target, anchor)}`;
}

/** "2 steps · 35 min". */
export const sizeLine = (steps: readonly Step[]): string =>
  `${counted(steps.length, 'step')} · ${formatDuration(totalMinutes(steps))}`;

/** When each step runs, by step id: "17:25–17:45", or for a template "35 min before". */
export function stepTimes(
  steps: readonly Step[],
  anchor: Anchor | undefined,
): Record<string, string> {
  const target = anchor?.target ?? 0;
  const withDays = anchor && spansDays(steps, anchor);
  const describe = (start: Instant, end: Instant): string => {
    if (!anchor) return `${formatDuration((target - start) / MINUTE)} before`;
    const from = withDays ? formatWeekdayTime(start, anchor) : formatTime(start, anchor);
    return `${from}–${formatTimeBeside(end, start, anchor)}`;
  };
  return Object.fromEntries(
    countBack(steps, target).map(({ step, start, end }) => [step.id, describe(start, end)]),
  );
}

/** "1 of 2, 17:25–17:40". */
export function placeLine(
  steps: readonly Step[],
  { id }: Step,
  anchor: Anchor | undefined,
): string {
  const position = steps.findIndex((step) => step.id === id) + 1;
  return position ? `${position} of ${steps.length}, ${stepTimes(steps, anchor)[id]}` : '';
}

/** What the rail says above a row. */
export interface RailMarks {
  newDay?: string;
  clockChange?: string;
}

/** The marks above each step and, last, above the target. */
export function railMarks(steps: readonly Step[], anchor: Anchor | undefined): RailMarks[] {
  if (!anchor) return [];
  const { target, zone } = anchor;
  const stops = [...countBack(steps, target).map((slot) => slot.start), target];
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    const { day } = wallClock(stop, zone);
    const isNewDay = day !== wallClock(previous ?? target, zone).day;
    const shift = clockShift(previous ?? stop, stop, zone);
    const direction = shift > 0 ? 'forward' : 'back';
    return {
      newDay: isNewDay ? formatDay(day, 'dddd, MMM D') : undefined,
      clockChange: shift ? `Clocks go ${direction} ${formatDuration(Math.abs(shift))}` : undefined,
    };
  });
}

function spansDays(steps: readonly Step[], { target, zone }: Anchor): boolean {
  return wallClock(startOf(steps, target), zone).day !== wallClock(target, zone).day;
}

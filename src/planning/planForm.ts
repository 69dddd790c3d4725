import { formatClockTime, formatTime, type ClockStyle } from '@/helpers/formatTime';
import type { Outcome } from '@/helpers/outcome';
import { readClockTime } from '@/helpers/readTime';
import {
  MINUTE,
  occurrences,
  toInstant,
  toIso,
  wallClock,
  type ClockTime,
  type Day,
  type Instant,
} from '@/helpers/zone';

import { clockTimeOf, firstDayAfter, targetOf, targetProblem, type PlanDetails } from './plans';
import type { Plan, Template } from './records';

/** What the user has typed or picked. It always wins over a suggestion. */
export interface PlanEntries {
  title?: string;
  day?: Day;
  time?: string;
  location?: string;
}

export interface Suggestion {
  title: string;
  location: string;
  time: ClockTime;
  /** The suggested day is no earlier than this, */
  firstDay?: Day;
  /** and leaves this many minutes before the suggested time. */
  headroom?: number;
  /** The plan whose exact target stays while neither day nor time is touched. */
  kept?: Plan;
}

/** The first full hour that is at least an hour away. */
export function suggestBlank(now: Instant, zone: string): Suggestion {
  const hour = Math.ceil(wallClock(now, zone).time / 60 + 1) % 24;
  return { title: '', location: '', time: hour * 60 };
}

export const suggestFromTemplate = (
  template: Template,
  minutes: number,
  blank: Suggestion,
): Suggestion => ({
  title: template.name,
  location: template.location ?? '',
  time: template.clockTime ?? blank.time,
  headroom: minutes,
});

export const suggestCopy = (plan: Plan, zone: string): Suggestion => ({
  title: plan.title,
  location: plan.location ?? '',
  time: clockTimeOf(plan, zone),
  firstDay: wallClock(targetOf(plan), plan.zone ?? zone).day + 1,
});

export function suggestEdit(plan: Plan, zone: string): Suggestion {
  const copy = suggestCopy(plan, zone);
  if (plan.status === 'past') return { ...copy, firstDay: undefined };
  const { day, time } = wallClock(targetOf(plan), zone);
  return { ...copy, time, firstDay: day, kept: plan };
}

export interface PlanForm extends Required<PlanEntries> {
  /** The time field, read. */
  clockTime: Outcome<ClockTime>;
  details: Outcome<PlanDetails>;
  /** Says so when the picked time falls in the hour that spring skips. */
  notice?: string;
}

/** What each field shows, and the plan that saving would make. */
export function fillPlanForm(
  entries: PlanEntries,
  suggestion: Suggestion,
  now: Instant,
  style: ClockStyle,
): PlanForm {
  const { zone, use24h } = style;
  const { title = suggestion.title, location = suggestion.location } = entries;
  const time = entries.time ?? formatClockTime(suggestion.time, use24h);
  const clockTime = readClockTime(time);

  const picked = clockTime.value ?? suggestion.time;
  const isSuggestedTime = picked === suggestion.time;
  const headroom = entries.time === undefined ? (suggestion.headroom ?? 0) * MINUTE : 0;
  const firstFreeDay = firstDayAfter(now + headroom, picked, zone);
  const day = entries.day ?? Math.max(firstFreeDay, suggestion.firstDay ?? firstFreeDay);
  const fields = { title, location, time, day, clockTime };

  const kept = isSuggestedTime && day === suggestion.firstDay ? suggestion.kept : undefined;
  const target = kept ? targetOf(kept) : toInstant(day, picked, zone);
  const problem = clockTime.problem ?? targetProblem(target, now);
  if (problem) return { ...fields, details: { problem } };

  const isSkipped = occurrences(day, picked, zone).length === 0;
  const value = {
    title: title.trim(),
    location: location.trim() || null,
    targetAt: toIso(target),
    zone: kept ? kept.zone : zone,
  };
  const notice = isSkipped
    ? `Clocks skip ${formatClockTime(picked, use24h)} on that day, so the target moves to ${formatTime(target, style)}.`
    : undefined;
  return { ...fields, details: { value }, notice };
}

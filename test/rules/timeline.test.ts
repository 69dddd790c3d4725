import * as fc from 'fast-check';

import { formatCountdown, formatTime } from '@/helpers/formatTime';
import { toInstant, wallClock } from '@/helpers/zone';
import { fillPlanForm, suggestEdit } from '@/planning/planForm';
import { moved } from '@/planning/steps';
import { countBack, momentOf } from '@/planning/timeline';

import { NEW_YORK, NOON, june, plan } from '../support/records';
import { holdsFor } from '../support/stores';

const MINUTE = 60_000;

const anySteps = fc.array(fc.record({ durationMin: fc.integer({ min: 1, max: 1440 }) }), {
  minLength: 1,
  maxLength: 50,
  size: 'max',
});
const anyZone = fc.oneof(
  fc.constantFrom(NEW_YORK, 'Europe/Berlin', 'Australia/Lord_Howe', 'America/Santiago'),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
);
/** Within two days of a clock change somewhere. */
const anyInstant = fc
  .tuple(
    fc.constantFrom('03-14', '03-28', '04-04', '09-05', '10-03', '10-31', '11-07'),
    fc.integer({ min: -2880, max: 2880 }),
  )
  .map(([date, minutes]) => Date.parse(`2027-${date}`) + minutes * MINUTE);

const clockIn = (timeZone) =>
  new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }).format;

test('steps touch end to start and the last ends at the target, in any zone', () =>
  holdsFor(
    fc.property(anySteps, anyInstant, anyZone, (steps, target, zone) => {
      const clock = clockIn(zone);
      let edge = target;
      for (const { step, start, end } of countBack(steps, target).reverse()) {
        expect([start, end]).toEqual([edge - step.durationMin * MINUTE, edge]);
        expect(formatTime(start, { zone, use24h: true }).slice(0, 5)).toBe(clock(start));
        edge = start;
      }
    }),
  ));

test('no reorder moves the start or loses a step', () =>
  holdsFor(
    fc.property(anySteps, anyInstant, fc.nat(), fc.nat(), (steps, target, a, b) => {
      const [from, to] = [a % steps.length, b % steps.length];
      const reordered = moved(steps, from, to);
      expect(countBack(reordered, target)[0].start).toBe(countBack(steps, target)[0].start);
      expect(reordered[to]).toBe(steps[from]);
      expect(reordered.toSpliced(to, 1)).toEqual(steps.toSpliced(from, 1));
    }),
  ));

test('picking what a clock reads gives the first instant at which it reads so', () =>
  holdsFor(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const { day, time } = wallClock(instant, zone);
      const picked = toInstant(day, time, zone);
      const isRepeat = formatTime(instant, { zone, use24h: true }).endsWith('(2nd)');
      expect(wallClock(picked, zone)).toEqual({ day, time });
      expect(Math.sign(instant - picked)).toBe(isRepeat ? 1 : 0);
    }),
    3000,
  ));

test.each([
  ['17:24:59', undefined, '17:25'],
  ['17:25:00', 'Shower', '17:45'],
  ['17:44:59', 'Shower', '17:45'],
  ['17:45:00', 'Dress', '18:00'],
  ['18:00:00', undefined, '18:00'],
])('at %s the current step is %s, until %s', (time, name, until) => {
  const at = (clockTime) => Date.parse(june(10, clockTime));
  const moment = momentOf(plan().steps, at('18:00'), at(time));
  expect([moment.current?.step.name, moment.until]).toEqual([name, at(until)]);
});

test('midnight is 00:00, never 24:00', () => {
  expect(formatTime(Date.parse(june(10, '00:00')), { zone: NEW_YORK, use24h: true })).toBe('00:00');
});

test.each([
  [0, '0:00'],
  [400, '0:01'],
  [725_000, '12:05'],
  [195 * MINUTE, '3:15:00'],
  [4400 * MINUTE, '3 days'],
])('a countdown of %i ms reads %s', (ms, text) => expect(formatCountdown(ms)).toBe(text));

test('renaming a plan from another zone keeps its instant and its zone', () => {
  const [dinner] = plan().plans;
  const style = { zone: 'Asia/Tokyo', use24h: true };
  const form = fillPlanForm(
    { title: 'Supper' },
    suggestEdit(dinner, style.zone),
    Date.parse(NOON),
    style,
  );
  expect(form.time).toBe('07:00');
  expect(form.details.value).toEqual({
    title: 'Supper',
    location: null,
    targetAt: dinner.targetAt,
    zone: NEW_YORK,
  });
});

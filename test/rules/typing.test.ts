import { readMinutes, readStepLine } from '@/helpers/readStepLine';
import { readClockTime } from '@/helpers/readTime';
import { clip, lengthProblem } from '@/helpers/text';
import { checkLine } from '@/planning/quickAdd';
import { nudged } from '@/planning/steps';
import { copyName, templateNamed } from '@/planning/templates';
import { typedPlace } from '@/planning/travel';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  '18:00',
  '1800',
  '18.00',
  '18',
  '6pm',
  '6:00 PM',
  '6 p.m.',
  '600p',
  '18h',
  '18h00',
  ' 18 00 ',
  '１８：００',
  '١٨:٠٠',
  '6:00\u202fPM',
])('the time %j is 18:00', (typed) => expect(readClockTime(typed)).toEqual({ value: 18 * 60 }));

test.each([
  ['610', 370],
  ['0610', 370],
  ['12am', 0],
  ['12:15 am', 15],
  ['12pm', 720],
  ['noon', 720],
  ['0', 0],
])('the time %j is minute %i', (typed, value) => expect(readClockTime(typed)).toEqual({ value }));

test.each(['25:00', '24:00', '18:60', '13pm', '0pm', 'soon', '18:0', '-6', '18000'])(
  '%j is no time',
  (typed) => expect(readClockTime(typed).problem).toMatch(/not a time/),
);

test.each([
  'Proof 90',
  'Proof 90m',
  'Proof 90 mins',
  'Proof 1h30',
  'Proof 1 h 30 min',
  'Proof 1:30',
  'Proof 1.5h',
  'Proof 1,5 h',
  'Proof - 90',
  '- Proof 90',
  'Proof\t90',
  'Proof: 90',
  'Proof, 90',
  'Proof (90 min)',
  '2. Proof 90',
  '- [ ] Proof 90',
  'Proof for 1 hour and 30 minutes',
  'Proof 1HR 30MIN',
  '90 min Proof',
  '  Proof   90 ',
  'Proof\u00a090',
  'Proof ９０',
])('the line %j is Proof for 90 minutes', (line) =>
  expect(readStepLine(line)).toEqual({ name: 'Proof', durationMin: 90 }),
);

test.each([
  ['Bus 42 15', { name: 'Bus 42', durationMin: 15 }],
  ['5k run 30', { name: '5k run', durationMin: 30 }],
  ['Gate B12', { name: 'Gate B12' }],
  ['2 eggs', { name: '2 eggs' }],
  ['Shower', { name: 'Shower' }],
])('the line %j keeps the numbers of its name', (line, read) =>
  expect(readStepLine(line)).toEqual(read),
);

test.each(['Nap 0', 'Nap 25h', 'Nap 1441', 'Nap -5', 'Nap 2.5'])(
  '%j is refused with the range',
  (line) => expect(checkLine(line).problem).toMatch('1 to 1440'),
);

test('a huge line is refused for its length', () => {
  expect(checkLine(`${'1 '.repeat(50_000)}x`).problem).toBe(
    'Use at most 60 characters. This has 100001.',
  );
});

test.each([
  ['25', 25],
  [' 25 min', 25],
  ['1h30', 90],
  ['', 0],
  ['soon', NaN],
])('a field of minutes reads %j as %d', (typed, minutes) =>
  expect(readMinutes(typed)).toBe(minutes),
);

test.each([
  [15, 1, 20],
  [17, 1, 20],
  [17, -1, 15],
  [6, -1, 5],
  [5, -1, 4],
  [5, 1, 10],
  [1, -1, 1],
  [1440, 1, 1440],
  [NaN, 1, 1],
])('the stepper takes %d by %d to %d', (from, direction, to) =>
  expect(nudged(from, direction)).toBe(to),
);

test('lengths count characters as people see them, and never cut one', () => {
  expect(lengthProblem(FAMILY.repeat(40), 40)).toBeUndefined();
  expect(clip(FAMILY.repeat(41), 40)).toBe(FAMILY.repeat(40));
  expect(copyName([], FAMILY.repeat(40))).toBe(`${FAMILY.repeat(35)} copy`);
});

test('template names match whatever their case, outer space or Unicode form', () => {
  const templates = [{ name: 'Caf\u00e9 Straße' }];
  expect(templateNamed(templates, ' CAFE\u0301 STRASSE ')).toBe(templates[0]);
  expect(templateNamed(templates, 'Cafe Straße')).toBeUndefined();
});

test('only a pair of degrees gives a typed place coordinates', () => {
  expect(typedPlace(' 40.7, -74 ').coordinates).toEqual({ latitude: 40.7, longitude: -74 });
  expect(typedPlace('91, 10').coordinates).toBeUndefined();
  expect(typedPlace('12, Elm Street').coordinates).toBeUndefined();
});

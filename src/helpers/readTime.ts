import type { Outcome } from './outcome';
import { withAsciiDigits } from './text';
import type { ClockTime } from './zone';

const CLOCK_TIME = /^(\d{1,2}?)(?:\s*[:.,h ]?\s*(\d\d)(?::00)?)?\s*(?:h|([ap])\.?\s*(?:m\.?)?)?$/;

/** Reads "18:00", "1800", "18.00", "18", "6pm" and their like. */
export function readClockTime(typed: string): Outcome<ClockTime> {
  const text = withAsciiDigits(typed).trim().toLowerCase();
  if (!text) return { problem: 'Enter a time.' };
  if (text === 'noon') return { value: 12 * 60 };
  if (text === 'midnight') return { value: 0 };

  const [, hourText, minuteText = '0', half] = CLOCK_TIME.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const isValid = minute < 60 && (half ? hour >= 1 && hour <= 12 : hour < 24);
  if (!isValid) return { problem: 'That is not a time. Try 18:00 or 6:00 PM.' };
  return { value: (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute };
}

/** Reads "90", "1.5" or "1,5". Blank is 0, and anything else NaN. */
function readNumber(typed: string): number {
  const text = withAsciiDigits(typed)
    .trim()
    .replace(/^([1-9]),(\d{3})$/, '$1$2');
  return /^\d*[.,]?\d*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** A fraction of an hour is rounded to the minute; a fraction of a minute is left to be refused. */
export const readHoursAndMinutes = (hours: string, minutes: string): number =>
  Math.round(readNumber(hours) * 60) + readNumber(minutes);

export function minutesWithin(minutes: number, min: number, max: number): Outcome<number> {
  return Number.isInteger(minutes) && minutes >= min && minutes <= max
    ? { value: minutes }
    : { problem: `Use whole minutes, from ${min} to ${max}.` };
}

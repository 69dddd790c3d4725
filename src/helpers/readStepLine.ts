import { readHoursAndMinutes } from './readTime';
import { withAsciiDigits } from './text';

const NUMBER = String.raw`\d*[.,]?\d+`;
const HOURS = String.raw`\s*h(?:ou)?r?s?\.?`;
const MINUTES = String.raw`\s*(?:m(?:in(?:ute)?s?)?\.?|['’])`;
const DURATION =
  String.raw`(?<sign>-)?(?:(?<clockHours>\d+):(?<clockMinutes>[0-5]\d)(?::00)?(?:${HOURS})?` +
  String.raw`|(?<hours>${NUMBER})${HOURS}(?:,?\s*(?:and\s+)?(?<rest>${NUMBER})(?:${MINUTES})?)?` +
  String.raw`|(?<minutes>${NUMBER})(?:${MINUTES})?)`;
const GAP = String.raw`(?:[,;:]?\s+(?:(?:[-–—:=]|for)\s+)?|(?<=\D)[,;:=])`;

const LIST_MARKER = /^(?:[-*•–—]\s+(?:\[[ x]?]\s+)?|\d{1,2}[.)]\s+)/i;

/** Tried in order: a duration alone, after the name, or (with its unit) before it. */
const FORMS = [
  `^${DURATION}$`,
  String.raw`^(?<before>.+?)${GAP}[(~]?${DURATION}[).,;]?$`,
  String.raw`^${DURATION}(?<=[a-z.]|h\d\d)${GAP}(?<after>.+)$`,
].map((form) => new RegExp(form, 'i'));

/** No step's line is this long, and matching one that is could take seconds. */
const LONGEST_LINE = 1000;

export interface StepLine {
  name: string;
  /** Absent when the line names no duration. Not yet checked against any limit. */
  durationMin?: number;
}

/** Splits a line such as "Shower 20" or "- Proof 1h30" into a name and a duration. */
export function readStepLine(typed: string): StepLine {
  const line = typed.trim().replace(LIST_MARKER, '');
  if (line.length > LONGEST_LINE) return { name: line };

  const found = FORMS.map((form) => form.exec(withAsciiDigits(line))?.groups).find(Boolean);
  if (!found) return { name: line };

  const { before, after = '', sign, clockHours, clockMinutes, hours, rest, minutes } = found;
  const length = readHoursAndMinutes(
    clockHours ?? hours ?? '',
    clockMinutes ?? rest ?? minutes ?? '',
  );
  return {
    // Cut from the line as typed, so that the name keeps its own digits.
    name: before ? line.slice(0, before.length) : line.slice(line.length - after.length),
    durationMin: sign ? -length : length,
  };
}

/** Reads a field of minutes, where "1h30" is as good as "90". Blank is 0, and anything else NaN. */
export function readMinutes(typed: string): number {
  const { name, durationMin = 0 } = readStepLine(typed);
  return name ? NaN : durationMin;
}

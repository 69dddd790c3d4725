import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import type { Problem } from './outcome';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the parts that are there. */
export const joined = (
  separator: string,
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(separator);

/** Lengths are in characters as people see them: a family emoji is one. */
export const clip = (text: string, max: number): string =>
  collectGraphemes(text).slice(0, max).join('').trim();

export function lengthProblem(text: string, max: number): Problem {
  const length = countGraphemes(text.trim());
  return length > max ? `Use at most ${max} characters. This has ${length}.` : undefined;
}

export const requiredTextProblem = (text: string, noun: string, max: number): Problem =>
  text.trim() ? lengthProblem(text, max) : `Enter a ${noun}.`;

/** Arabic, Persian and full-width keyboards type digits of their own. Keeps the text's length. */
export const withAsciiDigits = (text: string): string =>
  text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/：/g, ':');

/** A form in which texts that differ only in case, outer space or Unicode form are equal. */
export const folded = (text: string): string =>
  text.trim().normalize('NFKD').toLowerCase().toUpperCase();

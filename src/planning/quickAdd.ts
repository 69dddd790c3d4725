import type { Outcome } from '@/helpers/outcome';
import { readStepLine, type StepLine } from '@/helpers/readStepLine';
import { folded } from '@/helpers/text';

import type { Step } from './records';
import { durationProblem, stepNameProblem } from './steps';

const MOST_SUGGESTIONS = 3;

export const linesOf = (text: string): string[] =>
  text.split(/[\r\n]+/).filter((line) => line.trim());

/** Reads a line and holds it to a step's limits. */
export function checkLine(typed: string): Outcome<StepLine> {
  const line = readStepLine(typed);
  const problem =
    stepNameProblem(line.name) ??
    (line.durationMin === undefined ? undefined : durationProblem(line.durationMin));
  return problem ? { problem } : { value: line };
}

/** The activities used before whose name, or a word of it, starts with what is typed. */
export function suggestActivities(known: ReadonlyMap<string, Step>, typed: string): Step[] {
  const start = folded(typed);
  return [...known]
    .filter(([name]) => ` ${name}`.includes(` ${start}`))
    .slice(0, MOST_SUGGESTIONS)
    .map(([, step]) => step);
}

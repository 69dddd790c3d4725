import { limits } from '@/constants/limits';
import type { Problem } from '@/helpers/outcome';
import { clip, folded, requiredTextProblem } from '@/helpers/text';

import type { Template } from './records';

export const templateNameProblem = (name: string): Problem =>
  requiredTextProblem(name, 'name', limits.templateName);

export const templateNamed = (templates: readonly Template[], name: string): Template | undefined =>
  templates.find((template) => folded(template.name) === folded(name));

export function renameProblem(
  templates: readonly Template[],
  { id }: Template,
  name: string,
): Problem {
  const holder = templateNamed(templates, name);
  return holder && holder.id !== id
    ? `You already have a template named “${holder.name}”.`
    : templateNameProblem(name);
}

/** "Morning copy", then "Morning copy 2". */
export function copyName(templates: readonly Template[], original: string): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const name = clip(original, limits.templateName - suffix.length) + suffix;
    if (!templateNamed(templates, name)) return name;
  }
}

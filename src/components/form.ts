import { createContext, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { Problem } from '@/helpers/outcome';

/** How inputs tell their sheet what is wrong with them, so that each rule is stated once. */
export interface Form {
  /** Save has been refused, so even a field that is merely empty shows its problem. */
  wasRefused: boolean;
  report(input: RefObject<TextInput | null>, problem: Problem): void;
  /** Scrolls an input clear of the keyboard. */
  reveal(input: TextInput | null): void;
  /** Enter: on to the next input or, from the last, Save. */
  advance(from: RefObject<TextInput | null>): void;
}

export const FormContext = createContext<Form | undefined>(undefined);

export interface Draft<Values> {
  values: Values;
  isChanged: boolean;
  change(changes: Partial<Values> | ((values: Values) => Partial<Values>)): void;
}

export function useDraft<Values extends object>(initial: () => Values): Draft<Values> {
  const [original] = useState(initial);
  const [values, setValues] = useState(original);
  return {
    values,
    isChanged: JSON.stringify(values) !== JSON.stringify(original),
    change: (changes) =>
      setValues((old) => ({ ...old, ...(typeof changes === 'function' ? changes(old) : changes) })),
  };
}

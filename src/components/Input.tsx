import { use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import type { Problem } from '@/helpers/outcome';

import { FormContext } from './form';
import { useTheme } from './theme';

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  /** While there is one, the sheet around the input does not save. */
  problem?: Problem;
  ref?: RefObject<TextInput | null>;
}

export function Input({
  label,
  problem,
  ref,
  className = '',
  onFocus,
  ...rest
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const form = use(FormContext);
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  useEffect(() => form?.report(input, problem), [form, input, problem]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentText}
      submitBehavior={form && 'submit'}
      onSubmitEditing={() => form?.advance(input)}
      onFocus={(event) => {
        form?.reveal(input.current);
        onFocus?.(event);
      }}
      className={`min-h-12 min-w-0 rounded-row border-2 border-divider bg-card px-3 py-3 text-[16px] text-strong focus:border-accent web:outline-none ${className}`}
      {...rest}
    />
  );
}

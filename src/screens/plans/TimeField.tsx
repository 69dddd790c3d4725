import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { RoundButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { TimeGrid } from '@/components/TimeGrid';
import { formatClockTime } from '@/helpers/formatTime';
import type { Outcome } from '@/helpers/outcome';
import type { ClockTime } from '@/helpers/zone';

interface Props {
  text: string;
  time: Outcome<ClockTime>;
  use24h: boolean;
  onChange(text: string): void;
}

export function TimeField({ text, time, use24h, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <Field
      label="Time"
      isPatient
      selectTextOnFocus
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      value={text}
      problem={time.problem}
      onChangeText={onChange}
      beside={
        <RoundButton
          label="Pick from a clock"
          icon="clock"
          look={isOpen ? 'primary' : 'tinted'}
          aria-expanded={isOpen}
          onPress={toggle}
        />
      }
    >
      {isOpen && (
        <TimeGrid
          time={time.value ?? 0}
          use24h={use24h}
          onPick={(picked) => onChange(formatClockTime(picked, use24h))}
        />
      )}
    </Field>
  );
}

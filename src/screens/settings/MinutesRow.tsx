import { useState, type ReactNode } from 'react';

import { ProblemLine } from '@/components/Field';
import { Input } from '@/components/Input';
import { readMargin } from '@/planning/travelForm';
import { useApp, useRead } from '@/state/context';

import { Row, type RowProps } from './parts';

interface Props extends RowProps {
  preference: 'bufferMin' | 'leadMin' | 'deadlineLeadMin';
}

/** Applies a number as it is typed. */
export function MinutesRow({ preference, ...row }: Props): ReactNode {
  const { actions } = useApp();
  const stored = useRead((read) => read.preferences()[preference]);
  const [typing, setTyping] = useState<{ text: string; before: number }>();
  const problem = typing && readMargin(typing.text).problem;

  function type(text: string): void {
    const before = typing?.before ?? stored;
    setTyping({ text, before });
    // On the way to a refused "121", "12" was applied. That is not what the user asked for.
    actions.setPreferences({
      [preference]: text.trim() ? (readMargin(text).value ?? before) : before,
    });
  }

  return (
    <>
      <Row {...row}>
        <Input
          label={`${row.label} in minutes`}
          inputMode="numeric"
          selectTextOnFocus
          value={typing?.text ?? String(stored)}
          onChangeText={type}
          onBlur={() => problem ?? setTyping(undefined)}
          maxFontSizeMultiplier={1.4}
          className="w-[68px]"
          style={{ textAlign: 'center' }}
        />
      </Row>
      <ProblemLine problem={problem && `${problem} It is still ${stored}.`} />
    </>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/Button';
import { Chip, Chips } from '@/components/Chip';
import { Labelled, ProblemLine } from '@/components/Field';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { formatDuration } from '@/helpers/formatTime';
import type { Problem } from '@/helpers/outcome';
import { useStack } from '@/navigation/routes';
import { checkLine, linesOf, suggestActivities } from '@/planning/quickAdd';
import { activity, type Owner } from '@/planning/steps';
import { useApp } from '@/state/context';

import type { UnsentLine } from './useUnsentLine';

const rowsIn = (text: string): number => text.split('\n').length;
const unbroken = (text: string): string => text.replace(/\n/g, '');

const reading = (name: string, minutes: number): string => `${name} · ${formatDuration(minutes)}`;

function hintFor(line: string | undefined): string {
  if (!line) return 'Type a name and its minutes, or paste a list.';
  const { value, problem } = checkLine(line);
  if (!value) return problem;
  return value.durationMin
    ? reading(value.name, value.durationMin)
    : 'Add its minutes, or press Enter to pick them.';
}

interface Props {
  owner: Owner;
  onUnsentLine: UnsentLine['set'];
  onTyping(isTyping: boolean): void;
}

export function QuickAdd({ owner, onUnsentLine, onTyping }: Props): ReactNode {
  const { read, actions } = useApp();
  const navigation = useStack();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<Problem>();
  const lines = linesOf(text);
  const suggestions = lines.length === 1 ? suggestActivities(read.knownActivities(), text) : [];
  // The user has already been told about a refused line.
  const unsentLine = refusal ? undefined : lines[0];
  useEffect(() => onUnsentLine(unsentLine), [onUnsentLine, unsentLine]);

  const add = (name: string, minutes: number): Problem =>
    actions.addStep(owner, activity(name, minutes, read.preferences().leadMin));

  function addLine(line: string, isAlone: boolean): Problem {
    const { value, problem } = checkLine(line);
    if (!value) return problem;
    if (value.durationMin) return add(value.name, value.durationMin);
    if (!isAlone) return `Add the minutes for “${value.name}”.`;
    navigation.navigate('StepSheet', { owner, name: value.name });
  }

  /** Lines that are refused stay in the field. */
  function submit(typed: string): void {
    const results = linesOf(typed).map((line, _, all) => ({
      line,
      problem: addLine(line, all.length === 1),
    }));
    const refused = results.filter(({ problem }) => problem);
    setText(refused.map(({ line }) => line).join('\n'));
    setRefusal(refused[0]?.problem);
  }

  // The field is multiline so that a pasted list keeps its lines. In a browser Enter then arrives
  // here too, as one more break, wherever the cursor is.
  function change(next: string): void {
    if (rowsIn(next) > rowsIn(text)) {
      return submit(unbroken(next) === unbroken(text) ? text : next);
    }
    setText(next);
    setRefusal(undefined);
  }

  return (
    <View className="py-4">
      <Labelled label="Quick add">
        <View className="flex-row items-center gap-2">
          <Input
            label="Quick add"
            placeholder="e.g. Shower 20"
            value={text}
            multiline
            numberOfLines={Math.min(4, rowsIn(text))}
            submitBehavior="submit"
            enterKeyHint="next"
            onChangeText={change}
            onSubmitEditing={() => submit(text)}
            onFocus={() => onTyping(true)}
            onBlur={() => onTyping(false)}
            className="max-h-32 flex-1"
          />
          <RoundButton
            label="Add step"
            icon="arrow-up"
            look="tinted"
            disabled={!lines[0]}
            onPress={() => submit(text)}
          />
        </View>
        <ProblemLine problem={refusal} />
        {!refusal && (
          <Text variant="detail" tone="quiet">
            {hintFor(lines[0])}
          </Text>
        )}
        {suggestions.length > 0 && (
          <Chips>
            {suggestions.map(({ id, name, durationMin }) => (
              <Chip
                key={id}
                icon="clock-rotate-left"
                className="px-2.5"
                label={reading(name, durationMin)}
                onPress={() => {
                  const problem = add(name, durationMin);
                  setRefusal(problem);
                  if (!problem) setText('');
                }}
              />
            ))}
          </Chips>
        )}
      </Labelled>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/Button';
import { Chip, Chips } from '@/components/Chip';
import { Labelled, ProblemLine } from '@/components/Field';
import { Input } from '@/components/Input';
import { limits } from '@/constants/limits';
import { formatDuration } from '@/helpers/formatTime';
import { readHoursAndMinutes } from '@/helpers/readTime';
import { durationProblem, nudged } from '@/planning/steps';

const COMMON_MINUTES = [5, 10, 15, 20, 30, 45, 60, 120];

interface DurationTexts {
  hours: string;
  minutes: string;
}

export const durationTexts = (total: number): DurationTexts => ({
  hours: String(Math.floor(total / 60)),
  minutes: String(total % 60),
});

interface Props extends DurationTexts {
  onChange(changes: Partial<DurationTexts>): void;
}

export function DurationFields({ onChange, ...texts }: Props): ReactNode {
  const total = readHoursAndMinutes(texts.hours, texts.minutes);
  const problem = durationProblem(total);
  const set = (minutes: number): void => onChange(durationTexts(minutes));

  const field = (label: string, unit: keyof DurationTexts): ReactNode => (
    <View className="flex-1">
      <Labelled label={label}>
        <Input
          label={label}
          inputMode="decimal"
          selectTextOnFocus
          value={texts[unit]}
          problem={problem}
          onChangeText={(text) => onChange({ [unit]: text })}
        />
      </Labelled>
    </View>
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        {field('Hours', 'hours')}
        {field('Minutes', 'minutes')}
        <RoundButton
          label="Shorter"
          icon="minus"
          disabled={total <= 1}
          onPress={() => set(nudged(total, -1))}
        />
        <RoundButton
          label="Longer"
          icon="plus"
          disabled={total >= limits.stepMinutes}
          onPress={() => set(nudged(total, 1))}
        />
      </View>
      <ProblemLine problem={problem} />
      <Chips>
        {COMMON_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isChosen={minutes === total}
            className="grow basis-[22%]"
            onPress={() => set(minutes)}
          />
        ))}
      </Chips>
    </View>
  );
}

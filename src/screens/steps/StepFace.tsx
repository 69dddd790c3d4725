import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import type { IconName } from '@/constants/glyphs';
import { formatDuration } from '@/helpers/formatTime';
import type { Step, TravelMode } from '@/planning/records';

const modeIcons: Record<TravelMode, IconName> = {
  drive: 'car',
  walk: 'person-walking',
  transit: 'train-subway',
};

/** A step as a screen reader says it. */
export function stepSentence(
  { name, durationMin, remind, leadMin }: Step,
  times: string | undefined,
): string {
  const lead = leadMin ? `${formatDuration(leadMin)} ahead` : 'at the start';
  return `${name}, ${times}, ${formatDuration(durationMin)}, ${remind ? `reminder ${lead}` : 'no reminder'}`;
}

interface Props {
  step: Step;
  times: ReactNode;
  /** One tone for the whole row, in place of the usual three. */
  tone?: Tone;
}

/** What a step's row shows, in the editors and on the plan's detail alike. */
export function StepFace({ step, times, tone }: Props): ReactNode {
  return (
    <>
      {step.travel && <Icon name={modeIcons[step.travel.mode]} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone}>
          {step.name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="caption" tone={tone ?? 'accent'}>
            {times}
          </Text>
          <Text variant="detail" tone={tone ?? 'quiet'}>
            {formatDuration(step.durationMin)}
          </Text>
        </View>
      </View>
      {step.remind && <Icon name="bell" size={13} tone={tone ?? 'quiet'} />}
    </>
  );
}

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sentence } from '@/components/Tap';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/shadows';
import { joined } from '@/helpers/text';
import type { RailMarks } from '@/planning/rail';
import type { Step } from '@/planning/records';

import { RailNotes, RailStop } from '../steps/Rail';
import { StepFace, stepSentence } from '../steps/StepFace';

const looks = {
  passed: { fill: 'bg-inset', tone: 'quiet', word: 'passed' },
  current: { fill: 'bg-now', tone: 'ink', word: 'now' },
  ahead: { fill: 'bg-card', tone: undefined, word: undefined },
} as const;

interface Props extends RailMarks {
  step: Step;
  times: string | undefined;
  progress: keyof typeof looks;
  isFirst: boolean;
}

/** A step on the read-only rail. */
export const ProgressRow = memo(function ProgressRow({
  step,
  times,
  progress,
  isFirst,
  ...marks
}: Props): ReactNode {
  const { fill, tone, word } = looks[progress];
  return (
    <>
      <RailNotes {...marks} isFirst={isFirst} />
      <RailStop marker={progress} isFirst={isFirst}>
        <Sentence
          label={joined(', ', stepSentence(step, times), word)}
          className={`flex-row items-center gap-2.5 rounded-2xl px-3 py-2.5 ${fill}`}
          style={progress !== 'passed' && shadows.card}
        >
          <StepFace step={step} times={times} tone={tone} />
          {progress === 'current' && (
            <View className="rounded-full border border-ink px-2.5 py-0.5">
              <Text variant="tag" tone="ink">
                Now
              </Text>
            </View>
          )}
        </Sentence>
      </RailStop>
    </>
  );
});

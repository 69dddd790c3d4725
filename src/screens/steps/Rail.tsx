import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconLine } from '@/components/IconLine';
import { Sentence } from '@/components/Tap';
import { Text } from '@/components/Text';
import { joined } from '@/helpers/text';
import type { RailMarks } from '@/planning/rail';

const markers = {
  ahead: <View className="h-3 w-3 rounded-full border-[3px] border-accent bg-page" />,
  current: <View className="h-4 w-4 rounded-full bg-now" />,
  passed: (
    <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-rail">
      <Icon name="check" size={10} tone="strong" />
    </View>
  ),
  target: (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
      <Icon name="flag" size={11} tone="ink" />
    </View>
  ),
};

interface StopProps extends PropsWithChildren {
  marker?: keyof typeof markers;
  isFirst?: boolean;
}

/** A row with its stretch of the rail to the left. */
export function RailStop({ marker, isFirst, children }: StopProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="w-6 items-center">
        <View className={`w-0.5 flex-1 ${isFirst ? '' : 'bg-rail'}`} />
        {marker && markers[marker]}
        {marker && <View className={`w-0.5 flex-1 ${marker === 'target' ? '' : 'bg-rail'}`} />}
      </View>
      <View className="flex-1 py-1">{children}</View>
    </View>
  );
}

interface NotesProps extends RailMarks {
  isFirst: boolean;
  /** Their room and their stretch of the rail stay. */
  isHidden?: boolean;
}

/** The clock change and the new day that come before a row. */
export function RailNotes({ newDay, clockChange, isFirst, isHidden }: NotesProps): ReactNode {
  if (!newDay && !clockChange) return null;
  return (
    <RailStop isFirst={isFirst}>
      <View className={`gap-1.5 py-1 ${isHidden ? 'invisible' : ''}`}>
        {clockChange && <IconLine icon="clock-rotate-left" text={clockChange} />}
        {newDay && (
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="tag" tone="body" className="shrink">
              {newDay}
            </Text>
            <View className="h-px flex-1 bg-rail" />
          </View>
        )}
      </View>
    </RailStop>
  );
}

interface EndProps {
  time?: string;
  onPress?: () => void;
  marks: RailMarks | undefined;
  isFirst: boolean;
}

export function RailEnd({ time, onPress, marks, isFirst }: EndProps): ReactNode {
  return (
    <>
      <RailNotes {...marks} isFirst={isFirst} />
      <RailStop marker="target" isFirst={isFirst}>
        <Sentence
          label={joined(', ', 'Target', time)}
          onPress={onPress}
          className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-2xl bg-accentTint px-3 py-2"
        >
          <Text variant="row">Target</Text>
          {time && (
            <Text variant="row" tone="accent">
              {time}
            </Text>
          )}
        </Sentence>
      </RailStop>
    </>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { joined } from '@/helpers/text';
import { sizeLine, startLine } from '@/planning/rail';
import type { Owner } from '@/planning/steps';
import { totalMinutes } from '@/planning/timeline';

import { useTimeline } from './useTimeline';

interface Props extends PropsWithChildren {
  owner: Owner;
  title: string;
  detail?: string;
  /** Says what a tap on the title does. */
  editLabel: string;
  onEdit(): void;
}

/** The card at the top of both editors. */
export function Summary({ owner, title, detail, editLabel, onEdit, children }: Props): ReactNode {
  const { steps, anchor } = useTimeline(owner);
  return (
    <Card className="gap-3">
      <View className="gap-0.5 px-1">
        <Text variant="display" tone="accent">
          {startLine(totalMinutes(steps), anchor)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" tone="body">
            {sizeLine(steps)}
          </Text>
          {children}
        </View>
      </View>
      <Tap
        aria-label={joined(', ', title, detail, editLabel)}
        onPress={onEdit}
        className="flex-row items-center gap-3 rounded-row bg-inset px-3 py-2.5"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title}</Text>
          {detail && (
            <Text variant="detail" tone="quiet">
              {detail}
            </Text>
          )}
        </View>
        <Icon name="pen" size={13} tone="quiet" />
      </Tap>
    </Card>
  );
}

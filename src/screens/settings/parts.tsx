import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/glyphs';
import { shadows } from '@/constants/shadows';

export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="mb-4 rounded-group bg-card px-4 pb-1 pt-3.5" style={shadows.card}>
      <Text role="heading" variant="tag" tone="quiet">
        {title}
      </Text>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={`gap-2 py-2.5 ${index ? 'border-t border-divider' : ''}`}>
          {row}
        </View>
      ))}
    </View>
  );
}

export interface RowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  detail?: string;
}

export function Row({ icon, label, detail, children }: RowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-[30px] w-[30px] items-center justify-center rounded-row bg-accentTint">
        <Icon name={icon} size={14} tone="accent" />
      </View>
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {detail && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress(): void }): ReactNode {
  return (
    <Tap
      aria-label={`${row.label}, ${row.detail}`}
      className="justify-center"
      onPress={() => onPress()}
    >
      <Row {...row}>
        <Icon name="chevron-right" size={13} tone="quiet" />
      </Row>
    </Tap>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/glyphs';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-sheet bg-accentTint">
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="mb-3 max-w-72 text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}

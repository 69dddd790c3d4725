import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/glyphs';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';

interface Props extends Pick<ViewProps, 'role'> {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function IconLine({ icon, text, tone = 'quiet', role }: Props): ReactNode {
  return (
    <View role={role} className="max-w-full flex-row items-center gap-1.5">
      <View className="w-4 items-center">
        <Icon name={icon} size={12} tone={tone} />
      </View>
      <Text variant="detail" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

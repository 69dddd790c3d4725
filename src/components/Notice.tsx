import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/glyphs';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const FRAME = 'justify-center gap-3 rounded-2xl bg-warningTint p-3';

interface Props extends PropsWithChildren {
  text: string;
  icon?: IconName;
  /** Makes the whole notice one button. Otherwise the children are its buttons. */
  onPress?: () => void;
}

export function Notice({
  text,
  icon = 'triangle-exclamation',
  onPress,
  children,
}: Props): ReactNode {
  useAnnouncement(text);
  const message = (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} tone="strong" />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
      {onPress && <Icon name="chevron-right" size={12} tone="strong" />}
    </View>
  );

  return onPress ? (
    <Tap aria-label={text} onPress={onPress} className={FRAME}>
      {message}
    </Tap>
  ) : (
    <View role="alert" className={FRAME}>
      {message}
      {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
    </View>
  );
}

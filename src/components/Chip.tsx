import type { PropsWithChildren, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { IconName } from '@/constants/glyphs';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends PressableProps {
  label: string;
  icon?: IconName;
  isChosen?: boolean;
}

/** A chosen chip has a ring as well as its colour. */
export function Chip({ label, icon, isChosen, className = '', ...rest }: Props): ReactNode {
  const tone = isChosen ? 'accent' : 'body';
  const fill = isChosen ? 'border-accent bg-accentTint' : 'border-transparent bg-card';
  return (
    <Tap
      aria-label={label}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-row border-2 px-0.5 py-1 ${fill} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

export function Chips({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}

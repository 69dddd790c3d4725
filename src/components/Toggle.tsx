import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props extends PropsWithChildren {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A whole row that switches: the platform's own switch is smaller than a thumb. */
export function Toggle({ label, isOn, onChange, children }: Props): ReactNode {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">{children}</View>
      <View className={`w-[52px] rounded-full p-1 ${isOn ? 'items-end bg-accent' : 'bg-quiet'}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {isOn && <Icon name="check" size={11} tone="accent" />}
        </View>
      </View>
    </Tap>
  );
}

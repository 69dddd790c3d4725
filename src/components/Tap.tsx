import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ className = '', ...rest }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  );
}

import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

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

interface SentenceProps extends ViewProps {
  label: string;
  onPress?: () => void;
}

/** A block that a screen reader says as one sentence. With `onPress` it is a button. */
export function Sentence({ label, onPress, ...rest }: SentenceProps): ReactNode {
  if (onPress) return <Tap aria-label={label} onPress={onPress} {...rest} />;
  return <View accessible role="group" aria-label={label} {...rest} />;
}

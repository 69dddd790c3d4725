import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface Props extends PropsWithChildren {
  /** For a screen that never shows through the one in front. */
  hidesBehind?: boolean;
}

/** Keeps a keyboard's focus out of a screen that is behind another. */
export function Scene({ hidesBehind, children }: Props): ReactNode {
  const inert = !useIsFocused();
  return (
    <View className={`flex-1 ${inert && hidesBehind ? 'invisible' : ''}`} {...{ inert }}>
      {children}
    </View>
  );
}

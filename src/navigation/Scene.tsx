import { useNavigationState, type Route } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Keeps a keyboard's focus out of a screen that is behind another, and hides a tab that is. */
export function Scene({ route, children }: PropsWithChildren<{ route: Route<string> }>): ReactNode {
  const inert = useNavigationState(({ routes, index }) => routes[index]?.key !== route.key);
  const isTab = useNavigationState(({ type }) => type === 'tab');
  return (
    <View className={`flex-1 ${inert && isTab ? 'invisible' : ''}`} {...{ inert }}>
      {children}
    </View>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useTheme } from '@/components/theme';
import { useApp } from '@/state/context';

import type { Routes } from './routes';
import { Screens } from './Screens';

export function Navigator(): ReactNode {
  const { read, device } = useApp();
  const { isDark, colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );

  useEffect(() => {
    if (!isReady) return;
    return device.reminders.onTap((planId) => {
      if (read.plan(planId)) navigation.navigate('Plan', { planId }, { pop: true });
      else navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true });
    });
  }, [isReady, device, read, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Screens />
    </NavigationContainer>
  );
}

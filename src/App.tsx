import './global.css';

import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ConfirmationProvider } from './components/Confirmation';
import { HasIconsContext, useIconFont } from './components/Icon';
import { ThemeProvider } from './components/theme';
import { ToastProvider } from './components/Toast';
import type { Device } from './device/Device';
import { Navigator } from './navigation/Navigator';
import { CrashScreen } from './screens/frame/CrashScreen';
import { AppContext, useRead } from './state/context';
import { useOpenApp } from './state/useOpenApp';

export function App({ device }: { device: Device }): ReactNode {
  const app = useOpenApp(device);
  const hasIcons = useIconFont();
  useEffect(() => {
    if (app && hasIcons) hideSplash();
  }, [app, hasIcons]);
  if (!app) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={app}>
            <HasIconsContext value={hasIcons}>
              <ThemedApp />
            </HasIconsContext>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactNode {
  const appearance = useRead((read) => read.preferences().appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ConfirmationProvider>
          <ToastProvider>
            <Navigator />
          </ToastProvider>
        </ConfirmationProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

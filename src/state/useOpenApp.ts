import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import type { Device } from '@/device/Device';

import type { OpenApp } from './context';
import { erase } from './storage/load';
import { openStore, type Store } from './store';

/** Opens the store and wakes it with the app. Undefined until loading has ended. */
export function useOpenApp(device: Device): OpenApp | undefined {
  const [app, setApp] = useState<OpenApp>();
  const [attempt, reopen] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let store: Store | undefined;
    let isWanted = true;
    const startFresh = (): Promise<void> => erase(device.disk).then(reopen);

    void openStore(device).then((opened) => {
      if (!isWanted) return opened.close();
      store = opened;
      setApp({ read: store.read, actions: store.actions, device, reopen, startFresh });
    });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') store?.wake();
      if (state === 'background') store?.rest();
    });

    return () => {
      isWanted = false;
      subscription.remove();
      store?.close();
    };
  }, [device, attempt]);

  return app;
}

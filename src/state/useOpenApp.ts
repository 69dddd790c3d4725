import { useEffect, useMemo, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import type { Device } from '@/device/Device';

import type { OpenApp } from './context';
import { erase } from './storage/load';
import { openStore, type Store } from './store';

/** Opens the store and wakes it with the app. Undefined until loading has ended. */
export function useOpenApp(device: Device): OpenApp | undefined {
  const [store, setStore] = useState<Store>();
  const [attempt, reopen] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isWanted = true;
    const opening = openStore(device);
    void opening.then((opened) => isWanted && setStore(opened));
    return () => {
      isWanted = false;
      void opening.then((opened) => opened.close());
    };
  }, [device, attempt]);

  useEffect(() => {
    store?.wake();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') store?.wake();
      if (state === 'background') store?.rest();
    });
    return () => subscription.remove();
  }, [store]);

  return useMemo(() => {
    const startFresh = (): Promise<void> => erase(device.disk).then(reopen);
    return store && { read: store.read, actions: store.actions, device, reopen, startFresh };
  }, [store, device]);
}

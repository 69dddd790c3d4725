import { useValue } from '@legendapp/state/react';
import { createContext, use } from 'react';

import type { Device } from '@/device/Device';

import type { Reader, Store } from './store';

export interface OpenApp extends Pick<Store, 'read' | 'actions'> {
  device: Device;
  /** The two ways out of a locked store. */
  reopen(): void;
  startFresh(): Promise<void>;
}

export const AppContext = createContext<OpenApp | undefined>(undefined);

export function useApp(): OpenApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}

/** Renders again only when the selector gives another answer. */
export function useRead<T>(select: (read: Reader) => T): T {
  const { read } = useApp();
  return useValue(() => select(read));
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/** Makes a double tap act once: a call is dropped while one runs, or once the screen is leaving. */
export function useOnce(action: () => unknown): () => Promise<void> {
  const navigation = useNavigation();
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current || !navigation.isFocused()) return;
    isRunning.current = true;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}

/** Runs checks in turn, however the screen is left. One holds it by promising whether it may go. */
export function useBeforeLeaving(...checks: (() => Promise<unknown> | undefined)[]): void {
  const navigation = useNavigation();
  useEffect(() =>
    navigation.addListener('beforeRemove', async (event) => {
      for (const check of checks) {
        const mayLeave = check();
        if (!mayLeave) continue;
        event.preventDefault();
        if (!(await mayLeave)) return;
      }
      if (event.defaultPrevented) navigation.dispatch(event.data.action);
    }),
  );
}

/** Keeps a deleted record on its screen while the screen slides away. */
export function useLastKnown<T>(record: T | undefined): T | undefined {
  const [last, setLast] = useState(record);
  if (record !== undefined && record !== last) setLast(record);
  return record ?? last;
}

import { observable } from '@legendapp/state';

import { SECOND } from '@/helpers/zone';

const RETRY_DELAY = 3 * SECOND;

export interface WriteQueue {
  /** Puts a write last in line, in place of any that is still waiting under the same name. */
  add(name: string, write: () => Promise<void>): void;
  isFailing(): boolean;
  stop(): void;
}

/** Runs writes in order. One that fails is tried again, and holds back all that come after it. */
export function createWriteQueue(): WriteQueue {
  const waiting = new Map<string, () => Promise<void>>();
  const isFailing$ = observable(false);
  let isDraining = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retry);
    try {
      for (const [name, write] of waiting) {
        await write();
        if (waiting.get(name) === write) waiting.delete(name);
      }
    } catch {
      retry = setTimeout(drain, RETRY_DELAY);
    }
    isDraining = false;
    isFailing$.set(waiting.size > 0);
  }

  return {
    add(name, write) {
      waiting.delete(name);
      waiting.set(name, write);
      void drain();
    },
    isFailing: () => isFailing$.get(),
    stop() {
      waiting.clear();
      clearTimeout(retry);
    },
  };
}

import { observable } from '@legendapp/state';

import { SECOND } from '@/helpers/zone';

const RETRY_DELAY = 3 * SECOND;
/** Each write holds a whole collection, so a disk that stays full must not pile them up. */
const MOST_WAITING_PER_NAME = 4;

export interface WriteQueue {
  add(name: string, write: () => Promise<void>): void;
  isFailing(): boolean;
  stop(): void;
}

/** Runs writes in order. One that fails is tried again, and holds back all that come after it. */
export function createWriteQueue(): WriteQueue {
  const waiting = new Set<{ name: string; write(): Promise<void> }>();
  const isFailing$ = observable(false);
  let isDraining = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retry);
    try {
      for (const entry of waiting) {
        await entry.write();
        waiting.delete(entry);
      }
    } catch {
      retry = setTimeout(drain, RETRY_DELAY);
    }
    isDraining = false;
    isFailing$.set(waiting.size > 0);
  }

  return {
    add(name, write) {
      waiting.add({ name, write });
      const namesakes = [...waiting].filter((entry) => entry.name === name);
      for (const outdated of namesakes.slice(0, -MOST_WAITING_PER_NAME)) waiting.delete(outdated);
      void drain();
    },
    isFailing: () => isFailing$.get(),
    stop() {
      waiting.clear();
      clearTimeout(retry);
    },
  };
}

import { when } from '@legendapp/state';
import { observablePersistAsyncStorage } from '@legendapp/state/persist-plugins/async-storage';
import { syncObservable } from '@legendapp/state/sync';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { Disk } from '@/device/Device';

import { cell } from '../cell';
import { storedShapes, type Collections } from '../collections';
import { backUp } from './backups';
import { FORMAT, collectionNames, type CollectionName } from './format';
import type { Loaded, Lock } from './load';
import { writeValue } from './values';
import { createWriteQueue } from './writeQueue';

export interface Persistence {
  lock: Lock | undefined;
  isSaveFailing(): boolean;
  damagedCollections(): readonly CollectionName[];
  /** Replaces the damaged values with what was kept of them, so the user is told only once. */
  acceptDamage(): void;
  stop(): void;
}

/** Lets the screen answer a tap before years of plans are turned into text. */
const afterDrawing = <T>(value: T): Promise<T> =>
  new Promise((resolve) => setTimeout(() => resolve(value)));

/** Saves each collection, whole, after every change. Under a lock it writes nothing. */
export async function persist(
  collections: Collections,
  disk: Disk,
  { lock, damaged }: Loaded,
): Promise<Persistence> {
  const queue = createWriteQueue();
  const unaccepted = cell({ names: [...damaged.keys()] });
  const save = (key: string, text: string): void =>
    queue.add(key, () => writeValue(disk, key, text));

  if (!lock) {
    // First in line, so nothing overwrites a damaged value before its copy is safe.
    for (const [name, text] of damaged) queue.add(`backup:${name}`, () => backUp(disk, name, text));
    queue.add('format', async () => {
      if ((await disk.getItem('format')) !== `${FORMAT}`) await disk.setItem('format', `${FORMAT}`);
    });

    // The plugin gets nothing to read: all is loaded and checked by now, and its own parser would
    // turn a title that looks like a datetime into a Date.
    const guard: Pick<AsyncStorageStatic, 'multiGet' | 'setItem'> = {
      multiGet: async () => [],
      setItem: async (key, text) => save(key, text),
    };
    const plugin = observablePersistAsyncStorage({ AsyncStorage: guard as AsyncStorageStatic });

    for (const name of collectionNames) {
      const transform = {
        load: () => undefined,
        save: () => afterDrawing(storedShapes[name](collections)),
      };
      const sync$ = syncObservable<unknown>(collections[name].value$, {
        persist: { name, plugin, transform },
      });
      await when(sync$.isPersistLoaded);
    }
  }

  return {
    lock,
    isSaveFailing: queue.isFailing,
    damagedCollections: () => unaccepted.get().names,
    acceptDamage() {
      for (const name of unaccepted.get().names) {
        save(name, JSON.stringify(storedShapes[name](collections)));
      }
      unaccepted.set({ names: [] });
    },
    stop: queue.stop,
  };
}

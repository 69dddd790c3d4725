import type { Disk } from '@/device/Device';

import type { CollectionName } from './format';
import { keysStartingWith, readStrandedParts, readValue, writeValue } from './values';

export const backupKeysOf = (disk: Disk, name: CollectionName): Promise<string[]> =>
  keysStartingWith(disk, `backup:${name}:`);

async function keepOnce(disk: Disk, name: CollectionName, text: string): Promise<void> {
  for (let number = 1; ; number++) {
    const key = `backup:${name}:${number}`;
    const kept = await readValue(disk, key);
    if (kept === text) return;
    if (kept === undefined) return writeValue(disk, key, text);
  }
}

export async function backUp(disk: Disk, name: CollectionName, text: string): Promise<void> {
  for (const piece of [text, ...(await readStrandedParts(disk, name))]) {
    await keepOnce(disk, name, piece);
  }
}

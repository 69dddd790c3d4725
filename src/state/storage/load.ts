import type { Disk } from '@/device/Device';
import { ownerOf } from '@/planning/steps';

import { backupKeysOf } from './backups';
import { FORMAT, collectionNames, decode, type Contents, type Stored } from './format';
import { readValue, writeValue } from './values';

/** Why the app may neither show nor change what is stored. */
export type Lock = 'unreadable' | 'newer';

export interface Loaded extends Contents {
  lock?: Lock;
}

/** A kill in the middle of adding or deleting a plan leaves steps that belong to nothing. */
function withoutStraySteps(stored: Stored): Stored {
  const owners = new Set([
    ...stored.plans.map(({ id }) => `plan:${id}`),
    ...stored.templates.map(({ id }) => `template:${id}`),
  ]);
  return { ...stored, steps: stored.steps.filter((step) => owners.has(ownerOf(step))) };
}

async function readContents(disk: Disk): Promise<Contents> {
  const texts = await Promise.all(
    collectionNames.map(async (name) => [name, await readValue(disk, name)] as const),
  );
  const { stored, damaged } = decode(Object.fromEntries(texts));

  // Steps whose owner may be in a backup stay, so that it can be restored whole.
  for (const name of ['plans', 'templates'] as const) {
    if (damaged.has(name) || (await backupKeysOf(disk, name)).length > 0) {
      return { stored, damaged };
    }
  }
  return { stored: withoutStraySteps(stored), damaged };
}

/** Reads everything and writes nothing. Never rejects. */
export async function load(disk: Disk): Promise<Loaded> {
  try {
    if (Number(await disk.getItem('format')) > FORMAT) return { ...decode({}), lock: 'newer' };
    return await readContents(disk);
  } catch {
    return { ...decode({}), lock: 'unreadable' };
  }
}

/** Empties every collection. Backups stay. */
export async function erase(disk: Disk): Promise<void> {
  const { stored } = decode({});
  for (const name of collectionNames) await writeValue(disk, name, JSON.stringify(stored[name]));
}

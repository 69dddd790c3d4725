/** Android cannot read back a row larger than its cursor window. */
const LARGEST_READABLE_ROW = 2 * 1024 * 1024;

/** AsyncStorage with Android's row limit. `onCall` may throw to fail a call, or hang to stop it. */
export function fakeDisk(entries = {}) {
  const rows = new Map(Object.entries(entries));
  const call = (name, act) => async (key, value) => {
    await disk.onCall?.(name, key);
    return act(key, value);
  };

  const disk = {
    rows,
    onCall: undefined,
    getItem: call('read', (key) => {
      const row = rows.get(key) ?? null;
      if (row && Buffer.byteLength(row) > LARGEST_READABLE_ROW) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return row;
    }),
    // Through UTF-8, as on a phone, where half of a surrogate pair does not survive.
    setItem: call('write', (key, value) => void rows.set(key, Buffer.from(value).toString())),
    removeItem: call('write', (key) => void rows.delete(key)),
    getAllKeys: call('list', () => [...rows.keys()]),
  };
  return disk;
}

export const failing =
  (kind, keys = /(?:)/) =>
  (name, key) => {
    if (name === kind && keys.test(key)) throw new Error(`Could not ${kind} ${key}`);
  };

export const never = () => new Promise(() => {});

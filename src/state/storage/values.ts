// Reads and writes texts of any length. Android writes a row of over 2 MB but cannot read it
// back, so a longer text is kept in parts, and its key holds a pointer to them.
import type { Disk } from '@/device/Device';

/** In UTF-16 units, each of which takes at most three bytes. */
const LONGEST_ROW = 600_000;
const POINTER = /^{"slot":"([ab])","parts":(\d{1,4}),"length":(\d+)}$/;

const partKey = (key: string, slot: string, index: number): string =>
  `part/${key}/${slot}/${index}`;

export async function keysStartingWith(disk: Disk, prefix: string): Promise<string[]> {
  return (await disk.getAllKeys()).filter((key) => key.startsWith(prefix));
}

const partKeysOf = (disk: Disk, key: string): Promise<string[]> =>
  keysStartingWith(disk, `part/${key}/`);

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + LONGEST_ROW;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

export async function readValue(disk: Disk, key: string): Promise<string | undefined> {
  const row = (await disk.getItem(key)) ?? undefined;
  const [, slot, count, length] = row?.match(POINTER) ?? [];
  if (!slot) return row;

  const keys = Array.from({ length: Number(count) }, (_, index) => partKey(key, slot, index));
  const text = (await Promise.all(keys.map((part) => disk.getItem(part)))).join('');
  // What is left after a lost part could be valid JSON by chance. This ending never is.
  return text.length === Number(length) ? text : `${text}\n(incomplete)`;
}

/** Until the last write lands, the key still leads to the whole of its old value. */
export async function writeValue(disk: Disk, key: string, text: string): Promise<void> {
  const rows = new Map<string, string>();
  if (text.length <= LONGEST_ROW) {
    rows.set(key, text);
  } else {
    const slot = (await disk.getItem(key))?.match(POINTER)?.[1] === 'a' ? 'b' : 'a';
    split(text).forEach((part, index) => rows.set(partKey(key, slot, index), part));
    rows.set(key, JSON.stringify({ slot, parts: rows.size, length: text.length }));
  }

  for (const [rowKey, row] of rows) await disk.setItem(rowKey, row);
  for (const part of await partKeysOf(disk, key)) {
    if (!rows.has(part)) await disk.removeItem(part);
  }
}

/** The parts that a key no longer leads to, because its pointer is damaged. */
export async function readStrandedParts(disk: Disk, key: string): Promise<string[]> {
  if (POINTER.test((await disk.getItem(key)) ?? '')) return [];
  const keys = await partKeysOf(disk, key);
  keys.sort((a, b) => a.length - b.length || a.localeCompare(b));
  const parts = await Promise.all(keys.map((part) => disk.getItem(part)));
  return parts.filter((part) => part !== null);
}

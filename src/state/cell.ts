import { ObservableHint, observable, type ObservableParam } from '@legendapp/state';

export interface Cell<T> {
  value$: ObservableParam<T>;
  get(): T;
  set(value: T): void;
}

// Legend State walks and diffs every value it is given unless that value is opaque. Ours are
// immutable and replaced whole, so identity says all, however many years of plans they hold.

export function cell<T extends object>(initial: T): Cell<T> {
  const value$ = observable(ObservableHint.opaque(initial)) as unknown as ObservableParam<T>;
  return {
    value$,
    get: () => value$.get() as T,
    set: (value) => value$.set(ObservableHint.opaque(value) as never),
  };
}

/** Caches a result until something that it read changes. */
export function derived<T extends object>(compute: () => T): () => T {
  const value$ = observable(() => ObservableHint.opaque(compute())) as unknown as ObservableParam;
  return () => value$.get() as T;
}

export interface Table<Key, Row> extends Cell<ReadonlyMap<Key, Row>> {
  find(key: Key): Row | undefined;
  all(): Row[];
  put(...rows: Row[]): void;
  remove(key: Key): void;
}

export function table<Key, Row>(rows: readonly Row[], keyOf: (row: Row) => Key): Table<Key, Row> {
  const byKey = cell<ReadonlyMap<Key, Row>>(new Map(rows.map((row) => [keyOf(row), row])));
  return {
    ...byKey,
    find: (key) => byKey.get().get(key),
    all: () => [...byKey.get().values()],
    put(...changed) {
      if (changed.length === 0) return;
      const next = new Map(byKey.get());
      for (const row of changed) next.set(keyOf(row), row);
      byKey.set(next);
    },
    remove(key) {
      const next = new Map(byKey.get());
      if (next.delete(key)) byKey.set(next);
    },
  };
}

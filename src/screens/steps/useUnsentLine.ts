import { useCallback, useRef } from 'react';

import { useAsk } from '@/components/Confirmation';

export interface UnsentLine {
  set(line: string | undefined): void;
  /** Returns nothing when there is no such line, and otherwise asks whether it may go. */
  confirmDrop(): Promise<unknown> | undefined;
  /** The action, held back by that question. */
  guard(action: () => unknown): () => unknown;
}

/** A step typed into quick add but never entered would be missing from the plan's start time. */
export function useUnsentLine(): UnsentLine {
  const ask = useAsk();
  const unsent = useRef<string>(undefined);
  const set = useCallback<UnsentLine['set']>((line) => void (unsent.current = line), []);

  async function askToDrop(line: string): Promise<unknown> {
    const isSure = await ask({
      title: 'A step has not been added',
      message: `“${line}” is still in Quick add.`,
      verb: 'Go on without it',
      isDestructive: true,
    });
    if (isSure) set(undefined);
    return isSure;
  }

  const confirmDrop: UnsentLine['confirmDrop'] = () =>
    unsent.current ? askToDrop(unsent.current) : undefined;

  return {
    set,
    confirmDrop,
    guard: (action) => () => confirmDrop()?.then((isSure) => isSure && action()) ?? action(),
  };
}

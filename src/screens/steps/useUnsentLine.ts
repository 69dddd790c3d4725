import { useRef } from 'react';

import { useAsk } from '@/components/Confirmation';

export interface UnsentLine {
  set(line: string | undefined): void;
  /** Returns nothing when there is no such line, and otherwise asks whether it may go. */
  confirmDrop(): Promise<unknown> | undefined;
}

/** A step typed into quick add but never entered would be missing from the plan's start time. */
export function useUnsentLine(): UnsentLine {
  const ask = useAsk();
  const unsent = useRef<string>(undefined);
  return {
    set: (line) => void (unsent.current = line),
    confirmDrop() {
      if (!unsent.current) return;
      return ask({
        title: 'A step has not been added',
        message: `“${unsent.current}” is still in Quick add.`,
        verb: 'Go on without it',
        isDestructive: true,
      });
    },
  };
}

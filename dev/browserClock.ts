import type { Clock } from '@/device/Device';

const KEY = 'dev:skipped';

export interface BrowserClock extends Clock {
  skip(ms: number): void;
}

/** The browser's own clock and zone, plus whatever the dev panel has skipped ahead. */
export function createBrowserClock(): BrowserClock {
  let skipped = Number(localStorage.getItem(KEY));
  return {
    now: () => Date.now() + skipped,
    zone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    skip(ms) {
      skipped += ms;
      localStorage.setItem(KEY, String(skipped));
    },
  };
}

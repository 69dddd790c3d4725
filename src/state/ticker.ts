import { batch, observable } from '@legendapp/state';

import type { Clock } from '@/device/Device';
import { MINUTE, SECOND, floorTo, type Instant } from '@/helpers/zone';

/** The one clock behind every countdown. */
export interface Ticker {
  second(): Instant;
  minute(): Instant;
  zone(): string;
  start(onTick: (now: Instant) => void): void;
  stop(): void;
}

export function createTicker(clock: Clock): Ticker {
  const second$ = observable(clock.now());
  const minute$ = observable(floorTo(MINUTE, clock.now()));
  const zone$ = observable(clock.zone);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function start(onTick: (now: Instant) => void): void {
    let lastMinute: Instant | undefined;

    function tick(): void {
      const now = clock.now();
      const minute = floorTo(MINUTE, now);
      batch(() => {
        second$.set(now);
        minute$.set(minute);
        // A phone that has landed picks up its new zone even while the app is open.
        if (minute !== lastMinute) zone$.set(clock.zone());
        onTick(now);
      });
      lastMinute = minute;
      timer = setTimeout(tick, SECOND - (now % SECOND));
    }

    clearTimeout(timer);
    tick();
  }

  return {
    second: () => second$.get(),
    minute: () => minute$.get(),
    zone: () => zone$.get(),
    start,
    stop: () => clearTimeout(timer),
  };
}

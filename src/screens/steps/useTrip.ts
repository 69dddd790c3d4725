import { useRef, useState } from 'react';

import { useDraft } from '@/components/form';
import type { Problem } from '@/helpers/outcome';
import { toIso } from '@/helpers/zone';
import { CURRENT_LOCATION } from '@/planning/travel';
import { rerouted, type Route, type Trip } from '@/planning/travelForm';
import { useApp } from '@/state/context';

interface Errand {
  isRunning: boolean;
  problem: Problem;
  /** `finish` runs only if the errand has not been dropped or run again meanwhile. */
  run<T>(answer: Promise<T>, finish: (answer: T) => Problem): Promise<void>;
  drop(): void;
}

function useErrand(): Errand {
  const latest = useRef<Promise<unknown>>(undefined);
  const [isRunning, setRunning] = useState(false);
  const [problem, setProblem] = useState<Problem>();

  function follow(answer?: Promise<unknown>): void {
    latest.current = answer;
    setRunning(Boolean(answer));
    setProblem(undefined);
  }

  return {
    isRunning,
    problem,
    drop: follow,
    async run(answer, finish) {
      follow(answer);
      const result = await answer;
      if (latest.current !== answer) return;
      follow();
      setProblem(finish(result));
    },
  };
}

interface TripDraft {
  trip: Trip;
  isChanged: boolean;
  locating: Errand;
  estimating: Errand;
  reroute(changes: Partial<Route>): void;
  typeMinutes(minutes: string): void;
  typeBuffer(buffer: string): void;
  locate(): void;
  estimate(onFailure: () => void): void;
}

/** A trip being edited. A late position or estimate never overwrites what was typed meanwhile. */
export function useTrip(initial: () => Trip): TripDraft {
  const { device } = useApp();
  const { values: trip, change, isChanged } = useDraft(initial);
  const locating = useErrand();
  const estimating = useErrand();

  function reroute(changes: Partial<Route>): void {
    if (changes.origin) locating.drop();
    estimating.drop();
    change((current) => rerouted(current, changes));
  }

  return {
    trip,
    isChanged,
    locating,
    estimating,
    reroute,
    typeBuffer: (buffer) => change({ buffer }),

    typeMinutes(minutes) {
      estimating.drop();
      change({ minutes, estimatedAt: null });
    },

    locate: () =>
      locating.run(device.locate(), ({ value: coordinates, problem }) => {
        if (!coordinates) return `${problem} Type where you leave from.`;
        reroute({ origin: { label: CURRENT_LOCATION, coordinates } });
      }),

    estimate(onFailure) {
      const request = device.routes?.estimate(trip.origin, trip.destination, trip.mode);
      const answer = Promise.resolve(request).catch(() => undefined);
      return estimating.run(answer, (minutes) => {
        if (minutes === undefined) {
          onFailure();
          return "Couldn't get a route estimate — enter minutes manually";
        }
        change({ minutes: String(Math.ceil(minutes)), estimatedAt: toIso(device.clock.now()) });
      });
    },
  };
}

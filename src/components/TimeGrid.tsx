import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatClockTime } from '@/helpers/formatTime';
import type { ClockTime } from '@/helpers/zone';

import { Chip } from './Chip';
import { Labelled } from './Field';
import { Segments } from './Segments';

const HALF_DAY = 12 * 60;

const series = (count: number, first: ClockTime, step: number): ClockTime[] =>
  Array.from({ length: count }, (_, index) => first + index * step);

interface Props {
  time: ClockTime;
  use24h: boolean;
  onPick(time: ClockTime): void;
}

/** Picks a time in two taps: an hour, and a minute in fives. */
export function TimeGrid({ time, use24h, onPick }: Props): ReactNode {
  const minute = time % 60;
  const half = time < HALF_DAY ? 'am' : 'pm';
  const hours = use24h ? series(24, minute, 60) : series(12, time - (time % HALF_DAY) + minute, 60);

  const grid = (label: string, options: ClockTime[], part: RegExp): ReactNode => (
    <Labelled label={label}>
      <View className="flex-row flex-wrap gap-1">
        {options.map((option, index) => (
          <Chip
            key={index}
            label={formatClockTime(option, use24h).match(part)?.[0] ?? ''}
            aria-label={formatClockTime(option, use24h)}
            isChosen={option === time}
            className="grow basis-[15%]"
            onPress={() => onPick(option)}
          />
        ))}
      </View>
    </Labelled>
  );

  return (
    <View className="gap-2 pt-1">
      {!use24h && (
        <Segments
          label="Half of the day"
          options={{ am: 'AM', pm: 'PM' }}
          value={half}
          onChange={(next) => onPick((time % HALF_DAY) + (next === 'pm' ? HALF_DAY : 0))}
        />
      )}
      {grid('Hour', hours, /^\d+/)}
      {grid('Minute', series(12, time - minute, 5), /:\d+/)}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Calendar } from '@/components/Calendar';
import { Chip, Chips } from '@/components/Chip';
import { Labelled } from '@/components/Field';
import { dayName, formatDate } from '@/helpers/formatTime';
import type { Day } from '@/helpers/zone';

interface Props {
  day: Day;
  today: Day;
  onChange(day: Day): void;
}

export function DayField({ day, today, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const nearDays = [today, today + 1];
  const isFar = !nearDays.includes(day);

  function pick(picked: Day): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <Labelled label="Day">
      <Chips>
        {nearDays.map((near) => (
          <Chip
            key={near}
            label={dayName(near, today)}
            isChosen={near === day}
            className="grow"
            onPress={() => pick(near)}
          />
        ))}
        <Chip
          icon="calendar"
          label={isFar ? formatDate(day, today) : 'Pick a date'}
          isChosen={isFar}
          aria-expanded={isOpen}
          className="grow"
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!isOpen);
          }}
        />
      </Chips>
      {isOpen && <Calendar day={day} today={today} onPick={pick} />}
    </Labelled>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, Chips } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import type { Preferences, Step } from '@/planning/records';

const USUAL_LEADS = [0, 5, 10, 15, 30];

type Reminding = Pick<Step, 'remind' | 'leadMin'>;

export const reminderOf = (step: Step | undefined, preferences: Preferences): Reminding => ({
  remind: step?.remind ?? true,
  leadMin: (step ?? preferences).leadMin,
});

interface Props extends Reminding {
  onChange(changes: Partial<Reminding>): void;
}

export function ReminderFields({ remind, leadMin, onChange }: Props): ReactNode {
  const [leads] = useState(() => [...new Set([...USUAL_LEADS, leadMin])].sort((a, b) => a - b));
  const when = leadMin ? `${leadMin} min before it starts` : 'When it starts';

  return (
    <View className="gap-2">
      <Toggle label="Remind me" isOn={remind} onChange={(isOn) => onChange({ remind: isOn })}>
        <Text variant="label">Remind me</Text>
        <Text variant="detail" tone="quiet">
          {remind ? when : 'Off for this step'}
        </Text>
      </Toggle>
      <Chips>
        {leads.map((lead) => (
          <Chip
            key={lead}
            label={`${lead} min`}
            aria-label={`${lead} min before`}
            isChosen={remind && lead === leadMin}
            className="grow"
            onPress={() => onChange({ remind: true, leadMin: lead })}
          />
        ))}
      </Chips>
    </View>
  );
}

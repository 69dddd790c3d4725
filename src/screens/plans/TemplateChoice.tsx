import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Labelled } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { sizeLine } from '@/planning/rail';
import type { Template } from '@/planning/records';
import { useApp, useRead } from '@/state/context';

interface Props {
  /** Undefined for a blank plan. */
  chosen: Template | undefined;
  onChoose(template: Template | undefined): void;
}

export function TemplateChoice({ chosen, onChoose }: Props): ReactNode {
  const { read } = useApp();
  const templates = useRead(read.templates);

  return (
    <Labelled label="Steps">
      <View role="radiogroup" aria-label="Steps" className="gap-px overflow-hidden rounded-row">
        {[undefined, ...templates].map((template) => {
          const isChosen = template?.id === chosen?.id;
          return (
            <Tap
              key={template?.id ?? ''}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(template)}
              className="flex-row items-center gap-3 bg-card px-3 py-2"
            >
              <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isChosen ? 'bg-accent' : 'border-2 border-quiet'}`}
              >
                {isChosen && <Icon name="check" size={11} tone="ink" />}
              </View>
              <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="label">{template?.name ?? 'Blank'}</Text>
                <Text variant="detail" tone="quiet">
                  {template ? sizeLine(read.steps(`template:${template.id}`)) : 'Add your own'}
                </Text>
              </View>
            </Tap>
          );
        })}
      </View>
    </Labelled>
  );
}

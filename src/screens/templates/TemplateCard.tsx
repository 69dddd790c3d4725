import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { joined } from '@/helpers/text';
import { useStack } from '@/navigation/routes';
import { sizeLine } from '@/planning/rail';
import type { Template } from '@/planning/records';
import { useRead } from '@/state/context';

const STEPS_NAMED = 3;

export const TemplateCard = memo(function TemplateCard({
  template,
}: {
  template: Template;
}): ReactNode {
  const { id: templateId, name } = template;
  const navigation = useStack();
  const steps = useRead((read) => read.steps(`template:${templateId}`));
  const unnamed = steps.length - STEPS_NAMED;
  const names = steps.slice(0, STEPS_NAMED).map((step) => step.name);
  const preview = joined(' and ', names.join(', '), unnamed > 0 && `${unnamed} more`);
  const open = (): void => navigation.navigate('Template', { templateId });

  return (
    <Card className="mb-3 gap-2.5">
      <View className="flex-row items-center gap-3">
        <Tap
          aria-label={`${name}, ${sizeLine(steps)}: ${preview}`}
          onPress={open}
          className="flex-1 justify-center gap-0.5 pl-1"
        >
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" tone="accent">
            {sizeLine(steps)}
          </Text>
        </Tap>
        <Button
          label="Use"
          aria-label={`Use ${name}`}
          look="primary"
          className="px-6"
          onPress={() => navigation.navigate('PlanSheet', { purpose: 'new', templateId })}
        />
      </View>
      <Tap
        aria-hidden
        tabIndex={-1}
        onPress={open}
        className="flex-row items-center gap-3 rounded-row bg-inset px-3 py-2"
      >
        <Text variant="detail" tone="body" numberOfLines={3} className="flex-1">
          {preview}
        </Text>
        <Icon name="chevron-right" size={12} tone="quiet" />
      </Tap>
    </Card>
  );
});

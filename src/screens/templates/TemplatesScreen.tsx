import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { joined } from '@/helpers/text';
import { useStack } from '@/navigation/routes';
import { sizeLine } from '@/planning/rail';
import type { Template } from '@/planning/records';
import { useRead } from '@/state/context';

import { TabPage, useTabContentStyle } from '../frame/TabPage';

const STEPS_NAMED = 3;

export function TemplatesScreen(): ReactNode {
  const templates = useRead((read) => read.templates());
  const contentStyle = useTabContentStyle();
  return (
    <TabPage title="Templates">
      <FlatList
        data={templates}
        keyExtractor={(template) => template.id}
        renderItem={({ item }) => <TemplateCard template={item} />}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            icon="layer-group"
            title="Keep your routines here"
            hint="Save a plan as a template to reuse it."
          />
        }
      />
    </TabPage>
  );
}

const TemplateCard = memo(function TemplateCard({ template }: { template: Template }): ReactNode {
  const { id: templateId, name } = template;
  const navigation = useStack();
  const steps = useRead((read) => read.steps(`template:${templateId}`));
  const firstNames = steps.slice(0, STEPS_NAMED).map((step) => step.name);
  const preview = joined(
    ', ',
    ...firstNames,
    steps.length > STEPS_NAMED && `+${steps.length - STEPS_NAMED} more`,
  );

  return (
    <Card className="mb-3 flex-row items-center gap-3">
      <Tap
        aria-label={`${name}, ${sizeLine(steps)}: ${preview}`}
        onPress={() => navigation.navigate('Template', { templateId })}
        className="flex-1 gap-1 rounded-row bg-inset p-3"
      >
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption" tone="accent">
          {sizeLine(steps)}
        </Text>
        <Text variant="detail" tone="quiet" numberOfLines={2}>
          {preview}
        </Text>
      </Tap>
      <View>
        <Button
          label="Use"
          aria-label={`Use ${name}`}
          look="primary"
          className="px-5"
          onPress={() => navigation.navigate('PlanSheet', { purpose: 'new', templateId })}
        />
      </View>
    </Card>
  );
});

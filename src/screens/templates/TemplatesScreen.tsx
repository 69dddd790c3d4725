import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useRead } from '@/state/context';

import { TabPage, useTabContentStyle } from '../frame/TabPage';
import { TemplateCard } from './TemplateCard';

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

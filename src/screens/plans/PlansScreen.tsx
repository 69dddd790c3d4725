import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Segments } from '@/components/Segments';
import { useStack, type TabRoutes } from '@/navigation/routes';
import { useRead } from '@/state/context';

import { TabPage, useTabContentStyle } from '../frame/TabPage';
import { AgendaItem } from './AgendaItem';
import { NowCard } from './NowCard';
import { RemindersOffBanner } from './RemindersOffBanner';

const segments = { current: 'Current', past: 'Past' };

const emptySegments = {
  current: (
    <EmptyState icon="calendar" title="Nothing coming up" hint="Tap + to plan the next one." />
  ),
  past: (
    <EmptyState
      icon="clock-rotate-left"
      title="Nothing here so far"
      hint="A plan moves here once its target has passed."
    />
  ),
};

export function PlansScreen(tab: BottomTabScreenProps<TabRoutes, 'Plans'>): ReactNode {
  const navigation = useStack();
  const agenda = useRead((read) => read.agenda());
  const urgent = useRead((read) => read.urgentPlan());
  const contentStyle = useTabContentStyle();
  const segment = tab.route.params?.segment ?? 'current';
  const plans = agenda[segment];
  const hasPlans = agenda.current.length + agenda.past.length > 0;
  const newPlan = {
    label: 'New plan',
    onPress: () => navigation.navigate('PlanSheet', { purpose: 'new' }),
  };

  return (
    <TabPage title="Plans" plus={hasPlans ? newPlan : { ...newPlan, label: 'Add your first plan' }}>
      <FlatList
        data={plans}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item, index }) => (
          <AgendaItem plan={item} above={plans[index - 1]} below={plans[index + 1]} />
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View className="gap-3">
            {urgent && <RemindersOffBanner />}
            {urgent && (
              <NowCard
                plan={urgent}
                onPress={() => navigation.navigate('Plan', { planId: urgent.id })}
              />
            )}
            <Segments
              label="Show"
              options={segments}
              value={segment}
              onChange={(next) => tab.navigation.setParams({ segment: next })}
            />
          </View>
        }
        ListEmptyComponent={
          hasPlans ? (
            emptySegments[segment]
          ) : (
            <EmptyState
              icon="flag"
              title="No plans yet"
              hint="Say when you must be ready. Countback works out when to start."
            >
              <Button {...newPlan} icon="plus" look="primary" className="px-6" />
            </EmptyState>
          )
        }
      />
    </TabPage>
  );
}

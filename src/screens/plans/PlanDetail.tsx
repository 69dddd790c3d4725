import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { useStack } from '@/navigation/routes';
import { railMarks, sizeLine, startLine, stepTimes } from '@/planning/rail';
import type { Plan } from '@/planning/records';
import { totalMinutes } from '@/planning/timeline';
import { useApp } from '@/state/context';

import { PushedPage } from '../frame/PushedPage';
import { RailEnd } from '../steps/Rail';
import { useTimeline } from '../steps/useTimeline';
import { SaveAsTemplateButton } from '../templates/SaveAsTemplateButton';
import { NowCard } from './NowCard';
import { ProgressRow } from './ProgressRow';
import { RemindersLine } from './RemindersLine';
import { RemindersOffBanner } from './RemindersOffBanner';
import { useMoment } from './useMoment';
import { useTargetTexts } from './useTargetTexts';

export function PlanDetail({ plan, onDelete }: { plan: Plan; onDelete(): void }): ReactNode {
  const { actions } = useApp();
  const navigation = useStack();
  const { steps, anchor } = useTimeline(`plan:${plan.id}`);
  const { passed, current } = useMoment(plan);
  const { time, whenAndWhere } = useTargetTexts(plan);
  const times = stepTimes(steps, anchor);
  const marks = railMarks(steps, anchor);
  const isActive = plan.status === 'active';
  const openSheet = (purpose: 'edit' | 'duplicate'): void =>
    navigation.navigate('PlanSheet', { purpose, planId: plan.id });

  return (
    <PushedPage
      title={plan.title}
      footer={
        <>
          <Button
            label="Edit"
            look="tinted"
            className="grow"
            onPress={() => (isActive ? actions.editPlan(plan.id) : openSheet('edit'))}
          />
          <Button label="Duplicate" className="grow" onPress={() => openSheet('duplicate')} />
          <Button label="Delete" look="danger" className="grow" onPress={onDelete} />
        </>
      }
    >
      <FlatList
        data={steps}
        keyExtractor={(step) => step.id}
        contentContainerClassName="px-5 pb-4 pt-1"
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {isActive && <RemindersOffBanner />}
            {isActive && <NowCard plan={plan} />}
            <Card className="gap-1.5 px-4">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="subtitle">{startLine(totalMinutes(steps), anchor)}</Text>
                <Text variant="tag" tone="quiet">
                  {sizeLine(steps)}
                </Text>
              </View>
              <IconLine icon="flag" tone="body" text={whenAndWhere} />
              {isActive ? (
                <RemindersLine plan={plan} />
              ) : (
                <IconLine icon="check" tone="body" text="This plan has ended." />
              )}
            </Card>
          </View>
        }
        renderItem={({ item, index }) => (
          <ProgressRow
            step={item}
            times={times[item.id]}
            progress={index < passed ? 'passed' : item === current?.step ? 'current' : 'ahead'}
            isFirst={index === 0}
            {...marks[index]}
          />
        )}
        ListFooterComponent={
          <>
            <RailEnd time={time} marks={marks.at(-1)} isFirst={steps.length === 0} />
            <View className="pt-4">
              <SaveAsTemplateButton plan={plan} />
            </View>
          </>
        }
      />
    </PushedPage>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconLine } from '@/components/IconLine';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Text } from '@/components/Text';
import { formatDay, formatTarget, formatWait } from '@/helpers/formatTime';
import { joined } from '@/helpers/text';
import type { Day } from '@/helpers/zone';
import { useStack } from '@/navigation/routes';
import { targetOf } from '@/planning/plans';
import { startLine } from '@/planning/rail';
import type { Plan } from '@/planning/records';
import { reminderStatus } from '@/planning/reminderReport';
import { momentOf, totalMinutes } from '@/planning/timeline';
import { useRead } from '@/state/context';

import { useDeletePlan } from './useDeletePlan';

export function PlanRow({ plan, day }: { plan: Plan; day: Day }): ReactNode {
  const navigation = useStack();
  const deletePlan = useDeletePlan(plan);
  const style = useRead((read) => read.clockStyle());
  const minutes = useRead((read) => totalMinutes(read.steps(`plan:${plan.id}`)));
  const status = useRead((read) => reminderStatus(plan, read.lacksPermission(), read.shortfall()));

  const time = formatTarget(targetOf(plan), plan.zone, style);
  const date = formatDay(day, 'ddd, MMM D');
  const start = startLine(minutes, { ...style, target: targetOf(plan) });

  return (
    <SwipeToDelete
      aria-label={joined(', ', plan.title, `${date} at ${time}`, start, status?.text)}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      onDelete={deletePlan}
      className="gap-1 bg-inset p-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="row">{plan.title}</Text>
        <Text variant="row">{time}</Text>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="caption" tone={status ? 'accent' : 'body'}>
          {start}
        </Text>
        <Text variant="detail" tone="quiet">
          {date}
        </Text>
      </View>
      {status && (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1 pt-0.5">
          <NextStep plan={plan} />
          <IconLine icon={status.isOn ? 'bell' : 'bell-slash'} text={status.text} />
        </View>
      )}
    </SwipeToDelete>
  );
}

function NextStep({ plan }: { plan: Plan }): ReactNode {
  const text = useRead((read) => {
    const { next, until } = momentOf(read.steps(`plan:${plan.id}`), targetOf(plan), read.minute());
    return `${next?.step.name ?? 'Target'} in ${formatWait(until - read.minute())}`;
  });
  return <IconLine icon="hourglass-half" text={text} />;
}

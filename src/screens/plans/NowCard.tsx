import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { shadows } from '@/constants/shadows';
import { formatCountdown, formatTimeBeside } from '@/helpers/formatTime';
import type { Instant } from '@/helpers/zone';
import type { Plan } from '@/planning/records';
import { useRead } from '@/state/context';

import { useMoment } from './useMoment';

export function NowCard({ plan }: { plan: Plan }): ReactNode {
  const { current, next, until } = useMoment(plan);
  const nextTime = useRead((read) => formatTimeBeside(until, read.minute(), read.clockStyle()));
  const after = next ? `Next: ${next.step.name} at ${nextTime}` : `Ready at ${nextTime}`;

  return (
    <View
      className="min-h-[170px] justify-between gap-2 rounded-now bg-now p-4"
      style={shadows.card}
    >
      <View>
        <Text variant="tag" tone="ink" numberOfLines={1}>
          {current ? 'In progress' : 'Up first'} · {plan.title}
        </Text>
        <Text variant="headline" tone="ink">
          {(current ?? next)?.step.name ?? 'Target'}
        </Text>
      </View>
      <View className="items-center">
        <View className="flex-row flex-wrap items-baseline justify-center gap-x-1.5">
          <Countdown until={until} />
          <Text variant="row" tone="ink">
            {current ? 'left' : 'to go'}
          </Text>
        </View>
        <Text variant="caption" tone="ink" className="text-center">
          {current ? after : `Starts at ${nextTime}`}
        </Text>
      </View>
      <Progress from={current?.start ?? Date.parse(plan.updatedAt)} until={until} />
    </View>
  );
}

function Countdown({ until }: { until: Instant }): ReactNode {
  const text = useRead((read) => formatCountdown(until - read.second()));
  return (
    <Text role="timer" variant="countdown" tone="ink" maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  );
}

function Progress({ from, until }: Record<'from' | 'until', Instant>): ReactNode {
  const percent = useRead((read) => Math.round(((read.second() - from) / (until - from)) * 100));
  return (
    <View className="h-3 rounded-full bg-inkTint">
      <View
        className="h-3 min-w-3 max-w-full rounded-full bg-ink"
        style={{ width: `${Math.max(0, percent || 0)}%` }}
      />
    </View>
  );
}

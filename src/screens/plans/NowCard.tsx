import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sentence } from '@/components/Tap';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/shadows';
import { formatCountdown, formatTimeBeside } from '@/helpers/formatTime';
import type { Instant } from '@/helpers/zone';
import type { Plan } from '@/planning/records';
import { useRead } from '@/state/context';

import { useMoment } from './useMoment';

export function NowCard({ plan, onPress }: { plan: Plan; onPress?: () => void }): ReactNode {
  const { current, next, until } = useMoment(plan);
  const nextTime = useRead((read) => formatTimeBeside(until, read.minute(), read.clockStyle()));
  const stage = `${current ? 'In progress' : 'Up first'} · ${plan.title}`;
  const name = (current ?? next)?.step.name ?? 'Target';
  const following = next ? `Next: ${next.step.name}` : 'Ready';
  const outlook = `${current ? following : 'Starts'} at ${nextTime}`;

  return (
    <Sentence
      // Without the countdown, which a screen reader would say again at every tick.
      label={`${stage}, ${name}, ${outlook}`}
      onPress={onPress}
      className="min-h-[170px] justify-between gap-2 rounded-now bg-now p-4"
      style={shadows.card}
    >
      <View>
        <Text variant="tag" tone="ink" numberOfLines={1}>
          {stage}
        </Text>
        <Text variant="headline" tone="ink">
          {name}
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
          {outlook}
        </Text>
      </View>
      <Progress from={current?.start ?? Date.parse(plan.updatedAt)} until={until} />
    </Sentence>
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

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { shadows } from '@/constants/shadows';
import { dayName, formatDay } from '@/helpers/formatTime';
import { wallClock, type Day } from '@/helpers/zone';
import { targetOf } from '@/planning/plans';
import type { Plan } from '@/planning/records';
import { useRead } from '@/state/context';

import { PlanRow } from './PlanRow';

interface Props {
  plan: Plan;
  above: Plan | undefined;
  below: Plan | undefined;
}

/**
 * A plan's slice of its day's card. Each slice looks only at its neighbours, so a list of years
 * never has to be grouped.
 */
export const AgendaItem = memo(function AgendaItem({ plan, above, below }: Props): ReactNode {
  const zone = useRead((read) => read.zone());
  const dayOf = (other: Plan): Day => wallClock(targetOf(other), zone).day;
  const day = dayOf(plan);
  const isFirst = !above || dayOf(above) !== day;
  const isLast = !below || dayOf(below) !== day;

  return (
    <>
      {isFirst && <DayHeading day={day} />}
      <View
        className={`bg-card px-2.5 ${isFirst ? 'rounded-t-card pt-2.5' : ''} ${isLast ? 'rounded-b-card pb-2.5' : 'pb-px'}`}
        style={isLast && shadows.card}
      >
        <View
          className={`overflow-hidden ${isFirst ? 'rounded-t-row' : ''} ${isLast ? 'rounded-b-row' : ''}`}
        >
          <PlanRow plan={plan} day={day} />
        </View>
      </View>
    </>
  );
});

function DayHeading({ day }: { day: Day }): ReactNode {
  const name = useRead((read) => dayName(day, read.today()));
  return (
    <View accessible role="heading" className="flex-row flex-wrap items-baseline gap-x-2 pb-2 pt-5">
      <Text variant="day">{name}</Text>
      <Text variant="caption" tone="quiet">
        {formatDay(day, 'MMM D, YYYY')}
      </Text>
    </View>
  );
}

import { formatDate, formatTarget } from '@/helpers/formatTime';
import { joined } from '@/helpers/text';
import { wallClock } from '@/helpers/zone';
import { targetOf } from '@/planning/plans';
import type { Plan } from '@/planning/records';
import { useRead } from '@/state/context';

/** "18:00", and "Today at 18:00 · Luigi's". */
export function useTargetTexts(plan: Plan): Record<'time' | 'whenAndWhere', string> {
  const style = useRead((read) => read.clockStyle());
  const today = useRead((read) => read.today());
  const time = formatTarget(targetOf(plan), plan.zone, style);
  const date = formatDate(wallClock(targetOf(plan), style.zone).day, today);
  return { time, whenAndWhere: joined(' · ', `${date} at ${time}`, plan.location) };
}

import { useAsk } from '@/components/Confirmation';
import { useToast } from '@/components/Toast';
import { formatTimeBeside, formatWait } from '@/helpers/formatTime';
import type { Problem } from '@/helpers/outcome';
import { MINUTE, floorTo } from '@/helpers/zone';
import { activationProblem, targetOf } from '@/planning/plans';
import type { Plan, Step } from '@/planning/records';
import { startOf } from '@/planning/timeline';
import { useApp } from '@/state/context';

/** Takes the user through Activate, and resolves to whether the plan is now active. */
export function useActivate(plan: Plan): () => Promise<boolean> {
  const { read, actions, device } = useApp();
  const ask = useAsk();
  const toast = useToast();
  const steps = (): readonly Step[] => read.steps(`plan:${plan.id}`);

  function isRefused(problem: Problem): boolean {
    if (problem) toast({ text: problem });
    return Boolean(problem);
  }

  async function acceptsLateStart(): Promise<boolean> {
    const now = device.clock.now();
    const start = startOf(steps(), targetOf(plan));
    if (start >= now) return true;
    const lateBy = formatWait(Math.max(MINUTE, floorTo(MINUTE, now - start)));
    const answer = await ask({
      title: 'The start time has already passed',
      message: `This plan should have started at ${formatTimeBeside(start, now, read.clockStyle())}, ${lateBy} ago. Reminders that are past will be skipped.`,
      verb: 'Activate anyway',
    });
    return Boolean(answer);
  }

  async function offerExactAlarms(): Promise<void> {
    const openSettings = device.openExactAlarmSettings;
    if (!openSettings || read.lacksPermission() || read.preferences().exactAlarmsOffered) return;
    const isWanted = await ask({
      title: 'Get reminders on the minute',
      message:
        'Android can hold a reminder back for up to an hour unless you allow “Alarms & reminders” for Countback.',
      verb: 'Open settings',
    });
    actions.setPreferences({ exactAlarmsOffered: true });
    if (isWanted) openSettings();
  }

  return async () => {
    if (isRefused(activationProblem(plan, steps(), device.clock.now()))) return false;
    if (!(await acceptsLateStart())) return false;
    if (read.permission() !== 'granted') await actions.requestPermission();
    // The target may have passed while a question was up.
    if (isRefused(actions.activatePlan(plan.id))) return false;
    await offerExactAlarms();
    return true;
  };
}

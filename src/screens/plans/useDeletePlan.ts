import { useAsk } from '@/components/Confirmation';
import type { Plan } from '@/planning/records';
import { useApp } from '@/state/context';

/** Asks first, and resolves to whether the plan was deleted. */
export function useDeletePlan(plan: Plan): () => Promise<boolean> {
  const { actions } = useApp();
  const ask = useAsk();
  return async () => {
    const isSure = await ask({
      title: `Delete “${plan.title}”?`,
      message: `Its steps ${plan.status === 'active' ? 'and reminders ' : ''}go with it. This cannot be undone.`,
      verb: 'Delete',
      isDestructive: true,
    });
    if (isSure) actions.deletePlan(plan.id);
    return Boolean(isSure);
  };
}

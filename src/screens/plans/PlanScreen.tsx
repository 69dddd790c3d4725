import { useState, type ReactNode } from 'react';

import { useLastKnown, useOnce } from '@/components/screenHooks';
import { TapShield } from '@/components/TapShield';
import { useStack, type ScreenProps } from '@/navigation/routes';
import type { Plan } from '@/planning/records';
import { useRead } from '@/state/context';

import { PlanDetail } from './PlanDetail';
import { PlanEditor } from './PlanEditor';
import { useDeletePlan } from './useDeletePlan';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const plan = useLastKnown(useRead((read) => read.plan(route.params.planId)));
  return plan && <EditorOrDetail plan={plan} />;
}

/** The status picks the view, so an active plan can never be open in the editor. */
function EditorOrDetail({ plan }: { plan: Plan }): ReactNode {
  const navigation = useStack();
  const deletePlan = useDeletePlan(plan);
  const onDelete = useOnce(async () => (await deletePlan()) && navigation.goBack());

  // Turning past is left out: a draft whose target passes stays in the editor.
  const [statuses, setStatuses] = useState([plan.status]);
  if (plan.status !== 'past' && plan.status !== statuses.at(-1)) {
    setStatuses([...statuses, plan.status]);
  }
  const isEditing = statuses.at(-1) === 'draft';

  return (
    <>
      {isEditing ? (
        <PlanEditor plan={plan} wasActive={statuses.includes('active')} onDelete={onDelete} />
      ) : (
        <PlanDetail plan={plan} onDelete={onDelete} />
      )}
      <TapShield scene={isEditing} />
    </>
  );
}

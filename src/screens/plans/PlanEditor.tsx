import type { ReactNode } from 'react';

import { Button, RoundButton } from '@/components/Button';
import { useAsk } from '@/components/Confirmation';
import { IconLine } from '@/components/IconLine';
import { Notice } from '@/components/Notice';
import { useBeforeLeaving, useOnce } from '@/components/screenHooks';
import { useToast } from '@/components/Toast';
import { useStack } from '@/navigation/routes';
import type { Plan } from '@/planning/records';
import { DRAFT_STATUS } from '@/planning/reminderReport';
import { useApp } from '@/state/context';

import { EditorPage } from '../steps/EditorPage';
import { Summary } from '../steps/Summary';
import { useUnsentLine } from '../steps/useUnsentLine';
import { SaveAsTemplateButton } from '../templates/SaveAsTemplateButton';
import { useActivate } from './useActivate';
import { useTargetTexts } from './useTargetTexts';

interface Props {
  plan: Plan;
  /** It had reminders until Edit was tapped, so leaving offers them again. */
  wasActive: boolean;
  onDelete(): void;
}

export function PlanEditor({ plan, wasActive, onDelete }: Props): ReactNode {
  const { read } = useApp();
  const navigation = useStack();
  const ask = useAsk();
  const toast = useToast();
  const activate = useActivate(plan);
  const unsent = useUnsentLine();
  const onActivate = useOnce(unsent.guard(activate));
  const { time, whenAndWhere } = useTargetTexts(plan);
  const editDetails = (): void =>
    navigation.navigate('PlanSheet', { purpose: 'edit', planId: plan.id });

  async function offerToActivate(): Promise<boolean> {
    const answer = await ask({
      title: 'Reminders are off',
      message: 'Editing turned this plan’s reminders off. Activate it to get them again.',
      verb: 'Activate',
      alternative: 'Leave as draft',
    });
    return answer === 'verb' ? activate() : answer === 'alternative';
  }

  // Both read the store afresh: the plan may have been deleted since this render.
  useBeforeLeaving(
    () => read.plan(plan.id) && unsent.confirmDrop(),
    () => {
      if (read.plan(plan.id)?.status !== 'draft') return;
      if (wasActive) return offerToActivate();
      toast({ text: 'Kept as a draft. It reminds you once you activate it.' });
    },
  );

  return (
    <EditorPage
      title="Edit plan"
      corner={<RoundButton label="Delete plan" icon="trash" look="bare" onPress={onDelete} />}
      footer={
        <>
          <SaveAsTemplateButton plan={plan} />
          <Button
            label="Activate"
            icon="bell"
            look="primary"
            className="grow"
            onPress={onActivate}
          />
        </>
      }
      owner={`plan:${plan.id}`}
      onUnsentLine={unsent.set}
      target={{ time, onPress: editDetails }}
      header={
        <>
          {plan.status === 'past' && (
            <Notice
              icon="clock"
              text="The target has passed. Pick a new one."
              onPress={editDetails}
            />
          )}
          <Summary
            owner={`plan:${plan.id}`}
            title={plan.title}
            detail={whenAndWhere}
            editLabel="change details"
            onEdit={editDetails}
          >
            <IconLine icon="bell-slash" text={DRAFT_STATUS} />
          </Summary>
        </>
      }
    />
  );
}

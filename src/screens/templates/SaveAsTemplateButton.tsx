import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { useStack } from '@/navigation/routes';
import type { Plan } from '@/planning/records';
import { stepListProblem } from '@/planning/steps';
import { useApp } from '@/state/context';

export function SaveAsTemplateButton({ plan }: { plan: Plan }): ReactNode {
  const { read } = useApp();
  const navigation = useStack();
  const toast = useToast();

  function askForName(): void {
    const problem = stepListProblem(read.steps(`plan:${plan.id}`), 'template:');
    if (problem) toast({ text: problem });
    else navigation.navigate('SaveTemplateSheet', { planId: plan.id });
  }

  return <Button label="Save as template" className="grow" onPress={askForName} />;
}

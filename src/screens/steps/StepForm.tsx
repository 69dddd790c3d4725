import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Labelled, ProblemLine } from '@/components/Field';
import { useOnce } from '@/components/screenHooks';
import { Sheet } from '@/components/Sheet';
import type { Problem } from '@/helpers/outcome';
import { useStack } from '@/navigation/routes';
import { placeLine, startLine } from '@/planning/rail';
import type { Step } from '@/planning/records';
import { durationProblem, stepListProblem, type Owner, type StepContent } from '@/planning/steps';
import { totalMinutes } from '@/planning/timeline';
import { useApp } from '@/state/context';

import { useStepCommands } from './useStepCommands';
import { useTimeline } from './useTimeline';

/** The step that a sheet was opened on, as it was then. Undefined for a new one. */
export function useOpenedStep(owner: Owner, stepId: string | undefined): Step | undefined {
  const { read } = useApp();
  return useState(() => read.steps(owner).find(({ id }) => id === stepId))[0];
}

interface Props extends PropsWithChildren {
  owner: Owner;
  step: Step | undefined;
  /** The step as the fields now have it. */
  content: StepContent;
  isChanged: boolean;
}

/** What the activity and travel sheets share: the resulting start, saving, moving and deleting. */
export function StepForm({ owner, step, content, isChanged, children }: Props): ReactNode {
  const { actions } = useApp();
  const navigation = useStack();
  const { steps, anchor } = useTimeline(owner);
  // Taken once, so that a new step does not count twice while its sheet closes.
  const [others] = useState(() => steps.filter(({ id }) => id !== step?.id));

  const outcome = durationProblem(content.durationMin) ? steps : [...others, content];
  const problem = stepListProblem(outcome, owner);

  function save(): void {
    const tidy = { ...content, name: content.name.trim() };
    const refusal = step ? actions.updateStep(owner, step.id, tidy) : actions.addStep(owner, tidy);
    if (!refusal) navigation.goBack();
  }

  return (
    <Sheet
      title={`${step ? 'Edit' : 'New'} ${content.kind}`}
      isChanged={isChanged}
      result={problem ? { problem } : { value: startLine(totalMinutes(outcome), anchor) }}
      onSave={save}
    >
      {children}
      {step && <Arrange owner={owner} step={step} />}
    </Sheet>
  );
}

function Arrange({ owner, step }: { owner: Owner; step: Step }): ReactNode {
  const navigation = useStack();
  const { steps, anchor } = useTimeline(owner);
  const commands = useStepCommands(owner, anchor);
  const [refusal, setRefusal] = useState<Problem>();

  const remove = useOnce(() => {
    const problem = commands.remove(step);
    setRefusal(problem);
    if (!problem) navigation.goBack();
  });

  return (
    <>
      <Labelled label={`Position: ${placeLine(steps, step, anchor)}`}>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Move up"
            icon="arrow-up"
            className="grow"
            disabled={steps[0]?.id === step.id}
            onPress={() => commands.moveBy(step, -1)}
          />
          <Button
            label="Move down"
            icon="arrow-down"
            className="grow"
            disabled={steps.at(-1)?.id === step.id}
            onPress={() => commands.moveBy(step, 1)}
          />
        </View>
      </Labelled>
      <ProblemLine problem={refusal} />
      <Button label="Delete" icon="trash" look="danger" onPress={remove} />
    </>
  );
}

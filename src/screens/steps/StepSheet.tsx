import type { ReactNode } from 'react';

import { Field } from '@/components/Field';
import { useDraft } from '@/components/form';
import { readHoursAndMinutes } from '@/helpers/readTime';
import { folded } from '@/helpers/text';
import type { ScreenProps } from '@/navigation/routes';
import { stepNameProblem } from '@/planning/steps';
import { useApp } from '@/state/context';

import { DurationFields, durationTexts } from './DurationFields';
import { ReminderFields, reminderOf } from './ReminderFields';
import { StepForm, useOpenedStep } from './StepForm';

const USUAL_MINUTES = 15;

export function StepSheet({ route }: ScreenProps<'StepSheet'>): ReactNode {
  const { owner, stepId, name: typedName = '' } = route.params;
  const { read } = useApp();
  const step = useOpenedStep(owner, stepId);
  const { values, change, isChanged } = useDraft(() => {
    const model = typedName ? read.knownActivities().get(folded(typedName)) : step;
    return {
      name: step?.name ?? typedName,
      ...durationTexts(model?.durationMin ?? USUAL_MINUTES),
      ...reminderOf(step, read.preferences()),
    };
  });
  const { hours, minutes, ...rest } = values;

  return (
    <StepForm
      owner={owner}
      step={step}
      content={{ ...rest, kind: 'activity', durationMin: readHoursAndMinutes(hours, minutes) }}
      isChanged={isChanged || typedName !== ''}
    >
      <Field
        label="Name"
        placeholder="What you will do"
        autoFocus={!step && !typedName}
        value={values.name}
        problem={stepNameProblem(values.name)}
        onChangeText={(name) => change({ name })}
      />
      <DurationFields hours={hours} minutes={minutes} onChange={change} />
      <ReminderFields remind={values.remind} leadMin={values.leadMin} onChange={change} />
    </StepForm>
  );
}

import { useState, type ReactNode } from 'react';

import { Field } from '@/components/Field';
import { useDraft } from '@/components/form';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { formatDate, formatTime } from '@/helpers/formatTime';
import { joined } from '@/helpers/text';
import type { ScreenProps } from '@/navigation/routes';
import {
  fillPlanForm,
  suggestBlank,
  suggestCopy,
  suggestEdit,
  suggestFromTemplate,
  type PlanEntries,
} from '@/planning/planForm';
import { placeProblem, titleProblem, twinOf, type PlanDetails } from '@/planning/plans';
import { startLine } from '@/planning/rail';
import type { Owner } from '@/planning/steps';
import { totalMinutes } from '@/planning/timeline';
import { useApp, useRead } from '@/state/context';

import { DayField } from './DayField';
import { TemplateChoice } from './TemplateChoice';
import { TimeField } from './TimeField';

const titles = { new: 'New plan', edit: 'Plan details', duplicate: 'Duplicate plan' };

export function PlanSheet({ route: { params }, navigation }: ScreenProps<'PlanSheet'>): ReactNode {
  const { purpose, planId } = params;
  const { read, actions } = useApp();
  const now = useRead(read.minute);
  const today = useRead(read.today);
  const style = useRead(read.clockStyle);
  const [plan] = useState(() => (planId ? read.plan(planId) : undefined));
  const [others] = useState(() => read.agenda().current.filter(({ id }) => id !== planId));
  const [blank] = useState(() => suggestBlank(now, style.zone));
  const [template, setTemplate] = useState(() =>
    params.templateId ? read.template(params.templateId) : undefined,
  );
  const { values: entries, change, isChanged } = useDraft<PlanEntries>(() => ({}));

  const source: Owner | undefined = plan
    ? `plan:${plan.id}`
    : template && `template:${template.id}`;
  const minutes = source ? totalMinutes(read.steps(source)) : 0;
  let suggestion = template ? suggestFromTemplate(template, minutes, blank) : blank;
  if (plan) suggestion = (purpose === 'edit' ? suggestEdit : suggestCopy)(plan, style.zone);
  const { details, ...form } = fillPlanForm(entries, suggestion, now, style);
  const twin = details.value && twinOf(details.value, others);

  function summarise({ targetAt }: PlanDetails): string {
    const target = Date.parse(targetAt);
    const when = `${formatDate(form.day, today)} at ${formatTime(target, style)}`;
    return joined(' · ', when, minutes > 0 && startLine(minutes, { ...style, target }));
  }

  function save(): void {
    if (!details.value) return;
    if (plan && purpose === 'edit') {
      actions.editPlan(plan.id, details.value);
      return navigation.goBack();
    }
    const created = actions.createPlan(details.value, source);
    // Going back from the new plan then shows it in its list.
    navigation.popTo('Tabs', { screen: 'Plans', params: { segment: 'current' } });
    navigation.navigate('Plan', { planId: created });
  }

  return (
    <Sheet
      title={titles[purpose]}
      isChanged={isChanged}
      result={details.value ? { value: summarise(details.value) } : details}
      onSave={save}
    >
      <Field
        label="Title"
        placeholder="e.g. Flight to Lisbon"
        autoFocus={!source}
        value={form.title}
        problem={titleProblem(form.title)}
        onChangeText={(title) => change({ title })}
      />
      <DayField day={form.day} today={today} onChange={(day) => change({ day })} />
      <TimeField
        text={form.time}
        time={form.clockTime}
        use24h={style.use24h}
        onChange={(time) => change({ time })}
      />
      {form.notice && <Notice icon="clock" text={form.notice} />}
      {twin && <Notice icon="calendar" text={`You already have “${twin.title}” at this time.`} />}
      <Field
        label="Location"
        placeholder="Optional"
        value={form.location}
        problem={placeProblem(form.location)}
        onChangeText={(location) => change({ location })}
      />
      {purpose === 'new' && <TemplateChoice chosen={template} onChoose={setTemplate} />}
    </Sheet>
  );
}

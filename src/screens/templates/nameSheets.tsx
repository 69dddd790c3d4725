import { useState, type ReactNode } from 'react';

import { useAsk } from '@/components/Confirmation';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { limits } from '@/constants/limits';
import type { Problem } from '@/helpers/outcome';
import { clip } from '@/helpers/text';
import type { ScreenProps } from '@/navigation/routes';
import { renameProblem, templateNamed, templateNameProblem } from '@/planning/templates';
import { useApp } from '@/state/context';

interface Props {
  title: string;
  initialName: string;
  check(name: string): Problem;
  onSave(name: string): unknown;
}

function NameSheet({ title, initialName, check, onSave }: Props): ReactNode {
  const [name, setName] = useState(initialName);
  return (
    <Sheet title={title} isChanged={name !== initialName} onSave={() => onSave(name.trim())}>
      <Field
        label="Template name"
        autoFocus
        selectTextOnFocus
        value={name}
        problem={check(name)}
        onChangeText={setName}
      />
    </Sheet>
  );
}

export function SaveTemplateSheet({
  route,
  navigation,
}: ScreenProps<'SaveTemplateSheet'>): ReactNode {
  const { read, actions } = useApp();
  const ask = useAsk();
  const toast = useToast();
  const plan = read.plan(route.params.planId);
  if (!plan) return null;

  const save = async (name: string): Promise<void> => {
    const taken = templateNamed(read.templates(), name);
    const mayGoOn =
      !taken ||
      (await ask({
        title: `Replace “${taken.name}”?`,
        message:
          'A template with this name already exists. Replacing it changes no plans. Cancel to pick another name.',
        verb: 'Replace',
        isDestructive: true,
      }));
    if (!mayGoOn) return;
    actions.saveAsTemplate(plan, name);
    toast({ text: `Template “${name}” ${taken ? 'replaced' : 'saved'}` });
    navigation.goBack();
  };

  return (
    <NameSheet
      title="New template"
      initialName={clip(plan.title, limits.templateName)}
      check={templateNameProblem}
      onSave={save}
    />
  );
}

export function RenameTemplateSheet({
  route,
  navigation,
}: ScreenProps<'RenameTemplateSheet'>): ReactNode {
  const { read, actions } = useApp();
  const template = read.template(route.params.templateId);
  if (!template) return null;

  return (
    <NameSheet
      title="Rename template"
      initialName={template.name}
      check={(name) => renameProblem(read.templates(), template, name)}
      onSave={(name) => actions.renameTemplate(template, name) ?? navigation.goBack()}
    />
  );
}

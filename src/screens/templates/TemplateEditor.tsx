import type { ReactNode } from 'react';

import { Button, RoundButton } from '@/components/Button';
import { useAsk } from '@/components/Confirmation';
import { useBeforeLeaving, useLastKnown, useOnce } from '@/components/screenHooks';
import { useToast } from '@/components/Toast';
import type { ScreenProps } from '@/navigation/routes';
import { useApp, useRead } from '@/state/context';

import { PushedPage } from '../frame/PushedPage';
import { StepEditor } from '../steps/StepEditor';
import { Summary } from '../steps/Summary';
import { useUnsentLine } from '../steps/useUnsentLine';

export function TemplateEditor({ route, navigation }: ScreenProps<'Template'>): ReactNode {
  const { templateId } = route.params;
  const { read, actions } = useApp();
  const ask = useAsk();
  const toast = useToast();
  const template = useLastKnown(useRead((read) => read.template(templateId)));
  const unsent = useUnsentLine();
  useBeforeLeaving(() => read.template(templateId) && unsent.confirmDrop());

  const duplicate = useOnce(() => {
    if (!template) return;
    navigation.replace('Template', { templateId: actions.duplicateTemplate(template) });
    toast({ text: 'You are now editing the copy' });
  });

  const remove = useOnce(async () => {
    const isSure = await ask({
      title: `Delete “${template?.name}”?`,
      message: 'Plans made from this template are kept.',
      verb: 'Delete',
      isDestructive: true,
    });
    if (!isSure) return;
    actions.deleteTemplate(templateId);
    navigation.goBack();
  });

  if (!template) return null;
  return (
    <PushedPage
      title="Edit template"
      corner={<RoundButton label="Delete template" icon="trash" look="bare" onPress={remove} />}
      footer={
        <>
          <Button label="Duplicate" icon="copy" className="grow" onPress={duplicate} />
          <Button
            label="Use"
            aria-label={`Use ${template.name}`}
            look="primary"
            className="min-w-28 grow"
            onPress={() => navigation.navigate('PlanSheet', { purpose: 'new', templateId })}
          />
        </>
      }
    >
      <StepEditor
        owner={`template:${templateId}`}
        unsent={unsent}
        header={
          <Summary
            owner={`template:${templateId}`}
            title={template.name}
            editLabel="Rename"
            onEdit={() => navigation.navigate('RenameTemplateSheet', { templateId })}
          />
        }
      />
    </PushedPage>
  );
}

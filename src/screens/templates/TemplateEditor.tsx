import type { ReactNode } from 'react';

import { Button, RoundButton } from '@/components/Button';
import { useAsk } from '@/components/Confirmation';
import { useBeforeLeaving, useLastKnown, useOnce } from '@/components/screenHooks';
import { useToast } from '@/components/Toast';
import type { ScreenProps } from '@/navigation/routes';
import { useApp, useRead } from '@/state/context';

import { EditorPage } from '../steps/EditorPage';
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

  const apply = unsent.guard(() =>
    navigation.navigate('PlanSheet', { purpose: 'new', templateId }),
  );

  const duplicate = useOnce(
    unsent.guard(() => {
      if (!template) return;
      navigation.replace('Template', { templateId: actions.duplicateTemplate(template) });
      toast({ text: 'You are now editing the copy' });
    }),
  );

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
    <EditorPage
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
            onPress={apply}
          />
        </>
      }
      owner={`template:${templateId}`}
      onUnsentLine={unsent.set}
      header={
        <Summary
          owner={`template:${templateId}`}
          title={template.name}
          editLabel="Rename"
          onEdit={() => navigation.navigate('RenameTemplateSheet', { templateId })}
        />
      }
    />
  );
}

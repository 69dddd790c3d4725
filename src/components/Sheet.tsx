import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

import type { Outcome, Problem } from '@/helpers/outcome';

import { RoundButton } from './Button';
import { useAsk } from './Confirmation';
import { ProblemLine } from './Field';
import { FormContext, type Form } from './form';
import { useBeforeLeaving, useOnce } from './screenHooks';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { useRevealingScroll } from './useRevealingScroll';

interface Props extends PropsWithChildren {
  title: string;
  /** Closing then asks first. */
  isChanged: boolean;
  /** What saving would come to. It stays in view under the fields. */
  result?: Outcome<string>;
  /** Called once no input has a problem. Leaves the sheet itself if it succeeds. */
  onSave(): unknown;
}

/** A form over the dimmed page, with a round close and a round confirm. */
export function Sheet({ title, isChanged, result, onSave, children }: Props): ReactNode {
  const navigation = useNavigation();
  const ask = useAsk();
  const { reveal, scrollProps, contentRef } = useRevealingScroll();
  const [wasRefused, setRefused] = useState(false);
  const [problems] = useState(() => new Map<RefObject<TextInput | null>, Problem>());
  const isSaving = useRef(false);

  const close = useOnce(navigation.goBack);
  const save = useOnce(async () => {
    const [wrongInput] = [...problems].find(([, problem]) => problem) ?? [];
    if (wrongInput) {
      setRefused(true);
      return wrongInput.current?.focus();
    }
    isSaving.current = true;
    await onSave();
    isSaving.current = false;
  });

  useBeforeLeaving(() => {
    if (!isChanged || isSaving.current) return;
    const message = 'What you entered here has not been saved.';
    return ask({ title: 'Discard changes?', message, verb: 'Discard', isDestructive: true });
  });

  const form: Form = {
    wasRefused,
    reveal,
    report: (input, problem) => void problems.set(input, problem),
    advance(from) {
      const inputs = [...problems.keys()];
      const next = inputs[inputs.indexOf(from) + 1];
      return next ? next.current?.focus() : save();
    },
  };

  return (
    <SheetPanel label={title} onDismiss={close}>
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-4">
        <RoundButton label="Close" icon="xmark" onPress={close} />
        <Text role="heading" variant="subtitle" className="flex-1 text-center">
          {title}
        </Text>
        <RoundButton label="Save" icon="check" look="primary" onPress={save} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} {...scrollProps}>
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-4 pt-2">
          <FormContext value={form}>{children}</FormContext>
        </View>
      </ScrollView>
      {result && (
        <View className="min-h-12 items-center justify-center border-t border-divider px-4 py-3">
          <ProblemLine problem={result.problem} />
          {result.value && (
            <Text variant="row" tone="accent" className="text-center">
              {result.value}
            </Text>
          )}
        </View>
      )}
    </SheetPanel>
  );
}

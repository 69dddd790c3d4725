import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { shadows } from '@/constants/shadows';

import { Button } from './Button';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ThemeScope } from './theme';

interface Question {
  title: string;
  message: string;
  verb: string;
  isDestructive?: boolean;
  /** A second way to go on. */
  alternative?: string;
}

/** Undefined for Cancel. */
type Answer = 'verb' | 'alternative' | undefined;
type Ask = (question: Question) => Promise<Answer>;

interface OpenQuestion extends Question {
  answer(answer: Answer): void;
}

const AskContext = createContext<Ask>(async () => undefined);

export const useAsk = (): Ask => use(AskContext);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [open, setOpen] = useState<OpenQuestion>();

  // A question that another replaces counts as cancelled.
  useEffect(() => () => open?.answer(undefined), [open]);

  const ask = useCallback<Ask>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function answer(given: Answer): void {
        resolve(given);
        // A question that follows at once takes over the modal: iOS cannot open one while closing one.
        setTimeout(() => setOpen((current) => (current?.answer === answer ? undefined : current)));
      }
      setOpen({ ...question, answer });
    });
  }, []);

  return (
    <AskContext value={ask}>
      <View className="flex-1" aria-hidden={Boolean(open)}>
        {children}
      </View>
      {open && <Dialog {...open} />}
    </AskContext>
  );
}

function Dialog({
  title,
  message,
  verb,
  isDestructive,
  alternative,
  answer,
}: OpenQuestion): ReactNode {
  const cancel = (): void => answer(undefined);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-14">
          <View
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={cancel}
            className="max-h-full w-full max-w-[340px] rounded-sheet border border-divider bg-inset"
            style={shadows.floating}
          >
            <ScrollView bounces={false} contentContainerClassName="gap-2 p-5">
              <Text role="heading" variant="subtitle" className="text-center">
                {title}
              </Text>
              <Text tone="body" className="mb-3 text-center">
                {message}
              </Text>
              <Button
                label={verb}
                look={isDestructive ? 'danger' : 'primary'}
                onPress={() => answer('verb')}
              />
              {alternative && <Button label={alternative} onPress={() => answer('alternative')} />}
              <Button label="Cancel" onPress={cancel} />
            </ScrollView>
          </View>
        </View>
        <TapShield scene={title} />
      </ThemeScope>
    </Modal>
  );
}

import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/shadows';
import { SECOND } from '@/helpers/zone';

import { Tap } from './Tap';
import { Text } from './Text';
import { touchThrough } from './touchThrough';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  text: string;
  undo?: () => void;
}

type SetToast = Dispatch<SetStateAction<Toast | undefined>>;

const ToastContext = createContext<Toast | undefined>(undefined);
const SetToastContext = createContext<SetToast>(() => undefined);

export const useToast = (): SetToast => use(SetToastContext);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), (toast.undo ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Where the toast shows while this screen is in front. Each page keeps it clear of its buttons. */
export function ToastSlot({ bottom }: { bottom: number }): ReactNode {
  const toast = use(ToastContext);
  const setToast = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <View className="absolute inset-x-5 items-center" style={[touchThrough, { bottom }]}>
      <View
        role="status"
        className="min-h-11 max-w-full flex-row items-center rounded-sheet border border-divider bg-card px-4"
        style={shadows.floating}
      >
        <Text variant="caption" numberOfLines={3} className="my-2 shrink">
          {toast.text}
        </Text>
        {toast.undo && (
          <Tap
            className="-mr-4 justify-center px-4"
            onPress={() => {
              setToast(undefined);
              toast.undo?.();
            }}
          >
            <Text variant="label" tone="accent">
              Undo
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

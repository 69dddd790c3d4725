import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/Button';
import { useOnce } from '@/components/screenHooks';
import { Text } from '@/components/Text';
import { ToastSlot } from '@/components/Toast';
import { useStack } from '@/navigation/routes';

import { StorageNotice } from './StorageNotice';

interface Props extends PropsWithChildren {
  title: ReactNode;
  /** A round button at the top right. */
  corner?: ReactNode;
  /** Buttons that stay in reach at the bottom. The keyboard covers them. */
  footer: ReactNode;
}

export function PushedPage({ title, corner, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useOnce(useStack().goBack);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="flex-row items-center p-1.5">
        <RoundButton label="Back" icon="chevron-left" look="bare" onPress={goBack} />
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1 pr-3">
          {title}
        </Text>
        {corner}
      </View>
      <StorageNotice />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">
          {children}
          <ToastSlot bottom={10} />
        </View>
      </KeyboardAvoidingView>
      <View className="flex-row flex-wrap gap-2 border-t border-divider px-5 py-3">{footer}</View>
    </View>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { ToastSlot } from '@/components/Toast';
import { shadows } from '@/constants/shadows';
import { plusButton, tabBar } from '@/constants/sizes';
import { useApp } from '@/state/context';

import { StorageNotice } from './StorageNotice';

const GAP = 12;

function useLevels(): Record<'aboveBar' | 'abovePlus', number> {
  const aboveBar = useSafeAreaInsets().bottom + tabBar.gapBelow + tabBar.height + GAP;
  return { aboveBar, abovePlus: aboveBar + plusButton.size + GAP };
}

/** For a tab's scrolling content, whose end must come clear of the tab bar and the "+". */
export function useTabContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: 20,
    paddingTop: 4,
    paddingBottom: useLevels().abovePlus,
  };
}

interface Props extends PropsWithChildren {
  title: string;
  plus?: { label: string; onPress(): void };
}

export function TabPage({ title, plus, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const { aboveBar, abovePlus } = useLevels();
  // A locked store would not keep an edit, so nothing is offered that makes one.
  const isOpen = !useApp().read.lock;
  const { size, gapRight } = plusButton;

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <Text role="heading" variant="display" className="px-5 pb-2 pt-4">
        {title}
      </Text>
      <StorageNotice />
      {isOpen && children}
      {isOpen && plus && (
        <Tap
          aria-label={plus.label}
          onPress={plus.onPress}
          className="absolute items-center justify-center rounded-full bg-accent"
          style={[
            shadows.floating,
            { width: size, height: size, right: gapRight, bottom: aboveBar },
          ]}
        >
          <Icon name="plus" size={24} tone="ink" />
        </Tap>
      )}
      <ToastSlot bottom={plus ? abovePlus : aboveBar} />
    </View>
  );
}

import { useCardAnimation } from '@react-navigation/stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { touchThrough } from './touchThrough';

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: { width: '100%', maxWidth: 520, flexShrink: 1 },
});

interface Props extends PropsWithChildren {
  label: string;
  onDismiss(): void;
}

/** Slides up with its route, as high as its content, and stays above the keyboard. */
export function SheetPanel({ label, onDismiss, children }: Props): ReactNode {
  const { progress } = useCardAnimation().current;
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  return (
    <View className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.room, touchThrough]}
      >
        <Animated.View style={[styles.panel, { marginTop: top + 12, transform: [{ translateY }] }]}>
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            className="shrink rounded-t-sheet bg-inset"
            style={{ paddingBottom: bottom }}
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

import { useRef, type ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Tap } from './Tap';

const deleteAction = [{ name: 'delete', label: 'Delete' }];

const renderBin = (): ReactNode => (
  <View className="w-20 items-center justify-center bg-dangerTint">
    <Icon name="trash" size={18} tone="danger" />
  </View>
);

interface Props extends PressableProps {
  onPress(): void;
  /** The row stays swiped until this settles. */
  onDelete(): Promise<unknown>;
}

/** A row that opens on a tap, and asks to be deleted on a swipe or a screen reader's action. */
export function SwipeToDelete({ onPress, onDelete, ...row }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that ends a swipe also clicks.
  const isSwiped = useRef(false);

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillOpen={() => void onDelete().then(() => swipeable.current?.close())}
    >
      <Tap
        accessibilityActions={deleteAction}
        onAccessibilityAction={onDelete}
        onStartShouldSetResponderCapture={() => (isSwiped.current = false)}
        onPress={() => isSwiped.current || onPress()}
        {...row}
      />
    </Swipeable>
  );
}

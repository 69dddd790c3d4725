import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Icon } from './Icon';

/** From the right edge of the screen to just left of the handles. */
const HANDLE_COLUMN = 80;

const QUICK_SETTLE = {
  damping: 40,
  mass: 0.5,
  stiffness: 800,
  overshootClamping: true,
  energyThreshold: 0.001,
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 72 },
});

// In a browser the list's own gesture would hold on to the drag, and a positioned list would
// measure its rows short by the distance scrolled.
const browserProps: object = {
  enabled: false,
  style: { position: 'static', transform: 'none', overflowAnchor: 'none' },
};

interface Props<Item> {
  items: readonly Item[];
  renderItem: RenderItem<Item>;
  header: ReactElement;
  footer: ReactElement;
  /** On lift, and at each place where the item would now drop. `items` must not change meanwhile. */
  onHover(from: number, to: number): void;
  onDrop(from: number, to: number): void;
  onScroll(offset: number): void;
  /** Keeps the footer in view while rows are added and the keyboard rises. */
  staysAtEnd: boolean;
}

export function DragList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { items, renderItem, header, footer, onHover, onDrop, onScroll, staysAtEnd } = props;
  const list = useRef<FlatList<Item>>(null);
  const contentHeight = useRef(0);
  const lifted = useRef(0);
  // Anywhere else, the drag gesture would swallow scrolling and the swipe back.
  const phoneProps = { dragHitSlop: { left: HANDLE_COLUMN - useWindowDimensions().width } };

  function followEnd(): void {
    if (staysAtEnd) {
      list.current?.scrollToOffset({ offset: contentHeight.current, animated: false });
    }
  }

  return (
    <DraggableFlatList
      ref={list}
      data={items as Item[]}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onDragBegin={(index) => {
        lifted.current = index;
        onHover(index, index);
      }}
      onPlaceholderIndexChange={(index) => onHover(lifted.current, index)}
      onDragEnd={({ from, to }) => onDrop(from, to)}
      onScrollOffsetChange={onScroll}
      onContainerLayout={followEnd}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
        followEnd();
      }}
      activationDistance={5}
      autoscrollThreshold={48}
      animationConfig={QUICK_SETTLE}
      initialNumToRender={8}
      updateCellsBatchingPeriod={10}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
      {...Platform.select({ web: browserProps, default: phoneProps })}
    />
  );
}

interface HandleProps extends ViewProps {
  onGrab(): void;
}

/** Lifts its row on touch, with none of a Pressable's delay. */
export function DragHandle({ onGrab, ...rest }: HandleProps): ReactNode {
  return (
    <View
      accessible
      role="button"
      tabIndex={-1}
      onStartShouldSetResponder={() => true}
      onResponderGrant={onGrab}
      className="w-11 cursor-grab touch-none items-center justify-center"
      {...rest}
    >
      <Icon name="grip-lines" size={20} tone="quiet" />
    </View>
  );
}

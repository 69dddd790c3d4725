import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View } from 'react-native';

/** Room for the line that tells of an input's problem. */
const ROOM_BELOW = 40;

interface RevealingScroll {
  reveal(input: TextInput | null): void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  contentRef: RefObject<View | null>;
}

/** Keeps the focused input in view while the keyboard shrinks the scroll view around it. */
export function useRevealingScroll(): RevealingScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: Infinity });
  const lastInput = useRef<TextInput>(null);

  function reveal(input: TextInput | null): void {
    lastInput.current = input;
    if (!input?.isFocused() || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + ROOM_BELOW - viewport.current.height;
      if (y > viewport.current.top) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return {
    reveal,
    contentRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal(lastInput.current);
      },
    },
  };
}

import { useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/theme/metrics';

type FormScrollViewProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>;

/** Keeps the focused input in view as the keyboard opens or a note grows, which iOS does not do. */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ height: 0, offset: 0 });

  function revealFocusedInput(): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const viewport = viewportRef.current;
        const targetOffset = y + height + spacing.md - viewport.height;
        if (viewport.height > 0 && targetOffset > viewport.offset)
          scrollRef.current?.scrollTo({ y: targetOffset });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      // The iOS keyboard of a multiline input has no key that closes it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onContentSizeChange={revealFocusedInput}
    />
  );
}

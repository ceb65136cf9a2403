import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error below the field. */
const FIELD_MARGIN = 40;

type KeyboardScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/**
 * Scrolls the focused field back into view after the keyboard has reduced this view's height.
 * Android does that by itself; iOS does not.
 */
export function KeyboardScrollView(props: KeyboardScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const ancestor = scrollView?.getNativeScrollRef();
      if (!scrollView || !ancestor) return;
      // The callback does not run for a field outside `ancestor`, as on another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(ancestor, (_x, y, _width, height) => {
        const minOffsetY = y + height + FIELD_MARGIN - viewportRef.current.height;
        if (minOffsetY > viewportRef.current.offsetY) scrollView.scrollTo({ y: minOffsetY });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offsetY = nativeEvent.contentOffset.y)}
    />
  );
}

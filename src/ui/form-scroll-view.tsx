import { useEffect, useRef, type ComponentRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { spacing } from './tokens';

/** Keeps the focused field visible. KeyboardAvoidingView shrinks a viewport but does not scroll it. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollView.current?.getInnerViewRef();
      if (!contentView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentView,
        (_x, y, _width, height) => {
          const hiddenHeight = y + height + spacing.xl - viewportHeight.current;
          if (hiddenHeight > 0) scrollView.current?.scrollTo({ y: hiddenHeight });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      {...props}
    />
  );
}

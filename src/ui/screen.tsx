import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './font-scale';
import { layout } from './row';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';
import { useKeyboardScrollProps } from './use-keyboard-scroll-props';

/** The root view of a route. It pads by the keyboard height and the top, left and right insets. */
export function Screen({ children }: PropsWithChildren) {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard height includes `bottom`, by which ScreenFooter already pads.
      keyboardVerticalOffset={-bottom}
      style={[
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls `children` in a centered column of at most `sizes.readableWidth`. */
export function ScreenContent({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const keyboardScrollProps = useKeyboardScrollProps();
  return (
    <KeyboardAwareScrollView
      {...keyboardScrollProps}
      contentContainerStyle={[
        styles.column,
        styles.content,
        { paddingBottom: bottom + spacing.lg },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

type ScreenFooterProps = PropsWithChildren<{
  /** True if the content above the footer is not limited to `sizes.readableWidth`. */
  isFullWidth?: boolean;
}>;

/** Renders `children` in a fixed bar that pads by the bottom inset. */
export function ScreenFooter({ isFullWidth, children }: ScreenFooterProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: bottom + spacing.md,
        },
      ]}
    >
      <View style={[styles.column, styles.actions, isFullWidth && styles.fullWidth]}>
        <FontScaleLimit kind="bar">{children}</FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  fullWidth: { maxWidth: '100%' },
  actions: { gap: spacing.sm },
});

import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n/translate-context';
import { FontScaleLimit } from './font-scale';
import { IconButton } from './icon-button';
import { layout, Row } from './row';
import { SheetModal, useModalEvents } from './sheet-modal';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';
import { useKeyboardScrollProps } from './use-keyboard-scroll-props';
import { useSheetMotion } from './use-sheet-motion';

type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Rendered between the scrolling `children` and the keyboard. */
  footer?: ReactNode;
  /** Call a TextInput's `focus()` here: on Android, `autoFocus` opens no keyboard inside a Modal. */
  onShow?(): void;
  onClose(): void;
}>;

/** A bottom sheet that is visible while mounted. Wrap consecutive sheets in one SheetModal. */
export function Sheet(props: SheetProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SheetModal label={props.title}>
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.container, { paddingTop: top + spacing.lg }]}
        >
          <Touchable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={props.onClose}
          />
          <FontScaleLimit kind="bar">
            <SheetPanel {...props} />
          </FontScaleLimit>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetModal>
  );
}

function SheetPanel({ title, subtitle, footer, onShow, onClose, children }: SheetProps) {
  const t = useTranslate();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);
  const keyboardScrollProps = useKeyboardScrollProps();
  useModalEvents(onShow, onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: bottom + spacing.md },
        motionStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <Row style={styles.header}>
            <View style={layout.fill}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="label" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              background="surfaceMuted"
              style={styles.closeButton}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      <KeyboardAwareScrollView
        {...keyboardScrollProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <FontScaleLimit kind="text">{children}</FontScaleLimit>
      </KeyboardAwareScrollView>
      <View style={styles.footer}>{footer}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  closeButton: { alignSelf: 'flex-start' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});

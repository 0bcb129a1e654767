import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n/translate-context';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { useHeightClass } from '@/ui/use-height-class';

type TabletLayoutProps = PropsWithChildren<{
  receiptPane: ReactNode;
  /** Undefined while no part is selected, which shows a hint. False shows nothing. */
  keys: ReactNode;
  controls: ReactNode;
  keypad: ReactNode;
}>;

export const RECEIPT_PANE_WIDTH = 360;

/** In a narrower window the panel spans both panes, which leaves the receipt more width. */
const MIN_WIDE_WINDOW_WIDTH = 1000;

function KeysPlaceholder() {
  const t = useTranslate();
  return (
    <Text color="textSecondary" style={styles.placeholder}>
      {t('payment.hints.noPart')}
    </Text>
  );
}

/**
 * The receipt on the left, and `children` on the right, above a panel with a permanent keypad. In a
 * tall window the panel is one column, as on a phone.
 */
export function TabletLayout({ receiptPane, keys, controls, keypad, children }: TabletLayoutProps) {
  const { border: borderColor, surface: backgroundColor } = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const isTall = useHeightClass() === 'tall';
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH && !isTall;
  const panel = isTall ? (
    <ScreenFooter>
      {keys ?? <KeysPlaceholder />}
      {keypad}
      {controls}
    </ScreenFooter>
  ) : (
    <View style={[styles.panel, { backgroundColor, borderColor, paddingBottom }]}>
      <View style={styles.controls}>
        <View style={styles.keys}>{keys ?? <KeysPlaceholder />}</View>
        {controls}
      </View>
      <View style={layout.fill}>{keypad}</View>
    </View>
  );
  return (
    <>
      <View style={styles.panes}>
        <View style={[styles.receiptPane, { borderColor }, isWide && { paddingBottom }]}>
          {receiptPane}
        </View>
        <View style={layout.fill}>
          <View style={layout.fill}>{children}</View>
          {isWide && panel}
        </View>
      </View>
      {!isWide && panel}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  receiptPane: { width: RECEIPT_PANE_WIDTH, borderRightWidth: 1 },
  panel: { flexDirection: 'row', gap: spacing.xl, padding: spacing.lg, borderTopWidth: 1 },
  controls: { flex: 1.8, gap: spacing.sm },
  // As high as the keys of a cash part, so that the panel keeps its height.
  keys: { gap: spacing.sm, minHeight: 176 },
  placeholder: { marginVertical: 'auto', paddingVertical: spacing.md, textAlign: 'center' },
});

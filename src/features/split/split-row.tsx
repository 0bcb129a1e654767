import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { LineOptions } from '@/components/lines/line-summary';
import { formatWrappingName } from '@/components/lines/name-wrapping';
import { useLineText } from '@/components/lines/use-line-text';
import { calculateTotalCents, type ReceiptLine } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { QuantityBadge } from '@/ui/badge';
import { layout } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export type SplitSide = 'source' | 'target';

type SplitRowProps = {
  side: SplitSide;
  line: ReceiptLine;
  /** The units of `line` on `side`. */
  qty: number;
  /** A negative `unitCount` moves units back to the source. */
  onMove(line: ReceiptLine, unitCount: number): void;
};

/** One line in one column. Its height does not depend on `qty`, so no row shifts between taps. */
export const SplitRow = memo(function SplitRow({ side, line, qty, onMove }: SplitRowProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { formatTitle } = useLineText();
  const colors = useColors();
  const isTablet = useIsTablet();
  const textVariant = isTablet ? 'strong' : 'captionStrong';
  const isTarget = side === 'target';
  const direction = isTarget ? -1 : 1;
  const amount = formatMoney(calculateTotalCents([{ ...line, qty }]));
  const seat = line.seatNumber && t('service.seat', { number: line.seatNumber });
  return (
    <View style={[styles.divider, { borderColor: colors.border }]}>
      <Touchable
        disabled={qty === 0}
        accessibilityHint={t(isTarget ? 'split.moveOneBack' : 'split.moveOne')}
        longPress={{ label: t('split.moveAll'), onLongPress: () => onMove(line, direction * qty) }}
        style={[styles.row, isTablet && styles.tabletRow, qty === 0 && styles.disabled]}
        onPress={() => onMove(line, direction)}
      >
        <View style={[layout.fill, isTablet && styles.tabletContent]}>
          <View style={isTablet && layout.fill}>
            <Text variant={textVariant} android_hyphenationFrequency="normal">
              {formatWrappingName(formatTitle(line))}
            </Text>
            {line.options && <LineOptions line={line} />}
            {line.note !== '' && (
              <Text variant={textVariant} color="note">
                {line.note}
              </Text>
            )}
          </View>
          <Amount
            variant={isTablet ? 'label' : 'small'}
            color="textSecondary"
            style={isTablet && styles.tabletAmount}
          >
            {(isTablet ? [seat, amount] : [amount, seat]).filter(Boolean).join(' · ')}
          </Amount>
        </View>
        <QuantityBadge qty={qty} tone={isTarget ? 'success' : 'neutral'} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1 },
  row: {
    // The quantity is drawn first, and a screen reader reads the name first.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  tabletRow: {
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabletContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Reserves the width, so that a shorter amount does not change how the name wraps.
  tabletAmount: { minWidth: '45%', textAlign: 'right' },
  disabled: { opacity: 0.4 },
});

import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChangeLine } from '@/domain/order/order';
import { calculateTotalCents, type ReceiptLine } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { QuantityBadge } from '@/ui/badge';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { spacing, textStyles, type Tone } from '@/ui/tokens';
import { useFormatters } from '@/components/providers/app-context';
import { formatWrappingName } from './name-wrapping';
import { SeatMark } from './seat-mark';
import { useIsStacked } from './use-is-stacked';
import { useLineText } from './use-line-text';

export function LineNote({ note }: { note: string }) {
  const fontScale = useFontScale();
  if (note === '') return null;
  return (
    <Row style={[styles.note, { gap: spacing.xs * fontScale }]}>
      <Row style={{ height: textStyles.labelStrong.lineHeight * fontScale }}>
        <Icon icon={MessageSquareText} size={14 * fontScale} color="note" />
      </Row>
      <Text variant="labelStrong" color="note" style={layout.fill}>
        {note}
      </Text>
    </Row>
  );
}

export function LineOptions({ line }: { line: ChangeLine }) {
  const text = useLineText().formatOptions(line);
  if (text === '') return null;
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

function LineDiscount({ discount }: { discount: NonNullable<ReceiptLine['discount']> }) {
  const t = useTranslate();
  const amount = useFormatters().formatMoney(discount.originalUnitCents);
  return (
    <Text variant="captionStrong" color="primary">
      {t('service.discounted', { name: discount.name, amount })}
    </Text>
  );
}

type LineSummaryProps = PropsWithChildren<{
  line: ChangeLine & Pick<ReceiptLine, 'discount'>;
  /** The tone of the quantity. `muted` also greys the text. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}>;

/** Quantity, name, seat, options, discount, note and total of one line. `children` appear below the name. */
export function LineSummary({ line, tone, style, children }: LineSummaryProps) {
  const { formatMoney } = useFormatters();
  const { formatTitle } = useLineText();
  const color = tone === 'muted' ? 'textSecondary' : 'text';
  const isStacked = useIsStacked();
  const amount = (
    <Amount variant="label" color={color}>
      {formatMoney(calculateTotalCents([line]))}
    </Amount>
  );
  return (
    <Row style={[styles.row, isStacked && styles.stacked, style]}>
      <QuantityBadge qty={line.qty} tone={tone} />
      <View style={layout.fill}>
        <View style={styles.title}>
          <Text
            variant="item"
            color={color}
            android_hyphenationFrequency="normal"
            style={styles.name}
          >
            {formatWrappingName(formatTitle(line))}
          </Text>
          {line.seatNumber !== undefined && <SeatMark seatNumber={line.seatNumber} />}
        </View>
        {line.options && <LineOptions line={line} />}
        {line.discount && <LineDiscount discount={line.discount} />}
        <LineNote note={line.note} />
        {children}
        {isStacked && amount}
      </View>
      {!isStacked && amount}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  stacked: { alignItems: 'flex-start' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  note: { alignItems: 'flex-start' },
});

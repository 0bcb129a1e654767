import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChangeLine } from '@/domain/order/order';
import { calculateTotalCents } from '@/domain/order/receipt';
import { QuantityBadge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { sizes, spacing, type Tone } from '@/ui/tokens';
import { useFormatters } from '@/components/providers/app-context';
import { useLineText } from './use-line-text';

export function LineNote({ note }: { note: string }) {
  if (note === '') return null;
  return (
    <Row style={styles.note}>
      <Icon icon={MessageSquareText} size={14} color="note" />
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

type LineSummaryProps = PropsWithChildren<{
  line: ChangeLine;
  /** The tone of the quantity. `muted` also greys the text. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}>;

/** Quantity, name, options, note and total of one line. `children` appear below the name. */
export function LineSummary({ line, tone, style, children }: LineSummaryProps) {
  const { formatMoney } = useFormatters();
  const { formatTitle } = useLineText();
  const color = tone === 'muted' ? 'textSecondary' : 'text';
  return (
    <Row style={[styles.row, style]}>
      <QuantityBadge qty={line.qty} tone={tone} />
      <View style={layout.fill}>
        <Text variant="item" color={color} android_hyphenationFrequency="normal">
          {formatTitle(line)}
        </Text>
        {line.options && <LineOptions line={line} />}
        <LineNote note={line.note} />
        {children}
      </View>
      <Amount color={color}>{formatMoney(calculateTotalCents([line]))}</Amount>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  note: { gap: spacing.xs },
});

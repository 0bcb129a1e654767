import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLineText } from '@/components/lines/use-line-text';
import type { Order } from '@/domain/order/order';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

const MAX_ROW_COUNT = 5;

/** The first lines of an order, which let the waiter tell a table's receipts apart. */
export function LinePreview({ order, isStale }: { order: Order; isStale: boolean }) {
  const { t } = useTranslation();
  const { formatTitle, formatOptions } = useLineText();
  const sentLines = order.isActive ? order.sentLines : [];
  const lines = [...sentLines, ...order.pendingLines, ...order.unsentLines].filter(
    ({ qty }) => qty > 0,
  );
  const visibleLines = lines.length > MAX_ROW_COUNT ? lines.slice(0, MAX_ROW_COUNT - 1) : lines;
  const hiddenLineCount = lines.length - visibleLines.length;
  const sentColor = isStale ? 'textSecondary' : 'text';
  return (
    <View style={styles.lines}>
      {visibleLines.map((line) => (
        <Row key={line.id}>
          <Amount variant="label" color="textSecondary">{`${line.qty}×`}</Amount>
          <Text
            variant="label"
            color={order.unsentLines.includes(line) ? 'info' : sentColor}
            numberOfLines={1}
            style={layout.fill}
          >
            {[formatTitle(line), formatOptions(line)].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      ))}
      {hiddenLineCount > 0 && (
        <Text variant="label" color="textSecondary">
          {t('table.moreLines', { count: hiddenLineCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.xs } });

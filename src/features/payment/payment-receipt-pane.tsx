import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { LineSummary } from '@/components/lines/line-summary';
import type { Receipt } from '@/domain/order/receipt';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { layout, Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { LineList } from './line-list';

/** The receipt beside Pay on a tablet. */
export function PaymentReceiptPane({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const isOffline = useAppState(selectIsOffline);
  return (
    <View style={[styles.pane, { borderColor: colors.border }]}>
      <Row style={styles.header}>
        <Text role="heading" variant="heading">
          {t('payment.receipt')}
        </Text>
      </Row>
      <LineList
        lines={receipt.lines}
        renderLine={(line) => <LineSummary line={line} tone={isOffline ? 'muted' : undefined} />}
      />
      <ScreenFooter>
        <Row style={styles.total}>
          <Text variant="strong" style={layout.fill}>
            {t('common.total')}
          </Text>
          <Amount variant="title">{formatMoney(receipt.totalCents)}</Amount>
        </Row>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: '44%', maxWidth: 420, borderLeftWidth: 1 },
  header: { minHeight: sizes.header, marginBottom: spacing.xs, paddingHorizontal: 20 },
  total: { minHeight: sizes.button, paddingHorizontal: spacing.xs },
});

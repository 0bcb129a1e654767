import { StyleSheet, View } from 'react-native';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { useFormatters } from '@/components/providers/app-context';
import { applyKeypadKey } from '@/domain/payment/input/keypad';
import { useTranslate } from '@/i18n/translate-context';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { LineForm } from './use-line-form';

/** The open price without surcharges. The first key replaces the previous price. */
export function PriceField({ form }: { form: LineForm }) {
  const t = useTranslate();
  const { formatDecimalMoney } = useFormatters();
  const { openPriceCents, values } = form;
  const amount = formatDecimalMoney(openPriceCents ?? 0);
  useAnnouncement(values.priceText === null ? null : amount);
  return (
    <View style={styles.field}>
      <Row accessible>
        <Text variant="item" style={layout.fill}>
          {t(openPriceCents === null ? 'order.edit.enterPrice' : 'order.edit.price')}
        </Text>
        <Amount variant="title" color={openPriceCents === null ? 'textSecondary' : 'text'}>
          {amount}
        </Amount>
      </Row>
      <AmountKeypad
        onKey={(key) =>
          form.changeValues({ priceText: applyKeypadKey(values.priceText ?? '', key) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

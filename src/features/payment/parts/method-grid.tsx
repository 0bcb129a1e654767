import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment/payment';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** The large method buttons for the first part. */
export function MethodGrid({ onSelect }: { onSelect(method: PaymentMethod): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {PAYMENT_METHODS.map((method) => (
        <Touchable key={method} style={styles.cell} onPress={() => onSelect(method)}>
          <Card style={styles.card}>
            <Icon icon={METHOD_ICONS[method]} size={28} color="primary" />
            <Text variant="strong">{t(`common.methods.${method}`)}</Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, minHeight: 104 },
});

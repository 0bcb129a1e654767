import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

/** The amount due on its own, centered in the free space above `children`. */
export function AmountDue({ totalCents, children }: PropsWithChildren<{ totalCents: number }>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.container}>
      <View accessible>
        <Text variant="label" color="textSecondary" style={styles.text}>
          {t('payment.amountDue')}
        </Text>
        <Amount variant="hero" style={styles.text}>
          {formatMoney(totalCents)}
        </Amount>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.md },
  text: { textAlign: 'center' },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitAmount } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** The width inside the card at 360 dp. */
const AMOUNT_WIDTH = 296;

type CashCardProps = PropsWithChildren<{
  label: string;
  cents: number;
  maxVariant: 'hero' | 'display';
}>;

/** The green card at the top of a shift: a large amount of cash, and `children` that explain it. */
export function CashCard({ label, cents, maxVariant, children }: CashCardProps) {
  const amount = useFormatters().formatMoney(cents);
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.occupied }]}>
      <View accessible role="group" aria-label={`${label} ${amount}`}>
        <Text variant="label" color="onOccupiedSecondary">
          {label}
        </Text>
        <Amount {...fitAmount(amount, AMOUNT_WIDTH, maxVariant)} color="onOccupied">
          {amount}
        </Amount>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});

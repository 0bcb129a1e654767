import { View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { LabeledRow } from '@/ui/row';
import { Amount } from '@/ui/text';

/** A read-only amount in a ListCard, which a screen reader reads together with its label. */
export function AmountRow({ label, cents }: { label: string; cents: number }) {
  const amount = useFormatters().formatMoney(cents);
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`}>
      <LabeledRow label={label}>
        <Amount color="textSecondary">{amount}</Amount>
      </LabeledRow>
    </View>
  );
}

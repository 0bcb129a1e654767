import { StyleSheet } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { countImpliedCharacters } from '@/domain/payment/input/keypad';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { AmountInput } from './use-amount-input';

type AmountFieldProps = {
  label: string;
  /** Set if the row around the field already shows `label`. */
  isLabelHidden?: boolean;
  cents: number;
  /** Present while the keypad edits this field. */
  input?: AmountInput;
  onPress(): void;
};

export function AmountField({ label, isLabelHidden, cents, input, onPress }: AmountFieldProps) {
  const { formatMoney, formatDecimalMoney, decimalSeparator } = useFormatters();
  const colors = useColors();
  const text = input?.text ?? null;
  const hasError = Boolean(input?.error);
  const accentColor = hasError ? colors.error : colors.primary;

  const formatAmount = text?.includes('.') ? formatDecimalMoney : formatMoney;
  const amount = formatAmount(text === null ? cents : (input?.cents ?? 0));
  // The fraction that has not been typed is lighter, which shows where the next digit goes.
  const numberEndIndex = amount.search(/\D*$/);
  const hasFraction = amount[numberEndIndex - 3] === decimalSeparator;
  const impliedCount = text !== null && hasFraction ? countImpliedCharacters(text) : 0;
  const typedEndIndex = numberEndIndex - impliedCount;

  return (
    <Touchable
      aria-label={`${label} ${amount}`}
      aria-expanded={input !== undefined}
      style={[
        styles.field,
        {
          backgroundColor: colors.background,
          borderColor: input ? accentColor : colors.background,
        },
      ]}
      onPress={onPress}
    >
      {!isLabelHidden && (
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      )}
      <Amount variant="strong" color={hasError ? 'error' : 'text'}>
        {amount.slice(0, typedEndIndex)}
        <Text variant="item" color="textSecondary">
          {amount.slice(typedEndIndex, numberEndIndex)}
        </Text>
        {amount.slice(numberEndIndex)}
      </Amount>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: 84,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 2,
  },
});

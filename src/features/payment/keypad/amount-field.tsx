import { StyleSheet } from 'react-native';
import { TypedAmount, useTypedAmount } from '@/components/payment/typed-amount';
import { Text } from '@/ui/text';
import { useColorStyles } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { AmountInput } from '@/components/payment/use-amount-input';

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
  const { backgrounds, borders } = useColorStyles();
  const typedAmount = useTypedAmount(cents, input);
  const hasError = Boolean(input?.error);
  const accentColor = hasError ? 'error' : 'primary';

  return (
    <Touchable
      aria-label={`${label} ${typedAmount.amount}`}
      aria-expanded={input !== undefined}
      style={[styles.field, backgrounds.background, borders[input ? accentColor : 'background']]}
      onPress={onPress}
    >
      {!isLabelHidden && (
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      )}
      <TypedAmount
        {...typedAmount}
        variant="strong"
        impliedVariant="item"
        color={hasError ? 'error' : 'text'}
      />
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

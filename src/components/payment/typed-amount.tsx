import { useFormatters } from '@/components/providers/app-context';
import { countImpliedCharacters } from '@/domain/payment/input/keypad';
import { Amount, Text } from '@/ui/text';
import type { ColorName, TextVariant } from '@/ui/tokens';
import type { AmountInput } from './use-amount-input';

/** Formats the amount in `input`, or `cents` before its first key. */
export function useTypedAmount(cents: number, input: AmountInput | undefined) {
  const { formatMoney, formatDecimalMoney, decimalSeparator } = useFormatters();
  const text = input?.text ?? null;
  const formatAmount = text?.includes('.') ? formatDecimalMoney : formatMoney;
  const amount = formatAmount(text === null ? cents : (input?.cents ?? 0));
  const numberEndIndex = amount.search(/\D*$/);
  const hasFraction = amount[numberEndIndex - 3] === decimalSeparator;
  const impliedCount = text !== null && hasFraction ? countImpliedCharacters(text) : 0;
  return { amount, numberEndIndex, typedEndIndex: numberEndIndex - impliedCount };
}

type TypedAmountProps = ReturnType<typeof useTypedAmount> & {
  variant: TextVariant;
  /** The style of the fraction that has not been typed. */
  impliedVariant?: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
};

/** The fraction that has not been typed is lighter, which shows where the next digit goes. */
export function TypedAmount({
  amount,
  typedEndIndex,
  numberEndIndex,
  variant,
  impliedVariant = variant,
  color,
  ...scaleProps
}: TypedAmountProps) {
  return (
    <Amount variant={variant} color={color} {...scaleProps}>
      {amount.slice(0, typedEndIndex)}
      <Text variant={impliedVariant} color="textSecondary" {...scaleProps}>
        {amount.slice(typedEndIndex, numberEndIndex)}
      </Text>
      {amount.slice(numberEndIndex)}
    </Amount>
  );
}

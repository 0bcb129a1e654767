import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitAmount } from '@/components/payment/amount-fit';
import { TypedAmount, useTypedAmount } from '@/components/payment/typed-amount';
import type { AmountInput } from '@/components/payment/use-amount-input';
import { MAX_INTEGER_DIGIT_COUNT } from '@/domain/payment/input/money';
import { useTranslate } from '@/i18n/translate-context';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The width inside one of two boxes at 360 dp. */
export const BOX_AMOUNT_WIDTH = 136;

type AmountBoxProps = PropsWithChildren<{ tone: Tone; label: string; amount: string }>;

/** `children` render `amount`. */
export function AmountBox({ tone, label, amount, children }: AmountBoxProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  useAnnouncement(`${label} ${amount}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      style={[styles.box, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
      {children}
    </View>
  );
}

type InputBoxProps = { label: string; initialCents: number; input: AmountInput };

export function AmountInputBox({ label, initialCents, input }: InputBoxProps) {
  const t = useTranslate();
  const typedAmount = useTypedAmount(initialCents, input);
  const { amount } = typedAmount;
  const lengthMessage = t('payment.keypad.tooLong', { count: MAX_INTEGER_DIGIT_COUNT });
  return (
    <AmountBox
      tone={input.isTooLong ? 'error' : 'neutral'}
      label={input.isTooLong ? lengthMessage : label}
      amount={amount}
    >
      <TypedAmount {...typedAmount} {...fitAmount(amount, BOX_AMOUNT_WIDTH, 'title')} />
    </AmountBox>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 72,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});

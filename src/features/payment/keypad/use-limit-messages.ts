import { useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';

/** The `hint` and `errorMessage` of a KeypadBar whose amount is at most limitCents. */
export function useLimitMessages(limitCents: number, isLimitedByVoucher: boolean) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const limit = { amount: formatMoney(limitCents) };
  const cause = isLimitedByVoucher ? 'aboveVoucher' : 'aboveRemaining';
  return {
    hint: t('payment.keypad.limit', limit),
    errorMessage: t(`payment.keypad.${cause}`, limit),
  };
}

import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { useFormatters } from '@/components/providers/app-context';
import type { PartField } from '@/domain/payment/input/part-field';
import { KeypadBar } from '@/features/payment/keypad/keypad-bar';
import type { PartEditor } from './use-part-editor';

/** Says what `field` accepts. Done and the Android back button close it. */
export function FieldBar({ field, editor }: { field: PartField; editor: PartEditor }) {
  const { input, minCents, maxCents, isLimitedByVoucher, commands } = editor;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const closeField = () => void commands.closeField();
  useHardwareBack(true, closeField);

  const { hint, errorMessage } = match(field)
    .with('amount', () => {
      const limit = { amount: formatMoney(maxCents) };
      const cause = isLimitedByVoucher ? 'aboveVoucher' : 'aboveRemaining';
      return {
        hint: t('payment.keypad.limit', limit),
        errorMessage: t(`payment.keypad.${cause}`, limit),
      };
    })
    .otherwise((otherField) => ({
      hint: t(`payment.keypad.${otherField}`),
      errorMessage: t('payment.keypad.belowAmount', { amount: formatMoney(minCents) }),
    }));
  return <KeypadBar input={input} hint={hint} errorMessage={errorMessage} onDone={closeField} />;
}

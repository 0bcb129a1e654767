import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import type { AmountInput } from '@/components/payment/use-amount-input';
import { useFormatters } from '@/components/providers/app-context';
import type { PartField } from '@/domain/payment/input/part-field';
import { KeypadBar } from '@/features/payment/keypad/keypad-bar';
import { useLimitMessages } from '@/features/payment/keypad/use-limit-messages';
import { useTranslate } from '@/i18n/translate-context';
import { usePreview } from './preview-context';
import type { PartEditor } from './use-part-editor';

type BarProps = { input: AmountInput; onDone(): void };

function AmountBar(props: BarProps & { maxCents: number; isLimitedByVoucher: boolean }) {
  const { input, maxCents, isLimitedByVoucher, onDone } = props;
  const messages = useLimitMessages(maxCents, isLimitedByVoucher);
  return <KeypadBar input={input} {...messages} onDone={onDone} />;
}

/** Says what `field` accepts. Done and the Android back button close it. */
export function FieldBar({ field, editor }: { field: PartField; editor: PartEditor }) {
  const { minCents, maxCents, isLimitedByVoucher, commands } = editor;
  const { input } = usePreview();
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const closeField = () => void commands.closeField();
  useHardwareBack(true, closeField);

  return field === 'amount' ? (
    <AmountBar
      input={input}
      maxCents={maxCents}
      isLimitedByVoucher={isLimitedByVoucher}
      onDone={closeField}
    />
  ) : (
    <KeypadBar
      input={input}
      hint={t(`payment.keypad.${field}`)}
      errorMessage={t('payment.keypad.belowAmount', { amount: formatMoney(minCents) })}
      onDone={closeField}
    />
  );
}

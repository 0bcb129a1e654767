import { MethodButtons } from '@/components/payment/method-buttons';
import type { Order } from '@/domain/order/order';
import { ButtonRow } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { StackedButton } from '@/ui/stacked-button';
import { useReceiptActions } from './use-receipt-actions';

/** A longer label, such as "Zwischenrechnung", exceeds a quarter of the row at 360 dp. */
const MAX_NARROW_LABEL_LENGTH = 11;
const WIDE_BUTTON_WEIGHT = 2.4;

/** The footer of a table with one receipt. The methods have the same position as on Pay. */
export function ActionBar({ order, onRepeat }: { order: Order; onRepeat(): void }) {
  const { canCheckOut, openPay, printBill, split, repeat, add } = useReceiptActions(order);
  const isBillWide = printBill !== null && printBill.label.length > MAX_NARROW_LABEL_LENGTH;
  return (
    <ScreenFooter>
      <MethodButtons isDisabled={!canCheckOut} onSelect={openPay} />
      <ButtonRow isSingleLine weights={isBillWide ? [WIDE_BUTTON_WEIGHT] : []}>
        {printBill && <StackedButton {...printBill} />}
        <StackedButton {...split} />
        <StackedButton {...repeat} onPress={onRepeat} />
        <StackedButton {...add} tone="primary" />
      </ButtonRow>
    </ScreenFooter>
  );
}

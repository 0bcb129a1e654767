import { MethodButtons } from '@/components/payment/method-buttons';
import type { Order } from '@/domain/order/order';
import { ButtonRow } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { StackedButton } from '@/ui/stacked-button';
import { useReceiptActions } from './use-receipt-actions';

/** A longer label, such as "Zwischenrechnung", exceeds a quarter of the row at 360 dp. */
const MAX_NARROW_LABEL_LENGTH = 11;
/** Keeps the button of a short label as wide as a touch target. */
const MIN_WEIGHT = 6.5;

/** Returns equal weights, unless a label needs more. Then each follows the length of its label. */
function calculateWeights(labels: string[]): number[] {
  const hasLongLabel = labels.some(({ length }) => length > MAX_NARROW_LABEL_LENGTH);
  return labels.map(({ length }) => (hasLongLabel ? Math.max(length, MIN_WEIGHT) : 1));
}

/** The footer of a table with one receipt. The methods have the same position as on Pay. */
export function ActionBar({ order, onRepeat }: { order: Order; onRepeat(): void }) {
  const { canCheckOut, openPay, printBill, split, repeat, add } = useReceiptActions(order);
  const labels = [printBill, split, repeat, add].map((button) => button?.label ?? '');
  return (
    <ScreenFooter>
      <MethodButtons isDisabled={!canCheckOut} onSelect={openPay} />
      <ButtonRow isSingleLine weights={calculateWeights(labels)}>
        {printBill && <StackedButton {...printBill} />}
        <StackedButton {...split} />
        <StackedButton {...repeat} onPress={onRepeat} />
        <StackedButton {...add} tone="primary" />
      </ButtonRow>
    </ScreenFooter>
  );
}

import Printer from 'lucide-react-native/icons/printer';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useAppStore, useServices } from '@/components/providers/app-context';
import { hasLines, type Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectPrintWriteStatus } from '@/state/selectors/kitchen-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';

/** Returns the props of the control that prints an interim bill, or null without `prints`. */
export function usePrintBill(order: Order) {
  const { receiptId } = order;
  const t = useTranslate();
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  const { isFocused, openReceipt } = useAppNavigation();
  const hasPrints = useAppState((state) => selectHasCapability(state, 'prints'));
  const canWrite = useAppState(selectCanWrite);
  const writeStatus = useAppState((state) =>
    selectPrintWriteStatus(state, receiptId, 'interim_bill'),
  );

  /** Sends the draft first, so that the bill has the total that the screen shows. */
  async function printBill() {
    playHaptic('light');
    const isSent = (await actions.flushDraft(receiptId)) === 'confirmed';
    const receipt = getState().receipts[receiptId];
    if (isSent && receipt) await actions.requestPrint(receipt, { kind: 'interim_bill' });
    else if (isFocused()) openReceipt({ receiptId });
  }

  if (!hasPrints) return null;
  const hasUnknownOutcome = writeStatus === 'unknown' || order.operation?.status === 'unknown';
  return {
    icon: Printer,
    label: t('table.printBill'),
    isBusy: writeStatus === 'sending',
    isDisabled: !canWrite || hasUnknownOutcome || !hasLines(order),
    onPress: () => void printBill(),
  };
}

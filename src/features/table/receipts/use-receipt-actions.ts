import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Split from 'lucide-react-native/icons/split';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState } from '@/components/providers/app-context';
import { usePrintBill } from '@/components/receipt-menu/use-print-bill';
import type { Order } from '@/domain/order/order';
import type { PaymentMethod } from '@/domain/payment/payment';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';

/** Returns the props of Table's controls for `order`. The caller adds `onPress` to `repeat`. */
export function useReceiptActions(order: Order) {
  const { receiptId } = order;
  const t = useTranslate();
  const { openReceipt, openAfterSending } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receiptId));
  return {
    canCheckOut,
    openPay: (method?: PaymentMethod) => void openAfterSending({ receiptId, method }, 'pay'),
    printBill: usePrintBill(order),
    split: {
      icon: Split,
      label: t('table.split'),
      isDisabled: !canCheckOut,
      onPress: () => void openAfterSending({ receiptId }, 'split'),
    },
    repeat: {
      icon: Repeat2,
      label: t('table.repeat'),
      // The last round is undefined while changes are unsent.
      isDisabled: order.unsentUnitCount > 0 || order.operation !== undefined,
    },
    add: {
      icon: Plus,
      label: t('table.add'),
      onPress: () => openReceipt({ receiptId, origin: 'shortcut' }, 'add'),
    },
  };
}

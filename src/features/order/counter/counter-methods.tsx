import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppState } from '@/components/providers/app-context';
import { hasLines, type Order } from '@/domain/order/order';
import type { OrderNavigation } from '@/features/order/use-order-navigation';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';

/** Each method sends the counter sale, and opens Pay with that method. */
export function CounterMethods({
  order,
  navigation,
}: {
  order: Order;
  navigation: OrderNavigation;
}) {
  const isWritable = useAppState((state) => selectCanCheckOut(state, order.receiptId));
  return (
    <MethodButtons
      isDisabled={!isWritable || !hasLines(order) || order.isAutoSendDisabled}
      onSelect={(method) => void navigation.openCheckout('pay', method)}
    />
  );
}

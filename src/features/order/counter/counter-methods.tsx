import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppState } from '@/components/providers/app-context';
import type { OrderNavigation } from '@/features/order/use-order-navigation';
import { selectCanSendAndCheckOut } from '@/state/selectors/menu-selectors';

type CounterMethodsProps = { receiptId: string; navigation: OrderNavigation };

/** Each method sends the counter sale, and opens Pay with that method. */
export function CounterMethods({ receiptId, navigation }: CounterMethodsProps) {
  const canCheckOut = useAppState((state) => selectCanSendAndCheckOut(state, receiptId));
  return (
    <MethodButtons
      isDisabled={!canCheckOut}
      onSelect={(method) => void navigation.openCheckout('pay', method)}
    />
  );
}

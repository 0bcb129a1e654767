import { useNavigation, useRouter } from 'expo-router';
import { useActions } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import type { ReceiptParams } from './route-params';
import { useTableSelection } from './table-selection';

type ReceiptScreen = 'add' | 'split' | 'pay' | 'voucher' | 'guest' | 'transfer';

export function getReceiptHref(params: ReceiptParams, screen?: ReceiptScreen) {
  return { pathname: screen ? `/receipt/[receiptId]/${screen}` : '/receipt/[receiptId]', params };
}

/** The latest checkout that was pressed on each screen, which is the key. */
const checkoutsByScreen = new WeakMap<object, object>();

/** `navigate` reuses an equal top screen, so a double tap opens a screen once. */
export function useAppNavigation() {
  const router = useRouter();
  const navigation = useNavigation();
  const { flushDraft } = useActions();
  const selection = useTableSelection();

  /** In a wide window, shows `tableId` beside Rooms instead of calling `router[method]`. */
  function showTable(tableId: string, method: 'navigate' | 'dismissTo') {
    if (!selection) return router[method]({ pathname: '/table/[tableId]', params: { tableId } });
    selection.selectTable(tableId);
    router.dismissTo('/');
  }

  /** Returns a check for after an await: no later checkout was pressed, and the screen is focused. */
  function beginCheckout(): () => boolean {
    const checkout = {};
    checkoutsByScreen.set(navigation, checkout);
    return () => checkoutsByScreen.get(navigation) === checkout && navigation.isFocused();
  }

  return {
    beginCheckout,
    /** Check this after an await: the waiter may have left the screen meanwhile. */
    isFocused: () => navigation.isFocused(),
    /** A screen that a link has opened at launch is the only one in the stack. */
    goBack: () => (router.canGoBack() ? router.back() : router.replace('/')),
    openPrivacy: () => router.navigate('/privacy'),
    openEndShift: () => router.navigate('/shifts/end'),
    openPastShifts: () => router.navigate('/shifts'),
    openPastShift: (shiftNumber: number) => router.navigate(`/shifts/${shiftNumber}`),
    replaceWithPastShift: (shiftNumber: number) => router.replace(`/shifts/${shiftNumber}`),
    returnToRooms: () => router.dismissTo('/'),
    openTasks: () => router.dismissTo('/tasks'),
    openTable: (tableId: string) => showTable(tableId, 'navigate'),
    returnToTable: (tableId: string) => showTable(tableId, 'dismissTo'),
    openReceipt: (params: ReceiptParams, screen?: ReceiptScreen) =>
      router.navigate(getReceiptHref(params, screen)),

    /** Opens Pay while the order's payment is pending, and otherwise Receipt. */
    openOrder: ({ receiptId, operation }: Order) =>
      router.navigate(getReceiptHref({ receiptId }, operation?.kind === 'pay' ? 'pay' : undefined)),

    /** Sends the draft first. If changes remain unsent, it opens Receipt instead of `screen`. */
    async openAfterSending(params: ReceiptParams, screen: 'split' | 'pay') {
      const { receiptId } = params;
      const isCurrent = beginCheckout();
      const isSent = (await flushDraft(receiptId)) === 'confirmed';
      if (!isCurrent()) return;
      router.navigate(isSent ? getReceiptHref(params, screen) : getReceiptHref({ receiptId }));
    },
  };
}

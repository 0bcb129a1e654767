import { usePreventRemove, useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useUndeferredAppState, useAppStore } from '@/components/providers/app-context';
import { getReceiptHref, useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { ReceiptParams } from '@/components/navigation/route-params';
import type { AppState } from '@/state/app-state';
import { selectOrder } from '@/state/selectors/order-selectors';

type Options = Pick<ReceiptParams, 'receiptId' | 'origin'> & {
  isReceiptVisible: boolean;
  isEditingLine: boolean;
};

export type OrderNavigation = ReturnType<typeof useOrderNavigation>;

function selectHasDraft(state: AppState, receiptId: string): boolean {
  return (selectOrder(state, receiptId)?.unsentUnitCount ?? 0) > 0;
}

/** The actions of Receipt and Add items that can lead to another screen. */
export function useOrderNavigation({
  receiptId,
  origin,
  isReceiptVisible,
  isEditingLine,
}: Options) {
  const router = useRouter();
  const { getState, actions } = useAppStore();
  const { isFocused, beginCheckout, openReceipt, openAfterSending, returnToRooms } =
    useAppNavigation();
  const hasDraft = useUndeferredAppState((state) => selectHasDraft(state, receiptId));
  const [isExiting, setIsExiting] = useState(false);

  // With origin `receipt`, Receipt is the previous screen, so Back needs no redirection.
  const redirectsBack = hasDraft && !isReceiptVisible && origin !== 'receipt';
  usePreventRemove(redirectsBack && !isExiting, () => setIsExiting(true));

  // An effect, because the route can be removed only after the render that ends the prevention.
  // dismissTo replaces this screen if the stack holds no Receipt.
  useEffect(() => {
    if (isExiting) router.dismissTo(getReceiptHref({ receiptId, origin }));
  }, [isExiting, origin, receiptId, router]);

  const isEditingLineRef = useRef(isEditingLine);
  useEffect(() => {
    isEditingLineRef.current = isEditingLine;
  }, [isEditingLine]);

  /** False if the waiter has left the screen or opened Line edit during a request. */
  function canNavigate() {
    return isFocused() && !isEditingLineRef.current;
  }

  function showReceipt() {
    if (!isReceiptVisible) setIsExiting(true);
  }

  async function sendDraft() {
    const isConfirmed = (await actions.sendDraft(receiptId)) === 'confirmed';
    const isStillOrdering = isConfirmed && selectHasDraft(getState(), receiptId);
    if (isStillOrdering || !canNavigate()) return;
    if (isConfirmed && origin === 'shortcut') returnToRooms();
    else showReceipt();
  }

  async function openCheckout(screen: 'split' | 'pay', method?: ReceiptParams['method']) {
    // A failure must stay on this screen, whereas openAfterSending would open another Receipt.
    // openAfterSending then sends only the products that were tapped during this request.
    const isCurrent = beginCheckout();
    const isConfirmed = (await actions.flushDraft(receiptId)) === 'confirmed';
    if (isConfirmed && isCurrent() && canNavigate()) {
      await openAfterSending({ receiptId, method }, screen);
    }
  }

  function moveDraftToNewReceipt() {
    const newReceiptId = actions.moveDraftToNewReceipt(receiptId);
    if (newReceiptId) router.dismissTo(getReceiptHref({ receiptId: newReceiptId, origin }));
  }

  return {
    showReceipt,
    sendDraft,
    openCheckout,
    moveDraftToNewReceipt,
    returnToRooms,
    openAddItems: () => openReceipt({ receiptId, origin: 'receipt' }, 'add'),
  };
}

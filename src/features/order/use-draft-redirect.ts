import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useUndeferredAppState } from '@/components/providers/app-context';
import { selectReassignedReceiptId } from '@/state/selectors/conflict-selectors';

/** Replaces the route's `receiptId` when its draft is reassigned, also on a screen without focus. */
export function useDraftRedirect(receiptId: string): void {
  const navigation = useNavigation<{ setParams(params: { receiptId: string }): void }>();
  const targetId = useUndeferredAppState((state) => selectReassignedReceiptId(state, receiptId));
  useEffect(() => {
    if (targetId) navigation.setParams({ receiptId: targetId });
  }, [navigation, targetId]);
}

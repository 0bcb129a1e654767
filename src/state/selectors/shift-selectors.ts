import { uniq } from 'es-toolkit/array/uniq';
import { isOwnReceipt } from '@/domain/order/receipt';
import type { AppState } from '@/state/app-state';

/** The tables with a receipt of this device or of no device. Compare the result shallowly. */
export function selectOwnOpenTableIds({ receipts, pairing }: AppState): string[] {
  const ownReceipts = Object.values(receipts).filter((receipt) =>
    isOwnReceipt(receipt, pairing.connection?.id),
  );
  return uniq(ownReceipts.map(({ tableId }) => tableId));
}

import {
  KITCHEN_STATUSES,
  type KitchenStatus,
  type Receipt,
  type ReceiptLine,
} from '@/domain/order/receipt';
import type { PrintStatus } from '@/domain/write';
import { printOrder } from '@dev/fake-register/receipts/printer';
import { saveReceipt } from '@dev/fake-register/receipts/receipts';
import { getTimestamp, type RegisterState } from '@dev/fake-register/register-state';

/** A status only advances, and a held line advances only to `fired`. */
function canAdvance({ kitchenStatus }: ReceiptLine, status: KitchenStatus): boolean {
  if (kitchenStatus === undefined) return false;
  if (kitchenStatus === 'held') return status === 'fired';
  return KITCHEN_STATUSES.indexOf(status) > KITCHEN_STATUSES.indexOf(kitchenStatus);
}

/** Skips unknown `lineIds`, and leaves the version unchanged. Only the status `fired` prints. */
export function setKitchenStatus(
  state: RegisterState,
  receipt: Receipt,
  lineIds: string[],
  status: KitchenStatus,
): { receipt: Receipt; printStatus: PrintStatus } {
  const advancedLines = receipt.lines.filter(
    (line) => lineIds.includes(line.id) && canAdvance(line, status),
  );
  if (advancedLines.length === 0) return { receipt, printStatus: 'printed' };
  const changes = { kitchenStatus: status, kitchenStatusUpdatedAt: getTimestamp(state) };
  const lines = receipt.lines.map((line) =>
    advancedLines.includes(line) ? { ...line, ...changes } : line,
  );
  return {
    receipt: saveReceipt(state, { ...receipt, lines }),
    printStatus: status === 'fired' ? printOrder(state, receipt, advancedLines, []) : 'printed',
  };
}

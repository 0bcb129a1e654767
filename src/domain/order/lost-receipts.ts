import { groupBy } from 'es-toolkit/array/groupBy';
import { summarizeLine, type NoticeOf } from '@/domain/notice';
import { hasSameOrigin } from './line';
import type { Receipt, ReceiptLine } from './receipt';

/**
 * Returns each of `previousReceipts` that `receipts` lacks or that has lost a line. A line whose
 * split, merge or discount a restore has undone is not lost: booking it again would double it.
 */
export function listLostReceipts(
  previousReceipts: readonly Receipt[],
  receipts: Readonly<Record<string, Receipt>>,
): NoticeOf<'register_reset'>['lostReceipts'] {
  const linesByOrderedAt = groupBy(
    Object.values(receipts).flatMap(({ lines }) => lines),
    ({ orderedAt }) => orderedAt,
  );

  return previousReceipts.flatMap(({ id, tableId, lines }) => {
    const isKept = (line: ReceiptLine) =>
      receipts[id]?.lines.some((other) => other.id === line.id) ||
      linesByOrderedAt[line.orderedAt]?.some((other) => hasSameOrigin(other, line));
    const lostLines = lines.filter((line) => !isKept(line)).map(summarizeLine);
    return lostLines.length > 0 || !receipts[id]
      ? { receiptId: id, tableId, lines: lostLines }
      : [];
  });
}

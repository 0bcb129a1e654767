import type { BaseReceipt } from './draft';
import { copyLine, type Line } from './line';
import type { Receipt } from './receipt';

/**
 * Each qty in `lines` is a difference. `lowered` lines are still on the receipt, `removed` lines are
 * not, and `split` lines are on another one. `started` lines are a new receipt of the same table.
 */
type LineChange = { type: 'added' | 'lowered' | 'removed' | 'split' | 'started'; lines: Line[] };

export type ReceiptChange =
  | LineChange
  | { type: 'moved' | 'merged'; tableId: string }
  | { type: 'closed' | 'cancelled' | 'missing' };

/** A line keeps its id in a split, which creates a receipt after `base.updatedAt`. */
function listSplitLineIds({ updatedAt }: BaseReceipt, otherReceipts: readonly Receipt[]) {
  return otherReceipts
    .filter(({ createdAt }) => updatedAt && Date.parse(createdAt) > Date.parse(updatedAt))
    .flatMap(({ lines }) => lines.map(({ id }) => id));
}

function listLineChanges(
  base: BaseReceipt,
  receipt: Receipt,
  splitLineIds: string[],
): LineChange[] {
  const qtyById = new Map(receipt.lines.map(({ id, qty }) => [id, qty]));
  const baseLineIds = new Set(base.lines.map(({ id }) => id));
  const differences = [
    ...base.lines
      .filter((line) => 'qty' in line)
      .map((line) => ({ line, qty: (qtyById.get(line.id) ?? 0) - line.qty })),
    ...receipt.lines
      .filter(({ id }) => !baseLineIds.has(id))
      .map((line) => ({ line, qty: line.qty })),
  ].filter(({ qty }) => qty !== 0);

  function getChangeType({ line, qty }: (typeof differences)[number]): LineChange['type'] {
    if (qty > 0) return 'added';
    if (splitLineIds.includes(line.id)) return 'split';
    return qtyById.has(line.id) ? 'lowered' : 'removed';
  }

  return (['lowered', 'removed', 'split', 'added'] as const)
    .map((type) => ({
      type,
      lines: differences
        .filter((difference) => getChangeType(difference) === type)
        .map(({ line, qty }) => copyLine(line, line.id, Math.abs(qty))),
    }))
    .filter(({ lines }) => lines.length > 0);
}

function listTableChanges(base: BaseReceipt, { id, tableId }: Receipt): ReceiptChange[] {
  if (id !== base.id) return [{ type: 'merged', tableId }];
  return tableId === base.tableId ? [] : [{ type: 'moved', tableId }];
}

/**
 * Lists the changes from `base` to `receipt`, which is the target if `base` was merged, and undefined
 * if it has left the register. `otherReceipts` distinguishes a split from a void.
 */
export function listReceiptChanges(
  base: BaseReceipt,
  receipt: Receipt | undefined,
  otherReceipts: readonly Receipt[],
): ReceiptChange[] {
  if (!receipt) return [{ type: 'missing' }];
  const tableChanges = listTableChanges(base, receipt);
  if (receipt.state === 'closed' || receipt.state === 'cancelled') {
    return [...tableChanges, { type: receipt.state }];
  }
  return [
    ...tableChanges,
    ...listLineChanges(base, receipt, listSplitLineIds(base, otherReceipts)),
  ];
}

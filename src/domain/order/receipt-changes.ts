import { sumBy } from 'es-toolkit/math/sumBy';
import type { BaseReceipt } from './draft/draft';
import { hasSameOrigin, type Line } from './line';
import type { Receipt, ReceiptLine } from './receipt';

/**
 * Each qty in `lines` is a difference. `lowered` lines are still on the receipt, `removed` lines are
 * not, and `split` lines are on another one. `started` lines are a new receipt of the same table.
 */
type LineChange = {
  type: 'added' | 'lowered' | 'removed' | 'split' | 'started' | 'discounted' | 'undiscounted';
  lines: Line[];
};

export type ReceiptChange =
  | LineChange
  | { type: 'moved' | 'merged'; tableId: string }
  | { type: 'named'; name: string }
  | { type: 'unnamed' | 'takeaway' | 'dineIn' }
  | { type: 'closed' | 'cancelled' | 'missing' };

/** A line keeps its id in a split, which creates a receipt after `base.updatedAt`. */
function listSplitLineIds({ updatedAt }: BaseReceipt, otherReceipts: readonly Receipt[]) {
  return otherReceipts
    .filter(({ createdAt }) => updatedAt && Date.parse(createdAt) > Date.parse(updatedAt))
    .flatMap(({ lines }) => lines.map(({ id }) => id));
}

type BaseLine = { id: string; discount?: { id: string } };

/** A discount on some units of a base line moves them to a line with a new id. */
function findBaseLine(base: BaseReceipt, receipt: Receipt, line: ReceiptLine) {
  const findById = (id: string): BaseLine | undefined =>
    base.lines.find((baseLine) => baseLine.id === id);
  const isOrigin = (other: ReceiptLine) =>
    hasSameOrigin(other, line) && other.discount?.id !== line.discount?.id;
  return (
    findById(line.id) ??
    receipt.lines
      .filter(isOrigin)
      .flatMap(({ id }) => findById(id) ?? [])
      .at(0)
  );
}

function listLineChanges(
  base: BaseReceipt,
  receipt: Receipt,
  splitLineIds: string[],
): LineChange[] {
  const linePairs = receipt.lines.map((line) => ({
    line,
    baseLine: findBaseLine(base, receipt, line),
  }));
  const countKeptUnits = (id: string) =>
    sumBy(linePairs, ({ line, baseLine }) => (baseLine?.id === id ? line.qty : 0));
  const qtyDifferences = [
    // A base line of format version 1 has no `qty`.
    ...base.lines
      .filter((line) => 'qty' in line)
      .map((line) => ({ line, qty: countKeptUnits(line.id) - line.qty })),
    ...linePairs.filter(({ baseLine }) => !baseLine).map(({ line }) => ({ line, qty: line.qty })),
  ].filter(({ qty }) => qty !== 0);
  const rediscountedLines = linePairs
    .filter(({ line, baseLine }) => baseLine && baseLine.discount?.id !== line.discount?.id)
    .map(({ line }) => line);

  function getChangeType({ line, qty }: (typeof qtyDifferences)[number]): LineChange['type'] {
    if (qty > 0) return 'added';
    if (splitLineIds.includes(line.id)) return 'split';
    return countKeptUnits(line.id) > 0 ? 'lowered' : 'removed';
  }

  const qtyChanges = (['lowered', 'removed', 'split', 'added'] as const).map((type) => ({
    type,
    lines: qtyDifferences
      .filter((difference) => getChangeType(difference) === type)
      .map(({ line, qty }) => ({ ...line, qty: Math.abs(qty) })),
  }));
  const changes: LineChange[] = [
    ...qtyChanges,
    { type: 'discounted', lines: rediscountedLines.filter(({ discount }) => discount) },
    { type: 'undiscounted', lines: rediscountedLines.filter(({ discount }) => !discount) },
  ];
  return changes.filter(({ lines }) => lines.length > 0);
}

/** After a merge, `receipt` is the target, whose `name` and `isTakeaway` are not compared. */
function listLabelChanges(base: BaseReceipt, receipt: Receipt): ReceiptChange[] {
  if (receipt.id !== base.id) return [];
  const { name = '', isTakeaway = false } = receipt;
  const changes: ReceiptChange[] = [];
  if (name !== (base.name ?? '')) {
    changes.push(name ? { type: 'named', name } : { type: 'unnamed' });
  }
  if (isTakeaway !== (base.isTakeaway ?? false)) {
    changes.push({ type: isTakeaway ? 'takeaway' : 'dineIn' });
  }
  return changes;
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
    ...listLabelChanges(base, receipt),
  ];
}

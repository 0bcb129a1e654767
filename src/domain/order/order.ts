import { countDraftUnits, findRaisingLine, hasChanges, type Draft } from './draft';
import { priceLine, type Line, type ProductIndex } from './line';
import { listLineProblems, type LineProblem } from './line-problem';
import type { StockCounts } from '@/domain/snapshot';
import type { VersionedOp } from '@/domain/pending-op';
import {
  calculateTotalCents,
  isReceiptActive,
  NEW_RECEIPT_VERSION,
  type Receipt,
  type ReceiptLine,
} from './receipt';

/** An addition, or a reduction with a negative qty and the id of the sent line. */
export type ChangeLine = Omit<Line, 'productId'> & { productId?: string; problem?: LineProblem };

export type SentLine = ReceiptLine & {
  /** The units that the draft removes. */
  removedQty: number;
  /** The unsent units that raise the qty of this line. */
  addedQty: number;
  /** A pending operation reduces this line, so it cannot be edited. */
  hasPendingReduction: boolean;
  /** The draft has a conflict, and its baseReceipt lacks this line. */
  isNew: boolean;
};

/** One receipt as the waiter sees it: the register's state with this device's changes on top. */
export type Order = {
  receiptId: string;
  tableId: string;
  /**
   * `new` is not on the register yet. `missing` has left it, and this device saw no event.
   * `malformed` is open there, but this device cannot read it.
   */
  status: 'new' | 'missing' | 'malformed' | Receipt['state'];
  isActive: boolean;
  receipt: Receipt | undefined;
  operation: VersionedOp | undefined;
  /** Also true if the remote change has left the draft nothing to send. */
  hasConflict: boolean;
  /** Only an explicit Send sends the unsent lines. */
  isAutoSendDisabled: boolean;
  sentLines: SentLine[];
  /** The changes in `operation`. */
  pendingLines: ChangeLine[];
  unsentLines: ChangeLine[];
  /** The unsent units that the register would refuse for their product, stock or options. */
  soldOutLines: ChangeLine[];
  unsentUnitCount: number;
  totalCents: number;
};

/** A reduction takes the other fields, such as the note, from its line in `sentLines`. */
export function listChangeLines(draft: Draft, sentLines: readonly Line[] = []): ChangeLine[] {
  return [
    ...draft.additions,
    ...draft.reductions.map(({ lineId, name, removedQty, unitCents }) => ({
      note: '',
      ...sentLines.find(({ id }) => id === lineId),
      id: lineId,
      name,
      qty: -removedQty,
      unitCents,
    })),
  ];
}

/** Additions take the catalog's current price, as they will on the register. */
function listUnsentLines(
  draft: Draft,
  sentLines: readonly Line[],
  productsById: ProductIndex,
  stockCounts: StockCounts,
): ChangeLine[] {
  const problems = listLineProblems(draft.additions, productsById, stockCounts);
  const additions = draft.additions.map((line, index) => ({
    ...priceLine(line, productsById),
    problem: problems[index],
  }));
  return listChangeLines({ ...draft, additions }, sentLines);
}

function listSoldOutUnits(line: ChangeLine): ChangeLine[] {
  if (line.problem?.type === 'sold_out') return [{ ...line, qty: line.problem.soldOutQty }];
  return line.problem?.type === 'options' ? [line] : [];
}

export function listRepricedLines(lines: ChangeLine[]): ChangeLine[] {
  return lines.filter(({ problem }) => problem?.type === 'price');
}

function listSentLines(receipt?: Receipt, draft?: Draft, pendingDraft?: Draft): SentLine[] {
  // The event of a write can precede its response. Its lines stay pending until the result is applied.
  const pendingLineIds = new Set(pendingDraft?.additions.map((line) => line.id));
  const baseLineIds =
    draft?.autoSendBlocker === 'conflict'
      ? new Set(draft.baseReceipt?.lines.map(({ id }) => id))
      : null;
  return (receipt?.lines ?? [])
    .filter((line) => !pendingLineIds.has(line.id))
    .map((line) => ({
      ...line,
      removedQty: draft?.reductions.find(({ lineId }) => lineId === line.id)?.removedQty ?? 0,
      addedQty: findRaisingLine(draft, line)?.qty ?? 0,
      hasPendingReduction:
        pendingDraft?.reductions.some(({ lineId }) => lineId === line.id) ?? false,
      isNew: baseLineIds !== null && !baseLineIds.has(line.id),
    }));
}

/** Returns null if `receipt`, `draft` and `operation` are all absent. */
export function buildOrder(
  productsById: ProductIndex,
  receipt: Receipt | undefined,
  draft: Draft | undefined,
  operation: VersionedOp | undefined,
  stockCounts: StockCounts = {},
): Order | null {
  const localSource = draft ?? operation;
  const source = receipt ? { receiptId: receipt.id, tableId: receipt.tableId } : localSource;
  if (!source) return null;

  const pendingDraft = operation?.kind === 'lines' ? operation.payload : undefined;
  const sentLines = listSentLines(receipt, draft, pendingDraft);
  const pendingLines = pendingDraft ? listChangeLines(pendingDraft, sentLines) : [];
  const unsentLines = draft ? listUnsentLines(draft, sentLines, productsById, stockCounts) : [];
  // A receipt that is newer than the operation may already include its reductions.
  const countedPendingLines = pendingLines.filter(
    (line) => line.qty > 0 || receipt?.version === operation?.baseVersion,
  );
  const isNew = localSource?.baseVersion === NEW_RECEIPT_VERSION;

  return {
    receiptId: source.receiptId,
    tableId: source.tableId,
    status: receipt?.state ?? (isNew ? 'new' : 'missing'),
    isActive: receipt ? isReceiptActive(receipt) : isNew,
    receipt,
    operation,
    hasConflict: draft?.autoSendBlocker === 'conflict',
    isAutoSendDisabled:
      (draft !== undefined && hasChanges(draft) && draft.autoSendBlocker !== null) ||
      listRepricedLines(unsentLines).length > 0,
    sentLines,
    pendingLines,
    unsentLines,
    soldOutLines: unsentLines.flatMap(listSoldOutUnits),
    unsentUnitCount: draft ? countDraftUnits(draft) : 0,
    totalCents: calculateTotalCents([...sentLines, ...countedPendingLines, ...unsentLines]),
  };
}

export function hasLines({ sentLines, pendingLines, unsentLines }: Order): boolean {
  return sentLines.length + pendingLines.length + unsentLines.length > 0;
}

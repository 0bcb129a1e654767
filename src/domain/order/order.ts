import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import { countDraftUnits, hasChanges, type Draft, type DraftLine } from './draft/draft';
import { findRaisingLine } from './draft/additions';
import {
  priceDiscounts,
  resolveAdditions,
  type OrderCatalog,
  type PricedDiscount,
} from './draft/resolution';
import type { Line } from './line';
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
export type ChangeLine = Omit<DraftLine, 'productId'> & {
  productId?: string;
  problem?: LineProblem;
  /** The void reason of a reduction. */
  reasonId?: string;
};

export type SentLine = ReceiptLine & {
  /** The units that the draft removes. */
  removedQty: number;
  /** The unsent units that raise the qty of this line. */
  addedQty: number;
  /** A pending operation reduces or discounts this line, so it cannot be edited. */
  hasPendingCorrection: boolean;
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
  /** The draft's additions as Send submits them. */
  additions: DraftLine[];
  pendingDiscounts: PricedDiscount[];
  unsentDiscounts: PricedDiscount[];
  /** Includes an unsent or pending change. Empty if the receipt has no name. */
  name: string;
  /** Includes an unsent or pending change. */
  isTakeaway: boolean;
  /** False for a counter sale and a take-away. */
  canHold: boolean;
  /** Counts added, voided and discounted units, and a changed name or `isTakeaway` as one each. */
  unsentUnitCount: number;
  totalCents: number;
};

function findBaseItem({ baseReceipt }: Draft, lineId: string) {
  const line = baseReceipt?.lines.find(({ id }) => id === lineId);
  return line && 'qty' in line ? pick(line, ['productId', 'options', 'note']) : undefined;
}

/** A reduction takes its other fields from its line in `sentLines`, or else in `draft.baseReceipt`. */
export function listChangeLines(draft: Draft, sentLines: readonly Line[] = []): ChangeLine[] {
  return [
    ...draft.additions,
    ...draft.reductions.map(({ lineId, name, removedQty, unitCents, reasonId }) => ({
      note: '',
      unitCents,
      ...(sentLines.find(({ id }) => id === lineId) ?? findBaseItem(draft, lineId)),
      id: lineId,
      name,
      qty: -removedQty,
      reasonId,
    })),
  ];
}

/** `additions` is the result of resolveAdditions for `draft`. */
function listUnsentLines(
  draft: Draft,
  additions: DraftLine[],
  sentLines: readonly Line[],
  { productsById }: OrderCatalog,
  stockCounts: StockCounts,
): ChangeLine[] {
  const problems = listLineProblems(draft.additions, productsById, stockCounts);
  const checkedLines = additions.map((line, index) => ({ ...line, problem: problems[index] }));
  return listChangeLines({ ...draft, additions: checkedLines }, sentLines);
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
  const corrections = [...(pendingDraft?.reductions ?? []), ...(pendingDraft?.discounts ?? [])];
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
      hasPendingCorrection: corrections.some(({ lineId }) => lineId === line.id),
      isNew: baseLineIds !== null && !baseLineIds.has(line.id),
    }));
}

/** The lines that are held once `pendingDraft` and the draft's reductions are booked. */
function listExpectedHeldLines(sentLines: SentLine[], pendingDraft: Draft | undefined) {
  return [
    ...sentLines.filter((line) => line.kitchenStatus === 'held' && line.qty > line.removedQty),
    ...(pendingDraft?.additions.filter((line) => line.willBeHeld) ?? []),
  ];
}

/** Returns null if `receipt`, `draft` and `operation` are all absent. */
export function buildOrder(
  catalog: OrderCatalog,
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
  const isTakeaway = draft?.isTakeaway ?? pendingDraft?.isTakeaway ?? receipt?.isTakeaway ?? false;
  const canHold = !isTakeaway && catalog.tablesById.get(source.tableId)?.kind !== 'counter';
  const additions = draft
    ? resolveAdditions(
        draft,
        catalog,
        canHold ? listExpectedHeldLines(sentLines, pendingDraft) : null,
      )
    : [];
  const unsentLines = draft
    ? listUnsentLines(draft, additions, sentLines, catalog, stockCounts)
    : [];
  const unsentDiscounts = priceDiscounts(draft, sentLines, catalog);
  // A receipt that is newer than the operation may already include its reductions and discounts.
  const isOnBaseVersion = receipt?.version === operation?.baseVersion;
  const countedPendingLines = pendingLines.filter((line) => line.qty > 0 || isOnBaseVersion);
  const pendingDiscounts = isOnBaseVersion ? priceDiscounts(pendingDraft, sentLines, catalog) : [];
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
    additions,
    pendingDiscounts,
    unsentDiscounts,
    name: draft?.name ?? pendingDraft?.name ?? receipt?.name ?? '',
    isTakeaway,
    canHold,
    unsentUnitCount: draft ? countDraftUnits(draft) : 0,
    totalCents:
      calculateTotalCents([...sentLines, ...countedPendingLines, ...unsentLines]) +
      sumBy([...pendingDiscounts, ...unsentDiscounts], (change) => change.differenceCents),
  };
}

export function hasLines({ sentLines, pendingLines, unsentLines }: Order): boolean {
  return sentLines.length + pendingLines.length + unsentLines.length > 0;
}

/** Seats are on for a receipt once one of its lines has a seat. Returns 0 if none has. */
export function getHighestSeatNumber({ sentLines, pendingLines, unsentLines }: Order): number {
  const lines = [...sentLines, ...pendingLines, ...unsentLines];
  return Math.max(0, ...lines.map(({ seatNumber = 0 }) => seatNumber));
}

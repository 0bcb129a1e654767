import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { MAX_QTY } from '@/domain/primitives';
import { capDiscounts, type DiscountChange } from '@/domain/service/discount';
import { omitBookedLabel, subtractReductions } from './corrections';
import { hasChanges, type Draft } from './draft';
import { addLines, exceedsMaxQty } from './additions';
import { countUnits, isReceiptActive, type Receipt } from '@/domain/order/receipt';

/** Drops the part of each correction that `receipt` has already, so that none is applied twice. */
export function capCorrections(draft: Draft, receipt: Receipt): Draft {
  if (!isReceiptActive(receipt)) return draft;
  const reductions = draft.reductions
    .map((reduction) => {
      const qty = receipt.lines.find(({ id }) => id === reduction.lineId)?.qty ?? 0;
      return { ...reduction, removedQty: Math.min(reduction.removedQty, qty - reduction.keptQty) };
    })
    .filter(({ removedQty }) => removedQty > 0);
  const keptLines = subtractReductions(receipt.lines, { ...draft, reductions });
  const discounts = draft.discounts && capDiscounts(draft.discounts, keptLines);
  return omitBookedLabel({ ...draft, reductions, ...(discounts && { discounts }) }, receipt);
}

function replaceByLineId<Change extends { lineId: string }>(
  earlier: Change[] = [],
  later: Change[] = [],
): Change[] {
  const laterLineIds = later.map(({ lineId }) => lineId);
  return [...earlier.filter(({ lineId }) => !laterLineIds.includes(lineId)), ...later];
}

/**
 * Appends the changes of `later` to `earlier`, and keeps the base of `earlier`. The lines stay
 * separate if a merged one would exceed MAX_QTY.
 */
export function mergeDrafts(earlier: Draft, later: Draft | undefined): Draft {
  if (!later) return earlier;
  const reductions = replaceByLineId(earlier.reductions, later.reductions);
  const discounts = replaceByLineId(earlier.discounts, later.discounts).flatMap((change) => {
    const keptQty = reductions.find(({ lineId }) => lineId === change.lineId)?.keptQty ?? MAX_QTY;
    return keptQty > 0 ? { ...change, qty: Math.min(change.qty, keptQty) } : [];
  });
  const concatenated = {
    ...earlier,
    autoSendBlocker: earlier.autoSendBlocker ?? later.autoSendBlocker,
    additions: [...earlier.additions, ...later.additions],
    reductions,
    discounts,
    holdOverrides: { ...earlier.holdOverrides, ...later.holdOverrides },
    name: later.name ?? earlier.name,
    isTakeaway: later.isTakeaway ?? earlier.isTakeaway,
  };
  const merged = addLines({ ...concatenated, additions: earlier.additions }, later.additions);
  return exceedsMaxQty(merged) ? concatenated : merged;
}

/** A merge joins the parts of a split line, so the reductions with one lineId add up. */
function sumReductions(reductions: Draft['reductions']): Draft['reductions'] {
  const reductionsByLineId = groupBy(reductions, ({ lineId }) => lineId);
  return uniqBy(reductions, ({ lineId }) => lineId).map((reduction) => {
    const parts = reductionsByLineId[reduction.lineId] ?? [];
    return {
      ...reduction,
      removedQty: sumBy(parts, ({ removedQty }) => removedQty),
      keptQty: sumBy(parts, ({ keptQty }) => keptQty),
    };
  });
}

/** Likewise, equal discounts of one lineId add up. Of two different ones, the first stays. */
function sumDiscounts(changes: DiscountChange[]): DiscountChange[] {
  return uniqBy(changes, ({ lineId }) => lineId).map((change) => {
    const parts = changes.filter(
      ({ lineId, discount }) => lineId === change.lineId && discount?.id === change.discount?.id,
    );
    return { ...change, qty: countUnits(parts) };
  });
}

function joinDrafts(draft: Draft, targetDraft: Draft): Draft {
  const { baseReceipt } = draft;
  const baseLines = [...(baseReceipt?.lines ?? []), ...(targetDraft.baseReceipt?.lines ?? [])];
  return {
    ...mergeDrafts(draft, targetDraft),
    baseReceipt: baseReceipt && { ...baseReceipt, lines: uniqBy(baseLines, ({ id }) => id) },
    reductions: sumReductions([...draft.reductions, ...targetDraft.reductions]),
    discounts: sumDiscounts([...(draft.discounts ?? []), ...(targetDraft.discounts ?? [])]),
  };
}

/**
 * Returns `draft` as the draft of `target`, joined with `targetDraft`. baseReceipt keeps the id and
 * tableId of the source, from which listReceiptChanges derives the merge.
 */
export function reassignDraft(
  draft: Draft,
  target: Receipt,
  targetDraft: Draft | undefined,
): Draft {
  const joined = targetDraft && hasChanges(targetDraft) ? joinDrafts(draft, targetDraft) : draft;
  return {
    ...capCorrections(joined, target),
    receiptId: target.id,
    previousReceiptId: draft.receiptId,
    tableId: target.tableId,
    baseVersion: target.version,
    wasTableFree: false,
  };
}

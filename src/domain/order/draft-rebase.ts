import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { hasChanges, mergeDrafts, type Draft } from './draft';
import { isReceiptActive, type Receipt } from './receipt';

/** Lowers each removedQty by the units that have left `receipt` already, so none is voided twice. */
export function capReductions(draft: Draft, receipt: Receipt): Draft {
  if (!isReceiptActive(receipt)) return draft;
  const reductions = draft.reductions
    .map((reduction) => {
      const qty = receipt.lines.find(({ id }) => id === reduction.lineId)?.qty ?? 0;
      return { ...reduction, removedQty: Math.min(reduction.removedQty, qty - reduction.keptQty) };
    })
    .filter(({ removedQty }) => removedQty > 0);
  return { ...draft, reductions };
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

function joinDrafts(draft: Draft, targetDraft: Draft): Draft {
  const { baseReceipt } = draft;
  const baseLines = [...(baseReceipt?.lines ?? []), ...(targetDraft.baseReceipt?.lines ?? [])];
  return {
    ...mergeDrafts(draft, targetDraft),
    baseReceipt: baseReceipt && { ...baseReceipt, lines: uniqBy(baseLines, ({ id }) => id) },
    reductions: sumReductions([...draft.reductions, ...targetDraft.reductions]),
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
    ...capReductions(joined, target),
    receiptId: target.id,
    previousReceiptId: draft.receiptId,
    tableId: target.tableId,
    baseVersion: target.version,
    wasTableFree: false,
  };
}

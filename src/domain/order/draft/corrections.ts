import { capDiscounts, type DiscountChange, type DiscountEdit } from '@/domain/service/discount';
import { removeChange, type Draft, type ReceiptLabel } from './draft';
import { addLines, createRaisingLine, findRaisingLine } from './additions';
import type { ReceiptLine } from '@/domain/order/receipt';

// A draft's changes to what the register has already: its lines, its name and `isTakeaway`.

/** What Line edit sets for a sent line. Without `discountEdit`, its booked discount stays. */
export type SentLineEdit = { qty: number; reasonId?: string; discountEdit?: DiscountEdit };

/** Returns `lines` with the qty that remains after the reductions of `draft`. */
export function subtractReductions<Sent extends ReceiptLine>(
  lines: readonly Sent[],
  draft: Draft | undefined,
): Sent[] {
  return lines.map((line) => {
    const reduction = draft?.reductions.find(({ lineId }) => lineId === line.id);
    return reduction ? { ...line, qty: line.qty - reduction.removedQty } : line;
  });
}

/** Replaces the discount changes of `lines`. The register applies them after the reductions. */
export function setDiscounts(
  draft: Draft,
  lines: readonly ReceiptLine[],
  edit: DiscountEdit | undefined,
  createId: () => string,
): Draft {
  const otherChanges = (draft.discounts ?? []).filter(
    ({ lineId }) => !lines.some(({ id }) => id === lineId),
  );
  const changes: DiscountChange[] = edit
    ? lines.map(({ id: lineId, name }) => ({ ...edit, id: createId(), lineId, name }))
    : [];
  const cappedChanges = capDiscounts(changes, subtractReductions(lines, draft));
  return { ...draft, discounts: [...otherChanges, ...cappedChanges] };
}

/** A qty below the sent one becomes a reduction; one above it becomes an unsent line. */
function setSentLineQty(
  draft: Draft,
  line: ReceiptLine,
  { qty, reasonId }: SentLineEdit,
  newLineId: string,
): Draft {
  const { id: lineId, name, unitCents } = line;
  const raisingLine = findRaisingLine(draft, line);
  const unreduced = removeChange(raisingLine ? removeChange(draft, raisingLine.id) : draft, lineId);
  if (qty >= line.qty) {
    return addLines(unreduced, [createRaisingLine(line, newLineId, qty - line.qty)]);
  }
  const reduction = { lineId, removedQty: line.qty - qty, keptQty: qty, name, unitCents, reasonId };
  return { ...unreduced, reductions: [...unreduced.reductions, reduction] };
}

/** Replaces the draft's changes to `line`. */
export function editSentLine(
  draft: Draft,
  line: ReceiptLine,
  edit: SentLineEdit,
  createId: () => string,
): Draft {
  const edited = setSentLineQty(draft, line, edit, createId());
  return setDiscounts(edited, [line], edit.discountEdit, createId);
}

/** Removes the fields of the draft's label that equal those of `bookedLabel`. */
export function omitBookedLabel(draft: Draft, bookedLabel: ReceiptLabel): Draft {
  const { name, isTakeaway, ...fields } = draft;
  const changesName = name !== undefined && name !== (bookedLabel.name ?? '');
  const changesTakeaway =
    isTakeaway !== undefined && isTakeaway !== (bookedLabel.isTakeaway ?? false);
  return { ...fields, ...(changesName && { name }), ...(changesTakeaway && { isTakeaway }) };
}

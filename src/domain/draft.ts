import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { counterSchema, idSchema, MAX_QTY } from './primitives';
import { countUnits, NEW_RECEIPT_VERSION, type Receipt, type ReceiptLine } from './receipt';
import { additionSchema, reductionSchema } from './write';

// A draft stays readable after its product leaves the catalog or its line leaves the receipt.
const displayFields = { name: z.string(), unitCents: z.int() };
const draftLineSchema = additionSchema.extend(displayFields);

/** The unsent changes to one receipt. */
export const draftSchema = z.object({
  receiptId: idSchema,
  tableId: idSchema,
  /** The receipt version that the waiter saw at the first edit, and the lines it had. */
  baseVersion: counterSchema,
  baseLineIds: z.array(idSchema),
  additions: z.array(draftLineSchema),
  reductions: z.array(reductionSchema.extend(displayFields)),
  /** A held draft is sent only by an explicit Send: it may have been entered elsewhere meanwhile. */
  holdReason: z.enum(['outage', 'refusal', 'conflict']).nullable(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type Draft = z.infer<typeof draftSchema>;

export type LineEdit = { qty: number; note: string; noteScope: 'one' | 'all' };

export function createNewReceiptDraft(receiptId: string, tableId: string): Draft {
  return {
    receiptId,
    tableId,
    baseVersion: NEW_RECEIPT_VERSION,
    baseLineIds: [],
    additions: [],
    reductions: [],
    holdReason: null,
  };
}

export function rebaseDraft(draft: Draft, receipt: Receipt): Draft {
  return {
    ...draft,
    tableId: receipt.tableId,
    baseVersion: receipt.version,
    baseLineIds: receipt.lines.map((line) => line.id),
  };
}

/** Counts added and removed units. */
export function countDraftUnits(draft: Draft): number {
  return countUnits(draft.additions) + sumBy(draft.reductions, ({ removedQty }) => removedQty);
}

export function hasChanges(draft: Draft): boolean {
  return countDraftUnits(draft) > 0;
}

export function exceedsMaxQty(draft: Draft): boolean {
  return draft.additions.some((line) => line.qty > MAX_QTY);
}

/** Drops empty lines, and merges lines with equal product and note into the first of them. */
function setAdditions(draft: Draft, lines: DraftLine[]): Draft {
  const groups = groupBy(lines, (line) => `${line.productId} ${line.note}`);
  const additions = Object.values(groups)
    .map((group) => group.reduce((merged, line) => ({ ...merged, qty: merged.qty + line.qty })))
    .filter((line) => line.qty > 0);
  return { ...draft, additions };
}

export function addLines(draft: Draft, lines: DraftLine[]): Draft {
  return setAdditions(draft, [...draft.additions, ...lines]);
}

/** Removes a unit without a note if there is one, and otherwise a unit of the newest line. */
export function removeProductUnit(draft: Draft, productId: string): Draft {
  const productLines = draft.additions.filter((line) => line.productId === productId);
  const target = productLines.find((line) => line.note === '') ?? productLines.at(-1);
  return setAdditions(
    draft,
    draft.additions.map((line) => (line === target ? { ...line, qty: line.qty - 1 } : line)),
  );
}

/** With noteScope `one`, one unit moves to a line with `newLineId`; the rest keep their note. */
export function applyLineEdit(line: DraftLine, edit: LineEdit, newLineId: string): DraftLine[] {
  const note = edit.note.trim().replace(/\s+/g, ' ');
  if (edit.noteScope === 'all' || edit.qty <= 1) return [{ ...line, qty: edit.qty, note }];
  return [
    { ...line, qty: edit.qty - 1 },
    { ...line, id: newLineId, qty: 1, note },
  ];
}

export function editUnsentLine(
  draft: Draft,
  lineId: string,
  edit: LineEdit,
  newLineId: string,
): Draft {
  return setAdditions(
    draft,
    draft.additions.flatMap((line) =>
      line.id === lineId ? applyLineEdit(line, edit, newLineId) : line,
    ),
  );
}

/** Removes the addition or the reduction that `lineId` identifies. */
export function removeChange(draft: Draft, lineId: string): Draft {
  return {
    ...draft,
    additions: draft.additions.filter((line) => line.id !== lineId),
    reductions: draft.reductions.filter((reduction) => reduction.lineId !== lineId),
  };
}

/** A qty below the sent one becomes a reduction; one above it becomes an unsent line. */
export function setSentLineQty(
  draft: Draft,
  line: ReceiptLine,
  qty: number,
  newLineId: string,
): Draft {
  const { productId, name, unitCents, note } = line;
  const unreduced = removeChange(draft, line.id);
  if (qty >= line.qty) {
    const addition = { id: newLineId, productId, name, unitCents, note, qty: qty - line.qty };
    return addLines(unreduced, [addition]);
  }
  const reduction = { lineId: line.id, removedQty: line.qty - qty, name, unitCents };
  return { ...unreduced, reductions: [...unreduced.reductions, reduction] };
}

/** Appends the changes of `later` to `earlier`, and keeps the base of `earlier`. */
export function mergeDrafts(earlier: Draft, later: Draft | undefined): Draft {
  if (!later) return earlier;
  const laterLineIds = later.reductions.map(({ lineId }) => lineId);
  const concatenated = {
    ...earlier,
    holdReason: earlier.holdReason ?? later.holdReason,
    additions: [...earlier.additions, ...later.additions],
    reductions: [
      ...earlier.reductions.filter(({ lineId }) => !laterLineIds.includes(lineId)),
      ...later.reductions,
    ],
  };
  const merged = setAdditions(concatenated, concatenated.additions);
  return exceedsMaxQty(merged) ? concatenated : merged;
}

import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { normalizeNote } from './line-input';
import { counterSchema, idSchema, MAX_QTY, qtySchema } from '@/domain/primitives';
import { copyLine, isSameItem, lineSchema, type Item, type Line } from './line';
import { countUnits, NEW_RECEIPT_VERSION, type Receipt, type ReceiptLine } from './receipt';

/** `name` and `unitCents` keep a reduction readable after its line leaves the receipt. */
const reductionSchema = z.object({
  lineId: idSchema,
  removedQty: qtySchema,
  name: z.string(),
  unitCents: z.int(),
});

/** The unsent changes to one receipt. This is a stored format. */
export const draftSchema = z.object({
  receiptId: idSchema,
  tableId: idSchema,
  /** The receipt's version and line ids at the first edit. */
  baseVersion: counterSchema,
  baseLineIds: z.array(idSchema),
  additions: z.array(lineSchema),
  reductions: z.array(reductionSchema),
  /** Unless null, only an explicit Send sends the draft: the register may have its lines already. */
  autoSendBlocker: z.enum(['outage', 'refusal', 'conflict']).nullable(),
});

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
    autoSendBlocker: null,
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

/** Returns the line into which further units of `item` merge. */
export function findEqualLine(lines: readonly Line[], item: Item): Line | undefined {
  return lines.findLast((line) => isSameItem(line, item));
}

/** Merges `line` into its equal line. If `lines` has none, inserts it at `index`. */
function insertLine(lines: Line[], line: Line, index: number): Line[] {
  if (line.qty === 0) return lines;
  const equalLine = findEqualLine(lines, line);
  if (!equalLine) return [...lines.slice(0, index), line, ...lines.slice(index)];
  return lines.map((other) =>
    other === equalLine ? { ...other, qty: other.qty + line.qty } : other,
  );
}

export function addLines(draft: Draft, lines: Line[]): Draft {
  let { additions } = draft;
  for (const line of lines) additions = insertLine(additions, line, additions.length);
  return { ...draft, additions };
}

export function listProductLines(draft: Draft | undefined, productId: string): Line[] {
  return draft?.additions.filter((line) => line.productId === productId) ?? [];
}

/** Removes a unit without a note if there is one, and otherwise a unit of the last line. */
export function removeProductUnit(draft: Draft, productId: string): Draft {
  const target =
    findEqualLine(draft.additions, { productId, note: '' }) ??
    listProductLines(draft, productId).at(-1);
  const additions = draft.additions
    .map((line) => (line === target ? { ...line, qty: line.qty - 1 } : line))
    .filter((line) => line.qty > 0);
  return { ...draft, additions };
}

/** With noteScope `one`, one unit moves to a line with `newLineId`; the rest keep their note. */
export function applyLineEdit(line: Line, edit: LineEdit, newLineId: string): Line[] {
  const note = normalizeNote(edit.note);
  const separatesUnit = edit.noteScope === 'one' && edit.qty > 1 && note !== line.note;
  if (!separatesUnit) return [{ ...line, qty: edit.qty, note }];
  return [
    { ...line, qty: edit.qty - 1 },
    { ...copyLine(line, newLineId, 1), note },
  ];
}

export function editUnsentLine(
  draft: Draft,
  lineId: string,
  edit: LineEdit,
  newLineId: string,
): Draft {
  const index = draft.additions.findIndex(({ id }) => id === lineId);
  const line = draft.additions[index];
  if (!line) return draft;
  let additions = draft.additions.filter((other) => other !== line);
  for (const editedLine of applyLineEdit(line, edit, newLineId).toReversed()) {
    additions = insertLine(additions, editedLine, index);
  }
  return { ...draft, additions };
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
  const { name, unitCents } = line;
  const unreduced = removeChange(draft, line.id);
  if (qty >= line.qty) return addLines(unreduced, [copyLine(line, newLineId, qty - line.qty)]);
  const reduction = { lineId: line.id, removedQty: line.qty - qty, name, unitCents };
  return { ...unreduced, reductions: [...unreduced.reductions, reduction] };
}

/**
 * Appends the changes of `later` to `earlier`, and keeps the base of `earlier`. The lines stay
 * separate if a merged one would exceed MAX_QTY.
 */
export function mergeDrafts(earlier: Draft, later: Draft | undefined): Draft {
  if (!later) return earlier;
  const laterLineIds = later.reductions.map(({ lineId }) => lineId);
  const concatenated = {
    ...earlier,
    autoSendBlocker: earlier.autoSendBlocker ?? later.autoSendBlocker,
    additions: [...earlier.additions, ...later.additions],
    reductions: [
      ...earlier.reductions.filter(({ lineId }) => !laterLineIds.includes(lineId)),
      ...later.reductions,
    ],
  };
  const merged = addLines({ ...concatenated, additions: earlier.additions }, later.additions);
  return exceedsMaxQty(merged) ? concatenated : merged;
}

import { sumBy } from 'es-toolkit/math/sumBy';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import { discountChangeSchema } from '@/domain/service/discount';
import { normalizeNote } from './line-input';
import { counterSchema, idSchema, MAX_QTY, qtySchema, timestampSchema } from '@/domain/primitives';
import { copyLine, isSameItem, lineSchema, type Item, type Line } from './line';
import { countUnits, NEW_RECEIPT_VERSION, type Receipt } from './receipt';

/** `name` and `unitCents` keep a reduction readable after its line leaves the receipt. */
const reductionSchema = z.object({
  lineId: idSchema,
  removedQty: qtySchema,
  /** The qty that the waiter set. The reduction never takes its line below it. */
  keptQty: counterSchema,
  name: z.string(),
  unitCents: z.int(),
  reasonId: idSchema.optional(),
});

const draftLineSchema = lineSchema.extend({
  /** The sent line whose qty these units raise. */
  sourceLineId: idSchema.optional(),
  /** Derived by resolveAdditions for each Send, and stored with its operation. */
  willBeHeld: z.boolean().optional(),
});

/** In a draft, an omitted field stays as it is on the receipt, and an empty `name` removes it. */
const labelSchema = z.object({ name: z.string().optional(), isTakeaway: z.boolean().optional() });

const baseLineSchema = lineSchema.extend({ discount: z.object({ id: idSchema }).optional() });

/** A receipt as the waiter saw it. Format version 1 stored no `updatedAt`, and only the line ids. */
const baseReceiptSchema = labelSchema.extend({
  id: idSchema,
  tableId: idSchema,
  updatedAt: timestampSchema.optional(),
  lines: z.array(z.union([baseLineSchema, lineSchema.pick({ id: true })])),
});

/** The unsent changes to one receipt. This is a stored format. */
export const draftSchema = labelSchema.extend({
  receiptId: idSchema,
  tableId: idSchema,
  /** The receiptId before a merge. The screens of that receipt follow the draft. */
  previousReceiptId: idSchema.optional(),
  baseVersion: counterSchema,
  /** The receipt at the first edit, or null if it is not on the register yet. */
  baseReceipt: baseReceiptSchema.nullable(),
  /** True if the draft starts the first receipt of `tableId`, so that another one is a conflict. */
  wasTableFree: z.boolean(),
  additions: z.array(draftLineSchema),
  reductions: z.array(reductionSchema),
  /** At most one per lineId. */
  discounts: z.array(discountChangeSchema).optional(),
  /** By courseId: whether the next Send holds that course, in place of the automatic rule. */
  holdOverrides: z.record(idSchema, z.boolean()).optional(),
  /** Unless null, only an explicit Send sends the draft: the register may have its lines already. */
  autoSendBlocker: z.enum(['outage', 'refusal', 'conflict', 'transfer']).nullable(),
  /** Why the receipt is gone, if no other device is the cause. */
  closureCause: z.enum(['own_payment', 'own_removal', 'own_merge', 'register_reset']).optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export type BaseReceipt = z.infer<typeof baseReceiptSchema>;

export type ReceiptLabel = z.infer<typeof labelSchema>;

export type DraftLine = z.infer<typeof draftLineSchema>;

/** `scope` is the number of units that get the changed fields other than `qty`. */
export type LineEdit = Partial<Omit<Line, 'id' | 'productId' | 'name'>> &
  Pick<Line, 'qty' | 'note'> & { scope: 'one' | 'all' };

export function createNewReceiptDraft(receiptId: string, tableId: string): Draft {
  return {
    receiptId,
    tableId,
    baseVersion: NEW_RECEIPT_VERSION,
    baseReceipt: null,
    wasTableFree: false,
    additions: [],
    reductions: [],
    autoSendBlocker: null,
  };
}

/** Returns a draft without lines for `receiptId`, with the table, label and holds of `source`. */
export function createSuccessorDraft(source: Draft, receiptId: string): Draft {
  return {
    ...createNewReceiptDraft(receiptId, source.tableId),
    holdOverrides: source.holdOverrides,
    name: source.name ?? source.baseReceipt?.name,
    isTakeaway: source.isTakeaway ?? source.baseReceipt?.isTakeaway,
  };
}

/** Records `receipt` as the state that the waiter has seen. */
export function rebaseDraft(draft: Draft, receipt: Receipt): Draft {
  const { id, tableId, updatedAt, name, isTakeaway } = receipt;
  const lines = receipt.lines.map((line) => ({
    ...copyLine(line, line.id),
    ...(line.discount && { discount: { id: line.discount.id } }),
  }));
  return {
    ...draft,
    tableId,
    baseVersion: receipt.version,
    baseReceipt: { id, tableId, updatedAt, name, isTakeaway, lines },
    wasTableFree: false,
  };
}

/** Counts the changes to what the register has. The label of a new receipt waits for a line. */
export function countCorrections(draft: Draft): number {
  const { baseVersion, name, isTakeaway, reductions, discounts = [] } = draft;
  const labelFields = baseVersion === NEW_RECEIPT_VERSION ? [] : [name, isTakeaway];
  return (
    sumBy(reductions, ({ removedQty }) => removedQty) +
    countUnits(discounts) +
    labelFields.filter((field) => field !== undefined).length
  );
}

export function countDraftUnits(draft: Draft): number {
  return countUnits(draft.additions) + countCorrections(draft);
}

/** Returns `draft` with its base, and without any change. */
export function clearDraft(draft: Draft): Draft {
  const fields = omit(draft, ['discounts', 'holdOverrides', 'name', 'isTakeaway']);
  return { ...fields, additions: [], reductions: [], autoSendBlocker: null };
}

export function hasChanges(draft: Draft): boolean {
  return countDraftUnits(draft) > 0;
}

export function exceedsMaxQty(draft: Draft): boolean {
  return draft.additions.some((line) => line.qty > MAX_QTY);
}

/** Returns the line into which further units of `item` merge. */
export function findEqualLine(
  lines: readonly DraftLine[],
  item: Item & Pick<DraftLine, 'sourceLineId'>,
): DraftLine | undefined {
  return lines.findLast(
    (line) => isSameItem(line, item) && line.sourceLineId === item.sourceLineId,
  );
}

/** Returns the unsent line that raises the qty of `sentLine`. */
export function findRaisingLine(draft: Draft | undefined, sentLine: Line): DraftLine | undefined {
  return findEqualLine(draft?.additions ?? [], createRaisingLine(sentLine, sentLine.id, 1));
}

export function createRaisingLine(sentLine: Line, id: string, qty: number): DraftLine {
  return { ...copyLine(sentLine, id, qty), sourceLineId: sentLine.id };
}

/** Merges `line` into its equal line. If `lines` has none, inserts it at `index`. */
function insertLine(lines: DraftLine[], line: DraftLine, index: number): DraftLine[] {
  if (line.qty === 0) return lines;
  const equalLine = findEqualLine(lines, line);
  if (!equalLine) return [...lines.slice(0, index), line, ...lines.slice(index)];
  return lines.map((other) =>
    other === equalLine ? { ...other, qty: other.qty + line.qty } : other,
  );
}

export function addLines(draft: Draft, lines: DraftLine[]): Draft {
  let { additions } = draft;
  for (const line of lines) additions = insertLine(additions, line, additions.length);
  return { ...draft, additions };
}

export function listProductLines(draft: Draft | undefined, productId: string): Line[] {
  return draft?.additions.filter((line) => line.productId === productId) ?? [];
}

/** With scope `one`, one unit moves to a line with `newLineId`; the rest stay as they are. */
export function applyLineEdit(line: Line, edit: LineEdit, newLineId: string): Line[] {
  const { scope, ...changes } = edit;
  const edited = { ...line, ...changes, note: normalizeNote(edit.note) };
  const separatesUnit = scope === 'one' && edit.qty > 1 && !isSameItem(line, edited);
  return separatesUnit
    ? [{ ...line, qty: edit.qty - 1 }, copyLine(edited, newLineId, 1)]
    : [edited];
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

export function removeUnits(draft: Draft, units: Pick<Line, 'id' | 'qty'>[]): Draft {
  const additions = draft.additions
    .map((line) => ({
      ...line,
      qty: line.qty - countUnits(units.filter(({ id }) => id === line.id)),
    }))
    .filter((line) => line.qty > 0);
  return { ...draft, additions };
}

/** Removes the addition or discount change with the id `lineId`, or the reduction of that line. */
export function removeChange(draft: Draft, lineId: string): Draft {
  return {
    ...draft,
    additions: draft.additions.filter((line) => line.id !== lineId),
    reductions: draft.reductions.filter((reduction) => reduction.lineId !== lineId),
    discounts: draft.discounts?.filter((change) => change.id !== lineId),
  };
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

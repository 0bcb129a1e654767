import { sumBy } from 'es-toolkit/math/sumBy';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import { memoizeSchema } from '@/domain/memoize-schema';
import { discountChangeSchema } from '@/domain/service/discount';
import { counterSchema, idSchema, qtySchema, timestampSchema } from '@/domain/primitives';
import { copyLine, lineSchema } from '@/domain/order/line';
import { countUnits, NEW_RECEIPT_VERSION, type Receipt } from '@/domain/order/receipt';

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
  baseReceipt: memoizeSchema(baseReceiptSchema.nullable()),
  /** True if the draft starts the first receipt of `tableId`, so that another one is a conflict. */
  wasTableFree: z.boolean(),
  additions: z.array(draftLineSchema),
  reductions: z.array(reductionSchema),
  /** At most one per lineId. */
  discounts: z.array(discountChangeSchema).optional(),
  /** By courseId: whether the next Send holds that course, in place of the automatic rule. */
  holdOverrides: z.record(idSchema, z.boolean()).optional(),
  /** Unless null, only an explicit Send sends the draft: the register may have its lines already. */
  autoSendBlocker: z
    .enum(['outage', 'refusal', 'conflict', 'transfer', 'closure', 'register_reset'])
    .nullable(),
  /** Why the receipt is gone, if no other device is the cause. */
  closureCause: z.enum(['own_payment', 'own_removal', 'own_merge', 'register_reset']).optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export type BaseReceipt = z.infer<typeof baseReceiptSchema>;

export type ReceiptLabel = z.infer<typeof labelSchema>;

export type DraftLine = z.infer<typeof draftLineSchema>;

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

/** Removes the addition or discount change with the id `lineId`, or the reduction of that line. */
export function removeChange(draft: Draft, lineId: string): Draft {
  return {
    ...draft,
    additions: draft.additions.filter((line) => line.id !== lineId),
    reductions: draft.reductions.filter((reduction) => reduction.lineId !== lineId),
    discounts: draft.discounts?.filter((change) => change.id !== lineId),
  };
}

import { mapRecords, type StoredRecord } from './map-records';

/** Version 1 stored no qty of the base, so keptQty is 0 and no line can appear as lowered. */
export function migrateDraft({ holdReason, baseLineIds, ...fields }: StoredRecord): StoredRecord {
  const lines = Array.isArray(baseLineIds) ? baseLineIds.map((id: unknown) => ({ id })) : undefined;
  const baseReceipt = { id: fields.receiptId, tableId: fields.tableId, lines };
  return {
    ...fields,
    baseReceipt: fields.baseVersion === 0 ? null : baseReceipt,
    wasTableFree: false,
    reductions: mapRecords(fields.reductions, (reduction) => ({ ...reduction, keptQty: 0 })),
    autoSendBlocker: holdReason,
  };
}

import { omit } from 'es-toolkit/object/omit';
import type { Table } from '@/domain/catalog/catalog';
import {
  calculateTotalCents,
  getLockStatus,
  isReceiptActive,
  NEW_RECEIPT_VERSION,
  type Receipt,
} from '@/domain/order/receipt';
import { publishEvent } from '@dev/fake-register/events';
import { MESSAGES } from '@dev/fake-register/messages';
import { getTimestamp, type Device, type RegisterState } from '@dev/fake-register/register-state';
import { createConflict, createRefusal } from '@dev/fake-register/rejection';

export function getReceipt(state: RegisterState, receiptId: string): Receipt {
  const receipt = state.receiptsById.get(receiptId);
  if (!receipt) throw createRefusal('not_found', MESSAGES.receiptNotFound);
  return receipt;
}

export function getActiveReceipt(state: RegisterState, receiptId: string): Receipt {
  const receipt = getReceipt(state, receiptId);
  if (!isReceiptActive(receipt)) {
    throw createConflict('receipt_closed', MESSAGES.receiptClosed, receipt);
  }
  return receipt;
}

/** Runs the conflict checks in protocol order: closed, locked by another device, version. */
export function getWritableReceipt(
  state: RegisterState,
  device: Device,
  { receiptId, baseVersion }: { receiptId: string; baseVersion: number },
): Receipt {
  const receipt = getActiveReceipt(state, receiptId);
  if (getLockStatus(receipt, device.deviceId) === 'foreign') {
    throw createConflict('receipt_locked', MESSAGES.receiptLocked, receipt);
  }
  if (receipt.version !== baseVersion) {
    throw createConflict('version_conflict', MESSAGES.versionConflict, receipt);
  }
  return receipt;
}

export function getTable(state: RegisterState, tableId: string): Table {
  const table = state.tablesById.get(tableId);
  if (!table) throw createRefusal('not_found', MESSAGES.tableNotFound);
  return table;
}

/** Returns a receipt without lines. It exists on the register only after updateReceipt. */
export function createEmptyReceipt(
  state: RegisterState,
  fields: Pick<Receipt, 'id' | 'tableId' | 'createdBy'>,
): Receipt {
  const createdAt = getTimestamp(state);
  return {
    id: fields.id,
    tableId: getTable(state, fields.tableId).id,
    state: 'open',
    lines: [],
    totalCents: 0,
    version: NEW_RECEIPT_VERSION,
    sequenceNumber: 0,
    createdBy: fields.createdBy,
    createdAt,
    updatedAt: createdAt,
    lock: null,
    unbookedPayments: [],
    mergedReceiptIds: [],
  };
}

/** Stores and publishes `receipt` under the next sequenceNumber. Its version is unchanged. */
export function saveReceipt(state: RegisterState, receipt: Receipt): Receipt {
  state.sequenceNumber += 1;
  const savedReceipt = { ...receipt, sequenceNumber: state.sequenceNumber };
  state.receiptsById.set(receipt.id, savedReceipt);
  if (isReceiptActive(receipt)) state.activeReceiptsById.set(receipt.id, savedReceipt);
  else state.activeReceiptsById.delete(receipt.id);
  if (!receipt.lock) state.lockIdsByReceiptId.delete(receipt.id);
  publishEvent(state, { type: 'receipt.updated', receipt: savedReceipt });
  return savedReceipt;
}

/** Saves a content change, which advances `version`. */
export function updateReceipt(
  state: RegisterState,
  receipt: Receipt,
  changes: Partial<
    Pick<Receipt, 'lines' | 'tableId' | 'state' | 'lock' | 'unbookedPayments' | 'mergedReceiptIds'>
  >,
): Receipt {
  return saveReceipt(state, {
    ...(changes.lines ? omit(receipt, ['billPrintedAt']) : receipt),
    ...changes,
    totalCents: calculateTotalCents(changes.lines ?? receipt.lines),
    version: receipt.version + 1,
    updatedAt: getTimestamp(state),
  });
}

export function endReceipt(
  state: RegisterState,
  receipt: Receipt,
  finalState: 'closed' | 'cancelled',
): Receipt {
  return updateReceipt(state, receipt, { state: finalState, lock: null, unbookedPayments: [] });
}

export function cancelReceipt(state: RegisterState, receipt: Receipt): Receipt {
  return endReceipt(state, receipt, 'cancelled');
}

import { keyBy } from 'es-toolkit/array/keyBy';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isReceiptActive, type Receipt } from '@/domain/order/receipt';
import type { MalformedReceipt, Snapshot } from '@/domain/snapshot';
import type { Replica } from '@/state/app-state';

// Responses, polls and events race. For one receipt, the higher sequenceNumber wins.

function findKnownReceipt(replica: Replica, receiptId: string | null) {
  if (receiptId === null) return undefined;
  return (
    replica.malformedReceipts.find(({ id }) => id === receiptId) ??
    replica.receipts[receiptId] ??
    replica.closedReceipts[receiptId]
  );
}

function getKnownSequenceNumber(replica: Replica, receiptId: string | null): number {
  const known = findKnownReceipt(replica, receiptId);
  return Math.max(known?.sequenceNumber ?? -1, replica.snapshotSequenceNumber);
}

/** Keeps the identity of `malformedReceipts` if it lacks `receiptId`. */
function removeMalformedReceipt({ malformedReceipts }: Replica, receiptId: string) {
  const remaining = malformedReceipts.filter(({ id }) => id !== receiptId);
  return remaining.length < malformedReceipts.length ? remaining : malformedReceipts;
}

/** A receipt whose tableId is unreadable stays on its last known table. */
function fillTableId(replica: Replica, receipt: MalformedReceipt): MalformedReceipt {
  const tableId = receipt.tableId ?? findKnownReceipt(replica, receipt.id)?.tableId ?? null;
  return { ...receipt, tableId };
}

/** A lock changes a receipt but not its lines. They keep their identity, so no list renders again. */
function reuseLines(receipt: Receipt, known: Receipt | undefined): Receipt {
  return known && isEqual(known.lines, receipt.lines)
    ? { ...receipt, lines: known.lines }
    : receipt;
}

/** Returns the fields of `replica` that `receipt` changes, or null if it is outdated. */
export function mergeReceipt(replica: Replica, receipt: Receipt): Partial<Replica> | null {
  if (receipt.sequenceNumber <= getKnownSequenceNumber(replica, receipt.id)) return null;
  const malformedReceipts = removeMalformedReceipt(replica, receipt.id);
  const receipts = {
    ...replica.receipts,
    [receipt.id]: reuseLines(receipt, replica.receipts[receipt.id]),
  };
  if (isReceiptActive(receipt)) return { receipts, malformedReceipts };
  delete receipts[receipt.id];
  const closedReceipts = { ...replica.closedReceipts, [receipt.id]: receipt };
  return { receipts, malformedReceipts, closedReceipts };
}

/** Like mergeReceipt. It removes the last valid version, whose lines and total are outdated. */
export function mergeMalformedReceipt(
  replica: Replica,
  receipt: MalformedReceipt,
): Partial<Replica> | null {
  const { id, sequenceNumber } = receipt;
  if (id === null || sequenceNumber <= getKnownSequenceNumber(replica, id)) return null;
  return {
    receipts: omit(replica.receipts, [id]),
    malformedReceipts: [...removeMalformedReceipt(replica, id), fillTableId(replica, receipt)],
  };
}

/**
 * Returns the known receipts that `snapshot` lacks and that may be one of its records without an
 * id. A valid receipt qualifies only in the snapshot where such a record first appears.
 */
function listUnidentifiedReceipts(replica: Replica, snapshot: Snapshot): MalformedReceipt[] {
  const { receipts, malformedReceipts = [] } = snapshot;
  const records = malformedReceipts.filter(({ id }) => id === null);
  if (records.length === 0) return [];
  const knownRecordCount = replica.malformedReceipts.filter(({ id }) => id === null).length;
  const candidates = [
    ...(records.length > knownRecordCount ? Object.values(replica.receipts) : []),
    ...replica.malformedReceipts.filter(({ isActive }) => isActive),
  ];
  const listedIds = new Set([...receipts, ...malformedReceipts].map(({ id }) => id));
  return candidates
    .filter(({ id }) => !listedIds.has(id))
    .filter((known) => records.some(({ tableId }) => !tableId || tableId === known.tableId))
    .map(({ id, tableId, sequenceNumber }) => ({ id, tableId, sequenceNumber, isActive: true }));
}

function mergeWholeSnapshot(replica: Replica, snapshot: Snapshot): Replica {
  const isNewerLocally = ({ id }: Pick<MalformedReceipt, 'id'>) =>
    getKnownSequenceNumber(replica, id) > snapshot.sequenceNumber;
  // An unchanged receipt keeps its identity, so its subscribers do not render again.
  const reuseReceipt = (receipt: Receipt) => {
    const known = replica.receipts[receipt.id];
    return known && isEqual(known, receipt) ? known : receipt;
  };
  const receipts = [
    ...snapshot.receipts.filter((receipt) => !isNewerLocally(receipt)).map(reuseReceipt),
    ...Object.values(replica.receipts).filter(isNewerLocally),
  ];
  const malformedReceipts = [
    ...[...(snapshot.malformedReceipts ?? []), ...listUnidentifiedReceipts(replica, snapshot)]
      .filter((receipt) => !isNewerLocally(receipt))
      .map((receipt) => fillTableId(replica, receipt)),
    ...replica.malformedReceipts.filter(isNewerLocally),
  ];

  return {
    epoch: snapshot.epoch,
    snapshotSequenceNumber: snapshot.sequenceNumber,
    receipts: keyBy(receipts, (receipt) => receipt.id),
    malformedReceipts,
    closedReceipts: replica.closedReceipts,
  };
}

/** A delta stands for the events that the device has missed, so its receipts merge as theirs do. */
function mergeDelta(replica: Replica, delta: Snapshot): Replica {
  const merged = { ...replica };
  for (const receipt of delta.receipts) Object.assign(merged, mergeReceipt(merged, receipt));
  for (const receipt of delta.malformedReceipts ?? []) {
    Object.assign(merged, mergeMalformedReceipt(merged, receipt));
  }
  return { ...merged, snapshotSequenceNumber: delta.sequenceNumber };
}

/** `replica` must be empty or of the epoch of `snapshot`. */
export function mergeSnapshot(replica: Replica, snapshot: Snapshot): Replica {
  const isDelta = snapshot.baseSequenceNumber !== undefined;
  return isDelta ? mergeDelta(replica, snapshot) : mergeWholeSnapshot(replica, snapshot);
}

/** Returns `closedReceipts` without the expired ones, or null if none has expired. */
export function pruneClosedReceipts(
  { closedReceipts }: Replica,
  isExpired: (receipt: Receipt) => boolean,
): Replica['closedReceipts'] | null {
  const receipts = Object.values(closedReceipts);
  const retained = receipts.filter((receipt) => !isExpired(receipt));
  return retained.length < receipts.length ? keyBy(retained, (receipt) => receipt.id) : null;
}

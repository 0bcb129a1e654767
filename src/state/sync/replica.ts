import { keyBy } from 'es-toolkit/array/keyBy';
import { isReceiptActive, type Receipt } from '@/domain/order/receipt';
import type { Snapshot } from '@/domain/snapshot';
import { EMPTY_REPLICA, type Replica } from '@/state/app-state';

// Responses, polls and events race. For one receipt, the higher sequenceNumber wins.

function getKnownSequenceNumber(replica: Replica, receiptId: string): number {
  const known = replica.receipts[receiptId] ?? replica.closedReceipts[receiptId];
  return Math.max(known?.sequenceNumber ?? -1, replica.snapshotSequenceNumber);
}

/** Returns the fields of `replica` that `receipt` changes, or null if it is outdated. */
export function mergeReceipt(replica: Replica, receipt: Receipt): Partial<Replica> | null {
  if (receipt.sequenceNumber <= getKnownSequenceNumber(replica, receipt.id)) return null;
  const receipts = { ...replica.receipts, [receipt.id]: receipt };
  if (isReceiptActive(receipt)) return { receipts };
  delete receipts[receipt.id];
  return { receipts, closedReceipts: { ...replica.closedReceipts, [receipt.id]: receipt } };
}

/** Returns `current` updated by `snapshot`, or null if the snapshot is outdated. */
export function mergeSnapshot(current: Replica, snapshot: Snapshot): Replica | null {
  const replica = current.epoch === snapshot.epoch ? current : EMPTY_REPLICA;
  if (snapshot.sequenceNumber < replica.snapshotSequenceNumber) return null;

  const isNewerLocally = ({ id }: Receipt) =>
    getKnownSequenceNumber(replica, id) > snapshot.sequenceNumber;
  // An unchanged receipt keeps its identity, so its subscribers do not render again.
  const reuseReceipt = (receipt: Receipt) => {
    const known = replica.receipts[receipt.id];
    return known?.sequenceNumber === receipt.sequenceNumber ? known : receipt;
  };
  const receipts = [
    ...snapshot.receipts.filter((receipt) => !isNewerLocally(receipt)).map(reuseReceipt),
    ...Object.values(replica.receipts).filter(isNewerLocally),
  ];

  return {
    epoch: snapshot.epoch,
    snapshotSequenceNumber: snapshot.sequenceNumber,
    receipts: keyBy(receipts, (receipt) => receipt.id),
    closedReceipts: replica.closedReceipts,
  };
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

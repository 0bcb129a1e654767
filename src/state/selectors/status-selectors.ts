import { findOperation, type VersionedOp } from '@/domain/pending-op';
import { getLockStatus, type LockStatus } from '@/domain/order/receipt';
import { EMPTY_REPLICA, type AppState } from '@/state/app-state';

export function selectCanWrite({ syncStatus }: AppState): boolean {
  return syncStatus === 'live' || syncStatus === 'reconnecting';
}

export function selectIsOffline({ syncStatus }: AppState): boolean {
  return syncStatus === 'offline';
}

/** Until the first snapshot, `receipts` is empty or cached, and can be older than `localChanges`. */
export function selectHasSnapshot({ snapshotSequenceNumber }: AppState): boolean {
  return snapshotSequenceNumber !== EMPTY_REPLICA.snapshotSequenceNumber;
}

export function selectOperation(state: AppState, receiptId: string): VersionedOp | undefined {
  return findOperation(state.localChanges.operations, receiptId);
}

export function selectLockStatus(state: AppState, receiptId: string): LockStatus {
  const receipt = state.receipts[receiptId];
  return receipt ? getLockStatus(receipt, state.pairing.connection?.id) : 'none';
}

/** True if Split, Pay or a transfer can start on the receipt. */
export function selectCanCheckOut(state: AppState, receiptId: string): boolean {
  return (
    selectCanWrite(state) &&
    selectLockStatus(state, receiptId) !== 'foreign' &&
    selectOperation(state, receiptId)?.status !== 'unknown'
  );
}

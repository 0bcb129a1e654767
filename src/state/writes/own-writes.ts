import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isVersioned, type PendingOp } from '@/domain/pending-op';
import type { WriteResponse } from '@/domain/write';
import type { AppState, StateStore } from '@/state/app-state';

// The event of a write can precede its response. `state.ownWrites` lets the selectors in
// write-selectors.ts give one result for either order.

export function recordSubmission(store: StateStore, operation: PendingOp): void {
  if (!isVersioned(operation)) return;
  const { ownWrites, receipts, closedReceipts } = store.getState();
  const { receiptId } = operation;
  const retainedWrites = pickBy(ownWrites, (_, id) => id in receipts || id in closedReceipts);
  store.setState({
    ownWrites: {
      ...(retainedWrites as AppState['ownWrites']),
      [receiptId]: { operation, baseReceipt: receipts[receiptId], confirmedVersion: null },
    },
  });
}

export function recordConfirmation(
  store: StateStore,
  operation: PendingOp,
  response: WriteResponse,
): void {
  if (!isVersioned(operation)) return;
  const { ownWrites } = store.getState();
  const { receiptId } = operation;
  const baseReceipt = ownWrites[receiptId]?.baseReceipt;
  const confirmedVersion = response.receipts.find(({ id }) => id === receiptId)?.version ?? null;
  store.setState({
    ownWrites: { ...ownWrites, [receiptId]: { operation, baseReceipt, confirmedVersion } },
  });
}

export function recordRejection(store: StateStore, operation: PendingOp): void {
  if (!isVersioned(operation)) return;
  store.setState({ ownWrites: omit(store.getState().ownWrites, [operation.receiptId]) });
}

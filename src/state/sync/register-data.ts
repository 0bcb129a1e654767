import { isEqual } from 'es-toolkit/predicate/isEqual';
import { match } from 'ts-pattern';
import type { RegisterEvent } from '@/register/events';
import type { Receipt } from '@/domain/order/receipt';
import type { MalformedReceipt, Snapshot, StockCounts } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';
import { detectConflicts } from '@/state/writes/conflict-detection';
import { mergeMalformedReceipt, mergeReceipt, mergeSnapshot, pruneClosedReceipts } from './replica';
import type { StoreContext } from '@/state/store-context';
import { recordRegisterReset } from '@/state/writes/register-reset';

/** Far above REQUEST_TIMEOUT_MS, after which no response to an earlier request is accepted. */
const CLOSED_RECEIPT_RETENTION_MS = 60_000;

/** Smaller differences are network jitter, and must not cause a render. */
const CLOCK_OFFSET_TOLERANCE_MS = 10_000;

export function applyReceipts(
  context: StoreContext,
  receipts: readonly Receipt[],
  malformedReceipts: readonly MalformedReceipt[] = [],
): void {
  for (const receipt of receipts) {
    const changes = mergeReceipt(context.store.getState(), receipt);
    if (changes) context.store.setState(changes);
  }
  for (const receipt of malformedReceipts) {
    const changes = mergeMalformedReceipt(context.store.getState(), receipt);
    if (changes) context.store.setState(changes);
  }
  detectConflicts(context);
}

function applyUiRelease({ store }: StoreContext, uiRelease: UiRelease | null): void {
  if (!isEqual(uiRelease, store.getState().uiRelease)) store.setState({ uiRelease });
}

function applyStockCounts(
  { store }: StoreContext,
  stockCounts: StockCounts,
  sequenceNumber: number,
): void {
  const state = store.getState();
  if (sequenceNumber <= state.stockSequenceNumber) return;
  if (isEqual(stockCounts, state.stockCounts)) {
    store.setState({ stockSequenceNumber: sequenceNumber });
  } else store.setState({ stockCounts, stockSequenceNumber: sequenceNumber });
}

function applyServerTime({ store, services }: StoreContext, serverTime: string): void {
  const state = store.getState();
  const serverTimeMs = Date.parse(serverTime);
  const clockOffsetMs = serverTimeMs - services.clock.getTimeMs();
  if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
    store.setState({ clockOffsetMs });
  }

  // The stored result of a pending operation can be of any age.
  if (state.localChanges.operations.length > 0) return;
  const closedReceipts = pruneClosedReceipts(
    state,
    ({ id, updatedAt }) =>
      !state.localChanges.drafts[id] &&
      serverTimeMs - Date.parse(updatedAt) > CLOSED_RECEIPT_RETENTION_MS,
  );
  if (closedReceipts) store.setState({ closedReceipts });
}

function applySnapshot(context: StoreContext, snapshot: Snapshot): void {
  const { store } = context;
  const previous = store.getState();
  const replica = mergeSnapshot(previous, snapshot);
  if (!replica) return;
  store.setState(replica);
  if (previous.epoch !== snapshot.epoch) store.setState({ stockSequenceNumber: -1 });
  applyStockCounts(context, snapshot.stockCounts ?? {}, snapshot.sequenceNumber);
  if (previous.epoch !== null && previous.epoch !== snapshot.epoch) {
    recordRegisterReset(context, Object.values(previous.receipts));
  }
  detectConflicts(context);
  applyUiRelease(context, snapshot.uiRelease);
  applyServerTime(context, snapshot.serverTime);
}

export function applyRegisterEvent(context: StoreContext, event: RegisterEvent): void {
  match(event)
    .with({ type: 'heartbeat' }, ({ serverTime }) => applyServerTime(context, serverTime))
    .with({ type: 'receipt.updated' }, ({ receipt }) => applyReceipts(context, [receipt]))
    .with({ type: 'receipt.malformed' }, ({ receipt }) => applyReceipts(context, [], [receipt]))
    .with({ type: 'snapshot' }, ({ snapshot }) => applySnapshot(context, snapshot))
    .with({ type: 'stock.updated' }, ({ stockCounts, sequenceNumber }) =>
      applyStockCounts(context, stockCounts, sequenceNumber),
    )
    .with({ type: 'ui.updated' }, ({ uiRelease }) => applyUiRelease(context, uiRelease))
    // The catalog loader handles this event.
    .with({ type: 'catalog.updated' }, () => {})
    .exhaustive();
}

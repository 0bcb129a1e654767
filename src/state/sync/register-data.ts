import { isEqual } from 'es-toolkit/predicate/isEqual';
import { match } from 'ts-pattern';
import type { RegisterEvent } from '@/register/events';
import type { Receipt } from '@/domain/order/receipt';
import type { MalformedReceipt, ResumePoint, Snapshot, StockCounts } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';
import { EMPTY_REPLICA } from '@/state/app-state';
import { detectConflicts } from '@/state/writes/conflict-detection';
import type { StoreContext } from '@/state/store-context';
import { recordRegisterReset } from '@/state/writes/register-reset';
import { mergeMalformedReceipt, mergeReceipt, mergeSnapshot, pruneClosedReceipts } from './replica';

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

function applySnapshot(context: StoreContext, snapshot: Snapshot, resumePoint?: ResumePoint): void {
  const { store } = context;
  const previous = store.getState();
  // Snapshots and events arrive in order. A lower sequenceNumber means that the register was restored
  // without a new epoch.
  const isReset =
    (previous.epoch !== null && previous.epoch !== snapshot.epoch) ||
    snapshot.sequenceNumber < (resumePoint?.sequenceNumber ?? 0);
  store.setState(mergeSnapshot(isReset ? EMPTY_REPLICA : previous, snapshot));
  if (isReset) store.setState({ stockSequenceNumber: -1 });
  applyStockCounts(context, snapshot.stockCounts ?? {}, snapshot.sequenceNumber);
  if (isReset) recordRegisterReset(context, Object.values(previous.receipts));
  detectConflicts(context);
  applyUiRelease(context, snapshot.uiRelease);
  applyServerTime(context, snapshot.serverTime);
}

/** `resumePoint` is the one before `event`. */
export function applyRegisterEvent(
  context: StoreContext,
  event: RegisterEvent,
  resumePoint?: ResumePoint,
): void {
  match(event)
    .with({ type: 'heartbeat' }, ({ serverTime }) => applyServerTime(context, serverTime))
    .with({ type: 'receipt.updated' }, ({ receipt }) => applyReceipts(context, [receipt]))
    .with({ type: 'receipt.malformed' }, ({ receipt }) => applyReceipts(context, [], [receipt]))
    .with({ type: 'snapshot' }, ({ snapshot }) => applySnapshot(context, snapshot, resumePoint))
    .with({ type: 'stock.updated' }, ({ stockCounts, sequenceNumber }) =>
      applyStockCounts(context, stockCounts, sequenceNumber),
    )
    .with({ type: 'ui.updated' }, ({ uiRelease }) => applyUiRelease(context, uiRelease))
    // The catalog loader handles this event.
    .with({ type: 'catalog.updated' }, () => {})
    .exhaustive();
}

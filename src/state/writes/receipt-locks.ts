import type { LockReference } from '@/register/register-client';
import type { AppState } from '@/state/app-state';
import {
  selectHasPendingPayment,
  selectUnacceptedWarning,
} from '@/state/selectors/payment-selectors';
import { selectLockStatus } from '@/state/selectors/status-selectors';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';
import { subscribeToReconnect, waitForState } from '@/state/store-subscriptions';
import { callUntilAnswered } from './retried-call';
import type { UnbookedReports } from './unbooked-reports';

const MIN_RENEWAL_INTERVAL_MS = 10_000;

/** The latest request for the lock of an open Pay screen. */
type LockRequest = { lock: LockReference; timeMs: number };

function selectHasOwnLock(state: AppState, receiptId: string): boolean {
  return ['own', 'own_expired'].includes(selectLockStatus(state, receiptId));
}

/** A new lock replaces an expired one, so it waits until the waiter has accepted that warning. */
function selectCanLock(state: AppState, receiptId: string): boolean {
  return (
    selectLockStatus(state, receiptId) !== 'foreign' && !selectUnacceptedWarning(state, receiptId)
  );
}

/** A lock only warns other devices. No write waits for one, and an unreleased one expires. */
export function createReceiptLocks(
  context: StoreContext,
  getSession: GetSession,
  reports: UnbookedReports,
) {
  const { store, services } = context;
  const requestsByReceiptId = new Map<string, LockRequest>();
  const getVersion = (receiptId: string) => store.getState().receipts[receiptId]?.version;

  async function sendLock(lock: LockReference, isNeeded: () => boolean): Promise<void> {
    const version = getVersion(lock.receiptId);
    if (version === undefined) return;
    await callUntilAnswered(context, getSession, (client, epoch) =>
      isNeeded() ? client.lockReceipt(lock, version, epoch) : null,
    );
    // The register refuses a lock on an outdated version.
    if (getVersion(lock.receiptId) !== version) await sendLock(lock, isNeeded);
  }

  function sendUnlock(lock: LockReference): Promise<void> {
    return callUntilAnswered(context, getSession, (client, epoch) =>
      getVersion(lock.receiptId) === undefined ? null : client.unlockReceipt(lock, epoch),
    );
  }

  /** Until the outcome is known and the unbooked sum is reported, the lock is the only warning. */
  async function waitUntilReleasable(receiptId: string): Promise<void> {
    await waitForState(store, (state) => !selectHasPendingPayment(state, receiptId));
    await reports.waitUntilReported(receiptId);
  }

  /** Each request replaces the entry of its receipt, which ends the retries of the previous one. */
  function requestLock(lock: LockReference) {
    const { receiptId } = lock;
    const request = { lock, timeMs: services.clock.getTimeMs() };
    requestsByReceiptId.set(receiptId, request);
    const isNeeded = () =>
      requestsByReceiptId.get(receiptId) === request && selectCanLock(store.getState(), receiptId);
    void sendLock(lock, isNeeded);
  }

  /** A restart loses the lockId, so the lock is replaced by one that can be released. */
  async function releaseStaleLock(receiptId: string) {
    const isStale = () =>
      !requestsByReceiptId.has(receiptId) && selectHasOwnLock(store.getState(), receiptId);
    await waitUntilReleasable(receiptId);
    if (!isStale()) return;
    const lock = { receiptId, lockId: services.createId() };
    await sendLock(lock, isStale);
    await sendUnlock(lock);
  }

  subscribeToReconnect(store, () => {
    const state = store.getState();
    for (const receiptId of Object.keys(state.receipts)) {
      if (selectHasOwnLock(state, receiptId)) void releaseStaleLock(receiptId);
    }
  });

  // Another device has released its lock, or the waiter has accepted a warning.
  store.subscribe((state, previousState) => {
    for (const [receiptId, { lock }] of requestsByReceiptId) {
      const isAvailable = (candidate: AppState) =>
        selectCanLock(candidate, receiptId) && !selectHasOwnLock(candidate, receiptId);
      if (isAvailable(state) && !isAvailable(previousState)) requestLock(lock);
    }
  });

  return {
    acquireLock: (receiptId: string) => requestLock({ receiptId, lockId: services.createId() }),

    /** Sends at most one request in MIN_RENEWAL_INTERVAL_MS. */
    renewLock(receiptId: string) {
      const request = requestsByReceiptId.get(receiptId);
      if (!request) return;
      const elapsedMs = Math.abs(services.clock.getTimeMs() - request.timeMs);
      if (elapsedMs >= MIN_RENEWAL_INTERVAL_MS) requestLock(request.lock);
    },

    releaseLock(receiptId: string) {
      const request = requestsByReceiptId.get(receiptId);
      requestsByReceiptId.delete(receiptId);
      if (request) void waitUntilReleasable(receiptId).then(() => sendUnlock(request.lock));
    },
  };
}

import type { Receipt } from '@/domain/order/receipt';
import type { RegisterResult } from '@/register/errors';
import type { LockReference, RegisterClient } from '@/register/register-client';
import { applyReceipts } from '@/state/sync/register-data';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { GetSession } from '@/state/session/session';
import type { StoreContext } from '@/state/store-context';

type LockCall = (client: RegisterClient) => Promise<RegisterResult<Receipt[]>>;

/** A lock only warns other devices. No write waits for one, and an unreleased one expires. */
export function createReceiptLocks(context: StoreContext, getSession: GetSession) {
  const { store, services } = context;
  const lockIdsByReceiptId = new Map<string, string>();
  const pendingReleases = new Set<LockReference>();

  /** Resolves with true if the register accepted the call. */
  async function sendLockCall(callRegister: LockCall): Promise<boolean> {
    const state = store.getState();
    const session = getSession();
    if (!session || !selectCanWrite(state)) return false;
    const result = await callRegister(session.client);
    if (store.getState().epoch !== state.epoch) return false;
    if (result.ok) applyReceipts(context, result.value);
    else if (result.error.type === 'conflict') applyReceipts(context, [result.error.receipt]);
    return result.ok;
  }

  async function sendRelease(lock: LockReference) {
    const isActive = store.getState().receipts[lock.receiptId] !== undefined;
    pendingReleases.add(lock);
    if (!isActive || (await sendLockCall((client) => client.unlockReceipt(lock)))) {
      pendingReleases.delete(lock);
    }
  }

  async function renewLock(receiptId: string): Promise<void> {
    const lockId = lockIdsByReceiptId.get(receiptId);
    const version = store.getState().receipts[receiptId]?.version;
    if (!lockId || !version) return;
    await sendLockCall((client) => client.lockReceipt({ receiptId, lockId }, version));
    // The register refuses a lock on an outdated version.
    if (store.getState().receipts[receiptId]?.version !== version) await renewLock(receiptId);
  }

  // Without this, a release during an outage would block other devices until the lock expires.
  store.subscribe(({ syncStatus }, previous) => {
    if (syncStatus !== 'live' || previous.syncStatus === 'live') return;
    for (const lock of pendingReleases) void sendRelease(lock);
  });

  return {
    renewLock: (receiptId: string) => void renewLock(receiptId),

    acquireLock(receiptId: string) {
      lockIdsByReceiptId.set(receiptId, services.createId());
      void renewLock(receiptId);
    },

    releaseLock(receiptId: string) {
      const lockId = lockIdsByReceiptId.get(receiptId);
      if (!lockId) return;
      lockIdsByReceiptId.delete(receiptId);
      void sendRelease({ receiptId, lockId });
    },
  };
}

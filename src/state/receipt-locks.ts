import type { Receipt } from '@/domain/receipt';
import type { RegisterResult } from '@/register/errors';
import type { RegisterClient } from '@/register/register-client';
import { applyReceipts } from './register-data';
import { selectCanWrite } from './selectors';
import type { GetSession } from './session';
import type { StoreContext } from './store-context';

type LockCall = (client: RegisterClient) => Promise<RegisterResult<Receipt[]>>;

/** A lock only warns other devices. No write waits for one, and an unreleased one expires. */
export function createReceiptLocks(context: StoreContext, getSession: GetSession) {
  const { store, services } = context;
  const lockIdsByReceiptId = new Map<string, string>();

  async function sendLockCall(receiptId: string, callRegister: LockCall) {
    const state = store.getState();
    const session = getSession();
    if (!session || !state.receipts[receiptId] || !selectCanWrite(state)) return;
    const result = await callRegister(session.client);
    if (store.getState().epoch !== state.epoch) return;
    if (result.ok) applyReceipts(context, result.value);
    else if (result.error.type === 'conflict') applyReceipts(context, [result.error.receipt]);
  }

  async function renewLock(receiptId: string): Promise<void> {
    const lockId = lockIdsByReceiptId.get(receiptId);
    const version = store.getState().receipts[receiptId]?.version;
    if (!lockId || !version) return;
    await sendLockCall(receiptId, (client) => client.lockReceipt({ receiptId, lockId }, version));
    // The register refuses a lock on an outdated version.
    if (store.getState().receipts[receiptId]?.version !== version) await renewLock(receiptId);
  }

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
      void sendLockCall(receiptId, (client) => client.unlockReceipt({ receiptId, lockId }));
    },
  };
}

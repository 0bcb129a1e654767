import type { Receipt } from '@/domain/receipt';
import type { RegisterResult } from '@/register/errors';
import type { RegisterClient } from '@/register/register-client';
import { applyReceipts } from './register-data';
import { selectCanWrite } from './selectors';
import type { GetSession } from './session';
import type { StoreContext } from './store-context';

type LockCall = (client: RegisterClient, receipt: Receipt) => Promise<RegisterResult<Receipt[]>>;

/** A lock only warns other devices. No write waits for one, and an unreleased one expires. */
export function createReceiptLocks(context: StoreContext, getSession: GetSession) {
  const { store, services } = context;
  const lockIdsByReceiptId = new Map<string, string>();

  async function sendLockCall(receiptId: string, callRegister: LockCall) {
    const state = store.getState();
    const receipt = state.receipts[receiptId];
    const session = getSession();
    if (!session || !receipt || !selectCanWrite(state)) return;
    const result = await callRegister(session.client, receipt);
    if (store.getState().epoch !== state.epoch) return;
    if (result.ok) applyReceipts(context, result.value);
    else if (result.error.type === 'conflict') applyReceipts(context, [result.error.receipt]);
  }

  function renewLock(receiptId: string) {
    const lockId = lockIdsByReceiptId.get(receiptId);
    if (!lockId) return;
    void sendLockCall(receiptId, (client, { version }) =>
      client.lockReceipt({ receiptId, lockId }, version),
    );
  }

  return {
    renewLock,

    acquireLock(receiptId: string) {
      lockIdsByReceiptId.set(receiptId, services.createId());
      renewLock(receiptId);
    },

    releaseLock(receiptId: string) {
      const lockId = lockIdsByReceiptId.get(receiptId);
      if (!lockId) return;
      lockIdsByReceiptId.delete(receiptId);
      void sendLockCall(receiptId, (client) => client.unlockReceipt({ receiptId, lockId }));
    },
  };
}

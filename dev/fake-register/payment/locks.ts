import type { Receipt } from '@/domain/order/receipt';
import type { LockReference } from '@/register/register-client';
import { getReceipt, getWritableReceipt, saveReceipt } from '@dev/fake-register/receipts/receipts';
import { getTimestamp, type Device, type RegisterState } from '@dev/fake-register/register-state';

const LOCK_DURATION_MS = 120_000;

function createLockKey(device: Device, { receiptId, lockId }: LockReference): string {
  return `${device.deviceId}/${receiptId}/${lockId}`;
}

function releaseLock(state: RegisterState, receipt: Receipt): Receipt {
  return saveReceipt(state, { ...receipt, state: 'open', lock: null });
}

export function lockReceipt(
  state: RegisterState,
  device: Device,
  reference: LockReference,
  baseVersion: number,
): Receipt {
  const { receiptId, lockId } = reference;
  const receipt = getWritableReceipt(state, device, { receiptId, baseVersion });
  if (state.releasedLockKeys.has(createLockKey(device, reference))) return receipt;
  state.lockIdsByReceiptId.set(receiptId, lockId);
  const lock = { ...device, expiresAt: getTimestamp(state, LOCK_DURATION_MS) };
  return saveReceipt(state, { ...receipt, state: 'paying', lock });
}

export function unlockReceipt(
  state: RegisterState,
  device: Device,
  reference: LockReference,
): Receipt {
  const receipt = getReceipt(state, reference.receiptId);
  // Recorded even if the lock is not held: its lock request may still be in the network.
  state.releasedLockKeys.add(createLockKey(device, reference));
  const isHeld =
    receipt.lock?.deviceId === device.deviceId &&
    state.lockIdsByReceiptId.get(receipt.id) === reference.lockId;
  return isHeld ? releaseLock(state, receipt) : receipt;
}

export function releaseDeviceLocks(state: RegisterState, deviceId: string): void {
  for (const receipt of state.activeReceiptsById.values()) {
    if (receipt.lock?.deviceId === deviceId) releaseLock(state, receipt);
  }
}

/** Runs before each request and heartbeat, so a register without open streams holds no timer. */
export function expireLocks(state: RegisterState): void {
  for (const receiptId of state.lockIdsByReceiptId.keys()) {
    const receipt = getReceipt(state, receiptId);
    if (receipt.state !== 'paying' || !receipt.lock) continue;
    if (Date.parse(receipt.lock.expiresAt) <= state.clock.getTimeMs()) {
      saveReceipt(state, { ...receipt, state: 'open' });
    }
  }
}

import { sumBy } from 'es-toolkit/math/sumBy';
import { getLockStatus, type Receipt } from '@/domain/order/receipt';
import type { PaymentDraft } from './payment-draft';

/** `amountCents` is null if a lock expired without a report, as when its device went offline. */
export type UnbookedWarning = { deviceLabel: string; amountCents: number | null };

/**
 * Returns the money that may have been collected for `receipt` and is not among the parts of
 * `draft`. Without a draft this includes the device's own entry, which a merge can have carried.
 * Returns null while another device holds the lock, which already blocks this one.
 */
export function findUnbookedWarning(
  receipt: Receipt,
  deviceId: string | undefined,
  draft: PaymentDraft | undefined,
): UnbookedWarning | null {
  const lockStatus = getLockStatus(receipt, deviceId);
  if (lockStatus === 'foreign') return null;
  const entries = receipt.unbookedPayments.filter((entry) => !draft || entry.deviceId !== deviceId);
  if (entries.length > 0) {
    return {
      deviceLabel: entries.map((entry) => entry.deviceLabel).join(', '),
      amountCents: sumBy(entries, (entry) => entry.amountCents),
    };
  }
  if (lockStatus !== 'foreign_expired' || !receipt.lock) return null;
  return { deviceLabel: receipt.lock.deviceLabel, amountCents: null };
}

import type { Receipt } from '@/domain/order/receipt';
import type { UnbookedPayment, UnbookedReport } from '@/domain/payment/unbooked-payment';
import { getActiveReceipt, saveReceipt } from '@dev/fake-register/receipts/receipts';
import type { Device, RegisterState } from '@dev/fake-register/register-state';

/** Replaces the entry of `device`, unless it has already reported a higher revision. */
export function reportUnbookedPayment(
  state: RegisterState,
  device: Device,
  receiptId: string,
  { amountCents, revision }: UnbookedReport,
): Receipt {
  const receipt = getActiveReceipt(state, receiptId);
  const key = `${device.deviceId}/${receiptId}`;
  if (revision < (state.unbookedRevisionsByKey.get(key) ?? 0)) return receipt;
  state.unbookedRevisionsByKey.set(key, revision);
  const otherEntries = receipt.unbookedPayments.filter(
    ({ deviceId }) => deviceId !== device.deviceId,
  );
  const ownEntries = amountCents > 0 ? [{ ...device, amountCents }] : [];
  return saveReceipt(state, { ...receipt, unbookedPayments: [...otherEntries, ...ownEntries] });
}

/** Returns the entries of both receipts, with one sum for each device. */
export function mergeUnbookedPayments(source: Receipt, target: Receipt): UnbookedPayment[] {
  const entriesByDeviceId = new Map<string, UnbookedPayment>();
  for (const entry of [...target.unbookedPayments, ...source.unbookedPayments]) {
    const previousCents = entriesByDeviceId.get(entry.deviceId)?.amountCents ?? 0;
    const amountCents = previousCents + entry.amountCents;
    entriesByDeviceId.set(entry.deviceId, { ...entry, amountCents });
  }
  return [...entriesByDeviceId.values()];
}

import {
  calculateChangeCents,
  calculateChargeCents,
  sumTipCents,
  findPaymentError,
  type Payment,
  type PaymentPart,
} from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import type { WriteResponse } from '@/domain/write';
import { listHeldLines } from '@/domain/service/line-groups';
import { MESSAGES } from '@dev/fake-register/messages';
import { printReceipt } from '@dev/fake-register/receipts/printer';
import { endReceipt } from '@dev/fake-register/receipts/receipts';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { hasCapability } from '@dev/fake-register/service/capabilities';
import { setKitchenStatus } from '@dev/fake-register/service/kitchen';
import { debitVouchers } from './vouchers';

function isValidPart(part: PaymentPart): boolean {
  if (calculateChargeCents(part) === 0) return false;
  if (part.method !== 'cash' && part.tenderedCents !== undefined) return false;
  if (part.method !== 'voucher') return part.voucherCode === undefined;
  return part.voucherCode !== undefined && !part.tipCents;
}

export function payReceipt(
  state: RegisterState,
  receipt: Receipt,
  parts: PaymentPart[],
): WriteResponse & { payment: Payment } {
  const paymentError = findPaymentError(receipt.totalCents, parts);
  if (paymentError === 'negative_total') {
    throw createRefusal('payment_invalid', MESSAGES.negativeTotal);
  }
  if (paymentError || !parts.every(isValidPart)) {
    throw createRefusal('payment_invalid', MESSAGES.paymentInvalid);
  }
  if (sumTipCents(parts) > 0 && !hasCapability(state, 'tips')) {
    throw createRefusal('payment_invalid', MESSAGES.unsupported);
  }
  debitVouchers(state, receipt, parts);
  const heldLineIds = listHeldLines(receipt.lines).map(({ id }) => id);
  const fired = setKitchenStatus(state, receipt, heldLineIds, 'fired');

  const serialNumber = String(state.payments.length + 1).padStart(4, '0');
  const payment: Payment = {
    receiptId: receipt.id,
    parts,
    changeCents: calculateChangeCents(parts),
    status: 'confirmed',
    registerReceiptNo: state.receiptNumberPrefix + serialNumber,
  };
  state.payments.push(payment);
  return {
    receipts: [endReceipt(state, fired.receipt, 'closed')],
    payment,
    printStatus: printReceipt(state, receipt, payment),
    ...(heldLineIds.length > 0 && { kitchenPrintStatus: fired.printStatus }),
  };
}

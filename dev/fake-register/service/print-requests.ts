import type { PrintPayload, WriteResponse } from '@/domain/write';
import { MESSAGES } from '@dev/fake-register/messages';
import {
  printInterimBill,
  printKitchenMessage,
  printReceipt,
} from '@dev/fake-register/receipts/printer';
import { getActiveReceipt, getReceipt, saveReceipt } from '@dev/fake-register/receipts/receipts';
import { getTimestamp, type RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { SERVICE_MESSAGES } from './messages';

export function printDocument(
  state: RegisterState,
  receiptId: string,
  { kind, text }: PrintPayload,
): WriteResponse {
  if (kind === 'interim_bill') {
    const receipt = getActiveReceipt(state, receiptId);
    const printStatus = printInterimBill(state, receipt);
    if (printStatus === 'failed') return { receipts: [receipt], printStatus };
    return {
      receipts: [saveReceipt(state, { ...receipt, billPrintedAt: getTimestamp(state) })],
      printStatus,
    };
  }
  if (kind === 'kitchen_message') {
    if (text === undefined) throw createRefusal('invalid_request', MESSAGES.invalidRequest);
    const receipt = getActiveReceipt(state, receiptId);
    return { receipts: [receipt], printStatus: printKitchenMessage(state, receipt, text) };
  }
  const receipt = getReceipt(state, receiptId);
  const payment = state.payments.findLast((candidate) => candidate.receiptId === receiptId);
  if (!payment || receipt.state !== 'closed') {
    throw createRefusal('print_invalid', SERVICE_MESSAGES.printInvalid);
  }
  return { receipts: [receipt], printStatus: printReceipt(state, receipt, payment, kind) };
}

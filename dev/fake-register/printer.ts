import { capitalize } from 'es-toolkit/string/capitalize';
import {
  calculateChargeCents,
  calculateTipCents,
  type Payment,
  type PaymentPart,
} from '@/domain/payment/payment';
import { calculateTotalCents, type Receipt, type ReceiptLine } from '@/domain/order/receipt';
import type { PrintStatus } from '@/domain/write';
import { getTable } from './receipts';
import type { PrintJob, RegisterState } from './register-state';

const COLUMN_COUNT = 36;
const SEPARATOR = '-'.repeat(COLUMN_COUNT);

function formatAmountRow(label: string, amountCents: number): string {
  const amount = (amountCents / 100).toFixed(2);
  return `${label.padEnd(COLUMN_COUNT - amount.length - 1)} ${amount}`;
}

function formatItem(line: ReceiptLine): string {
  return `${line.qty} x ${line.name}`;
}

function formatOrderRow(line: ReceiptLine): string {
  return line.note ? `${formatItem(line)}\n    ${line.note}` : formatItem(line);
}

function formatPartRow(part: PaymentPart): string {
  const label = `${capitalize(part.method)} ${part.voucherCode ?? ''}`;
  return formatAmountRow(label, part.tenderedCents ?? calculateChargeCents(part));
}

function printRows(
  state: RegisterState,
  kind: PrintJob['kind'],
  receipt: Receipt,
  title: string,
  rows: string[],
): PrintStatus {
  if (!state.switches.hasPaper) return 'failed';
  const header = [title, `Table ${getTable(state, receipt.tableId).name}`, SEPARATOR];
  state.printJobs.push({ kind, receiptId: receipt.id, text: [...header, ...rows].join('\n') });
  return 'printed';
}

export function printOrder(
  state: RegisterState,
  receipt: Receipt,
  addedLines: ReceiptLine[],
  removedLines: ReceiptLine[],
): PrintStatus {
  return printRows(state, 'order', receipt, 'ORDER', [
    ...addedLines.map(formatOrderRow),
    ...removedLines.map((line) => `VOID ${formatOrderRow(line)}`),
  ]);
}

export function printReceipt(
  state: RegisterState,
  receipt: Receipt,
  payment: Payment,
): PrintStatus {
  const tipCents = calculateTipCents(payment.parts);
  return printRows(state, 'receipt', receipt, `RECEIPT ${payment.registerReceiptNo}`, [
    ...receipt.lines.map((line) => formatAmountRow(formatItem(line), calculateTotalCents([line]))),
    SEPARATOR,
    formatAmountRow(`Total ${state.catalog.currency}`, receipt.totalCents),
    ...(tipCents > 0 ? [formatAmountRow('Tip', tipCents)] : []),
    ...payment.parts.map(formatPartRow),
    ...(payment.changeCents > 0 ? [formatAmountRow('Change', payment.changeCents)] : []),
  ]);
}

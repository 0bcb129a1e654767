import { capitalize } from 'es-toolkit/string/capitalize';
import { isTableNumber } from '@/domain/catalog/table-name';
import {
  calculateChargeCents,
  sumTipCents,
  type Payment,
  type PaymentPart,
} from '@/domain/payment/payment';
import { calculateTotalCents, type Receipt, type ReceiptLine } from '@/domain/order/receipt';
import type { PrintStatus } from '@/domain/write';
import { listKitchenLines } from '@/domain/service/line-groups';
import { getTable } from './receipts';
import type { PrintJob, RegisterState } from '@dev/fake-register/register-state';

const COLUMN_COUNT = 36;
const SEPARATOR = '-'.repeat(COLUMN_COUNT);

export function formatTableName(name: string): string {
  return isTableNumber(name) ? `Table ${name}` : name;
}

function formatAmountRow(label: string, amountCents: number): string {
  const amount = (amountCents / 100).toFixed(2);
  return `${label.padEnd(COLUMN_COUNT - amount.length - 1)} ${amount}`;
}

const RECEIPT_TITLES = {
  receipt: 'RECEIPT',
  receipt_copy: 'COPY OF RECEIPT',
  business_receipt: 'BUSINESS RECEIPT',
};
const BUSINESS_FIELD_ROWS = [SEPARATOR, 'Occasion:', 'Guests:', 'Signature:'];

export type VoidedLine = ReceiptLine & { reason?: string };

function formatItem(line: ReceiptLine): string {
  return `${line.qty} x ${line.name}`;
}

/** The options of `line`, then each of `details` that is a text. */
function formatDetailRows(line: ReceiptLine, details: (string | false | undefined)[]): string[] {
  const options = line.options?.map(({ name }) => name).join(', ');
  return [options, ...details].filter(Boolean).map((text) => `    ${text}`);
}

function formatOrderRow(state: RegisterState, line: VoidedLine): string {
  const course = state.catalog.courses.find(({ id }) => id === line.courseId);
  const seat = line.seatNumber !== undefined && `Seat ${line.seatNumber}`;
  const position = [course?.name, seat].filter(Boolean).join(', ');
  return [formatItem(line), ...formatDetailRows(line, [line.note, position, line.reason])].join(
    '\n',
  );
}

function formatBillRows(state: RegisterState, receipt: Receipt): string[] {
  return [
    ...receipt.lines.flatMap((line) => [
      formatAmountRow(formatItem(line), calculateTotalCents([line])),
      ...formatDetailRows(line, [line.discount?.name]),
    ]),
    SEPARATOR,
    formatAmountRow(`Total ${state.catalog.currency}`, receipt.totalCents),
  ];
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
  const table = formatTableName(getTable(state, receipt.tableId).name);
  const header = [title, table, receipt.name, receipt.isTakeaway && 'TAKE-AWAY', SEPARATOR].filter(
    Boolean,
  );
  state.printJobs.push({ kind, receiptId: receipt.id, text: [...header, ...rows].join('\n') });
  return 'printed';
}

/** Prints no job if there is no line. */
export function printOrder(
  state: RegisterState,
  receipt: Receipt,
  firedLines: ReceiptLine[],
  voidedLines: VoidedLine[],
): PrintStatus {
  const rows = [
    ...firedLines.map((line) => formatOrderRow(state, line)),
    ...voidedLines.map((line) => `VOID ${formatOrderRow(state, line)}`),
  ];
  return rows.length > 0 ? printRows(state, 'order', receipt, 'ORDER', rows) : 'printed';
}

/** Prints no job unless the kitchen is working on one of `lines`, and their table changes. */
export function printTableChange(
  state: RegisterState,
  source: Receipt,
  target: Receipt,
  lines: ReceiptLine[],
): { printStatus?: PrintStatus } {
  const kitchenLines = listKitchenLines(lines);
  if (source.tableId === target.tableId || kitchenLines.length === 0) return {};
  const rows = [
    `From ${formatTableName(getTable(state, source.tableId).name)}`,
    ...kitchenLines.map((line) => formatOrderRow(state, line)),
  ];
  return { printStatus: printRows(state, 'table_change', target, 'TABLE CHANGE', rows) };
}

export function printKitchenMessage(
  state: RegisterState,
  receipt: Receipt,
  text: string,
): PrintStatus {
  return printRows(state, 'kitchen_message', receipt, 'MESSAGE', [text]);
}

export function printInterimBill(state: RegisterState, receipt: Receipt): PrintStatus {
  return printRows(state, 'interim_bill', receipt, 'INTERIM BILL', formatBillRows(state, receipt));
}

export function printReceipt(
  state: RegisterState,
  receipt: Receipt,
  payment: Payment,
  kind: keyof typeof RECEIPT_TITLES = 'receipt',
): PrintStatus {
  const tipCents = sumTipCents(payment.parts);
  return printRows(state, kind, receipt, `${RECEIPT_TITLES[kind]} ${payment.registerReceiptNo}`, [
    ...formatBillRows(state, receipt),
    ...(tipCents > 0 ? [formatAmountRow('Tip', tipCents)] : []),
    ...payment.parts.map(formatPartRow),
    ...(payment.changeCents > 0 ? [formatAmountRow('Change', payment.changeCents)] : []),
    ...(kind === 'business_receipt' ? BUSINESS_FIELD_ROWS : []),
  ]);
}

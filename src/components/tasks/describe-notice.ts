import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { match } from 'ts-pattern';
import { formatParts } from '@/components/payment/payment-labels';
import type { NoticeOf } from '@/domain/notice';
import { listChangeLines } from '@/domain/order/order';
import { sumChargeCents, type PaymentPart } from '@/domain/payment/payment';
import type { PendingOp } from '@/domain/pending-op';
import type { PrintNotice, TaskOf, WriteFailure } from '@/domain/task';
import { listCorrectionTexts } from './correction-text';
import { joinLines, type TaskText, type TextContext } from './task-text';

const WARNING = { tone: 'warning', icon: TriangleAlert, action: { type: 'dismiss' } } as const;
const ERROR = { tone: 'error', icon: CircleAlert, action: { type: 'dismiss' } } as const;

/** The lines, the parts or the target table of `operation`. */
export function formatOperation(context: TextContext, operation: PendingOp): string | undefined {
  return match(operation)
    .with({ kind: 'lines' }, ({ payload }) =>
      joinLines(
        context.formatLines(listChangeLines(payload)),
        listCorrectionTexts(context.t, payload).join(', '),
      ),
    )
    .with({ kind: 'pay' }, ({ payload }) =>
      formatParts(context.t, context.formatMoney, payload.parts),
    )
    .with({ kind: 'transfer' }, ({ payload }) =>
      context.t('notices.moveTarget', { table: context.getTableTitle(payload.tableId) }),
    )
    .with({ kind: 'print' }, ({ payload }) => payload.text)
    .with(
      { kind: 'split' },
      ({ payload: { tableId } }) =>
        tableId && context.t('notices.moveTarget', { table: context.getTableTitle(tableId) }),
    )
    .with({ kind: 'kitchen_status' }, { kind: 'assignment' }, () => undefined)
    .exhaustive();
}

export function formatFailureCause({ t }: TextContext, failure: WriteFailure): string {
  if (failure.type === 'write_refused') return failure.message;
  const cause = t(failure.hasServerError ? 'notices.serverError' : 'notices.notReceived');
  return `${cause} ${t(failure.kind === 'pay' ? 'notices.finishAgain' : 'notices.nothingBooked')}`;
}

function formatPrintStep(context: TextContext, notice: PrintNotice): string {
  const { t, getTableTitle, formatLines } = context;
  if (notice.type === 'receipt_not_printed') {
    return t('notices.notPrinted.receipt', { number: notice.registerReceiptNo });
  }
  if (notice.sourceTableId !== undefined) {
    return t('notices.notPrinted.tableChange', {
      source: getTableTitle(notice.sourceTableId),
      target: getTableTitle(notice.tableId),
      lines: formatLines(notice.lines ?? []),
    });
  }
  return notice.lines
    ? t('notices.notPrinted.order', { lines: formatLines(notice.lines) })
    : t('notices.notPrinted.orderWithoutLines');
}

export function describePrintFailures(context: TextContext, notices: PrintNotice[]): TaskText {
  const { t, getTableTitle } = context;
  const [notice, secondNotice] = notices;
  if (notice && !secondNotice) {
    const title = t('notices.notPrinted.title', { table: getTableTitle(notice.tableId) });
    return { ...WARNING, icon: Printer, title, message: formatPrintStep(context, notice) };
  }
  return {
    ...WARNING,
    icon: Printer,
    title: t('notices.notPrinted.mergedTitle', { count: notices.length }),
    message: t('notices.notPrinted.mergedMessage'),
    details: notices.map((other) => ({
      label: getTableTitle(other.tableId),
      text: formatPrintStep(context, other),
    })),
  };
}

function describeReset(
  context: TextContext,
  { lostReceipts, reopenedPayments }: NoticeOf<'register_reset'>,
) {
  const { t, getTableTitle, formatLines, formatMoney } = context;
  const lostDetails = lostReceipts
    .filter(({ lines }) => lines.length > 0)
    .map(({ tableId, lines }) => ({ label: getTableTitle(tableId), text: formatLines(lines) }));
  const paidDetails = reopenedPayments.map(({ tableId, registerReceiptNo, chargeCents }) => ({
    label: getTableTitle(tableId),
    text: t('notices.reset.reopened', {
      amount: formatMoney(chargeCents),
      number: registerReceiptNo,
    }),
  }));
  return {
    ...WARNING,
    title: t('notices.reset.title'),
    message: t(lostDetails.length > 0 ? 'notices.reset.lostMessage' : 'notices.reset.message'),
    details: [...lostDetails, ...paidDetails],
  };
}

function describeRefund(context: TextContext, parts: PaymentPart[]): string {
  const { t, formatMoney } = context;
  const refundCents = sumChargeCents(parts.filter(({ method }) => method !== 'voucher'));
  return joinLines(
    refundCents > 0 && t('notices.orphanedRefund', { amount: formatMoney(refundCents) }),
    t('notices.orphanedParts', { parts: formatParts(t, formatMoney, parts) }),
  );
}

export function describeNotice(context: TextContext, notice: TaskOf<'notice'>['notice']): TaskText {
  const { t, getTableTitle, formatName, formatLines } = context;
  const table = 'tableId' in notice ? getTableTitle(notice.tableId) : '';
  return match(notice)
    .returnType<TaskText>()
    .with({ type: 'line_refused', isDiscount: true }, ({ qty, name, message }) => ({
      ...ERROR,
      title: t('notices.discountRefused', { table, qty, name }),
      message,
    }))
    .with({ type: 'line_refused' }, ({ qty, message, ...item }) => ({
      ...ERROR,
      title: t(qty > 0 ? 'notices.additionRefused' : 'notices.reductionRefused', {
        table,
        qty: Math.abs(qty),
        name: formatName(item),
      }),
      message,
    }))
    .with({ type: 'write_refused' }, { type: 'write_aborted' }, (failure) => ({
      ...ERROR,
      title: t(`notices.failed.${failure.kind}`, { table }),
      message: formatFailureCause(context, failure),
      ...(failure.kind === 'pay' && { action: { type: 'pay', receiptId: failure.receiptId } }),
    }))
    .with({ type: 'outcome_indeterminate' }, ({ operation }) => {
      const hasAdditions = operation.kind === 'lines' && operation.payload.additions.length > 0;
      return {
        ...WARNING,
        title: t(`notices.indeterminate.${operation.kind}`, { table }),
        message: joinLines(formatOperation(context, operation), t('notices.indeterminateMessage')),
        ...(hasAdditions && { action: { type: 'enter_again' } }),
      };
    })
    .with({ type: 'payment_orphaned' }, ({ parts }) => ({
      ...WARNING,
      title: t('notices.orphaned', { table }),
      message: describeRefund(context, parts),
    }))
    .with({ type: 'request_not_printed' }, ({ printKind, text }) => ({
      ...WARNING,
      icon: Printer,
      title: t('notices.notPrinted.title', { table }),
      message: t(`notices.notPrinted.requests.${printKind}`, { text }),
    }))
    .with({ type: 'lines_still_held' }, ({ lines }) => ({
      ...WARNING,
      title: t('notices.stillHeld', { table, lines: formatLines(lines) }),
      message: t('notices.stillHeldMessage'),
    }))
    .with({ type: 'receipt_moved' }, ({ targetTableId, isSplit }) => ({
      ...WARNING,
      tone: 'neutral',
      icon: ArrowRightLeft,
      title: t('notices.moved', { table }),
      message: t(isSplit ? 'split.movedMessage' : 'notices.movedMessage', {
        table: getTableTitle(targetTableId),
      }),
    }))
    .with({ type: 'register_reset' }, (reset) => describeReset(context, reset))
    .with({ type: 'storage_write_failed' }, () => ({
      ...ERROR,
      title: t('notices.storageWriteFailed'),
      message: t('notices.storageWriteFailedMessage'),
    }))
    .with({ type: 'records_quarantined' }, () => ({
      ...ERROR,
      title: t('notices.quarantined'),
      message: t('notices.quarantinedMessage'),
    }))
    .exhaustive();
}

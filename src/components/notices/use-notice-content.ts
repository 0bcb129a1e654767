import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { countDraftUnits } from '@/domain/order/draft';
import type { NoticeEntry } from '@/domain/notice';
import { listChangeLines } from '@/domain/order/order';
import { sumChargeCents, type PaymentPart } from '@/domain/payment/payment';
import type { PendingOp } from '@/domain/pending-op';
import { MAX_QTY } from '@/domain/primitives';
import type { BannerContent } from '@/ui/banner';
import { formatPart } from '@/components/payment/payment-labels';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { formatConflictNotice } from './change-message';

function createError(title: string, message?: string): BannerContent {
  return { tone: 'error', icon: CircleAlert, title, message };
}

function createWarning(title: string, message?: string, icon = TriangleAlert): BannerContent {
  return { tone: 'warning', icon, title, message };
}

/** Translates a notice of the store into text for the waiter. */
export function useNoticeContent({ id, notice }: NoticeEntry): BannerContent {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { undoDiscard } = useActions();
  const conflictMessage = useAppState((state) =>
    notice.type === 'conflict' ? formatConflictNotice(t, state, notice) : undefined,
  );
  const table = useTableTitle('tableId' in notice ? notice.tableId : '');

  function describeParts(parts: PaymentPart[]) {
    return parts.map((part) => formatPart(t, formatMoney, part)).join(', ');
  }

  function describeOrphanedParts(parts: PaymentPart[]) {
    const refundCents = sumChargeCents(parts.filter(({ method }) => method !== 'voucher'));
    const partList = t('notices.orphanedParts', { parts: describeParts(parts) });
    if (refundCents === 0) return partList;
    return `${t('notices.orphanedRefund', { amount: formatMoney(refundCents) })} ${partList}`;
  }

  function describeOperation(operation: PendingOp) {
    if (operation.kind === 'pay') return describeParts(operation.payload.parts);
    if (operation.kind !== 'lines') return '';
    return listChangeLines(operation.payload)
      .map(({ qty, name, note }) => `${qty}× ${name}${note && ` (${note})`}`)
      .join(', ');
  }

  return match(notice)
    .returnType<BannerContent>()
    .with({ type: 'order_sent' }, ({ unitCount, hasReductions }) => ({
      tone: 'inverse',
      icon: Check,
      title: hasReductions
        ? t('notices.changesSent')
        : t('notices.orderSent', { count: unitCount }),
    }))
    .with({ type: 'draft_discarded' }, ({ draft }) => ({
      tone: 'inverse',
      icon: Trash,
      title: t('notices.discarded', { count: countDraftUnits(draft) }),
      action: { label: t('notices.undo'), onPress: () => undoDiscard(id) },
    }))
    .with({ type: 'conflict' }, () =>
      createWarning(t('common.conflictTitle'), conflictMessage, RefreshCw),
    )
    .with({ type: 'products_unavailable' }, ({ names }) =>
      createWarning(t('notices.soldOut'), names.join(', ')),
    )
    .with({ type: 'qty_limit' }, () => createWarning(t('notices.qtyLimit', { max: MAX_QTY })))
    .with({ type: 'order_not_printed' }, () =>
      createWarning(t('notices.notPrinted'), table, Printer),
    )
    .with({ type: 'receipt_not_printed' }, ({ registerReceiptNo: number }) =>
      createWarning(
        t('notices.receiptNotPrinted', { table, number }),
        t('notices.receiptNotPrintedMessage'),
        Printer,
      ),
    )
    .with({ type: 'register_reset' }, () =>
      createWarning(t('notices.registerReset'), t('notices.registerResetMessage')),
    )
    .with({ type: 'outcome_indeterminate' }, ({ operation }) =>
      createWarning(
        t(`notices.indeterminate.${operation.kind}`, { table }),
        `${t('notices.indeterminateMessage')} ${describeOperation(operation)}`,
      ),
    )
    .with({ type: 'payment_orphaned' }, ({ parts }) =>
      createWarning(t('notices.orphaned', { table }), describeOrphanedParts(parts)),
    )
    .with({ type: 'line_refused' }, ({ qty, name, message }) => {
      const key = qty > 0 ? 'notices.additionRefused' : 'notices.reductionRefused';
      return createError(t(key, { table, qty: Math.abs(qty), name }), message);
    })
    .with({ type: 'write_refused' }, ({ kind, message }) =>
      createError(t(`notices.failed.${kind}`, { table }), message),
    )
    .with({ type: 'write_aborted' }, ({ kind }) =>
      createError(
        t(`notices.failed.${kind}`, { table }),
        t(kind === 'pay' ? 'notices.paymentAborted' : 'notices.aborted'),
      ),
    )
    .with({ type: 'storage_write_failed' }, () =>
      createError(t('notices.storageWriteFailed'), t('notices.storageWriteFailedMessage')),
    )
    .with({ type: 'change_invalid' }, () =>
      createError(t('notices.changeInvalid'), t('notices.changeInvalidMessage')),
    )
    .with({ type: 'records_quarantined' }, () =>
      createError(t('notices.quarantined'), t('notices.quarantinedMessage')),
    )
    .exhaustive();
}

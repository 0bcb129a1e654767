import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { match } from 'ts-pattern';
import { useLineText } from '@/components/lines/use-line-text';
import { formatClosure, formatRemoteChanges } from '@/components/notices/change-message';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitleFormatter } from '@/components/tables/table-title';
import type { RecordCounts } from '@/domain/catalog/catalog';
import type { Draft } from '@/domain/order/draft/draft';
import type { PendingOp } from '@/domain/pending-op';
import type { Task, TaskOf } from '@/domain/task';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectSendBlocker, type SendBlocker } from '@/state/selectors/write-selectors';
import { listCorrectionTexts } from './correction-text';
import {
  describeNotice,
  describePrintFailures,
  formatFailureCause,
  formatOperation,
} from './describe-notice';
import { joinLines, type TaskText, type TextContext } from './task-text';

const RECORD_KINDS = ['rooms', 'tables', 'categories', 'products'] as const;

/** Returns why the draft of `order` is not sent, or undefined if it only waits for Send. */
function formatUnsentCause(
  context: TextContext,
  state: AppState,
  { order, failure }: TaskOf<'unsent'>,
): string | undefined {
  const { t, formatLines } = context;
  const { receiptId, status, receipt, soldOutLines } = order;
  return match(selectSendBlocker(state, order))
    .with(null, () => failure && formatFailureCause(context, failure))
    .with('pending', () => t('tasks.waitsForResult'))
    .when(
      () => status === 'malformed',
      () => t('connection.malformedReceipt.message'),
    )
    .with('conflict', () =>
      joinLines(t('common.conflictTitle'), formatRemoteChanges(t, state, receiptId)),
    )
    .with('closed', () => formatClosure(t, state, receiptId))
    .with('locked', () => t('common.lock.foreignTitle', { label: receipt?.lock?.deviceLabel }))
    .with('repriced', () => t('order.repriced.title'))
    .with('sold_out', () => t('notices.soldOutLines', { lines: formatLines(soldOutLines) }))
    .exhaustive();
}

function describeUnsent(
  context: TextContext,
  { order }: TaskOf<'unsent'>,
  blocker: SendBlocker | null,
  cause: string | undefined,
  draft: Draft | undefined,
): TaskText {
  const { t, getTableTitle, formatLines } = context;
  const { receiptId, tableId } = order;
  return {
    tone: 'unsent',
    icon: CircleAlert,
    title: t('notices.failed.lines', { table: getTableTitle(tableId) }),
    message: joinLines(
      formatLines(order.unsentLines),
      listCorrectionTexts(t, draft).join(', '),
      cause,
    ),
    action: blocker ? { type: 'open', tableId, receiptId } : { type: 'send', receiptId },
  };
}

function describePending(context: TextContext, operation: PendingOp): TaskText {
  const { t, getTableTitle } = context;
  const { kind, receiptId, tableId, hasServerError } = operation;
  return {
    tone: 'warning',
    icon: Hourglass,
    title: t(`tasks.pending.${kind}`, { table: getTableTitle(tableId) }),
    message: joinLines(
      formatOperation(context, operation),
      hasServerError && t('notices.serverError'),
      t(kind === 'pay' ? 'tasks.pendingPayment' : 'tasks.pendingWrite'),
    ),
    action: { type: 'open', tableId, receiptId },
  };
}

function describeOmittedRecords({ t }: TextContext, counts: RecordCounts): TaskText {
  const records = RECORD_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => t(`tasks.omitted.${kind}`, { count: counts[kind] }))
    .join(', ');
  return {
    tone: 'neutral',
    icon: BookOpen,
    title: t('tasks.omitted.title', { records }),
    message: t('tasks.omitted.message'),
  };
}

/** Derives the text of `task` from the current state. */
export function useTaskText(task: Task): TaskText {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { formatName, formatLines } = useLineText();
  const getTableTitle = useTableTitleFormatter();
  const sendBlocker = useAppState((state) =>
    task.type === 'unsent' ? selectSendBlocker(state, task.order) : null,
  );
  const draft = useAppState((state) =>
    task.type === 'unsent' ? state.localChanges.drafts[task.order.receiptId] : undefined,
  );
  const context = { t, formatMoney, formatName, formatLines, getTableTitle };
  const unsentCause = useAppState((state) =>
    task.type === 'unsent' ? formatUnsentCause(context, state, task) : undefined,
  );

  return match(task)
    .returnType<TaskText>()
    .with({ type: 'notice' }, ({ notice }) => describeNotice(context, notice))
    .with({ type: 'not_printed' }, ({ notices }) => describePrintFailures(context, notices))
    .with({ type: 'unsent' }, (unsent) =>
      describeUnsent(context, unsent, sendBlocker, unsentCause, draft),
    )
    .with({ type: 'pending' }, ({ operation }) => describePending(context, operation))
    .with({ type: 'unfinished_payment' }, ({ receiptId, tableId }) => ({
      tone: 'warning',
      icon: Wallet,
      title: t('tasks.unfinishedPayment', { table: getTableTitle(tableId) }),
      message: t('tasks.unfinishedPaymentMessage'),
      action: { type: 'pay', receiptId },
    }))
    .with({ type: 'malformed_receipt' }, ({ tableId }) => ({
      tone: 'error',
      icon: TriangleAlert,
      title: t('tasks.malformed', { table: getTableTitle(tableId) }),
      message: t('connection.malformedReceipt.tableMessage'),
      action: { type: 'open', tableId },
    }))
    .with({ type: 'omitted_records' }, ({ counts }) => describeOmittedRecords(context, counts))
    .exhaustive();
}

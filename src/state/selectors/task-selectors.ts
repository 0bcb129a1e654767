import { partition } from 'es-toolkit/array/partition';
import { weakMapMemoize } from 'reselect';
import type { RecordCounts } from '@/domain/catalog/catalog';
import type { TaskNotice, NoticeEntry } from '@/domain/notice';
import type { Order } from '@/domain/order/order';
import { isVersioned, type PendingOp } from '@/domain/pending-op';
import { isFailureOf, isWriteFailure, mergeNotices, type Task } from '@/domain/task';
import type { AppState } from '@/state/app-state';
import { selectOmittedRecordCounts } from './catalog-selectors';
import { isNoticeInScope, selectTaskEntries, type NoticeScope } from './notice-selectors';
import { selectAlertOrders, selectOrder, selectOrderStatus } from './order-selectors';
import { selectIsOffline } from './status-selectors';
import { selectMalformedTableIds } from './table-selectors';

// Each task keeps its identity until its source changes. Compare the lists shallowly.

type Entry = NoticeEntry<TaskNotice>;

const createNoticeTasks = weakMapMemoize((...entries: Entry[]) => mergeNotices(entries));

const createUnsentTask = weakMapMemoize((order: Order, entry: Entry | undefined): Task => ({
  type: 'unsent',
  id: `unsent ${order.receiptId}`,
  noticeIds: entry ? [entry.id] : [],
  order,
  failure: entry && isWriteFailure(entry.notice) ? entry.notice : undefined,
}));

const createPendingTask = weakMapMemoize((operation: PendingOp): Task => ({
  type: 'pending',
  id: `pending ${operation.id}`,
  noticeIds: [],
  operation,
}));

const createPaymentTask = weakMapMemoize(({ receiptId, tableId }: Order): Task => ({
  type: 'unfinished_payment',
  id: `payment ${receiptId}`,
  noticeIds: [],
  receiptId,
  tableId,
}));

const createMalformedTask = weakMapMemoize((tableId: string): Task => ({
  type: 'malformed_receipt',
  id: `malformed ${tableId}`,
  noticeIds: [],
  tableId,
}));

const createOmittedTask = weakMapMemoize((counts: RecordCounts): Task => ({
  type: 'omitted_records',
  id: 'omitted',
  noticeIds: [],
  counts,
}));

function selectPendingTasks({ localChanges }: AppState): Task[] {
  return localChanges.operations
    .filter(({ status }) => status === 'unknown')
    .map((operation) => createPendingTask(operation));
}

/** Omits a payment whose failure is one of `entries`. */
function selectPaymentTasks(state: AppState, entries: Entry[]): Task[] {
  return Object.keys(state.localChanges.paymentDrafts)
    .filter((receiptId) => !entries.some(({ notice }) => isFailureOf(notice, 'pay', receiptId)))
    .flatMap((receiptId) => selectOrder(state, receiptId) ?? [])
    .filter((order) => !order.operation && selectOrderStatus(state, order) === 'unfinished')
    .map((order) => createPaymentTask(order));
}

function selectUnsentTasks(state: AppState, failures: Entry[]): Task[] {
  return selectAlertOrders(state)
    .filter((order) => order.unsentUnitCount > 0)
    .map((order) =>
      createUnsentTask(
        order,
        failures.findLast(({ notice }) => isFailureOf(notice, 'lines', order.receiptId)),
      ),
    );
}

/** The tasks that the waiter can finish on this device. A failed Send shares its draft's task. */
function selectLocalTasks(state: AppState, entries: Entry[]): Task[] {
  const [sendFailures, otherEntries] = partition(
    entries,
    ({ notice }) => isWriteFailure(notice) && notice.kind === 'lines',
  );
  return [
    ...createNoticeTasks(...otherEntries),
    ...selectPendingTasks(state),
    ...selectPaymentTasks(state, otherEntries),
    ...selectUnsentTasks(state, sendFailures),
  ];
}

/** The rows of To do, in their order. */
export function selectTasks(state: AppState): Task[] {
  const omittedCounts = selectOmittedRecordCounts(state);
  return [
    ...selectLocalTasks(state, selectTaskEntries(state)),
    ...selectMalformedTableIds(state).map((tableId) => createMalformedTask(tableId)),
    ...(omittedCounts ? [createOmittedTask(omittedCounts)] : []),
  ];
}

/** True if `operation` belongs to `scope`, and no order there shows its status. */
function selectNeedsBanner(state: AppState, operation: PendingOp, scope: NoticeScope): boolean {
  const isOnTable = operation.tableId === scope.tableId;
  if (!isVersioned(operation)) return isOnTable || operation.receiptId === scope.receiptId;
  // The event of a move can precede its response, and leave the source table without a card.
  return isOnTable && selectOrder(state, operation.receiptId)?.tableId !== scope.tableId;
}

/** The notices that a screen of `scope` shows as banners. */
export function selectBannerTasks(state: AppState, scope: NoticeScope): Task[] {
  const entries = selectTaskEntries(state);
  return [
    ...createNoticeTasks(...entries.filter(({ notice }) => isNoticeInScope(notice, scope))),
    ...state.localChanges.operations
      .filter((operation) => operation.status === 'unknown')
      .filter((operation) => selectNeedsBanner(state, operation, scope))
      .map((operation) => createPendingTask(operation)),
  ];
}

/** The tasks of the bar that opens To do. With a `scope`, only the notices outside that scope. */
export function selectBarTasks(state: AppState, scope?: NoticeScope): Task[] {
  const entries = selectTaskEntries(state);
  if (scope) {
    return createNoticeTasks(...entries.filter(({ notice }) => !isNoticeInScope(notice, scope)));
  }
  // The connection banner counts the unsent items.
  const isOffline = selectIsOffline(state);
  return selectLocalTasks(state, entries).filter(({ type }) => !isOffline || type !== 'unsent');
}

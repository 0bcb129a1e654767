import { partition } from 'es-toolkit/array/partition';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useVisibleReceiptId, useVisibleTableId } from '@/components/navigation/use-visible-scope';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { useTaskText } from '@/components/tasks/use-task-text';
import {
  isConfirmation,
  isStorageEntry,
  isTransientEntry,
  type TaskNotice,
  type NoticeEntry,
  type TransientNotice,
} from '@/domain/notice';
import { isWriteFailure, mergeNotices, type Task } from '@/domain/task';
import { isNoticeInScope, selectTaskEntries } from '@/state/selectors/notice-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { PillToast } from './pill-toast';
import { Toast } from './toast';
import { ToastCard } from './toast-views';
import { useToastContent } from './use-toast-content';

const CARD_DURATION_MS = 5000;

/** True if a banner says the same: on the screens of the receipt, or on the table that starts it. */
function useHasBanner({ notice }: NoticeEntry): boolean {
  const receiptId = useVisibleReceiptId();
  const tableId = useVisibleTableId();
  const isStartConflict = useAppState(
    (state) =>
      notice.type === 'conflict' &&
      notice.tableId === tableId &&
      selectOrder(state, notice.receiptId)?.status === 'new',
  );
  if (isStartConflict) return true;
  return !isConfirmation(notice) && 'receiptId' in notice && notice.receiptId === receiptId;
}

function TransientToast({ entry }: { entry: NoticeEntry<TransientNotice> }) {
  const { playHaptic } = useServices();
  const { dismissNotice } = useActions();
  const content = useToastContent(entry);
  const hasBanner = useHasBanner(entry);
  const { type } = entry.notice;
  const isPill = isConfirmation(entry.notice);
  const handleDismiss = () => dismissNotice(entry.id);

  useEffect(() => {
    if (type !== 'draft_discarded') playHaptic(isPill ? 'success' : 'error');
  }, [isPill, playHaptic, type]);

  useEffect(() => {
    if (hasBanner) dismissNotice(entry.id);
  }, [dismissNotice, entry.id, hasBanner]);

  if (hasBanner) return null;
  if (isPill) {
    return <PillToast kind="confirmation" id={entry.id} {...content} onDismiss={handleDismiss} />;
  }
  return (
    <Toast id={entry.id} durationMs={CARD_DURATION_MS} onDismiss={handleDismiss}>
      <ToastCard {...content} onDismiss={handleDismiss} />
    </Toast>
  );
}

function TaskToast({ task, onDismiss }: { task: Task; onDismiss(): void }) {
  const { tone, icon, title, message } = useTaskText(task);
  return (
    <Toast id={task.id} durationMs={CARD_DURATION_MS} onDismiss={onDismiss}>
      <ToastCard tone={tone} icon={icon} title={title} message={message} onDismiss={onDismiss} />
    </Toast>
  );
}

/** Vibrates once. A refusal or a fault of the storage also gets a toast, whose end keeps the notice. */
function TaskNoticeAlert({ entry }: { entry: NoticeEntry<TaskNotice> }) {
  const { playHaptic } = useServices();
  const { notice } = entry;
  const scope = { receiptId: useVisibleReceiptId(), tableId: useVisibleTableId() };
  const hasBanner = isNoticeInScope(notice, scope);
  const isRefusal = isWriteFailure(notice) || notice.type === 'line_refused';
  const [hasToast, setHasToast] = useState((isRefusal || isStorageEntry(entry)) && !hasBanner);
  const [task] = mergeNotices([entry]);

  useEffect(() => playHaptic('error'), [playHaptic]);

  return hasToast && task && <TaskToast task={task} onDismiss={() => setHasToast(false)} />;
}

/** Alerts to each lasting notice that was not stored before the launch. */
function TaskNoticeAlerts() {
  const entries = useAppState(useShallow(selectTaskEntries));
  const [storedEntries] = useState(() => entries.filter((entry) => !isStorageEntry(entry)));
  return entries
    .filter((entry) => !storedEntries.includes(entry))
    .map((entry) => <TaskNoticeAlert key={entry.id} entry={entry} />);
}

/** Of the transient notices, it shows the newest pill and the newest card. No toast stays. */
export function NoticeToasts() {
  const entries = useAppState((state) => state.sessionNotices).filter(isTransientEntry);
  const [pills, cards] = partition(entries, ({ notice }) => isConfirmation(notice));
  return (
    <>
      {[...pills.slice(-1), ...cards.slice(-1)].map((entry) => (
        <TransientToast key={entry.id} entry={entry} />
      ))}
      <TaskNoticeAlerts />
    </>
  );
}

import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useEffect } from 'react';
import type { Notice, NoticeEntry } from '@/domain/notice';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { Toast, ToastCard, ToastPill } from './toast';
import { useNoticeContent } from './use-notice-content';
import { useVisibleReceiptId } from '@/components/navigation/use-visible-receipt-id';

/** Every other notice stays until the waiter dismisses it. */
const DURATIONS_MS: Partial<Record<Notice['type'], number>> = {
  order_sent: 1800,
  qty_limit: 4000,
  conflict: 6000,
  draft_discarded: 6000,
  products_unavailable: 8000,
};

function getDurationMs({ notice }: NoticeEntry): number {
  return DURATIONS_MS[notice.type] ?? Infinity;
}

function NoticeToast({ entry }: { entry: NoticeEntry }) {
  const { playHaptic } = useServices();
  const { dismissNotice } = useActions();
  const content = useNoticeContent(entry);
  const { type } = entry.notice;
  const isPill = type === 'order_sent';
  const handleDismiss = () => dismissNotice(entry.id);

  useEffect(() => {
    if (type !== 'draft_discarded') playHaptic(type === 'order_sent' ? 'success' : 'error');
  }, [playHaptic, type]);

  return (
    <Toast
      id={entry.id}
      isPill={isPill}
      durationMs={getDurationMs(entry)}
      onDismiss={handleDismiss}
    >
      {isPill ? <ToastPill {...content} /> : <ToastCard {...content} onDismiss={handleDismiss} />}
    </Toast>
  );
}

/** The screens of a receipt show its conflict as a banner, which makes the toast redundant. */
function ConflictToast({ entry, receiptId }: { entry: NoticeEntry; receiptId: string }) {
  const { playHaptic } = useServices();
  const { dismissNotice } = useActions();
  const isReceiptVisible = useVisibleReceiptId() === receiptId;

  useEffect(() => {
    if (!isReceiptVisible) return;
    playHaptic('error');
    dismissNotice(entry.id);
  }, [dismissNotice, entry.id, isReceiptVisible, playHaptic]);

  return !isReceiptVisible && <NoticeToast entry={entry} />;
}

/** Shows one pill and one card at a time. Notices that expire go first, then the newest. */
export function NoticeToasts() {
  const sessionNotices = useAppState((state) => state.sessionNotices);
  const persistentNotices = useAppState((state) => state.localChanges.notices);
  const [pills, cards] = partition(
    sortBy([...persistentNotices, ...sessionNotices].reverse(), [getDurationMs]),
    ({ notice }) => notice.type === 'order_sent',
  );

  return [...pills.slice(0, 1), ...cards.slice(0, 1)].map((entry) =>
    entry.notice.type === 'conflict' ? (
      <ConflictToast key={entry.id} entry={entry} receiptId={entry.notice.receiptId} />
    ) : (
      <NoticeToast key={entry.id} entry={entry} />
    ),
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { match } from 'ts-pattern';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppStore } from '@/components/providers/app-context';
import type { Task } from '@/domain/task';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import type { Tone } from '@/ui/tokens';
import { DetailsSheet, EnterAgainSheet } from './task-sheets';
import type { TaskText } from './task-text';

type TaskButton = { label: string; tone: Tone; icon?: LucideIcon; onPress(): void };

/**
 * Returns the one action of `task`, and the sheet that it has opened. If `text.details` exceeds
 * `visibleDetailCount`, the action shows them first, so that none is dismissed unread.
 */
export function useTaskButton(task: Task, text: TaskText, visibleDetailCount: number) {
  const t = useTranslate();
  const { getState, actions } = useAppStore();
  const { openTable, openOrder, openReceipt } = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasHiddenDetails = (text.details?.length ?? 0) > visibleDetailCount;
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const dismissTask = () => actions.dismissNotice(...task.noticeIds);

  function openTarget(tableId: string, receiptId: string | undefined) {
    const order = receiptId === undefined ? null : selectOrder(getState(), receiptId);
    if (order) openOrder(order);
    else openTable(tableId);
  }

  function restoreOrder() {
    const receiptId = actions.restoreOrder(task.id);
    if (receiptId) openReceipt({ receiptId });
  }

  const button = match(text.action)
    .returnType<TaskButton | undefined>()
    .with(undefined, () => undefined)
    .with({ type: 'dismiss' }, () =>
      hasHiddenDetails
        ? { label: t('tasks.actions.show'), tone: 'neutral', icon: List, onPress: openSheet }
        : { label: t('tasks.actions.done'), tone: 'neutral', icon: Check, onPress: dismissTask },
    )
    .with({ type: 'send' }, ({ receiptId }) => ({
      label: t('tasks.actions.send'),
      tone: 'info',
      icon: Send,
      onPress: () => void actions.sendUnblockedDrafts([receiptId]),
    }))
    .with({ type: 'enter_again' }, () => ({
      label: t('tasks.actions.enterAgain'),
      tone: 'info',
      onPress: openSheet,
    }))
    .with({ type: 'open' }, ({ tableId, receiptId }) => ({
      label: t('tasks.actions.open'),
      tone: 'neutral',
      onPress: () => openTarget(tableId, receiptId),
    }))
    .with({ type: 'pay' }, ({ receiptId }) => ({
      label: t('tasks.actions.pay'),
      tone: 'success',
      icon: Wallet,
      onPress: () => openReceipt({ receiptId }, 'pay'),
    }))
    .exhaustive();

  const sheetProps = { text, onDismiss: dismissTask, onClose: closeSheet };
  const sheet =
    text.action?.type === 'enter_again' ? (
      <EnterAgainSheet {...sheetProps} onRestore={restoreOrder} />
    ) : (
      <DetailsSheet {...sheetProps} />
    );
  return { button, sheet: isSheetOpen && sheet, dismissTask };
}

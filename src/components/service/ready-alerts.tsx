import { maxBy } from 'es-toolkit/array/maxBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Toast } from '@/components/toasts/toast';
import { ToastPill } from '@/components/toasts/toast-views';
import { useAppState, useServices } from '@/components/providers/app-context';
import type { CourseTask } from '@/domain/service/service-task';
import { selectOwnReadyTasks } from '@/state/selectors/service-selectors';
import { useServiceTitle } from './use-service-title';

const ALERT_DURATION_MS = 6000;

/** Changes when one more dish becomes ready, but not when a split divides the ready lines. */
function getAlertId({ receipt, group }: CourseTask): string {
  const timestamps = group.lines.map((line) => line.kitchenStatusUpdatedAt ?? line.orderedAt);
  return `${receipt.tableId} ${group.id} ${maxBy(timestamps, Date.parse)}`;
}

/** A pill, because a card would intercept the taps of a waiter who is taking an order. */
function ReadyAlert({ task }: { task: CourseTask }) {
  const { playHaptic } = useServices();
  const title = useServiceTitle(task);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => playHaptic('alert'), [playHaptic]);

  if (!isVisible) return null;
  return (
    <Toast
      id={getAlertId(task)}
      isPill
      durationMs={ALERT_DURATION_MS}
      onDismiss={() => setIsVisible(false)}
    >
      <ToastPill icon={BellRing} title={title} />
    </Toast>
  );
}

/** Vibrates once and shows a toast when a course of one of this device's receipts is ready. */
export function ReadyAlerts() {
  const tasks = useAppState(useShallow(selectOwnReadyTasks));
  return uniqBy(tasks, getAlertId).map((task) => <ReadyAlert key={getAlertId(task)} task={task} />);
}

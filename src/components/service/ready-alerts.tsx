import { maxBy } from 'es-toolkit/array/maxBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { PillToast } from '@/components/toasts/pill-toast';
import { useAppState, useServices } from '@/components/providers/app-context';
import type { CourseTask } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { selectOwnReadyTasks } from '@/state/selectors/service-selectors';
import { useStableCallback } from '@/ui/use-stable-callback';
import { useServiceTitle } from './use-service-title';

/** Changes when one more dish becomes ready, but not when a split divides the ready lines. */
function getAlertId({ receipt, group }: CourseTask): string {
  const timestamps = group.lines.map((line) => line.kitchenStatusUpdatedAt ?? line.orderedAt);
  return `${receipt.tableId} ${group.id} ${maxBy(timestamps, Date.parse)}`;
}

function ReadyHaptic() {
  const { playHaptic } = useServices();
  useEffect(() => playHaptic('alert'), [playHaptic]);
  return null;
}

type ReadyPillProps = { firstTask: CourseTask; count: number; onDismiss(): void };

/** A pill, because a card would intercept the taps of a waiter who is taking an order. */
function ReadyPill({ firstTask, count, onDismiss }: ReadyPillProps) {
  const t = useTranslate();
  const taskTitle = useServiceTitle(firstTask);
  return (
    <PillToast
      kind="ready"
      id={`${getAlertId(firstTask)} ${count}`}
      icon={BellRing}
      title={count === 1 ? taskTitle : t('service.readyCourses', { count })}
      onDismiss={onDismiss}
    />
  );
}

/** Vibrates once for each ready course of this device's receipts. One pill announces the new ones. */
export function ReadyAlerts() {
  const tasks = uniqBy(useAppState(useShallow(selectOwnReadyTasks)), getAlertId);
  const alertIds = tasks.map(getAlertId);
  const [announcedIds, setAnnouncedIds] = useState<string[]>([]);
  const newTasks = tasks.filter((task) => !announcedIds.includes(getAlertId(task)));
  // A toast keeps the handler of its first render, and `alertIds` can change before it is called.
  const handleDismiss = useStableCallback(() => setAnnouncedIds(alertIds));
  return (
    <>
      {alertIds.map((alertId) => (
        <ReadyHaptic key={alertId} />
      ))}
      {newTasks[0] && (
        <ReadyPill firstTask={newTasks[0]} count={newTasks.length} onDismiss={handleDismiss} />
      )}
    </>
  );
}

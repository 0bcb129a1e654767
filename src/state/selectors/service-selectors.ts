import { weakMapMemoize } from 'reselect';
import type { Catalog } from '@/domain/catalog/catalog';
import { isOwnReceipt } from '@/domain/order/receipt';
import {
  hasAction,
  isTaskDue,
  listServiceTasks,
  sortServiceTasks,
  type CourseTask,
  type ServiceTask,
} from '@/domain/service/service-task';
import type { AppState } from '@/state/app-state';
import { selectTasks } from './task-selectors';

// Each task keeps its identity until its receipt changes. Compare the lists shallowly.

export type TaskFilter = 'mine' | 'everyone';

const listReceiptTasks = weakMapMemoize(listServiceTasks);

const listAllTasks = weakMapMemoize((receipts: AppState['receipts'], catalog: Catalog | null) =>
  catalog
    ? sortServiceTasks(
        Object.values(receipts).flatMap((receipt) => listReceiptTasks(receipt, catalog.courses)),
      )
    : [],
);

const listOwnTasks = weakMapMemoize((tasks: ServiceTask[], deviceId: string | undefined) =>
  tasks.filter(({ receipt }) => isOwnReceipt(receipt, deviceId)),
);

const listReadyTasks = weakMapMemoize((tasks: ServiceTask[]) =>
  tasks.filter((task): task is CourseTask => task.type === 'ready'),
);

function selectFilteredTasks(state: AppState, filter: TaskFilter): ServiceTask[] {
  const tasks = listAllTasks(state.receipts, state.catalog);
  return filter === 'everyone' ? tasks : listOwnTasks(tasks, state.pairing.connection?.id);
}

function selectHasUnsentAdditions(state: AppState, receiptId: string): boolean {
  return (state.localChanges.drafts[receiptId]?.additions.length ?? 0) > 0;
}

/** `timeMs` is the current time of the register. */
export function selectServiceTasks(
  state: AppState,
  filter: TaskFilter,
  timeMs: number,
): ServiceTask[] {
  return selectFilteredTasks(state, filter).filter(
    (task) =>
      isTaskDue(task, timeMs) &&
      !(task.type === 'quiet' && selectHasUnsentAdditions(state, task.receipt.id)),
  );
}

/** Counts the rows of To do above "In the kitchen". */
export function selectTaskCount(state: AppState, filter: TaskFilter, timeMs: number): number {
  const serviceTasks = selectServiceTasks(state, filter, timeMs).filter(hasAction);
  return selectTasks(state).length + serviceTasks.length;
}

export function selectOwnReadyTasks(state: AppState): CourseTask[] {
  return listReadyTasks(selectFilteredTasks(state, 'mine'));
}

import { partition } from 'es-toolkit/array/partition';
import { hasAction, type ServiceTask } from '@/domain/service/service-task';
import type { Task } from '@/domain/task';
import type { SegmentPosition } from '@/ui/card-segment';

/** With `isDone`, the task is gone and its row only keeps the other rows in position. */
export type TaskItem = SegmentPosition & { task: Task | ServiceTask; isDone: boolean };

function listCardItems(tasks: TaskItem['task'][]): TaskItem[] {
  return tasks.map((task, index) => ({
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
    isDone: false,
  }));
}

/** Returns the rows of three cards: `tasks`, the service tasks with an action, and the others. */
export function listTaskItems(tasks: Task[], serviceTasks: ServiceTask[]): TaskItem[] {
  return [tasks, ...partition(serviceTasks, hasAction)].flatMap(listCardItems);
}

/** Returns the rows of `pinnedItems` in their positions, each with its task from `currentItems`. */
export function updatePinnedItems(pinnedItems: TaskItem[], currentItems: TaskItem[]): TaskItem[] {
  const tasksById = new Map(currentItems.map(({ task }) => [task.id, task]));
  return pinnedItems.map((item) => {
    const task = tasksById.get(item.task.id);
    return task ? { ...item, task } : { ...item, isDone: true };
  });
}

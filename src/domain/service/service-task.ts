import { maxBy } from 'es-toolkit/array/maxBy';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Receipt } from '@/domain/order/receipt';
import { listCourseGroups, type CourseGroup } from './line-groups';

const QUIET_AFTER_MS = 30 * 60_000;

/** In the order of the rows of To do. */
const SERVICE_TASK_TYPES = ['ready', 'bill', 'held', 'quiet', 'in_kitchen'] as const;

/** A row of To do that follows from a receipt. `startTimeMs` is the start of the guests' wait. */
export type ServiceTask = { id: string; receipt: Receipt; startTimeMs: number } & (
  | { type: 'ready' | 'in_kitchen'; group: CourseGroup }
  | { type: 'held'; group: CourseGroup; previousGroup: CourseGroup | undefined }
  | { type: 'bill' | 'quiet' }
);

export type CourseTask = Extract<ServiceTask, { group: CourseGroup }>;

/** Of the held courses, only the next one to fire has a task. */
function listCourseTasks(receipt: Receipt, groups: CourseGroup[]): CourseTask[] {
  const nextHeldGroup = groups.find(({ status }) => status === 'held');
  return groups.flatMap((group, index): CourseTask[] => {
    const startTimeMs = Date.parse(group.timestamp);
    const task = { id: `${receipt.id} ${group.id}`, receipt, startTimeMs, group };
    if (group.status === 'ready') return [{ ...task, type: 'ready' }];
    if (group.status === 'fired') return [{ ...task, type: 'in_kitchen' }];
    if (group !== nextHeldGroup) return [];
    const previousGroup = groups[index - 1];
    const { timestamp } = previousGroup ?? group;
    return [{ ...task, type: 'held', startTimeMs: Date.parse(timestamp), previousGroup }];
  });
}

/** Includes the task `quiet` before it is due: filter the result with `isTaskDue`. */
export function listServiceTasks(receipt: Receipt, courses: Catalog['courses']): ServiceTask[] {
  const courseTasks = listCourseTasks(receipt, listCourseGroups(receipt.lines, courses));
  const createTask = (type: 'bill' | 'quiet', timestamp: string): ServiceTask => ({
    type,
    id: `${receipt.id} ${type}`,
    receipt,
    startTimeMs: Date.parse(timestamp),
  });
  if (receipt.state === 'paying') return courseTasks;
  if (receipt.billPrintedAt) return [...courseTasks, createTask('bill', receipt.billPrintedAt)];
  const latestLine = maxBy(receipt.lines, ({ orderedAt }) => Date.parse(orderedAt));
  const hasOpenCourse = courseTasks.some(({ type }) => type !== 'in_kitchen');
  if (!latestLine || hasOpenCourse || receipt.isTakeaway) return courseTasks;
  return [...courseTasks, createTask('quiet', latestLine.orderedAt)];
}

/** Sorts by type, and within a type the longest wait first. */
export function sortServiceTasks(tasks: ServiceTask[]): ServiceTask[] {
  return SERVICE_TASK_TYPES.flatMap((type) =>
    tasks
      .filter((task) => task.type === type)
      .sort((first, second) => first.startTimeMs - second.startTimeMs),
  );
}

/** `timeMs` is the current time of the register. */
export function isTaskDue({ type, startTimeMs }: ServiceTask, timeMs: number): boolean {
  return type !== 'quiet' || timeMs - startTimeMs >= QUIET_AFTER_MS;
}

export function hasAction({ type }: ServiceTask): boolean {
  return type !== 'in_kitchen';
}

import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Catalog } from '@/domain/catalog/catalog';
import { listCourseGroups, type CourseGroup } from './line-groups';
import type { Receipt } from '@/domain/order/receipt';

const QUIET_AFTER_MS = 30 * 60_000;

/** In the order of the rows of To do. */
const SERVICE_TASK_TYPES = ['ready', 'bill', 'held', 'quiet', 'in_kitchen'] as const;

/** A row of To do that follows from a receipt. `timestamp` is the start of the guests' wait. */
export type ServiceTask = { id: string; receipt: Receipt; timestamp: string } & (
  | { type: 'ready' | 'in_kitchen'; group: CourseGroup }
  | { type: 'held'; group: CourseGroup; previousGroup: CourseGroup | undefined }
  | { type: 'bill' | 'quiet' }
);

export type CourseTask = Extract<ServiceTask, { group: CourseGroup }>;

/** Of the held courses, only the next one to fire has a task. */
function listCourseTasks(receipt: Receipt, groups: CourseGroup[]): CourseTask[] {
  const nextHeldGroup = groups.find(({ status }) => status === 'held');
  return groups.flatMap((group, index): CourseTask[] => {
    const task = { id: `${receipt.id} ${group.id}`, receipt, timestamp: group.timestamp, group };
    if (group.status === 'ready') return [{ ...task, type: 'ready' }];
    if (group.status === 'fired') return [{ ...task, type: 'in_kitchen' }];
    if (group !== nextHeldGroup) return [];
    const previousGroup = groups[index - 1];
    const { timestamp } = previousGroup ?? group;
    return [{ ...task, type: 'held', timestamp, previousGroup }];
  });
}

/** Includes the task `quiet` before it is due: filter the result with `isTaskDue`. */
export function listServiceTasks(receipt: Receipt, courses: Catalog['courses']): ServiceTask[] {
  const courseTasks = listCourseTasks(receipt, listCourseGroups(receipt.lines, courses));
  const createTask = (type: 'bill' | 'quiet', timestamp: string): ServiceTask => ({
    type,
    id: `${receipt.id} ${type}`,
    receipt,
    timestamp,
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
  return sortBy(tasks, [
    ({ type }) => SERVICE_TASK_TYPES.indexOf(type),
    ({ timestamp }) => Date.parse(timestamp),
  ]);
}

/** `timeMs` is the current time of the register. */
export function isTaskDue({ type, timestamp }: ServiceTask, timeMs: number): boolean {
  return type !== 'quiet' || timeMs - Date.parse(timestamp) >= QUIET_AFTER_MS;
}

export function hasAction({ type }: ServiceTask): boolean {
  return type !== 'in_kitchen';
}

import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Catalog } from '@/domain/catalog/catalog';
import { KITCHEN_STATUSES, type KitchenStatus, type ReceiptLine } from '@/domain/order/receipt';

type Course = Catalog['courses'][number];

/** The lines of one course that have the same kitchen status. */
export type CourseGroup<Line extends ReceiptLine = ReceiptLine> = {
  type: 'course';
  /** Unique within a receipt. */
  id: string;
  /** Undefined if the catalog no longer lists the course. */
  course: Course | undefined;
  status: KitchenStatus;
  /** The earliest time at which a line got `status`, or the latest for the status `served`. */
  timestamp: string;
  lines: Line[];
};

/** Lines without a course. `timestamp` is the time of the latest order. */
type PlainGroup<Line> = { type: 'drinks' | 'other'; id: string; timestamp: string; lines: Line[] };

export type LineGroup<Line extends ReceiptLine = ReceiptLine> =
  CourseGroup<Line> | PlainGroup<Line>;

function getStatusTimestamp(lines: readonly ReceiptLine[], status: KitchenStatus): string {
  const timestamps = lines.map((line) => line.kitchenStatusUpdatedAt ?? line.orderedAt);
  return (status === 'served' ? maxBy : minBy)(timestamps, Date.parse) ?? '';
}

/** Returns the groups in serving order. Within a course, the most advanced status comes first. */
export function listCourseGroups<Line extends ReceiptLine>(
  lines: readonly Line[],
  courses: readonly Course[],
): CourseGroup<Line>[] {
  const linesByCourseId = groupBy(lines, ({ courseId = '' }) => courseId);
  const groups = Object.entries(linesByCourseId).flatMap(([courseId, courseLines]) =>
    [...KITCHEN_STATUSES].reverse().flatMap((status): CourseGroup<Line>[] => {
      const groupLines = courseLines.filter(({ kitchenStatus }) => kitchenStatus === status);
      if (groupLines.length === 0) return [];
      const course = courses.find(({ id }) => id === courseId);
      const timestamp = getStatusTimestamp(groupLines, status);
      const id = `${courseId} ${status}`;
      return [{ type: 'course', id, course, status, timestamp, lines: groupLines }];
    }),
  );
  return sortBy(groups, [({ course }) => course?.sort ?? Number.MAX_SAFE_INTEGER]);
}

function listPlainGroups<Line extends ReceiptLine>(
  type: PlainGroup<Line>['type'],
  lines: Line[],
): PlainGroup<Line>[] {
  const latestLine = maxBy(lines, ({ orderedAt }) => Date.parse(orderedAt));
  return latestLine ? [{ type, id: type, timestamp: latestLine.orderedAt, lines }] : [];
}

/** Returns the drinks, then the courses, then the other lines without a course. */
export function groupLines<Line extends ReceiptLine>(
  lines: readonly Line[],
  courses: readonly Course[],
  isDrink: (line: Line) => boolean,
): LineGroup<Line>[] {
  const plainLines = lines.filter(({ kitchenStatus }) => kitchenStatus === undefined);
  const otherLines = plainLines.filter((line) => !isDrink(line));
  return [
    ...listPlainGroups('drinks', plainLines.filter(isDrink)),
    ...listCourseGroups(lines, courses),
    ...listPlainGroups('other', otherLines),
  ];
}

export function listHeldLines<Line extends ReceiptLine>(lines: readonly Line[]): Line[] {
  return lines.filter(({ kitchenStatus }) => kitchenStatus === 'held');
}

/** Returns the lines that are fired and not served yet. */
export function listKitchenLines(lines: readonly ReceiptLine[]): ReceiptLine[] {
  return lines.filter(
    ({ kitchenStatus }) => kitchenStatus === 'fired' || kitchenStatus === 'ready',
  );
}

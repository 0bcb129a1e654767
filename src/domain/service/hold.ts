import type { Line } from '@/domain/order/line';

type HoldContext = {
  /** The catalog's course ids, in serving order. */
  courseIds: readonly string[];
  /** The courses that have a held line on the receipt. */
  heldCourseIds: readonly (string | undefined)[];
  /** The waiter's explicit choices, by courseId. */
  holdOverrides?: Readonly<Record<string, boolean>>;
};

/**
 * Returns the courses of `additions` that one Send holds: those after its earliest course, and
 * those at or after a course that is held on the receipt.
 */
export function listCoursesToHold(
  additions: readonly Pick<Line, 'courseId'>[],
  { courseIds, heldCourseIds, holdOverrides = {} }: HoldContext,
): string[] {
  const addedCourseIds = courseIds.filter((id) => additions.some((line) => line.courseId === id));
  return addedCourseIds.filter((courseId, index) => {
    const ownAndEarlierIds = courseIds.slice(0, courseIds.indexOf(courseId) + 1);
    const followsHeldCourse = ownAndEarlierIds.some((id) => heldCourseIds.includes(id));
    return holdOverrides[courseId] ?? (index > 0 || followsHeldCourse);
  });
}

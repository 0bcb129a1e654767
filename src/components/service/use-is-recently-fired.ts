import { useTimedState } from '@/components/tables/use-timed-state';
import type { CourseGroup } from '@/domain/service/line-groups';

const MIN_KITCHEN_TIME_MS = 30_000;

/**
 * True for MIN_KITCHEN_TIME_MS after `group` was fired. The button that takes the position of its
 * Fire button is disabled meanwhile, so that a repeated tap does not reach it.
 */
export function useIsRecentlyFired(group: CourseGroup | undefined): boolean {
  return useTimedState(
    ({ timeMs }) =>
      group?.status === 'fired' && timeMs - Date.parse(group.timestamp) < MIN_KITCHEN_TIME_MS,
  );
}

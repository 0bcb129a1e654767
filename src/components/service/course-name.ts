import type { TFunction } from 'i18next';
import type { CourseGroup } from '@/domain/service/line-groups';

export function getCourseName(t: TFunction, { course }: CourseGroup): string {
  return course?.name ?? t('service.unknownCourse');
}

import { useTableTitle } from '@/components/tables/table-title';
import type { ServiceTask } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { getCourseName } from './course-name';

/** "Table 3 · Mains ready", or "Table 3, Huber · Mains ready" for a receipt with a name. */
export function useServiceTitle(task: ServiceTask): string {
  const t = useTranslate();
  const { tableId, name } = task.receipt;
  const table = [useTableTitle(tableId), name].filter(Boolean).join(', ');
  const course = 'group' in task ? getCourseName(t, task.group) : '';
  return t(`tasks.service.titles.${task.type}`, { table, course });
}

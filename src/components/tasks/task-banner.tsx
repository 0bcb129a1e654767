import { ScreenBanner } from '@/components/notices/screen-banner';
import type { Task } from '@/domain/task';
import { formatDetail, joinLines } from './task-text';
import { useTaskButton } from './use-task-button';
import { useTaskText } from './use-task-text';

const VISIBLE_DETAIL_COUNT = 2;

/** A task on a screen of its own receipt or table, where an action that leads there is omitted. */
export function TaskBanner({ task }: { task: Task }) {
  const text = useTaskText(task);
  const { button, sheet, dismissTask } = useTaskButton(task, text, VISIBLE_DETAIL_COUNT);
  const { tone, icon, title, message, details = [], action } = text;
  const hasButton = action?.type === 'dismiss' || action?.type === 'enter_again';
  return (
    <>
      <ScreenBanner
        tone={tone}
        icon={icon}
        title={title}
        message={joinLines(message, ...details.slice(0, VISIBLE_DETAIL_COUNT).map(formatDetail))}
        action={hasButton ? button : undefined}
        onDismiss={!hasButton && task.noticeIds.length > 0 ? dismissTask : undefined}
      />
      {sheet}
    </>
  );
}

import { StyleSheet } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { formatDetail, type TaskDetail } from '@/components/tasks/task-text';
import { useTaskButton } from '@/components/tasks/use-task-button';
import { useTaskText } from '@/components/tasks/use-task-text';
import type { Task } from '@/domain/task';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import type { SegmentPosition } from '@/ui/card-segment';
import { Text } from '@/ui/text';
import { spacing, tones } from '@/ui/tokens';
import { RowLayout } from './row-layout';

const VISIBLE_DETAIL_COUNT = 3;

function Details({ details }: { details: TaskDetail[] }) {
  const t = useTranslate();
  const hiddenCount = details.length - VISIBLE_DETAIL_COUNT;
  return (
    <>
      {details.slice(0, VISIBLE_DETAIL_COUNT).map((detail, index) => (
        <Text
          key={index}
          variant="caption"
          numberOfLines={hiddenCount > 0 ? 1 : undefined}
          style={styles.detail}
        >
          {formatDetail(detail)}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {t('tasks.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

export function TaskRow({ task, ...position }: SegmentPosition & { task: Task }) {
  const canWrite = useAppState(selectCanWrite);
  const text = useTaskText(task);
  const { button, sheet } = useTaskButton(task, text, VISIBLE_DETAIL_COUNT);
  const { tone, icon, title, message, details, action } = text;
  return (
    <RowLayout
      {...position}
      icon={icon}
      iconColors={tones[tone]}
      title={title}
      messages={[{ text: message }]}
      details={details && <Details details={details} />}
      button={button && { ...button, isDisabled: action?.type === 'send' && !canWrite }}
    >
      {sheet}
    </RowLayout>
  );
}

const styles = StyleSheet.create({ detail: { marginTop: spacing.xs } });

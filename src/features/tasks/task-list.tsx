import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasAction, type ServiceTask } from '@/domain/service/service-task';
import type { Task } from '@/domain/task';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ServiceRow } from './service-row';
import { TaskRow } from './task-row';

/** Each group of `tasks` is one card. */
function listCardItems<RowTask>(tasks: RowTask[]) {
  return tasks.map((task, index) => ({
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
}

type TaskListProps = {
  tasks: Task[];
  serviceTasks: ServiceTask[];
  onRepeat(receiptId: string): void;
};

export function TaskList({ tasks, serviceTasks, onRepeat }: TaskListProps) {
  const { t } = useTranslation();
  const items = [tasks, ...partition(serviceTasks, hasAction)].flatMap(
    listCardItems<Task | ServiceTask>,
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ task }) => task.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item: { task, ...position } }) => (
        // Without `key`, a recycled row would keep its open sheet and accept a double tap.
        <View key={task.id} style={position.isLast && styles.cardEnd}>
          {position.isFirst && task.type === 'in_kitchen' && (
            <Text
              role="heading"
              variant="captionStrong"
              color="textSecondary"
              style={styles.heading}
            >
              {t('tasks.service.inKitchen')}
            </Text>
          )}
          {'noticeIds' in task ? (
            <TaskRow task={task} {...position} />
          ) : (
            <ServiceRow task={task} onRepeat={onRepeat} {...position} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cardEnd: { paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import type { ServiceTask } from '@/domain/service/service-task';
import type { Task } from '@/domain/task';
import { useTranslate } from '@/i18n/translate-context';
import { getSegmentType } from '@/ui/card-segment';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ServiceRow } from './service-row';
import { listTaskItems, type TaskItem } from './task-items';
import { TaskRow } from './task-row';
import { PinItemsContext, usePinnedItems } from './use-pinned-items';

/** About two rows. */
const DRAW_DISTANCE = 140;

type RepeatHandler = { onRepeat(receiptId: string): void };

function ItemRow({ task, isDone, onRepeat, ...position }: TaskItem & RepeatHandler) {
  const t = useTranslate();
  return (
    <View aria-hidden={isDone} style={[position.isLast && styles.cardEnd, isDone && styles.done]}>
      {position.isFirst && task.type === 'in_kitchen' && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
          {t('tasks.service.inKitchen')}
        </Text>
      )}
      {'noticeIds' in task ? (
        <TaskRow task={task} {...position} />
      ) : (
        <ServiceRow task={task} onRepeat={onRepeat} {...position} />
      )}
    </View>
  );
}

type TaskListProps = RepeatHandler & { tasks: Task[]; serviceTasks: ServiceTask[] };

export function TaskList({ tasks, serviceTasks, onRepeat }: TaskListProps) {
  const { items, pinItems } = usePinnedItems(listTaskItems(tasks, serviceTasks));
  return (
    <PinItemsContext value={pinItems}>
      <FlashList
        data={items}
        keyExtractor={({ task }) => task.id}
        getItemType={getSegmentType}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          // Without `key`, a recycled or finished row would keep its open sheet.
          <ItemRow key={`${item.task.id} ${item.isDone}`} {...item} onRepeat={onRepeat} />
        )}
      />
    </PinItemsContext>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cardEnd: { paddingBottom: spacing.md },
  done: { opacity: 0.35, pointerEvents: 'none' },
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});

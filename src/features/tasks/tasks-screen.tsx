import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { RepeatSheet } from '@/components/lines/repeat-sheet';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useActions, useAppState } from '@/components/providers/app-context';
import { useTimedState } from '@/components/tables/use-timed-state';
import { hasAction } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import {
  selectServiceTasks,
  selectTaskCount,
  type TaskFilter,
} from '@/state/selectors/service-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { selectTasks } from '@/state/selectors/task-selectors';
import { selectUnblockedDraftIds } from '@/state/selectors/write-selectors';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FontScaleLimit } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { useHasTablePane, useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { EmptyTasks } from './empty-tasks';
import { KitchenPane } from './kitchen-pane';
import { TaskList } from './task-list';

const FILTERS = ['mine', 'everyone'] as const;

function SendAllButton() {
  const t = useTranslate();
  const { sendUnblockedDrafts } = useActions();
  const canWrite = useAppState(selectCanWrite);
  const receiptIds = useAppState(useShallow(selectUnblockedDraftIds));
  if (receiptIds.length < 2) return null;
  return (
    <FontScaleLimit kind="bar">
      <Button
        tone="unsent"
        icon={Send}
        label={t('tasks.sendAll', { count: receiptIds.length })}
        isDisabled={!canWrite}
        style={styles.sendAll}
        onPress={() => void sendUnblockedDrafts(receiptIds)}
      />
    </FontScaleLimit>
  );
}

type FilterTabProps = { filter: TaskFilter; isSelected: boolean; onPress(): void };

function FilterTab({ filter, ...chipProps }: FilterTabProps) {
  const t = useTranslate();
  const count = useTimedState(({ state, timeMs }) => selectTaskCount(state, filter, timeMs));
  const label = t(`tasks.filters.${filter}`);
  const accessibleLabel = `${label}, ${t('tasks.count', { count })}`;
  return (
    <Chip role="tab" label={label} accessibleLabel={accessibleLabel} count={count} {...chipProps} />
  );
}

/** The screen owns the sheet, because any new order removes the row that opened it. */
function RepeatHost({ receiptId, onClose }: { receiptId: string; onClose(): void }) {
  const order = useAppState((state) => selectOrder(state, receiptId));
  return order?.isActive && <RepeatSheet order={order} onClose={onClose} />;
}

export function TasksScreen() {
  const t = useTranslate();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const [selectedFilter, setSelectedFilter] = useState<TaskFilter>('mine');
  const [repeatReceiptId, setRepeatReceiptId] = useState<string | null>(null);
  const hasCourses = useAppState((state) => selectHasCapability(state, 'courses'));
  const hasKitchenPane = useHasTablePane() && hasCourses;
  const tasks = useAppState(useShallow(selectTasks));
  const serviceTasks = useTimedState(
    useShallow(({ state, timeMs }) => selectServiceTasks(state, selectedFilter, timeMs)),
  );
  const listedServiceTasks = hasKitchenPane ? serviceTasks.filter(hasAction) : serviceTasks;
  return (
    <Screen>
      <View style={styles.columns}>
        <View style={[layout.fill, { marginBottom: isTablet ? bottom : 0 }]}>
          <TabHeader title={t('tasks.title')}>
            <ConnectionStatus />
          </TabHeader>
          {hasCourses && (
            <Row role="tablist" style={styles.filters}>
              <FontScaleLimit kind="bar">
                {FILTERS.map((filter) => (
                  <FilterTab
                    key={filter}
                    filter={filter}
                    isSelected={filter === selectedFilter}
                    onPress={() => setSelectedFilter(filter)}
                  />
                ))}
              </FontScaleLimit>
            </Row>
          )}
          {tasks.length + listedServiceTasks.length === 0 ? (
            <EmptyTasks />
          ) : (
            <TaskList
              key={selectedFilter}
              tasks={tasks}
              serviceTasks={listedServiceTasks}
              onRepeat={setRepeatReceiptId}
            />
          )}
          <BannerSlot isFullWidth hasTaskBar={false} />
          <SendAllButton />
        </View>
        {hasKitchenPane && <KitchenPane tasks={serviceTasks.filter((task) => !hasAction(task))} />}
      </View>
      {repeatReceiptId && (
        <RepeatHost receiptId={repeatReceiptId} onClose={() => setRepeatReceiptId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  filters: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  sendAll: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

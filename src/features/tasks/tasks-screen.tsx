import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { RepeatSheet } from '@/components/lines/repeat-sheet';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useActions, useAppState } from '@/components/providers/app-context';
import { useTimedState } from '@/components/tables/use-timed-state';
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
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { EmptyTasks } from './empty-tasks';
import { TaskList } from './task-list';

const FILTERS = ['mine', 'everyone'] as const;

function SendAllButton() {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const [selectedFilter, setSelectedFilter] = useState<TaskFilter>('mine');
  const [repeatReceiptId, setRepeatReceiptId] = useState<string | null>(null);
  const hasAssignments = useAppState((state) => selectHasCapability(state, 'courses'));
  const tasks = useAppState(useShallow(selectTasks));
  const serviceTasks = useTimedState(
    useShallow(({ state, timeMs }) => selectServiceTasks(state, selectedFilter, timeMs)),
  );
  return (
    <Screen>
      <TabHeader title={t('tasks.title')}>
        <ConnectionStatus />
      </TabHeader>
      <View style={[layout.readableColumn, { marginBottom: isTablet ? bottom : 0 }]}>
        {hasAssignments && (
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
        {tasks.length + serviceTasks.length === 0 ? (
          <EmptyTasks />
        ) : (
          <TaskList
            key={selectedFilter}
            tasks={tasks}
            serviceTasks={serviceTasks}
            onRepeat={setRepeatReceiptId}
          />
        )}
        <BannerSlot hasTaskBar={false} />
        <SendAllButton />
      </View>
      {repeatReceiptId && (
        <RepeatHost receiptId={repeatReceiptId} onClose={() => setRepeatReceiptId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sendAll: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

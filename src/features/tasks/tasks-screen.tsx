import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useActions, useAppState } from '@/components/providers/app-context';
import { selectCanWrite, selectIsOffline } from '@/state/selectors/status-selectors';
import { selectTasks } from '@/state/selectors/task-selectors';
import { selectUnblockedDraftIds } from '@/state/selectors/write-selectors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/row';
import { Screen, ScreenContent } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { TaskRow } from './task-row';

function EmptyTasks() {
  const { t } = useTranslation();
  const variant = useAppState(selectIsOffline) ? 'offline' : 'live';
  return (
    <ScreenContent>
      <EmptyState
        tone={variant === 'live' ? 'success' : 'muted'}
        icon={variant === 'live' ? CircleCheck : WifiOff}
        title={t(`tasks.empty.${variant}.title`)}
        message={t(`tasks.empty.${variant}.message`)}
      />
    </ScreenContent>
  );
}

function SendAllButton() {
  const { t } = useTranslation();
  const { sendUnblockedDrafts } = useActions();
  const canWrite = useAppState(selectCanWrite);
  const receiptIds = useAppState(useShallow(selectUnblockedDraftIds));
  if (receiptIds.length < 2) return null;
  return (
    <Button
      tone="unsent"
      icon={Send}
      label={t('tasks.sendAll', { count: receiptIds.length })}
      isDisabled={!canWrite}
      style={styles.sendAll}
      onPress={() => void sendUnblockedDrafts(receiptIds)}
    />
  );
}

export function TasksScreen() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const tasks = useAppState(useShallow(selectTasks));
  return (
    <Screen>
      <TabHeader title={t('tasks.title')}>
        <ConnectionStatus />
      </TabHeader>
      <View style={[layout.readableColumn, { marginBottom: isTablet ? bottom : 0 }]}>
        {tasks.length === 0 ? (
          <EmptyTasks />
        ) : (
          <FlashList
            data={tasks}
            keyExtractor={(task) => task.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              // Without `key`, a recycled row would keep its open sheet and accept a double tap.
              <TaskRow
                key={item.id}
                task={item}
                isFirst={index === 0}
                isLast={index === tasks.length - 1}
              />
            )}
          />
        )}
        <BannerSlot hasTaskBar={false} />
        <SendAllButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sendAll: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

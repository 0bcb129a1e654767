import { FlashList } from '@shopify/flash-list';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ServiceTask } from '@/domain/service/service-task';
import { useTranslate } from '@/i18n/translate-context';
import { getSegmentType } from '@/ui/card-segment';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';
import { PaneHeader } from '@/ui/screen-header';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { KitchenRow } from './service-row';

/** The fired courses, beside the other rows of To do in a wide window. */
export function KitchenPane({ tasks }: { tasks: ServiceTask[] }) {
  const t = useTranslate();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.pane, { borderColor: colors.border }]}>
      <PaneHeader title={t('tasks.service.inKitchen')} />
      {tasks.length === 0 ? (
        <ScreenContent>
          <EmptyState icon={ChefHat} title={t('tasks.service.emptyKitchen')} />
        </ScreenContent>
      ) : (
        <FlashList
          data={tasks}
          keyExtractor={(task) => task.id}
          getItemType={getSegmentType}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom }}
          renderItem={({ item, index }) => (
            <KitchenRow task={item} isFirst={index === 0} isLast={index === tasks.length - 1} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { width: sizes.tablePane, borderLeftWidth: 1 } });

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Order } from '@/domain/order/order';
import { selectAlertOrders } from '@/state/selectors/order-selectors';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

function AlertBar({ order }: { order: Order }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { openOrder } = useAppNavigation();
  const table = useTableTitle(order.tableId);
  const unknownKind = order.operation?.status === 'unknown' ? order.operation.kind : null;
  const { background, foreground } = tones[unknownKind ? 'warning' : 'info'];
  return (
    <Touchable
      style={[styles.bar, { backgroundColor: colors[background] }]}
      onPress={() => openOrder(order)}
    >
      <Icon icon={unknownKind ? Hourglass : CircleAlert} color={foreground} />
      <Text variant="strong" color={foreground} style={layout.fill}>
        {unknownKind
          ? t(`rooms.unknownBar.${unknownKind}`, { table })
          : t('rooms.unsentBar', { table, count: order.unsentUnitCount })}
      </Text>
      <Icon icon={ChevronRight} color={foreground} />
    </Touchable>
  );
}

/** One permanent bar for each order that is unsent or has an unknown outcome. */
export function AlertBars() {
  const orders = useAppState(useShallow(selectAlertOrders));
  return (
    <ScreenFooter>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.bars}
      >
        {orders.map((order) => (
          <AlertBar key={order.receiptId} order={order} />
        ))}
      </ScrollView>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // Half of a third bar stays visible, which shows that the list scrolls.
  list: { maxHeight: 2.5 * sizes.touchTarget + 2 * spacing.sm },
  bars: { gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});

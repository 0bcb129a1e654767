import { FlashList } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';
import { HeadingBand } from '@/components/lines/heading-band';
import { LineSummary } from '@/components/lines/line-summary';
import { useAppState } from '@/components/providers/app-context';
import { GroupHeading } from '@/components/service/group-heading';
import { useLineGrouping } from '@/components/service/use-line-grouping';
import type { Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { CardSegment } from '@/ui/card-segment';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';
import { CardActions } from './card-actions';
import { CardHeader } from './card-header';
import { listTableItems, type TableListItem } from './list-items';

/** About three lines. */
const DRAW_DISTANCE = 140;

type CardRowProps = {
  item: TableListItem;
  isOffline: boolean;
  onOpenMenu(receiptId: string): void;
};

// Each change of an order rebuilds every item, so the props are compared by value.
const CardRow = memo(function CardRow({ item, isOffline, onOpenMenu }: CardRowProps) {
  const t = useTranslate();
  const segment = {
    isJoined: true,
    isFirst: item.type === 'header',
    isLast: item.isLast,
    style: item.isLast && styles.lastRow,
  };
  const sentTone = isOffline ? 'muted' : 'neutral';
  return match(item)
    .with({ type: 'header' }, ({ order, receiptNumber }) => (
      <CardSegment {...segment}>
        <CardHeader order={order} receiptNumber={receiptNumber} />
      </CardSegment>
    ))
    .with({ type: 'group' }, ({ receiptId: id, tableId, group }) => (
      <GroupHeading
        isActive
        receipt={{ id, tableId }}
        group={group}
        isFirst={false}
        isOnlyGroup={false}
      />
    ))
    .with({ type: 'changes' }, ({ section }) => (
      <CardSegment {...segment} background="infoContainer">
        <HeadingBand title={t(`table.sections.${section}`)} color="info" />
      </CardSegment>
    ))
    .with({ type: 'line' }, ({ line, isSent }) => (
      <CardSegment {...segment} style={item.isLast && [styles.lastRow, styles.lastLine]}>
        <LineSummary line={line} tone={isSent ? sentTone : 'info'} style={layout.fill} />
      </CardSegment>
    ))
    .with({ type: 'actions' }, ({ order }) => (
      <CardSegment {...segment}>
        <CardActions order={order} onOpenMenu={() => onOpenMenu(order.receiptId)} />
      </CardSegment>
    ))
    .exhaustive();
}, isEqual);

type ReceiptCardsProps = { orders: Order[] } & Pick<CardRowProps, 'onOpenMenu'>;

/** One card for each of `orders`, with all its lines. Only the rows near the viewport are mounted. */
export function ReceiptCards({ orders, onOpenMenu }: ReceiptCardsProps) {
  const groupLines = useLineGrouping();
  const isOffline = useAppState(selectIsOffline);
  return (
    <FlashList
      data={listTableItems(orders, groupLines)}
      keyExtractor={(item) => item.key}
      drawDistance={DRAW_DISTANCE}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <CardRow item={item} isOffline={isOffline} onOpenMenu={onOpenMenu} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  lastRow: { marginBottom: spacing.md },
  lastLine: { paddingBottom: spacing.xs },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';
import { useAppStore, useServices } from '@/components/providers/app-context';
import { copyLine } from '@/domain/order/line';
import type { Order, SentLine } from '@/domain/order/order';
import { selectAvailableQty, selectHasValidOptions } from '@/state/selectors/menu-selectors';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { PendingLineRow, SentLineRow, UnsentLineRow } from './line-rows';
import { listReceiptItems, type ReceiptListItem } from './receipt-list-items';
import { SectionHeading } from './section-heading';

type ListItemProps = {
  item: ReceiptListItem;
  receiptId: string;
  isActive: boolean;
  onEdit(target: EditTarget): void;
  onReorder(line: SentLine): void;
};

// Each edit rebuilds every item, so the props are compared by value.
const ListItem = memo(function ListItem({
  item,
  receiptId,
  isActive,
  onEdit,
  onReorder,
}: ListItemProps) {
  const { t } = useTranslation();
  return match(item)
    .with({ type: 'heading' }, ({ section, totalCents }) => (
      <SectionHeading receiptId={receiptId} section={section} totalCents={totalCents} />
    ))
    .with({ type: 'hint' }, ({ hint }) => (
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t(`order.sections.${hint}`)}
      </Text>
    ))
    .with({ type: 'sent' }, ({ line, position }) => (
      <SentLineRow
        line={line}
        position={position}
        isActive={isActive}
        onEdit={onEdit}
        onReorder={onReorder}
      />
    ))
    .with({ type: 'unsent' }, ({ line, position }) => (
      <UnsentLineRow line={line} position={position} receiptId={receiptId} onEdit={onEdit} />
    ))
    .with({ type: 'sending' }, { type: 'unknown' }, ({ type, line, position }) => (
      <PendingLineRow line={line} position={position} isUnknown={type === 'unknown'} />
    ))
    .exhaustive();
}, isEqual);

export function ReceiptList({ order, onEdit }: { order: Order; onEdit(target: EditTarget): void }) {
  const { receiptId, isActive, unsentUnitCount, hasConflict } = order;
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  const listRef = useRef<FlashListRef<ReceiptListItem>>(null);
  const isPinnedToEnd = useRef(false);
  const hasReordered = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const hasChanges = unsentUnitCount > 0 || order.pendingLines.length > 0;
  const isOutcomeUnknown = order.operation?.status === 'unknown';

  function keepEndVisible() {
    if (isPinnedToEnd.current) listRef.current?.scrollToEnd({ animated: false });
  }
  const handleOrderChange = useEffectEvent(keepEndVisible);

  // Keeps this device's changes in view, except after "one more", whose row must not move.
  useEffect(() => {
    isPinnedToEnd.current = isLoaded && hasChanges && !hasReordered.current;
    hasReordered.current = false;
    handleOrderChange();
  }, [hasChanges, isLoaded, unsentUnitCount, hasConflict, isOutcomeUnknown]);

  /** Line edit replaces an option that is no longer available. */
  function handleReorder(line: SentLine) {
    const state = getState();
    if (selectAvailableQty(state, line.productId) > 0 && !selectHasValidOptions(state, line)) {
      return onEdit({ kind: 'new', line: copyLine(line, line.id, 1) });
    }
    const isAdded = actions.reorderOneUnit(receiptId, line);
    hasReordered.current = isAdded;
    if (isAdded) playHaptic('light');
  }

  return (
    <FlashList
      ref={listRef}
      data={listReceiptItems(order)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onLoad={() => setIsLoaded(true)}
      onLayout={keepEndVisible}
      renderItem={({ item }) => (
        <ListItem
          item={item}
          receiptId={receiptId}
          isActive={isActive}
          onEdit={onEdit}
          onReorder={handleReorder}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});

import { FlashList } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useServices } from '@/components/providers/app-context';
import { GroupHeading } from '@/components/service/group-heading';
import { useLineGrouping } from '@/components/service/use-line-grouping';
import { copyLine } from '@/domain/order/line';
import type { LineGroup } from '@/domain/service/line-groups';
import type { Order, SentLine } from '@/domain/order/order';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { selectAvailableQty, selectHasValidOptions } from '@/state/selectors/menu-selectors';
import { sizes, spacing } from '@/ui/tokens';
import { ChangesPanel } from './changes-panel';
import { SentLineRow } from './line-rows';

/** A small phone has less height for the list while it shows a banner. */
const MIN_REGULAR_HEIGHT = 300;

type ListItem = { key: string } & (
  | { type: 'heading'; group: LineGroup; isFirst: boolean; isOnlyGroup: boolean }
  | { type: 'line'; line: SentLine; isLast: boolean }
);

function listItems(groups: LineGroup<SentLine>[]): ListItem[] {
  const lastLine = groups.at(-1)?.lines.at(-1);
  const isOnlyGroup = groups.length === 1;
  return groups.flatMap((group, index): ListItem[] => [
    { key: `heading ${group.id}`, type: 'heading', group, isFirst: index === 0, isOnlyGroup },
    ...group.lines.map(
      (line) => ({ key: line.id, type: 'line', line, isLast: line === lastLine }) as const,
    ),
  ]);
}

type ListRowProps = {
  item: ListItem;
  receipt: { id: string; tableId: string };
  isActive: boolean;
  onEdit(target: EditTarget): void;
  onReorder(line: SentLine): void;
};

// Each edit rebuilds every item, so the props are compared by value.
const ListRow = memo(function ListRow({ item, receipt, isActive, ...handlers }: ListRowProps) {
  if (item.type === 'line') {
    return <SentLineRow line={item.line} isLast={item.isLast} isActive={isActive} {...handlers} />;
  }
  const { group, isFirst, isOnlyGroup } = item;
  return (
    <GroupHeading
      receipt={receipt}
      group={group}
      isActive={isActive}
      isFirst={isFirst}
      isOnlyGroup={isOnlyGroup}
    />
  );
}, isEqual);

/** The sent lines by course, and below them this device's changes, which do not scroll with them. */
export function ReceiptList({ order, onEdit }: { order: Order; onEdit(target: EditTarget): void }) {
  const { receiptId, tableId, isActive, sentLines } = order;
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  const groupLines = useLineGrouping();
  const [height, setHeight] = useState(0);
  const [sentLinesHeight, setSentLinesHeight] = useState(Infinity);

  /** Line edit replaces an option that is no longer available. */
  function handleReorder(line: SentLine) {
    const state = getState();
    if (selectAvailableQty(state, line.productId) > 0 && !selectHasValidOptions(state, line)) {
      return onEdit({ kind: 'new', line: copyLine(line, line.id, 1) });
    }
    if (actions.reorderOneUnit(receiptId, line)) playHaptic('light');
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {sentLines.length > 0 && (
        <View style={styles.sentLines}>
          <FlashList
            data={listItems(groupLines(sentLines))}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            onContentSizeChange={(_width, contentHeight) => setSentLinesHeight(contentHeight)}
            renderItem={({ item }) => (
              <ListRow
                item={item}
                receipt={{ id: receiptId, tableId }}
                isActive={isActive}
                onEdit={onEdit}
                onReorder={handleReorder}
              />
            )}
          />
        </View>
      )}
      <ChangesPanel
        order={order}
        isCompact={height > 0 && height < MIN_REGULAR_HEIGHT}
        freeHeight={height - sentLinesHeight}
        onEdit={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sentLines: { flex: 1, minHeight: sizes.touchTarget },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

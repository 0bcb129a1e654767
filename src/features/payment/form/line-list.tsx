import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { LineSummary } from '@/components/lines/line-summary';
import type { ReceiptLine } from '@/domain/order/receipt';
import { CardSegment, getSegmentType } from '@/ui/card-segment';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';

/** A scrolling card of read-only lines, which mounts only those near the viewport. */
export function LineList({ lines }: { lines: ReceiptLine[] }) {
  return (
    <View style={layout.fill}>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.id}
        getItemType={getSegmentType}
        contentContainerStyle={styles.content}
        renderItem={({ item: line, index }) => (
          <CardSegment isJoined isFirst={index === 0} isLast={index === lines.length - 1}>
            <LineSummary line={line} style={layout.fill} />
          </CardSegment>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

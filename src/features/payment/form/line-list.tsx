import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { LineSummary } from '@/components/lines/line-summary';
import type { ReceiptLine } from '@/domain/order/receipt';
import { CardSegment } from '@/ui/card-segment';
import { layout } from '@/ui/row';
import { sizes, spacing } from '@/ui/tokens';

/** A scrolling card of read-only lines, which mounts only those near the viewport. */
export function LineList({ lines }: { lines: ReceiptLine[] }) {
  return (
    <View style={layout.fill}>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: line, index }) => {
          const isLast = index === lines.length - 1;
          return (
            <CardSegment isFirst={index === 0} isLast={isLast} style={!isLast && styles.joined}>
              <LineSummary line={line} style={styles.line} />
            </CardSegment>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  joined: { borderBottomWidth: 0 },
  line: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

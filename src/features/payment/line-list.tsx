import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReceiptLine } from '@/domain/order/receipt';
import { CardSegment } from '@/ui/card-segment';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';

type LineListProps = { lines: ReceiptLine[]; renderLine(line: ReceiptLine): ReactNode };

/** A scrolling card of read-only lines, which mounts only those near the viewport. */
export function LineList({ lines, renderLine }: LineListProps) {
  return (
    <View style={layout.readableColumn}>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: line, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === lines.length - 1}>
            <View style={layout.fill}>{renderLine(line)}</View>
          </CardSegment>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReceiptLine } from '@/domain/order/receipt';
import { getMovedQty, type SplitSelection } from '@/domain/order/split';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { SplitRow, type SplitSide } from './split-row';

type SplitColumnsProps = {
  lines: ReceiptLine[];
  selection: SplitSelection;
  onMove(line: ReceiptLine, unitCount: number): void;
};

function EmptyTargetHint() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.hint, { borderColor: colors.border }]}>
      <Text variant="labelStrong" style={styles.hintText}>
        {t('split.errors.nothing_moved')}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.hintText}>
        {t('split.moveAllHint')}
      </Text>
    </View>
  );
}

function SplitColumn({ side, lines, selection, onMove }: SplitColumnsProps & { side: SplitSide }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t(`split.${side}Items`)} style={layout.fill}>
      <FlashList
        data={lines}
        keyExtractor={(line) => line.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={EmptyTargetHint}
        renderItem={({ item: line, index }) => {
          const movedQty = getMovedQty(selection, line);
          return (
            <SplitRow
              side={side}
              line={line}
              qty={side === 'target' ? movedQty : line.qty - movedQty}
              isFirst={index === 0}
              isLast={index === lines.length - 1}
              onMove={onMove}
            />
          );
        }}
      />
    </View>
  );
}

/** The two receipts, each in its own list. `children` stay below the list of the new receipt. */
export function SplitColumns({ children, ...props }: PropsWithChildren<SplitColumnsProps>) {
  const movedLines = props.lines.filter((line) => getMovedQty(props.selection, line) > 0);
  return (
    <Row style={styles.columns}>
      <SplitColumn {...props} side="source" />
      <View style={layout.fill}>
        <SplitColumn {...props} side="target" lines={movedLines} />
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, alignItems: 'stretch', paddingHorizontal: spacing.lg },
  list: { paddingBottom: spacing.sm },
  hint: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  hintText: { textAlign: 'center' },
});

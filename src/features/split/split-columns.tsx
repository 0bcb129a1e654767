import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReceiptLine } from '@/domain/order/receipt';
import { getMovedQty, type SplitSelection } from '@/domain/order/split';
import { useTranslate } from '@/i18n/translate-context';
import { Card } from '@/ui/card';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { SplitRow, type SplitSide } from './split-row';

type SplitColumnsProps = {
  lines: ReceiptLine[];
  selection: SplitSelection;
  onMove(line: ReceiptLine, unitCount: number): void;
};

function EmptyTargetHint() {
  const t = useTranslate();
  return (
    <View style={[StyleSheet.absoluteFill, styles.hint]}>
      <Text variant="labelStrong" style={styles.hintText}>
        {t('split.errors.nothing_moved')}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.hintText}>
        {t('split.moveAllHint')}
      </Text>
    </View>
  );
}

type SplitColumnProps = PropsWithChildren<SplitColumnsProps & { side: SplitSide }>;

function SplitColumn({ side, lines, selection, onMove, children }: SplitColumnProps) {
  const t = useTranslate();
  return (
    <Card style={styles.column}>
      <View role="group" aria-label={t(`split.${side}Items`)} style={layout.fill}>
        <FlashList
          data={lines}
          keyExtractor={(line) => line.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: line }) => {
            const movedQty = getMovedQty(selection, line);
            const qty = side === 'target' ? movedQty : line.qty - movedQty;
            return <SplitRow side={side} line={line} qty={qty} onMove={onMove} />;
          }}
        />
        {lines.length === 0 && <EmptyTargetHint />}
      </View>
      {children}
    </Card>
  );
}

/** The two receipts, each in its own list. `children` stay below the list of the new receipt. */
export function SplitColumns({ children, ...props }: PropsWithChildren<SplitColumnsProps>) {
  const movedLines = props.lines.filter((line) => getMovedQty(props.selection, line) > 0);
  return (
    <Row style={styles.columns}>
      <SplitColumn {...props} side="source" />
      <SplitColumn {...props} side="target" lines={movedLines}>
        {children}
      </SplitColumn>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, alignItems: 'stretch', paddingHorizontal: spacing.lg },
  // Open at the bottom: a closed card would suggest that a longer list ends there.
  column: { flex: 1, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  hint: { justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  hintText: { textAlign: 'center' },
});

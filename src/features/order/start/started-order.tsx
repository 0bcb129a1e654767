import { StyleSheet } from 'react-native';
import { LineSummary } from '@/components/lines/line-summary';
import { useVisiblePaneTableId } from '@/components/navigation/use-visible-scope';
import { useAppState } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { LineStrip } from '@/features/order/menu/line-strip';
import { SendButton } from '@/features/order/send-button';
import { useOrderNavigation } from '@/features/order/use-order-navigation';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/row';
import { spacing } from '@/ui/tokens';

/** The lines that the tiles of a free table have added. */
export function StartedLines({
  order,
  onEdit,
}: {
  order: Order;
  onEdit(target: EditTarget): void;
}) {
  const { receiptId, pendingLines } = order;
  const additions = useAppState((state) => state.localChanges.drafts[receiptId]?.additions);
  return (
    <Card style={styles.lines}>
      {pendingLines.map((line) => (
        <LineSummary key={line.id} line={line} tone="info" style={styles.pendingLine} />
      ))}
      {additions?.map((line) => (
        <LineStrip key={line.id} receiptId={receiptId} item={line} onEdit={onEdit} />
      ))}
    </Card>
  );
}

type StartedFooterProps = { receiptId: string; isEditingLine: boolean; onMoreItems(): void };

export function StartedFooter({ receiptId, isEditingLine, onMoreItems }: StartedFooterProps) {
  const t = useTranslate();
  const isBesideRooms = useVisiblePaneTableId() !== undefined;
  const { sendDraft } = useOrderNavigation({
    receiptId,
    origin: 'shortcut',
    // Receipt would replace the tabs there. The pane shows the lines and a failure itself.
    isReceiptVisible: isBesideRooms,
    isEditingLine,
  });
  return (
    <Row>
      <Button
        tone="neutral"
        label={t('order.start.moreItems')}
        style={styles.more}
        onPress={onMoreItems}
      />
      <SendButton receiptId={receiptId} style={styles.send} onPress={sendDraft} />
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, padding: spacing.sm },
  pendingLine: { minHeight: 48, paddingHorizontal: spacing.xs, paddingVertical: 0 },
  more: { flexShrink: 1, paddingHorizontal: spacing.md },
  send: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

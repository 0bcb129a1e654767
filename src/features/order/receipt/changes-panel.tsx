import { useRef, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { useTranslate } from '@/i18n/translate-context';
import { Card } from '@/ui/card';
import { FontScaleLimit } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing, tones } from '@/ui/tokens';
import { DiscountRow, LabelRow } from './correction-rows';
import { HoldChips } from './hold-chips';
import { PendingLineRow, UnsentLineRow } from './line-rows';
import { PendingHeading, UnsentHeading } from './section-heading';

const MAX_HEIGHT_RATIO = 0.4;

type ChangesCardProps = PropsWithChildren<{
  tone: 'info' | 'warning';
  heading: ReactNode;
  /** The list scrolls to its end when this grows. */
  rowCount: number;
  footer?: ReactNode;
}>;

/** A card whose `children` scroll between `heading` and `footer`. */
function ChangesCard({ tone, heading, rowCount, footer, children }: ChangesCardProps) {
  const colors = useColors();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousRowCount = useRef(rowCount);
  const { background, foreground } = tones[tone];

  function showNewRow() {
    if (rowCount > previousRowCount.current) scrollRef.current?.scrollToEnd({ animated: false });
    previousRowCount.current = rowCount;
  }

  return (
    <Card style={[styles.shrinking, { borderColor: colors[foreground] }]}>
      <View style={[styles.heading, { backgroundColor: colors[background] }]}>
        <FontScaleLimit kind="bar">{heading}</FontScaleLimit>
      </View>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shrinking}
        onContentSizeChange={showNewRow}
      >
        {children}
      </ScrollView>
      <FontScaleLimit kind="bar">{footer}</FontScaleLimit>
    </Card>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <FontScaleLimit kind="bar">
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {text}
      </Text>
    </FontScaleLimit>
  );
}

/** The changes of the pending Send, which are frozen until its result is known. */
function PendingChanges({ order }: { order: Order }) {
  const t = useTranslate();
  const { operation, pendingLines, pendingDiscounts } = order;
  if (operation?.kind !== 'lines') return null;
  const tone = operation.status === 'unknown' ? 'warning' : 'info';
  return (
    <>
      <ChangesCard
        tone={tone}
        heading={<PendingHeading status={operation.status} />}
        rowCount={pendingLines.length}
      >
        <LabelRow label={operation.payload} />
        {pendingDiscounts.map((change) => (
          <DiscountRow key={change.id} change={change} sentLines={order.sentLines} />
        ))}
        {pendingLines.map((line) => (
          <PendingLineRow key={line.id} line={line} tone={tone} />
        ))}
      </ChangesCard>
      {operation.status === 'unknown' && <Hint text={t('order.sections.unknownHint')} />}
    </>
  );
}

type UnsentChangesProps = {
  order: Order;
  /** If true, the hold chips scroll with the lines, which leaves these more height. */
  isCompact: boolean;
  onEdit(target: EditTarget): void;
};

function UnsentChanges({ order, isCompact, onEdit }: UnsentChangesProps) {
  const { receiptId, unsentLines, unsentDiscounts } = order;
  const name = useAppState((state) => state.localChanges.drafts[receiptId]?.name);
  const isTakeaway = useAppState((state) => state.localChanges.drafts[receiptId]?.isTakeaway);
  const holdChips = order.isActive && <HoldChips order={order} />;
  return (
    <ChangesCard
      tone="info"
      heading={<UnsentHeading order={order} />}
      rowCount={unsentLines.length}
      footer={!isCompact && holdChips}
    >
      <LabelRow label={{ name, isTakeaway }} />
      {unsentDiscounts.map((change) => (
        <DiscountRow
          key={change.id}
          change={change}
          sentLines={order.sentLines}
          receiptId={receiptId}
        />
      ))}
      {unsentLines.map((line) => (
        <UnsentLineRow key={line.id} line={line} receiptId={receiptId} onEdit={onEdit} />
      ))}
      {isCompact && holdChips}
    </ChangesCard>
  );
}

type ChangesPanelProps = UnsentChangesProps & {
  /** The height that the sent lines leave unused. */
  freeHeight: number;
};

/** This device's changes. They displace sent lines only up to MAX_HEIGHT_RATIO of the window. */
export function ChangesPanel({ order, isCompact, freeHeight, onEdit }: ChangesPanelProps) {
  const { height } = useWindowDimensions();
  const hasUnsentChanges = order.unsentUnitCount > 0;
  if (!hasUnsentChanges && order.operation?.kind !== 'lines') return null;
  const maxHeight = Math.max(height * MAX_HEIGHT_RATIO, freeHeight);
  return (
    <View
      style={[styles.panel, order.sentLines.length > 0 && { maxHeight, paddingTop: spacing.xs }]}
    >
      <PendingChanges order={order} />
      {hasUnsentChanges && <UnsentChanges order={order} isCompact={isCompact} onEdit={onEdit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  heading: { flexDirection: 'row' },
  hint: { paddingHorizontal: spacing.xs },
});

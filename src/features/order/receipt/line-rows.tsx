import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { LineProblemText } from '@/components/lines/line-problem-text';
import { LineSummary } from '@/components/lines/line-summary';
import { useLineText } from '@/components/lines/use-line-text';
import type { ChangeLine, SentLine } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { CardSegment } from '@/ui/card-segment';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { UnsentCount } from './unsent-count';

type SentLineRowProps = {
  line: SentLine;
  isLast: boolean;
  isActive: boolean;
  onEdit(target: EditTarget): void;
  onReorder(line: SentLine): void;
};

export function SentLineRow({ line, isLast, isActive, onEdit, onReorder }: SentLineRowProps) {
  const { addedQty, removedQty } = line;
  const name = useLineText().formatTitle(line);
  const t = useTranslate();
  const isOffline = useAppState(selectIsOffline);
  const reorderLabelKey = addedQty > 0 ? 'order.line.oneMoreWithCount' : 'order.line.oneMore';
  return (
    <CardSegment isJoined isFirst={false} isLast={isLast}>
      <Touchable
        accessibilityHint={t('order.line.editHint')}
        disabled={!isActive || line.hasPendingCorrection}
        style={[styles.content, !isActive && styles.withoutAccessory]}
        onPress={() => onEdit({ kind: 'sent', line })}
      >
        <LineSummary
          line={line}
          tone={isOffline || !isActive ? 'muted' : 'neutral'}
          style={rowStyles.summary}
        >
          {removedQty > 0 && (
            <Text variant="captionStrong" color="error">
              {t('order.line.removalCount', { count: removedQty })}
            </Text>
          )}
          {line.isNew && (
            <Text variant="captionStrong" color="onWarningContainer">
              {t('order.line.new')}
            </Text>
          )}
        </LineSummary>
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={t(reorderLabelKey, { name, count: addedQty })}
          style={styles.accessory}
          onPress={() => onReorder(line)}
        >
          {addedQty > 0 ? (
            <UnsentCount text={`+${addedQty}`} />
          ) : (
            <Icon icon={Plus} color="textSecondary" />
          )}
        </Touchable>
      )}
    </CardSegment>
  );
}

function ReductionRow({ line, receiptId }: { line: ChangeLine; receiptId: string }) {
  const t = useTranslate();
  const { removeChange } = useActions();
  const reason = useAppState((state) =>
    state.catalog?.voidReasons.find(({ id }) => id === line.reasonId),
  );
  return (
    <View style={rowStyles.row}>
      <LineSummary line={line} tone="error" style={rowStyles.summary}>
        <Text variant="captionStrong" color="error">
          {compact([t('order.line.removal'), reason?.name]).join(' · ')}
        </Text>
      </LineSummary>
      <IconButton
        icon={Undo2}
        label={t('order.line.keep', { name: line.name })}
        color="textSecondary"
        onPress={() => removeChange(receiptId, line.id)}
      />
    </View>
  );
}

function HoldCaption({ courseId }: Pick<ChangeLine, 'courseId'>) {
  const t = useTranslate();
  const { courses } = useAppState(selectCatalogIndex);
  const course = courses.find(({ id }) => id === courseId)?.name;
  return (
    <Text variant="caption" color="info">
      {t('service.willBeHeld', { course })}
    </Text>
  );
}

type UnsentLineRowProps = { line: ChangeLine; receiptId: string; onEdit(target: EditTarget): void };

// Each edit rebuilds every line, so the props are compared by value.
export const UnsentLineRow = memo(function UnsentLineRow({
  line,
  receiptId,
  onEdit,
}: UnsentLineRowProps) {
  const t = useTranslate();
  const addition = useAppState((state) =>
    state.localChanges.drafts[receiptId]?.additions.find(({ id }) => id === line.id),
  );
  if (line.qty < 0) return <ReductionRow line={line} receiptId={receiptId} />;
  return (
    <Touchable
      accessibilityHint={t('order.line.editHint')}
      style={rowStyles.row}
      onPress={() => addition && onEdit({ kind: 'unsent', line: addition })}
    >
      <LineSummary line={line} tone="info" style={rowStyles.summary}>
        {line.willBeHeld && <HoldCaption courseId={line.courseId} />}
        <LineProblemText line={line} />
      </LineSummary>
      <View style={styles.accessory}>
        <Icon icon={Pencil} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}, isEqual);

type PendingTone = 'info' | 'warning';

export function PendingMark({ tone }: { tone: PendingTone }) {
  return (
    <View style={styles.accessory}>
      <Icon icon={Hourglass} size={18} color={tones[tone].foreground} />
    </View>
  );
}

/** A change that is frozen until the result of its operation is applied. */
export function PendingLineRow({ line, tone }: { line: ChangeLine; tone: PendingTone }) {
  return (
    <View style={rowStyles.row}>
      <LineSummary line={line} tone={tone} style={rowStyles.summary} />
      <PendingMark tone={tone} />
    </View>
  );
}

/** A LineSummary beside an accessory of `sizes.touchTarget`. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, minHeight: sizes.touchTarget, paddingRight: 0 },
});

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row' },
  withoutAccessory: { paddingRight: spacing.md },
  accessory: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
});

import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { LineProblemText } from '@/components/lines/line-problem-text';
import { LineSummary } from '@/components/lines/line-summary';
import { useLineText } from '@/components/lines/use-line-text';
import type { ChangeLine, SentLine } from '@/domain/order/order';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { Badge } from '@/ui/badge';
import { CardSegment, type SegmentPosition } from '@/ui/card-segment';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { UnsentCount } from '@/features/order/unsent-count';

type RowProps<Line> = { line: Line; position: SegmentPosition };

type SentLineRowProps = RowProps<SentLine> & {
  isActive: boolean;
  onEdit(target: EditTarget): void;
  onReorder(line: SentLine): void;
};

export function SentLineRow({ line, position, isActive, onEdit, onReorder }: SentLineRowProps) {
  const { addedQty, removedQty } = line;
  const name = useLineText().formatTitle(line);
  const { t } = useTranslation();
  const isOffline = useAppState(selectIsOffline);
  const reorderLabelKey = addedQty > 0 ? 'order.line.oneMoreWithCount' : 'order.line.oneMore';
  return (
    <CardSegment {...position}>
      <Touchable
        accessibilityHint={t('order.line.editHint')}
        disabled={!isActive || line.hasPendingReduction}
        style={[styles.content, !isActive && styles.withoutAccessory]}
        onPress={() => onEdit({ kind: 'sent', line })}
      >
        <LineSummary
          line={line}
          tone={isOffline || !isActive ? 'muted' : 'neutral'}
          style={styles.summary}
        >
          {removedQty > 0 && (
            <Text variant="captionStrong" color="error">
              {t('order.line.removalCount', { count: removedQty })}
            </Text>
          )}
          {line.isNew && (
            <Row>
              <Badge tone="warning" label={t('order.line.new')} />
            </Row>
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

type UnsentLineRowProps = RowProps<ChangeLine> & {
  receiptId: string;
  onEdit(target: EditTarget): void;
};

export function UnsentLineRow({ line, position, receiptId, onEdit }: UnsentLineRowProps) {
  const { t } = useTranslation();
  const { removeChange } = useActions();
  const addition = useAppState((state) =>
    state.localChanges.drafts[receiptId]?.additions.find(({ id }) => id === line.id),
  );

  if (line.qty < 0) {
    return (
      <CardSegment {...position} outline="info">
        <LineSummary line={line} tone="error" style={styles.summary}>
          <Text variant="captionStrong" color="error">
            {t('order.line.removal')}
          </Text>
        </LineSummary>
        <IconButton
          icon={Undo2}
          label={t('order.line.keep', { name: line.name })}
          color="textSecondary"
          onPress={() => removeChange(receiptId, line.id)}
        />
      </CardSegment>
    );
  }

  return (
    <CardSegment {...position} outline="info">
      <Touchable
        accessibilityHint={t('order.line.editHint')}
        style={styles.content}
        onPress={() => addition && onEdit({ kind: 'unsent', line: addition })}
      >
        <LineSummary line={line} tone="info" style={styles.summary}>
          <LineProblemText line={line} />
        </LineSummary>
        <View style={styles.accessory}>
          <Icon icon={Pencil} size={18} color="textSecondary" />
        </View>
      </Touchable>
    </CardSegment>
  );
}

type PendingLineRowProps = RowProps<ChangeLine> & { isUnknown: boolean };

/** A change that is frozen until its operation is settled. */
export function PendingLineRow({ line, position, isUnknown }: PendingLineRowProps) {
  const color = isUnknown ? 'onWarningContainer' : 'info';
  return (
    <CardSegment {...position} outline={color}>
      <LineSummary line={line} tone={isUnknown ? 'warning' : 'info'} style={styles.summary} />
      <View style={styles.accessory}>
        <Icon icon={Hourglass} size={18} color={color} />
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row' },
  withoutAccessory: { paddingRight: spacing.lg },
  summary: { flex: 1, gap: 10, paddingLeft: spacing.md, paddingRight: 0 },
  accessory: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
});

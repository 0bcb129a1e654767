import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useFormatters } from '@/components/providers/app-context';
import { LineNote, LineOptions } from '@/components/lines/line-summary';
import { useLineText } from '@/components/lines/use-line-text';
import { calculateTotalCents, type ReceiptLine } from '@/domain/order/receipt';
import { QuantityBadge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { durationsMs, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const SLIDE_DISTANCE = 28;

type SplitCardProps = {
  line: ReceiptLine;
  qty: number;
  isTarget?: boolean;
  motionStyle: ReturnType<typeof useSlide>['style'];
  onMove(unitCount: number): void;
};

function SplitCard({ line, qty, isTarget = false, motionStyle, onMove }: SplitCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatTitle } = useLineText();
  const isEmpty = qty === 0;
  const tone = isTarget ? 'success' : 'neutral';
  return (
    <Touchable
      disabled={isEmpty}
      accessibilityHint={t(isTarget ? 'split.moveOneBack' : 'split.moveOne')}
      longPress={{ label: t('split.moveAll'), onLongPress: () => onMove(qty) }}
      style={layout.grow}
      onPress={() => onMove(1)}
    >
      <Animated.View style={[styles.sliding, motionStyle]}>
        <Card style={[styles.card, isEmpty && styles.emptyCard]}>
          <View>
            <Text variant="labelStrong" color={isEmpty ? 'textSecondary' : 'text'}>
              {formatTitle(line)}
            </Text>
            {line.options && <LineOptions line={line} />}
            <LineNote note={line.note} />
          </View>
          <Row style={styles.details}>
            <QuantityBadge qty={qty} tone={isEmpty ? 'muted' : tone} />
            <Amount variant="label" color="textSecondary" style={layout.fill}>
              {formatMoney(calculateTotalCents([{ ...line, qty }]))}
            </Amount>
          </Row>
          {!isEmpty && (
            <View style={styles.arrow}>
              <Icon icon={isTarget ? ArrowLeft : ArrowRight} size={16} color="textSecondary" />
            </View>
          )}
        </Card>
      </Animated.View>
    </Touchable>
  );
}

/** `slideIn` starts the card `offsetX` away from its position. */
function useSlide(offsetX: number) {
  const translateX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const slideIn = () =>
    translateX.set(
      withSequence(
        withTiming(offsetX, { duration: 0 }),
        withTiming(0, { duration: durationsMs.fast }),
      ),
    );
  return { style, slideIn };
}

type SplitRowProps = {
  line: ReceiptLine;
  movedQty: number;
  onMove(line: ReceiptLine, unitCount: number): void;
};

/** One line on both receipts. Its height does not change when a unit moves. */
export const SplitRow = memo(function SplitRow({ line, movedQty, onMove }: SplitRowProps) {
  const sourceSlide = useSlide(SLIDE_DISTANCE);
  const targetSlide = useSlide(-SLIDE_DISTANCE);

  function moveToTarget(unitCount: number) {
    targetSlide.slideIn();
    onMove(line, unitCount);
  }

  function moveToSource(unitCount: number) {
    sourceSlide.slideIn();
    onMove(line, -unitCount);
  }

  return (
    <Row style={styles.row}>
      <View style={layout.fill}>
        <SplitCard
          line={line}
          qty={line.qty - movedQty}
          motionStyle={sourceSlide.style}
          onMove={moveToTarget}
        />
      </View>
      <View style={layout.fill}>
        {movedQty > 0 && (
          <SplitCard
            isTarget
            line={line}
            qty={movedQty}
            motionStyle={targetSlide.style}
            onMove={moveToSource}
          />
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // Only the image slides. The touch target stays, so a fast tap never hits the other card.
  sliding: { flexGrow: 1, pointerEvents: 'none' },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  emptyCard: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  details: { gap: 6 },
  arrow: { position: 'absolute', right: spacing.sm, bottom: 20 },
});

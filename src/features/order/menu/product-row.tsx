import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAppState,
  useAppStore,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import type { Product } from '@/domain/catalog/catalog';
import { findEqualLine, listProductLines } from '@/domain/order/draft';
import { countUnits } from '@/domain/order/receipt';
import { Badge } from '@/ui/badge';
import { CardSegment, type SegmentPosition } from '@/ui/card-segment';
import { Dot } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { UNSENT_COUNT_WIDTH, UnsentCount } from '@/features/order/unsent-count';
import { useCategoryColor } from './use-menu';

type ProductRowProps = SegmentPosition & {
  product: Product;
  receiptId: string;
  isTile: boolean;
  onEdit(target: EditTarget): void;
};

/** Subscribes to its own unsent qty, so a tap renders no other row. */
export function ProductRow({
  product,
  receiptId,
  isTile,
  isFirst,
  isLast,
  onEdit,
}: ProductRowProps) {
  const { id: productId, name, active: isAvailable } = product;
  const { t } = useTranslation();
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  const price = useFormatters().formatMoney(product.priceCents);
  const dotColor = useCategoryColor(product.categoryId);
  const qty = useAppState((state) =>
    countUnits(listProductLines(state.localChanges.drafts[receiptId], productId)),
  );
  const hasUnits = qty > 0;
  const styles = isTile ? tileStyles : rowStyles;
  const plusIcon = <Icon icon={Plus} color={hasUnits ? 'info' : 'textSecondary'} />;
  const labelParts = [
    name,
    price,
    !isAvailable && t('order.menu.soldOut'),
    hasUnits && t('order.menu.unsentCount', { count: qty }),
  ];

  function handlePress() {
    if (actions.addProductUnit(receiptId, product)) playHaptic('light');
  }

  /** Units that have a note keep it: without a plain line, the edit starts a new one. */
  function handleLongPress() {
    const additions = getState().localChanges.drafts[receiptId]?.additions ?? [];
    const line = findEqualLine(additions, { productId, note: '' });
    onEdit(line ? { kind: 'unsent', line } : { kind: 'new', product });
  }

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      background={hasUnits ? 'infoContainer' : 'surface'}
      outline={hasUnits && isTile ? 'info' : 'border'}
      style={isTile && tileStyles.card}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={!isAvailable}
        style={styles.button}
        onPress={handlePress}
        longPress={
          isAvailable ? { label: t('order.menu.edit'), onLongPress: handleLongPress } : undefined
        }
      >
        <Text
          variant={isTile ? 'strong' : 'item'}
          color={isAvailable ? 'text' : 'textSecondary'}
          android_hyphenationFrequency="normal"
        >
          {name}
        </Text>
        <Row style={styles.price}>
          <Dot color={dotColor} />
          <Amount variant={isTile ? 'label' : 'caption'} color="textSecondary">
            {!isAvailable && hasUnits ? t('order.menu.soldOut') : price}
          </Amount>
        </Row>
        <Row style={styles.status}>
          {hasUnits && <UnsentCount text={String(qty)} />}
          {!isAvailable && !hasUnits && <Badge tone="muted" label={t('order.menu.soldOut')} />}
          {isTile && isAvailable && !hasUnits && <View style={tileStyles.plus}>{plusIcon}</View>}
          {!isTile && (isAvailable || hasUnits) && (
            <View style={rowStyles.plus}>{isAvailable && plusIcon}</View>
          )}
        </Row>
      </Touchable>
      {/* Present at qty 0 too, so that a position that added a unit never removes one. */}
      {(isAvailable || hasUnits) && (
        <View style={styles.minus}>
          <IconButton
            icon={Minus}
            label={t('order.menu.removeOne', { name })}
            color={hasUnits ? 'info' : 'textSecondary'}
            isDisabled={!hasUnits}
            onPress={() => actions.removeProductUnit(receiptId, productId)}
          />
        </View>
      )}
    </CardSegment>
  );
}

const PLUS_WIDTH = 22;
const ROW_STATUS_WIDTH = UNSENT_COUNT_WIDTH + spacing.sm + PLUS_WIDTH + spacing.md;
const TILE_STATUS_WIDTH = UNSENT_COUNT_WIDTH + spacing.md;

// Minus is an overlaid sibling, because a screen reader cannot reach a button inside another.
const rowStyles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: ROW_STATUS_WIDTH + sizes.touchTarget - spacing.sm,
  },
  price: { gap: 6 },
  status: { position: 'absolute', top: 0, bottom: 0, right: spacing.md },
  plus: { width: PLUS_WIDTH },
  minus: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: ROW_STATUS_WIDTH,
    justifyContent: 'center',
  },
});

const tileStyles = StyleSheet.create({
  card: { flexGrow: 1, margin: spacing.xs },
  button: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: 108,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  price: { gap: 6, minHeight: sizes.touchTarget },
  status: {
    position: 'absolute',
    bottom: spacing.xs,
    right: spacing.md,
    minHeight: sizes.touchTarget,
  },
  plus: { alignItems: 'center', width: UNSENT_COUNT_WIDTH },
  minus: { position: 'absolute', bottom: spacing.xs, right: TILE_STATUS_WIDTH },
});

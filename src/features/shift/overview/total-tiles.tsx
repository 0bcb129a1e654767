import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fitAmount } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import type { ShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { MethodTotals } from './method-totals';
import { useHasTips } from './use-has-tips';

const MIN_TILE_WIDTH = 96;
/** In the smallest amount style, with the tile's padding. A longer amount widens its tile. */
const CHARACTER_WIDTH = 10;

type TileProps = { label: string; cents: number; detail: string; onPress(): void };

function Tile({ label, cents, detail, onPress }: TileProps) {
  const colors = useColors();
  const fontScale = useFontScale();
  // A heading scales less than its label.
  const maxVariant = fontScale > maxFontScales.heading ? 'title' : 'heading';
  const amount = useFormatters().formatMoney(cents);
  return (
    <Touchable
      aria-label={`${label} ${amount}, ${detail}`}
      style={[
        styles.tile,
        {
          flexBasis: Math.max(MIN_TILE_WIDTH, amount.length * CHARACTER_WIDTH) * fontScale,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount {...fitAmount(amount, MIN_TILE_WIDTH * fontScale, maxVariant)}>{amount}</Amount>
      <Text variant="small" color="textSecondary">
        {detail}
      </Text>
    </Touchable>
  );
}

/** Each tile opens the totals by method. */
export function TotalTiles({ totals }: { totals: ShiftTotals }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const hasTips = useHasTips(totals);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      <Row style={styles.tiles}>
        {(['cards', 'voucher'] as const).map((key) => (
          <Tile
            key={key}
            label={t(`shift.totals.${key}`)}
            cents={totals[key].amountCents}
            detail={t('shift.totals.partCount', { count: totals[key].partCount })}
            onPress={openSheet}
          />
        ))}
        {hasTips && (
          <Tile
            label={t('shift.totals.tips')}
            cents={totals.all.tipCents}
            detail={t('shift.totals.cardTips', { amount: formatMoney(totals.cards.tipCents) })}
            onPress={openSheet}
          />
        )}
      </Row>
      {isSheetOpen && (
        <Sheet
          title={t('shift.totals.title')}
          subtitle={t('shift.scope')}
          onClose={() => setIsSheetOpen(false)}
        >
          <MethodTotals totals={totals} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});

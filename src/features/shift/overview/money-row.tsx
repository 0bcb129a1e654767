import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { IconBox } from '@/ui/icon-box';
import { RowText } from '@/ui/row-text';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MIN_TITLE_WIDTH = 96;

type MoneyRowProps = {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Read by screen readers in place of `icon`. */
  iconLabel?: string;
  amountCents: number;
  tipCents: number;
  onPress?(): void;
};

/** The row of a payment, a part, a method or a shift: its amount, with its tip below. */
export function MoneyRow(props: MoneyRowProps) {
  const { icon, title, detail, iconLabel, amountCents, tipCents, onPress } = props;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const fontScale = useFontScale();
  const amount = formatMoney(amountCents);
  const tip = tipCents > 0 && t('payment.addedTip', { amount: formatMoney(tipCents) });
  const label = [title, detail, amount, tip, iconLabel].filter(Boolean).join(', ');
  const content = (
    <>
      <IconBox icon={icon} />
      <RowText
        title={title}
        detail={detail}
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      />
      <View style={styles.amounts}>
        <Amount variant="strong">{amount}</Amount>
        {tip && (
          <Text variant="caption" color="primary" style={styles.tip}>
            {tip}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  // If the amounts need more width, they move below the title.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 10,
    width: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  title: { flexGrow: 1 },
  amounts: { alignItems: 'flex-end', maxWidth: '100%' },
  tip: { textAlign: 'right' },
});

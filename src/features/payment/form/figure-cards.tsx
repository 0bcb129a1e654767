import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitAmountVariant } from '@/components/payment/amount-variant';
import { useFormatters } from '@/components/providers/app-context';
import { countUnits } from '@/domain/order/receipt';
import { findChangePart, listFigures, type Figure } from '@/domain/payment/figures';
import { getFieldCents } from '@/domain/payment/input/part-field';
import { findCurrentGuestIndex } from '@/domain/payment/shares';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, sizes, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { RECEIPT_PANE_WIDTH } from './tablet-layout';
import { useIsShortWindow } from './use-is-short-window';

/** Only change is green, so that no other amount is handed back by mistake. */
const FIGURE_TONES: Record<Figure['type'], Tone> = {
  due: 'inverse',
  unpaid: 'inverse',
  cash: 'inverse',
  terminal: 'inverse',
  change: 'primary',
  collected: 'neutral',
  short: 'warning',
  excess: 'error',
};

type FigureCardProps = { figure: Figure; detail: string | null; isPaired: boolean };

function FigureCard({ figure, detail, isPaired }: FigureCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const isShort = useIsShortWindow();
  // In a short window, a single figure stands beside its label.
  const isInline = isShort && !isPaired;
  const { width } = useWindowDimensions();
  const paneWidth = useIsTablet()
    ? width - RECEIPT_PANE_WIDTH
    : Math.min(width, sizes.readableWidth);
  const rowWidth = paneWidth - 2 * spacing.lg;
  const textWidth = isInline ? rowWidth * 0.55 : (isPaired ? rowWidth / 2 : rowWidth) - spacing.xl;
  const maxVariant = isInline ? 'display' : isShort ? 'title' : 'hero';
  const tone = isPaired && figure.type === 'change' ? 'success' : FIGURE_TONES[figure.type];
  const { background, foreground } = tones[tone];
  const label = t(`payment.figures.${figure.type}`);
  const amount = formatMoney(figure.cents);
  useAnnouncement(`${label} ${amount}`);

  return (
    <View
      accessible
      role="status"
      aria-label={`${label} ${amount}`}
      style={[
        styles.card,
        !isShort && styles.tallCard,
        isInline && styles.inlineCard,
        { backgroundColor: colors[background] },
      ]}
    >
      <View style={isInline ? layout.fill : styles.labelRow}>
        <Text variant="label" color={foreground}>
          {label}
        </Text>
        {detail && (
          <Text variant={isInline ? 'small' : 'label'} color={foreground}>
            {detail}
          </Text>
        )}
      </View>
      <Amount variant={fitAmountVariant(amount, textWidth, maxVariant)} color={foreground}>
        {amount}
      </Amount>
    </View>
  );
}

/** The largest figure on Pay: what the waiter needs next. Its height is the same in every state. */
export function FigureCards({ payment: { receipt, draft, terms } }: { payment: OpenPayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const figures = listFigures(draft, terms);
  const isPaired = figures.length > 1;
  const guestIndex = findCurrentGuestIndex(draft, terms);

  function getDetail({ type }: Figure): string | null {
    const cashPart = type === 'change' && findChangePart(draft, guestIndex);
    if (cashPart) {
      const tendered = formatMoney(getFieldCents(cashPart, 'tendered'));
      return `${tendered} − ${formatMoney(getFieldCents(cashPart, 'charge'))}`;
    }
    if (type === 'excess' || type === 'collected') return null;
    if (draft.guestCount > 1) {
      return t('payment.shares.current', { number: guestIndex + 1, count: draft.guestCount });
    }
    return type === 'due' ? t('payment.items', { count: countUnits(receipt.lines) }) : null;
  }

  return (
    <Row style={styles.cards}>
      {figures.map((figure) => (
        <FigureCard
          key={figure.type}
          figure={figure}
          detail={isPaired ? null : getDetail(figure)}
          isPaired={isPaired}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tallCard: { minHeight: 100, paddingTop: 6 },
});

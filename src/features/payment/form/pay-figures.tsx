import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { countUnits } from '@/domain/order/receipt';
import { findChangePart, listFigures, type Figure } from '@/domain/payment/figures';
import { getFieldCents } from '@/domain/payment/input/part-field';
import { findCurrentGuestIndex } from '@/domain/payment/shares';
import { usePreview } from '@/features/payment/parts/preview-context';
import { useTranslate } from '@/i18n/translate-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { Row } from '@/ui/row';
import { useIsTablet } from '@/ui/theme';
import { sizes, spacing, type Tone } from '@/ui/tokens';
import { FigureCard } from './figure-card';
import { RECEIPT_PANE_WIDTH } from './tablet-layout';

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

/** The largest figure on Pay: what the waiter needs next. Its height is the same in every state. */
export function PayFigures({ payment: { receipt, terms } }: { payment: OpenPayment }) {
  const { draft } = usePreview();
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const paneWidth = useIsTablet()
    ? width - RECEIPT_PANE_WIDTH
    : Math.min(width, sizes.readableWidth);
  const figures = listFigures(draft, terms);
  const isPaired = figures.length > 1;
  const guestIndex = findCurrentGuestIndex(draft, terms);

  function getDetail({ type }: Figure): string | undefined {
    const cashPart = type === 'change' && findChangePart(draft, guestIndex);
    if (cashPart) {
      const tendered = formatMoney(getFieldCents(cashPart, 'tendered'));
      return `${tendered} − ${formatMoney(getFieldCents(cashPart, 'charge'))}`;
    }
    if (type === 'excess' || type === 'collected') return undefined;
    if (draft.guestCount > 1) {
      return t('payment.shares.current', { number: guestIndex + 1, count: draft.guestCount });
    }
    return type === 'due' ? t('payment.items', { count: countUnits(receipt.lines) }) : undefined;
  }

  return (
    <Row style={styles.cards}>
      {figures.map((figure, index) => (
        <FigureCard
          key={index}
          label={t(`payment.figures.${figure.type}`)}
          cents={figure.cents}
          detail={isPaired ? undefined : getDetail(figure)}
          tone={isPaired && figure.type === 'change' ? 'success' : FIGURE_TONES[figure.type]}
          width={(paneWidth - 2 * spacing.lg) / figures.length}
          isPaired={isPaired}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

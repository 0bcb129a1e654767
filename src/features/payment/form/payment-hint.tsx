import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';
import { useFormatters } from '@/components/providers/app-context';
import { findPaymentError } from '@/domain/payment/payment';
import {
  capPartAtTendered,
  findUncollectedPart,
  isPartEmpty,
} from '@/domain/payment/payment-draft';
import { calculateGuestRestCents, findNextGuestIndex } from '@/domain/payment/shares';
import { useTranslate } from '@/i18n/translate-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { Text } from '@/ui/text';

type PaymentHintProps = { payment: OpenPayment; hasPendingWrite: boolean };

/** Says what to do next. The banners explain an outage and another device's lock. */
export function PaymentHint({ payment: { draft, terms }, hasPendingWrite }: PaymentHintProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const part = findUncollectedPart(draft);

  function describeRest() {
    if (draft.parts.length === 0) return null;
    if (draft.guestCount === 1) return t('payment.hints.underpaid');
    const guestIndex = findNextGuestIndex(draft, terms);
    const amount = formatMoney(calculateGuestRestCents(draft, terms, guestIndex));
    return t('payment.hints.nextShare', { number: guestIndex + 1, amount });
  }

  function describeCoveredTotal() {
    if (hasPendingWrite) return t('payment.hints.pending');
    if (part) return isPartEmpty(part) ? t('payment.hints.tipOnly') : null;
    return t(terms.totalCents === 0 ? 'payment.hints.zeroTotal' : 'payment.hints.collected');
  }

  const hint = match(findPaymentError(terms.totalCents, draft.parts))
    .with(null, describeCoveredTotal)
    .with('underpaid', describeRest)
    .with('overpaid', 'negative_total', () => t('payment.hints.overpaid'))
    .with('short_tender', () =>
      part && capPartAtTendered(part).amountCents < part.amountCents
        ? t('payment.hints.shortCash')
        : t('payment.hints.shortTip'),
    )
    .exhaustive();

  return (
    hint && (
      <Text variant="label" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

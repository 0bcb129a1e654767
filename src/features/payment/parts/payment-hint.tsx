import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';
import { useFormatters } from '@/components/providers/app-context';
import {
  calculateAvailableCents,
  listCountedParts,
  type PaymentDraft,
} from '@/domain/payment/payment-draft';
import { calculateShareCents, countShares } from '@/domain/payment/shares';
import type { FinishBlocker } from '@/state/selectors/status-selectors';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

type PaymentHintProps = {
  draft: PaymentDraft;
  totalCents: number;
  blocker: FinishBlocker | null;
  /** The waiter chose a method although no amount remains. */
  isMethodRejected: boolean;
};

/** Says what to do next. The banners explain the blockers that it omits. */
export function PaymentHint({ draft, totalCents, blocker, isMethodRejected }: PaymentHintProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const guestCount = draft.guestCount ?? 0;
  const shareCount = countShares(listCountedParts(draft));
  const isShareDue = blocker === 'underpaid' && shareCount < guestCount;
  const availableCents = calculateAvailableCents(draft, totalCents);
  const hasParts = draft.parts.length > 0;

  function describeNextShare() {
    const amount = formatMoney(calculateShareCents(availableCents, guestCount - shareCount));
    return t('payment.shares.next', { number: shareCount + 1, count: guestCount, amount });
  }

  const hint = match(blocker)
    .with('underpaid', () => {
      if (isShareDue) return describeNextShare();
      return hasParts ? t('payment.hints.underpaid') : null;
    })
    .with('overpaid', 'pending', (cause) => t(`payment.hints.${cause}`))
    .with('short_tender', (cause) =>
      t(`payment.hints.${availableCents === 0 ? 'short_tip' : cause}`),
    )
    .with('negative_total', () => t('payment.negative.message'))
    .with(null, 'offline', 'locked', 'closed', () => {
      if (isMethodRejected) return t('payment.hints.covered');
      return totalCents === 0 ? t('payment.hints.zeroTotal') : null;
    })
    .exhaustive();
  useAnnouncement(isShareDue || isMethodRejected ? hint : null);

  if (hint === null) return null;
  const color = isShareDue ? 'primary' : 'textSecondary';
  return (
    <Text
      variant={isShareDue || isMethodRejected ? 'strong' : 'label'}
      color={isMethodRejected ? 'error' : color}
      style={styles.hint}
    >
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

import { sumBy } from 'es-toolkit/math/sumBy';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useFormatters } from '@/components/providers/app-context';
import { calculateChargeCents, isCardPart } from '@/domain/payment/payment';
import { listCountedParts, type PaymentDraft } from '@/domain/payment/payment-draft';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

/** Asks before Pay is left with a card part, because the card may already be charged. */
export function NavigationGuard({ draft }: { draft: PaymentDraft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { removePaymentPart } = useActions();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const [isExiting, setIsExiting] = useState(false);
  const cardParts = listCountedParts(draft).filter(isCardPart);

  usePreventRemove(cardParts.length > 0 && !isExiting, setBlockedNavigation);

  const closeSheet = () => setBlockedNavigation(null);

  function resumeNavigation() {
    setIsExiting(true);
    blockedNavigation?.repeat();
  }

  function handleDiscard() {
    for (const part of cardParts) removePaymentPart(draft.receiptId, part.id);
    resumeNavigation();
  }

  if (!blockedNavigation || isExiting) return null;
  const amount = formatMoney(sumBy(cardParts, calculateChargeCents));
  return (
    <Sheet
      title={t('payment.exit.title')}
      subtitle={t('payment.exit.message', { amount })}
      footer={
        <>
          <Button tone="error" label={t('payment.exit.discard')} onPress={handleDiscard} />
          <Button tone="neutral" label={t('payment.exit.keep')} onPress={resumeNavigation} />
          <Button label={t('payment.exit.stay')} onPress={closeSheet} />
        </>
      }
      onClose={closeSheet}
    />
  );
}

import { sumBy } from 'es-toolkit/math/sumBy';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useFormatters } from '@/components/app-context';
import { calculateChargeCents, isCardPart } from '@/domain/payment';
import { listCountedParts, type PaymentDraft } from '@/domain/payment-draft';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

/** Asks before Pay is left with a card part, because the card may already be charged. */
export function LeaveGuard({ draft }: { draft: PaymentDraft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { removePaymentPart } = useActions();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const cardParts = listCountedParts(draft).filter(isCardPart);

  usePreventRemove(cardParts.length > 0 && !isLeaving, setBlockedNavigation);

  const closeSheet = () => setBlockedNavigation(null);

  function leavePay() {
    setIsLeaving(true);
    blockedNavigation?.repeat();
  }

  function handleDiscard() {
    for (const part of cardParts) removePaymentPart(draft.receiptId, part.id);
    leavePay();
  }

  if (!blockedNavigation || isLeaving) return null;
  const amount = formatMoney(sumBy(cardParts, calculateChargeCents));
  return (
    <Sheet
      title={t('payment.leave.title')}
      subtitle={t('payment.leave.message', { amount })}
      footer={
        <>
          <Button tone="error" label={t('payment.leave.discard')} onPress={handleDiscard} />
          <Button tone="neutral" label={t('payment.leave.keep')} onPress={leavePay} />
          <Button label={t('payment.leave.stay')} onPress={closeSheet} />
        </>
      }
      onClose={closeSheet}
    />
  );
}

import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { formatPart } from '@/components/payment/payment-labels';
import {
  useUndeferredAppState,
  useAppStore,
  useFormatters,
} from '@/components/providers/app-context';
import { calculateChargeCents } from '@/domain/payment/payment';
import { capPartAtTendered, isPartEmpty } from '@/domain/payment/payment-draft';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectUncollectedPart } from '@/state/selectors/payment-selectors';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

type BlockedNavigation = { repeat(): void };

type NavigationGuardProps = {
  receiptId: string;
  /** Present while a field is open. It returns false if the navigation must be cancelled. */
  closeField?(): boolean;
};

/** An empty part needs no question. */
function selectPartToConfirm(state: AppState, receiptId: string) {
  const part = selectUncollectedPart(state, receiptId);
  return part && !isPartEmpty(part) ? part : undefined;
}

/** Before Pay is left with an uncollected part, asks whether the guest has paid that part. */
export function NavigationGuard({ receiptId, closeField }: NavigationGuardProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { getState, actions } = useAppStore();
  const part = useUndeferredAppState((state) => selectPartToConfirm(state, receiptId));
  const [blockedNavigation, setBlockedNavigation] = useState<BlockedNavigation | null>(null);

  usePreventRemove(part !== undefined || closeField !== undefined, (navigation) => {
    if (closeField?.() === false) return;
    if (selectPartToConfirm(getState(), receiptId)) setBlockedNavigation(navigation);
    else navigation.repeat();
  });

  if (!blockedNavigation || !part) return null;

  const closeSheet = () => setBlockedNavigation(null);
  const handleAnswer = (type: 'collect_part' | 'remove_part') => {
    actions.editPayment(receiptId, { type, partId: part.id });
    closeSheet();
    blockedNavigation.repeat();
  };
  const paidPart = capPartAtTendered(part);
  return (
    <Sheet
      title={t('payment.exit.title', { amount: formatMoney(calculateChargeCents(paidPart)) })}
      subtitle={t('payment.exit.message', { part: formatPart(t, formatMoney, paidPart) })}
      footer={
        <>
          <Button
            tone="error"
            label={t('payment.exit.remove')}
            onPress={() => handleAnswer('remove_part')}
          />
          <Button
            tone="neutral"
            label={t('payment.exit.collect')}
            onPress={() => handleAnswer('collect_part')}
          />
          <Button label={t('payment.exit.stay')} onPress={closeSheet} />
        </>
      }
      onClose={closeSheet}
    />
  );
}

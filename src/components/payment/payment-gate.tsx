import { useRouter } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, type PropsWithChildren } from 'react';
import { getReceiptHref } from '@/components/navigation/use-app-navigation';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { listNonEmptyParts } from '@/domain/payment/payment-draft';
import { useTranslate } from '@/i18n/translate-context';
import { selectUnacceptedWarning } from '@/state/selectors/payment-selectors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent, ScreenFooter } from '@/ui/screen';
import { formatParts } from './payment-labels';
import { WarningQuestion } from './warning-question';

/**
 * Guards Split and Move, which would separate items from the money collected for them. This
 * device's own parts block `children`. Another device's unbooked sum needs an answer first.
 */
export function PaymentGate({ receiptId, children }: PropsWithChildren<{ receiptId: string }>) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { resetWarning } = useActions();
  const router = useRouter();
  const warning = useAppState((state) => selectUnacceptedWarning(state, receiptId));
  const parts = listNonEmptyParts(
    useAppState((state) => state.localChanges.paymentDrafts[receiptId]),
  );

  useEffect(() => () => resetWarning(receiptId), [receiptId, resetWarning]);

  if (parts.length === 0) {
    return warning ? <WarningQuestion receiptId={receiptId} warning={warning} /> : children;
  }
  return (
    <>
      <ScreenContent>
        <EmptyState
          tone="warning"
          icon={Wallet}
          title={t('payment.unfinished.title')}
          message={t('payment.unfinished.message', { parts: formatParts(t, formatMoney, parts) })}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('payment.unfinished.continue')}
          onPress={() => router.replace(getReceiptHref({ receiptId }, 'pay'))}
        />
      </ScreenFooter>
    </>
  );
}

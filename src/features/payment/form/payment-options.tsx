import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateRemainingCents } from '@/domain/payment/payment';
import { listCollectedParts } from '@/domain/payment/payment-draft';
import { ShareSheet } from '@/features/payment/sheets/share-sheet';
import { useTranslate } from '@/i18n/translate-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';

const MIN_BUTTON_WIDTH = 132;

type PaymentOptionsProps = { payment: OpenPayment; isDisabled?: boolean };

export function PaymentOptions({ payment, isDisabled = false }: PaymentOptionsProps) {
  const { draft, terms } = payment;
  const { receiptId, guestCount } = draft;
  const t = useTranslate();
  const { openReceipt } = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useFontScale() };
  const isCollected = calculateRemainingCents(terms.totalCents, listCollectedParts(draft)) <= 0;
  return (
    <Row style={layout.wrap}>
      <Button
        isCompact
        tone="neutral"
        icon={Users}
        label={
          guestCount > 1
            ? t('payment.shares.guests', { count: guestCount })
            : t('payment.shares.title')
        }
        isDisabled={isDisabled || isCollected}
        style={buttonStyle}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        isCompact
        tone="neutral"
        icon={Eye}
        label={t('payment.guest.title')}
        isDisabled={isDisabled}
        style={buttonStyle}
        onPress={() => openReceipt({ receiptId }, 'guest')}
      />
      {isSheetOpen && <ShareSheet payment={payment} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

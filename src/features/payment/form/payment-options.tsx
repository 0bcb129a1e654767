import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateRemainingCents } from '@/domain/payment/payment';
import { listCollectedParts } from '@/domain/payment/payment-draft';
import { ShareSheet } from '@/features/payment/sheets/share-sheet';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';

type PaymentOptionsProps = { payment: OpenPayment; isDisabled?: boolean };

export function PaymentOptions({ payment, isDisabled = false }: PaymentOptionsProps) {
  const { draft, terms } = payment;
  const { receiptId, guestCount } = draft;
  const { t } = useTranslation();
  const { openReceipt } = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCollected = calculateRemainingCents(terms.totalCents, listCollectedParts(draft)) <= 0;
  return (
    <Row style={styles.row}>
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
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        isCompact
        tone="neutral"
        icon={Eye}
        label={t('payment.guest.title')}
        isDisabled={isDisabled}
        style={styles.button}
        onPress={() => openReceipt({ receiptId }, 'guest')}
      />
      {isSheetOpen && <ShareSheet payment={payment} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, flexBasis: 150 },
});

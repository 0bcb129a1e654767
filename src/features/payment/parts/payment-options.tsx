import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateAvailableCents, type PaymentDraft } from '@/domain/payment/payment-draft';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/row';
import { ShareSheet } from './share-sheet';

export function PaymentOptions({ draft, totalCents }: { draft: PaymentDraft; totalCents: number }) {
  const { receiptId, guestCount } = draft;
  const { t } = useTranslation();
  const { openReceipt } = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row style={styles.row}>
        <Chip
          icon={ReceiptText}
          label={t('payment.guest.title')}
          onPress={() => openReceipt({ receiptId }, 'guest')}
        />
        {calculateAvailableCents(draft, totalCents) > 0 && (
          <Chip
            icon={Users}
            label={
              guestCount
                ? t('payment.shares.guests', { count: guestCount })
                : t('payment.shares.title')
            }
            isSelected={guestCount !== null}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && (
        <ShareSheet draft={draft} totalCents={totalCents} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center' },
});

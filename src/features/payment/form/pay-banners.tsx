import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { useFormatters } from '@/components/providers/app-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';

export function PayBanners({ payment: { receipt, draft } }: { payment: OpenPayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [dismissedVersion, setDismissedVersion] = useState<number | null>(null);
  const isChanged = draft.parts.length > 0 && receipt.version !== draft.baseVersion;
  return (
    <BannerSlot scope={{ receiptId: receipt.id }}>
      {isChanged && receipt.version !== dismissedVersion && (
        <ConflictBanner
          message={t('payment.changedTotal', { amount: formatMoney(receipt.totalCents) })}
          onDismiss={() => setDismissedVersion(receipt.version)}
        />
      )}
    </BannerSlot>
  );
}

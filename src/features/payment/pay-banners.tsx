import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { LockBanner } from '@/components/notices/lock-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import type { Receipt } from '@/domain/order/receipt';
import { selectLockStatus } from '@/state/selectors/status-selectors';

/** `baseVersion` is the receipt version for which the parts were entered. */
export function PayBanners({ receipt, baseVersion }: { receipt: Receipt; baseVersion: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const lockStatus = useAppState((state) => selectLockStatus(state, receipt.id));
  const [acknowledgedVersion, setAcknowledgedVersion] = useState(baseVersion);
  // Entering Pay replaces another device's expired lock, but its warning still applies.
  const [expiredLock, setExpiredLock] = useState(
    lockStatus === 'foreign_expired' ? receipt.lock : null,
  );

  return (
    <>
      <ConnectionBanner />
      {expiredLock && lockStatus !== 'foreign' ? (
        <ScreenBanner
          tone="warning"
          icon={LockOpen}
          title={t('common.lock.expiredTitle', { label: expiredLock.deviceLabel })}
          message={t('common.lock.expiredMessage')}
          onDismiss={() => setExpiredLock(null)}
        />
      ) : (
        <LockBanner receiptId={receipt.id} />
      )}
      {receipt.version !== acknowledgedVersion && (
        <ScreenBanner
          tone="warning"
          icon={RefreshCw}
          title={t('common.conflictTitle')}
          message={t('payment.changedTotal', { amount: formatMoney(receipt.totalCents) })}
          onDismiss={() => setAcknowledgedVersion(receipt.version)}
        />
      )}
    </>
  );
}

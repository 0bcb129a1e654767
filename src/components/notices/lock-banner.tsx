import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { selectLockStatus } from '@/state/selectors/status-selectors';
import { useAppState } from '@/components/providers/app-context';
import { ScreenBanner } from './screen-banner';

/** Warns that another device is taking, or has started, the payment of a receipt. */
export function LockBanner({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const lockStatus = useAppState((state) => selectLockStatus(state, receiptId));
  const label = useAppState((state) => state.receipts[receiptId]?.lock?.deviceLabel);
  if (lockStatus !== 'foreign' && lockStatus !== 'foreign_expired') return null;
  const variant = lockStatus === 'foreign' ? 'foreign' : 'expired';
  return (
    <ScreenBanner
      tone="warning"
      icon={Lock}
      title={t(`common.lock.${variant}Title`, { label })}
      message={t(`common.lock.${variant}Message`)}
    />
  );
}

import Lock from 'lucide-react-native/icons/lock';
import { useWarningBanner } from '@/components/payment/use-warning-banner';
import { useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { selectUnacceptedWarning } from '@/state/selectors/payment-selectors';
import { selectLockStatus } from '@/state/selectors/status-selectors';
import { ScreenBanner } from './screen-banner';

/** Warns that another device is taking the payment of a receipt, or may have collected money. */
export function LockBanner({ receiptId }: { receiptId: string }) {
  const t = useTranslate();
  const isLocked = useAppState((state) => selectLockStatus(state, receiptId) === 'foreign');
  const label = useAppState((state) => state.receipts[receiptId]?.lock?.deviceLabel);
  const warning = useAppState((state) => selectUnacceptedWarning(state, receiptId));
  const warningBanner = useWarningBanner(warning);
  if (!isLocked) return warningBanner && <ScreenBanner {...warningBanner} />;
  return (
    <ScreenBanner
      tone="warning"
      icon={Lock}
      title={t('common.lock.foreignTitle', { label })}
      message={t('common.lock.foreignMessage')}
    />
  );
}

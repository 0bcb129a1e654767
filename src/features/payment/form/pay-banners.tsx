import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { getReceiptHref } from '@/components/navigation/use-app-navigation';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import type { OpenPayment } from '@/state/selectors/payment-selectors';

/** To do, Move and a link open Pay for an unfinished payment without sending the draft. */
function UnsentBanner({ receiptId }: { receiptId: string }) {
  const t = useTranslate();
  const router = useRouter();
  const count = useAppState((state) => selectOrder(state, receiptId)?.unsentUnitCount ?? 0);
  if (count === 0) return null;
  return (
    <ScreenBanner
      tone="info"
      icon={CircleAlert}
      title={t('table.unsent', { count })}
      message={t('payment.unsentExcluded')}
      action={{
        label: t('tasks.actions.open'),
        onPress: () => router.dismissTo(getReceiptHref({ receiptId })),
      }}
    />
  );
}

export function PayBanners({ payment: { receipt, draft } }: { payment: OpenPayment }) {
  const t = useTranslate();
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
      <UnsentBanner receiptId={receipt.id} />
    </BannerSlot>
  );
}

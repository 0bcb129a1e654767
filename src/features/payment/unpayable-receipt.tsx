import HandCoins from 'lucide-react-native/icons/hand-coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '@/components/app-context';
import { useAppNavigation } from '@/components/use-app-navigation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent, ScreenFooter } from '@/ui/screen';
import { useAnnouncement } from '@/ui/use-announcement';
import { AmountDue } from './amount-due';

function UnpayableReceipt({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { returnToRooms } = useAppNavigation();
  return (
    <>
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        <Button label={t('common.backToTables')} onPress={returnToRooms} />
      </ScreenFooter>
    </>
  );
}

export function ClosedReceipt({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const receiptState = useAppState((state) => state.closedReceipts[receiptId]?.state);
  const cause =
    receiptState === 'closed' || receiptState === 'cancelled' ? receiptState : 'missing';
  const message = t(`payment.closed.${cause}`);
  useAnnouncement(message);
  return (
    <UnpayableReceipt>
      <EmptyState
        tone="warning"
        icon={RefreshCw}
        title={t('common.conflictTitle')}
        message={message}
      />
    </UnpayableReceipt>
  );
}

export function NegativeTotal({ totalCents }: { totalCents: number }) {
  const { t } = useTranslation();
  return (
    <UnpayableReceipt>
      <AmountDue totalCents={totalCents} />
      <Banner
        tone="neutral"
        icon={HandCoins}
        title={t('payment.negative.title')}
        message={t('payment.negative.message')}
      />
    </UnpayableReceipt>
  );
}

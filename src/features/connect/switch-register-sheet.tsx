import { DataLossSheet } from '@/components/notices/data-loss-sheet';
import { useUnsentDataDescriptions } from '@/components/notices/use-unsent-data-descriptions';
import { useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import type { PairingControls } from './use-pairing';

/** Asks before a pairing with another register hides the unsent data of the current one. */
export function SwitchRegisterSheet({ pairing }: { pairing: PairingControls }) {
  const t = useTranslate();
  const name = useAppState((state) => state.pairing.connection?.registerName);
  const descriptions = useUnsentDataDescriptions();
  if (pairing.failure !== 'wrong_register') return null;
  return (
    <DataLossSheet
      title={t('connect.switchRegister.title')}
      message={t('connect.switchRegister.message', { name })}
      warningTitle={t('connect.switchRegister.listTitle')}
      warnings={descriptions}
      confirmLabel={t('connect.switchRegister.confirm')}
      onConfirm={() => void pairing.retryPairing({ isSwitchConfirmed: true })}
      onClose={pairing.cancelPairing}
    />
  );
}

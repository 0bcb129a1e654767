import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useUnsentDataDescriptions } from '@/components/notices/use-unsent-data-descriptions';
import { useAppState } from '@/components/providers/app-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { PairingControls } from './use-pairing';

/** Asks before a pairing with another register hides the unsent data of the current one. */
export function SwitchRegisterSheet({ pairing }: { pairing: PairingControls }) {
  const { t } = useTranslation();
  const name = useAppState((state) => state.pairing.connection?.registerName);
  const descriptions = useUnsentDataDescriptions();
  if (pairing.failure !== 'wrong_register') return null;
  return (
    <Sheet
      title={t('connect.switchRegister.title')}
      onClose={pairing.cancelPairing}
      footer={
        <>
          <Button
            tone="error"
            label={t('connect.switchRegister.confirm')}
            onPress={() => void pairing.retryPairing({ isSwitchConfirmed: true })}
          />
          <Button tone="neutral" label={t('common.cancel')} onPress={pairing.cancelPairing} />
        </>
      }
    >
      <Text color="textSecondary">{t('connect.switchRegister.message', { name })}</Text>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('connect.switchRegister.listTitle')}
        message={descriptions.join('\n')}
      />
    </Sheet>
  );
}

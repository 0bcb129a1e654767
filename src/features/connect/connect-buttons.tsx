import Keyboard from 'lucide-react-native/icons/keyboard';
import Play from 'lucide-react-native/icons/play';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { PermissionControls } from '@/components/scanner/use-permission';
import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { isCodeFailure } from './failure-banner';
import type { PairingControls } from './use-pairing';

export type ConnectButtonsProps = {
  pairing: PairingControls;
  permission: PermissionControls;
  onOpenManual(): void;
};

/** Renders nothing while the viewfinder waits for a code. */
function PrimaryButton({ pairing, permission }: ConnectButtonsProps) {
  const t = useTranslate();
  const { isPairing, failure, retryPairing } = pairing;
  const needsAnotherCode =
    failure === 'foreign_qr' || failure === 'host_not_allowed' || isCodeFailure(failure);

  if (isPairing || (failure && !needsAnotherCode)) {
    return (
      <Button
        label={t(isPairing ? 'connect.pairing' : 'common.tryAgain')}
        isBusy={isPairing}
        onPress={() => void retryPairing()}
      />
    );
  }
  if (permission.status !== 'undetermined') return null;
  return (
    <Button icon={ScanQrCode} label={t('scanner.allowCamera')} onPress={permission.requestAccess} />
  );
}

export function ConnectButtons(props: ConnectButtonsProps) {
  const { isPairing, startPairing, cancelPairing } = props.pairing;
  const t = useTranslate();
  const { cancelPairingAgain } = useActions();
  const isPairingAgain = useAppState((state) => state.pairing.status === 'pairing_again');
  const isCameraDenied = props.permission.status === 'denied';
  const manualProps = { icon: Keyboard, label: t('connect.manual'), onPress: props.onOpenManual };
  const exitProps = isPairingAgain
    ? { label: t('common.cancel'), onPress: cancelPairingAgain }
    : { icon: Play, label: t('connect.tryDemo'), onPress: () => void startPairing(DEMO_TARGET) };
  return (
    <>
      <PrimaryButton {...props} />
      {isPairing ? (
        <Button tone="neutral" label={t('common.cancel')} onPress={cancelPairing} />
      ) : (
        <Row style={layout.wrap}>
          <Button
            tone={isCameraDenied ? 'primary' : 'neutral'}
            style={layout.grow}
            {...manualProps}
          />
          <Button tone="neutral" style={layout.grow} {...exitProps} />
        </Row>
      )}
    </>
  );
}

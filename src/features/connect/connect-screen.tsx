import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { Scanner } from '@/components/scanner/scanner';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { usePermission } from '@/components/scanner/use-permission';
import { layout } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { ConnectPanel } from './connect-panel';
import { SwitchRegisterSheet } from './switch-register-sheet';
import { usePairing } from './use-pairing';
import { WelcomeBackdrop } from './welcome-backdrop';

const MANUAL_ROUTE = '/connect/manual';
const FRAME_TO_WINDOW_HEIGHT_RATIO = 0.28;

export function ConnectScreen() {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { cancelPairingAgain } = useActions();
  const isPairingAgain = useAppState((state) => state.pairing.status === 'pairing_again');
  const permission = usePermission(useServices().cameraPermission);
  const pairing = usePairing();
  const isCameraDenied = permission.status === 'denied';

  useHardwareBack(isPairingAgain, cancelPairingAgain);

  useEffect(() => {
    if (isCameraDenied) router.navigate(MANUAL_ROUTE);
  }, [isCameraDenied, router]);

  function handleScan(text: string) {
    // The camera keeps running behind SwitchRegisterSheet.
    if (pairing.failure !== 'wrong_register') void pairing.startPairingByQr(text);
  }

  // Until the status is known, either backdrop could be the wrong one.
  if (permission.status === null) return <Screen />;

  const content = (
    <>
      {isFocused && <StatusBar style="light" />}
      <ConnectPanel
        pairing={pairing}
        permission={permission}
        onOpenManual={() => router.navigate(MANUAL_ROUTE)}
      />
      <SwitchRegisterSheet pairing={pairing} />
    </>
  );

  if (permission.status !== 'granted') return <WelcomeBackdrop>{content}</WelcomeBackdrop>;
  return (
    <Scanner
      permission={permission}
      barcodeTypes={['qr']}
      frameSize={height * FRAME_TO_WINDOW_HEIGHT_RATIO}
      style={[layout.fill, { paddingTop: top }]}
      onScan={handleScan}
    >
      {content}
    </Scanner>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import QrCode from 'lucide-react-native/icons/qr-code';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform } from 'react-native';
import { match } from 'ts-pattern';
import { useAppState, useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import type { PairingFailure } from '@/state/app-state';
import { Banner } from '@/ui/banner';

const ICONS: Partial<Record<PairingFailure, LucideIcon>> = {
  foreign_qr: QrCode,
  unreachable: WifiOff,
  local_network_denied: WifiOff,
  plugin_disabled: Unplug,
  pairing_code_expired: TimerOff,
};

/** Merges the failures that have the same remedy. */
function getDisplayedFailure(failure: Exclude<PairingFailure, 'wrong_register'>) {
  return match(failure)
    .with('timeout', () => 'unreachable' as const)
    .with('response_too_large', 'unauthorized', 'unknown_device', () => 'invalid_response' as const)
    .otherwise((other) => other);
}

export function isCodeFailure(failure: PairingFailure | null): boolean {
  return failure === 'pairing_code_invalid' || failure === 'pairing_code_expired';
}

/** Explains `failure` or, if there is none, why the previous pairing has ended. */
export function FailureBanner({ failure }: { failure: PairingFailure | null }) {
  const t = useTranslate();
  const { openSystemSettings } = useServices();
  const status = useAppState((state) => state.pairing.status);

  if (!failure || failure === 'wrong_register') {
    return (
      (status === 'revoked' || status === 'credentials_missing') && (
        <Banner
          tone="warning"
          icon={Unplug}
          title={t(`connect.${status}.title`)}
          message={t(`connect.${status}.message`)}
        />
      )
    );
  }

  const displayed = getDisplayedFailure(failure);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const message = t(`connect.failures.${displayed}.message`);
  const isUnreachable = displayed === 'unreachable';
  // iOS has no API for the local network permission: a denial looks like an unreachable host.
  const offersSettings =
    displayed === 'local_network_denied' || (isUnreachable && platform === 'ios');
  return (
    <Banner
      tone={displayed === 'foreign_qr' ? 'warning' : 'error'}
      icon={ICONS[displayed] ?? CircleAlert}
      title={t(`connect.failures.${displayed}.title`)}
      message={isUnreachable ? `${message} ${t(`connect.unreachableHelp.${platform}`)}` : message}
      action={
        offersSettings
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : undefined
      }
    />
  );
}

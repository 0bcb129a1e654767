import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform } from 'react-native';
import { match } from 'ts-pattern';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import type { SyncError } from '@/state/app-state';
import { selectUnsentUnitCount } from '@/state/selectors/order-selectors';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { ScreenBanner } from './screen-banner';

/** Merges the errors that have the same remedy. */
function getCause(error: SyncError | null) {
  return match(error)
    .with(null, 'timeout', 'unauthorized', () => 'unreachable' as const)
    .otherwise((other) => other);
}

function useBannerActions() {
  const t = useTranslate();
  const { resetBackoff, startPairingAgain } = useActions();
  return {
    tryNow: { label: t('connection.tryNow'), onPress: resetBackoff },
    pairAgain: { label: t('connection.pairAgain'), onPress: startPairingAgain },
  };
}

/** "As of 19:41 · 3 items not sent" */
function useOfflineSummary(): string {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const lastResponseTimeMs = useAppState((state) => state.lastResponseTimeMs);
  const count = useAppState(selectUnsentUnitCount);
  const parts = [
    lastResponseTimeMs && t('connection.lastUpdate', { time: formatTime(lastResponseTimeMs) }),
    count > 0 && t('connection.unsent', { count }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function OfflineBanner() {
  const t = useTranslate();
  const { tryNow, pairAgain } = useBannerActions();
  const summary = useOfflineSummary();
  const cause = useAppState((state) => getCause(state.syncError));
  const isProlonged = useAppState((state) => state.isOutageProlonged);

  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // Until `isProlonged`, an unreachable register is most likely out of Wi-Fi range.
  const step =
    cause === 'unreachable'
      ? isProlonged && t(`connection.unreachableHelp.${platform}`)
      : t(`connection.steps.${cause}`);
  const offersPairing =
    cause === 'unreachable'
      ? isProlonged
      : cause === 'unknown_device' || cause === 'invalid_response';

  return (
    <ScreenBanner
      tone="inverse"
      icon={cause === 'unreachable' ? WifiOff : Unplug}
      title={t(`connection.causes.${cause}`)}
      message={[summary, step].filter(Boolean).join('\n') || undefined}
      action={tryNow}
      secondaryAction={offersPairing ? pairAgain : undefined}
    />
  );
}

function CatalogErrorBanner({ error }: { error: SyncError }) {
  const t = useTranslate();
  const { tryNow } = useBannerActions();
  const hasCatalog = useAppState((state) => state.catalog !== null);
  const cause = match(getCause(error))
    .with('unreachable', 'invalid_response', 'response_too_large', (known) => known)
    .otherwise(() => 'server_error' as const);
  return (
    <ScreenBanner
      tone="error"
      icon={TriangleAlert}
      title={t(hasCatalog ? 'connection.catalog.outdatedTitle' : 'connection.catalog.missingTitle')}
      message={t(`connection.catalog.causes.${cause}`)}
      action={tryNow}
    />
  );
}

/** Says why the data is stale, and what to do. Renders nothing while it is current. */
export function ConnectionBanner() {
  const isOffline = useAppState(selectIsOffline);
  const catalogError = useAppState((state) => state.catalogError);
  if (isOffline) return <OfflineBanner />;
  return catalogError && <CatalogErrorBanner error={catalogError} />;
}

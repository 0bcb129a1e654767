import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import type { SyncError } from '@/state/app-state';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { ScreenBanner } from './screen-banner';

/** Says why the data is stale. Renders nothing while it is current. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { resetBackoff } = useActions();
  const isOffline = useAppState(selectIsOffline);
  const syncError = useAppState((state) => state.syncError);
  const catalogError = useAppState((state) => state.catalogError);
  const lastResponseTimeMs = useAppState((state) => state.lastResponseTimeMs);
  const action = { label: t('connection.tryNow'), onPress: resetBackoff };

  function describeError(error: SyncError | null) {
    return match(error)
      .with(null, 'unreachable', 'timeout', 'unauthorized', () => undefined)
      .otherwise((cause) => t(`connection.errors.${cause}`));
  }

  if (isOffline) {
    const sentences = [
      describeError(syncError),
      lastResponseTimeMs && t('connection.lastUpdate', { time: formatTime(lastResponseTimeMs) }),
      t('connection.draftsKept'),
    ];
    const message = sentences.filter(Boolean).join(' ');
    const title = t('connection.offlineTitle');
    return (
      <ScreenBanner tone="inverse" icon={WifiOff} title={title} message={message} action={action} />
    );
  }

  return (
    catalogError && (
      <ScreenBanner
        tone="error"
        icon={TriangleAlert}
        title={t('connection.catalogErrorTitle')}
        message={describeError(catalogError)}
        action={action}
      />
    )
  );
}

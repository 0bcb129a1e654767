import { View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { Badge } from '@/ui/badge';
import { useAppState } from '@/components/providers/app-context';

const TONES = { live: 'success', reconnecting: 'warning', offline: 'error', demo: 'info' } as const;

function selectDisplayedStatus({ pairing, syncStatus }: AppState) {
  if (pairing.connection?.demo) return 'demo';
  return syncStatus === 'connecting' ? 'reconnecting' : syncStatus;
}

export function useConnectionLabel(): string {
  const t = useTranslate();
  const status = useAppState(selectDisplayedStatus);
  return t('connection.statusLabel', { status: t(`connection.status.${status}`) });
}

export function ConnectionStatus() {
  const t = useTranslate();
  const status = useAppState(selectDisplayedStatus);
  const label = useConnectionLabel();
  return (
    <View accessible role="status" aria-label={label}>
      <Badge hasDot tone={TONES[status]} label={t(`connection.status.${status}`)} />
    </View>
  );
}

import { useIsFocused } from 'expo-router';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toast } from '@/components/toasts/toast';
import { ToastPill } from '@/components/toasts/toast-views';
import { useOfferedVersion } from '@/components/notices/use-offered-version';

const DURATION_MS = 4000;

function UpdateToast({ version, onDismiss }: { version: string; onDismiss(): void }) {
  const { t } = useTranslation();
  if (!useIsFocused()) return null;
  return (
    <Toast isPill id={`update-${version}`} durationMs={DURATION_MS} onDismiss={onDismiss}>
      <ToastPill icon={CircleArrowDown} title={t('settings.update.shortNotice')} />
    </Toast>
  );
}

/** Announces a version once, without covering a table. The dot on Settings remains. */
export function UpdateNotice() {
  const version = useOfferedVersion();
  const [announcedVersion, setAnnouncedVersion] = useState<string | null>(null);
  if (version === null || version === announcedVersion) return null;
  return <UpdateToast version={version} onDismiss={() => setAnnouncedVersion(version)} />;
}

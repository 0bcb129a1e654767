import { useIsFocused } from 'expo-router';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillToast } from '@/components/toasts/pill-toast';
import { useOfferedVersion } from '@/components/notices/use-offered-version';

function UpdateToast({ version, onDismiss }: { version: string; onDismiss(): void }) {
  const { t } = useTranslation();
  if (!useIsFocused()) return null;
  return (
    <PillToast
      kind="update"
      id={`update-${version}`}
      icon={CircleArrowDown}
      title={t('settings.update.shortNotice')}
      onDismiss={onDismiss}
    />
  );
}

/** Announces a version once, without covering a table. The dot on Settings remains. */
export function UpdateNotice() {
  const version = useOfferedVersion();
  const [announcedVersion, setAnnouncedVersion] = useState<string | null>(null);
  if (version === null || version === announcedVersion) return null;
  return <UpdateToast version={version} onDismiss={() => setAnnouncedVersion(version)} />;
}

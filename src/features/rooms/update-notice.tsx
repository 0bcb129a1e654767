import { useIsFocused } from 'expo-router';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useState } from 'react';
import { PillToast } from '@/components/toasts/pill-toast';
import { useOfferedVersion } from '@/components/notices/use-offered-version';
import { useTranslate } from '@/i18n/translate-context';

function UpdateToast({ version, onDismiss }: { version: string; onDismiss(): void }) {
  const t = useTranslate();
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

import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useServices } from '@/components/providers/app-context';
import { UpdateBanner } from '@/features/settings/update-banner';
import type { UpdateView } from '@/features/settings/use-update-view';
import { useTranslate } from '@/i18n/translate-context';
import { SettingLink, SettingRow, SettingSection } from './setting-row';

/** `dismissedUpdate` is the update whose banner the top of the screen no longer shows. */
export function AboutSection({ dismissedUpdate }: { dismissedUpdate: UpdateView | null }) {
  const t = useTranslate();
  const { openPrivacy } = useAppNavigation();
  const { appVersion, updater } = useServices();
  const { loadUpdate } = useActions();
  return (
    <>
      <SettingSection title={t('settings.about')}>
        <SettingLink
          icon={Lock}
          title={t('privacy.title')}
          detail={t('privacy.headline')}
          onPress={openPrivacy}
        />
        <SettingRow
          icon={Layers}
          title={t('settings.version')}
          detail={t('settings.versions', { uiVersion: updater.currentVersion, appVersion })}
        />
        {dismissedUpdate?.status === 'offered' && (
          <SettingLink
            icon={CircleArrowDown}
            tone="success"
            title={t('settings.update.load')}
            detail={dismissedUpdate.version}
            onPress={() => void loadUpdate()}
          />
        )}
      </SettingSection>
      {/* A load that this section started reports here, because the top may be off screen. */}
      {dismissedUpdate && dismissedUpdate.status !== 'offered' && (
        <UpdateBanner view={dismissedUpdate} />
      )}
    </>
  );
}

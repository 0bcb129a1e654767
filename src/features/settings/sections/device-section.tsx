import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { APPEARANCES } from '@/domain/appearance';
import { LANGUAGE_PREFERENCES } from '@/domain/language';
import { RenameSheet } from '@/features/settings/rename-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { useColors } from '@/ui/theme';
import { lightColors } from '@/ui/tokens';
import { SettingChoice } from './setting-choice';
import { SettingLink, SettingRow, SettingSection } from './setting-row';

export function DeviceSection({ deviceLabel }: { deviceLabel: string }) {
  const t = useTranslate();
  const colors = useColors();
  const { savePreferences } = useActions();
  const preferences = useAppState((state) => state.preferences);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <SettingSection title={t('settings.device')}>
        <SettingLink
          icon={Smartphone}
          title={t('settings.label')}
          detail={deviceLabel}
          onPress={() => setIsRenaming(true)}
        />
        <SettingChoice
          icon={Languages}
          title={t('settings.language')}
          values={LANGUAGE_PREFERENCES}
          selectedValue={preferences.language}
          getLabel={(language) => t(`settings.languages.${language}`)}
          onSelect={(language) => savePreferences({ language })}
        />
        <SettingChoice
          icon={SunMoon}
          title={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={preferences.appearance}
          getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
          onSelect={(appearance) => savePreferences({ appearance })}
        />
        <SettingRow icon={Eye} title={t('settings.keepScreenOn')}>
          <Switch
            aria-label={t('settings.keepScreenOn')}
            value={preferences.keepScreenOn}
            trackColor={{ false: lightColors.textSecondary, true: colors.primary }}
            thumbColor={lightColors.surface}
            style={styles.toggle}
            onValueChange={(keepScreenOn) => savePreferences({ keepScreenOn })}
          />
        </SettingRow>
      </SettingSection>
      {isRenaming && <RenameSheet deviceLabel={deviceLabel} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch defaults to alignSelf: 'flex-start'.
  toggle: { alignSelf: 'center' },
});

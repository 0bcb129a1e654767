import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { TabBannerSlot } from '@/components/notices/banner-slot';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { formatAddress } from '@/domain/pairing/address';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LabeledRow } from '@/ui/row';
import { Screen, ScreenContent } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { lightColors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { DisconnectSheet } from './disconnect-sheet';
import { RenameSheet } from './rename-sheet';
import { UpdateBanner } from './update-banner';
import { useUpdateView } from './use-update-view';

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.sectionTitle}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}

function ValueRow({ label, value, onPress }: { label: string; value?: string; onPress?(): void }) {
  const row = (
    <LabeledRow label={label}>
      <Text color="textSecondary" style={styles.value}>
        {value}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={20} color="textSecondary" />}
    </LabeledRow>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : <View accessible>{row}</View>;
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { openPrivacy } = useAppNavigation();
  const { appVersion, updater } = useServices();
  const { loadUpdate, setKeepScreenOn, startPairingAgain } = useActions();
  const connection = useAppState((state) => state.pairing.connection);
  const keepScreenOn = useAppState((state) => state.preferences.keepScreenOn);
  const { view: updateView, isDismissed } = useUpdateView();
  const [sheet, setSheet] = useState<'rename' | 'disconnect' | null>(null);
  // The route guard is already replacing this screen.
  if (!connection) return <Screen />;

  return (
    <Screen>
      <TabHeader title={t('settings.title')}>
        <ConnectionStatus />
      </TabHeader>
      <ScreenContent>
        {updateView && !isDismissed && <UpdateBanner view={updateView} />}
        <Section title={t('settings.register')}>
          <ValueRow label={t('settings.name')} value={connection.registerName} />
          <ValueRow
            label={t('settings.address')}
            value={connection.demo ? t('settings.demoAddress') : formatAddress(connection)}
          />
          {!connection.demo && (
            <ValueRow label={t('settings.pairAgain')} onPress={startPairingAgain} />
          )}
        </Section>
        <Section title={t('settings.device')}>
          <ValueRow
            label={t('settings.label')}
            value={connection.deviceLabel}
            onPress={() => setSheet('rename')}
          />
          <LabeledRow label={t('settings.keepScreenOn')}>
            <Switch
              aria-label={t('settings.keepScreenOn')}
              value={keepScreenOn}
              trackColor={{ false: colors.textSecondary, true: colors.primary }}
              thumbColor={lightColors.surface}
              style={styles.toggle}
              onValueChange={setKeepScreenOn}
            />
          </LabeledRow>
          <ValueRow label={t('privacy.title')} onPress={openPrivacy} />
        </Section>
        <Section title={t('settings.version')}>
          <ValueRow label={t('settings.uiVersion')} value={updater.currentVersion} />
          <ValueRow label={t('settings.appVersion')} value={appVersion} />
          {isDismissed && updateView?.status === 'offered' && (
            <ValueRow
              label={t('settings.update.load')}
              value={updateView.version}
              onPress={() => void loadUpdate()}
            />
          )}
        </Section>
        {/* A load that the Version row started reports here, because the top may be off screen. */}
        {isDismissed && updateView && updateView.status !== 'offered' && (
          <UpdateBanner view={updateView} />
        )}
        <Button
          tone="error"
          icon={Unplug}
          label={t('settings.disconnect.action')}
          style={styles.disconnect}
          onPress={() => setSheet('disconnect')}
        />
      </ScreenContent>
      <TabBannerSlot />
      {sheet === 'rename' && (
        <RenameSheet deviceLabel={connection.deviceLabel} onClose={() => setSheet(null)} />
      )}
      {sheet === 'disconnect' && <DisconnectSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  sectionTitle: { paddingHorizontal: spacing.xs },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
  // On iOS, Switch defaults to alignSelf: 'flex-start'.
  toggle: { alignSelf: 'center' },
  disconnect: { marginTop: spacing.sm },
});

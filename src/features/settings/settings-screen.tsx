import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabBannerSlot } from '@/components/notices/banner-slot';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { spacing } from '@/ui/tokens';
import { AboutSection } from './sections/about-section';
import { DeviceSection } from './sections/device-section';
import { RegisterCard } from './sections/register-card';
import { UpdateBanner } from './update-banner';
import { useUpdateView } from './use-update-view';

const MIN_TWO_COLUMN_WIDTH = 1000;

export function SettingsScreen() {
  const t = useTranslate();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const connection = useAppState((state) => state.pairing.connection);
  const { view: updateView, isDismissed } = useUpdateView();
  // The route guard is already replacing this screen.
  if (!connection) return <Screen />;

  const deviceSection = <DeviceSection deviceLabel={connection.deviceLabel} />;
  const aboutSection = <AboutSection dismissedUpdate={isDismissed ? updateView : null} />;

  return (
    <Screen>
      <TabHeader title={t('settings.title')}>
        <ConnectionStatus />
      </TabHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {updateView && !isDismissed && <UpdateBanner view={updateView} />}
        <RegisterCard connection={connection} />
        {hasTwoColumns ? (
          <Row style={styles.columns}>
            <View style={styles.column}>{deviceSection}</View>
            <View style={styles.column}>{aboutSection}</View>
          </Row>
        ) : (
          <>
            {deviceSection}
            {aboutSection}
          </>
        )}
      </ScrollView>
      <TabBannerSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  columns: { alignItems: 'flex-start', gap: spacing.lg },
  column: { flex: 1, gap: spacing.md },
});

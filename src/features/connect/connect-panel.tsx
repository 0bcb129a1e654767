import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useAppState } from '@/components/providers/app-context';
import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { FailureBanner, isCodeFailure } from './failure-banner';
import type { PairingControls } from './use-pairing';

type ConnectPanelProps = { pairing: PairingControls; onOpenManual(): void };

export function ConnectPanel({ pairing, onOpenManual }: ConnectPanelProps) {
  const { isPairing, failure, startPairing, retryPairing, cancelPairing } = pairing;
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { cancelPairingAgain } = useActions();
  const isPairingAgain = useAppState((state) => state.pairing.status === 'pairing_again');
  const needsAnotherCode =
    failure === 'foreign_qr' || failure === 'host_not_allowed' || isCodeFailure(failure);

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: bottom + spacing.md },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!failure && (
          <View style={styles.introduction}>
            <View style={[styles.logo, { backgroundColor: colors.primary }]}>
              <Icon icon={ConciergeBell} size={30} color="onPrimary" />
            </View>
            <Text role="heading" variant="title">
              {t('connect.title')}
            </Text>
            <Text color="textSecondary">{t('connect.message')}</Text>
          </View>
        )}
        <FailureBanner failure={failure} />
      </ScrollView>
      {(isPairing || (failure && !needsAnotherCode)) && (
        <Button
          label={t(isPairing ? 'connect.pairing' : 'common.tryAgain')}
          isBusy={isPairing}
          onPress={() => void retryPairing()}
        />
      )}
      {isPairing ? (
        <Button tone="neutral" label={t('common.cancel')} onPress={cancelPairing} />
      ) : (
        <Row>
          <Button
            tone="neutral"
            icon={Keyboard}
            label={t('connect.manual')}
            style={layout.grow}
            onPress={onOpenManual}
          />
          {isPairingAgain ? (
            <Button
              tone="neutral"
              label={t('common.cancel')}
              style={layout.grow}
              onPress={cancelPairingAgain}
            />
          ) : (
            <Button
              tone="success"
              icon={Play}
              label={t('connect.tryDemo')}
              style={layout.grow}
              onPress={() => void startPairing(DEMO_TARGET)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.readableWidth,
    maxHeight: '70%',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.lg, paddingBottom: spacing.md },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
  },
});

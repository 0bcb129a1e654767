import QrCode from 'lucide-react-native/icons/qr-code';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PairingIllustration } from '@/components/pairing-illustration';
import { useActions } from '@/components/providers/app-context';
import { formatAddress } from '@/domain/pairing/address';
import type { Connection } from '@/domain/pairing/connection';
import { DisconnectSheet } from '@/features/settings/disconnect-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

const ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO = 0.24;

export function RegisterCard({ connection }: { connection: Connection }) {
  const t = useTranslate();
  const colors = useColors();
  const isTablet = useIsTablet();
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO;
  const { startPairingAgain } = useActions();
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  return (
    <View style={[styles.card, { backgroundColor: colors.occupied }]}>
      <View style={styles.details}>
        <View accessible>
          <Text variant="label" color="onOccupiedSecondary">
            {t('settings.register')}
          </Text>
          <Text variant="title" color="onOccupied">
            {connection.registerName}
          </Text>
          <Text variant="label" color="onOccupiedSecondary">
            {connection.demo ? t('settings.demoAddress') : formatAddress(connection)}
          </Text>
        </View>
        <Row style={layout.wrap}>
          {!connection.demo && (
            <Button
              isCompact
              tone="occupiedRaised"
              style={styles.button}
              icon={QrCode}
              label={t('settings.pairAgain')}
              onPress={startPairingAgain}
            />
          )}
          <Button
            isCompact
            tone="occupiedRaised"
            style={styles.button}
            icon={Unplug}
            label={t('settings.disconnect.action')}
            onPress={() => setIsDisconnecting(true)}
          />
        </Row>
      </View>
      {isTablet && (
        <View style={[styles.illustration, { height: illustrationHeight }]}>
          <PairingIllustration />
        </View>
      )}
      {isDisconnecting && <DisconnectSheet onClose={() => setIsDisconnecting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  details: { flex: 1, justifyContent: 'space-between', gap: spacing.md },
  illustration: { width: '45%' },
  // Equal halves, or a line each if large text does not fit in a half.
  button: { flexGrow: 1, minWidth: '48%' },
});

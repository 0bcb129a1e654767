import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PairingIllustration } from '@/components/pairing-illustration';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

/** Replaces the viewfinder while the app has no camera permission. `children` go below it. */
export function WelcomeBackdrop({ children }: PropsWithChildren) {
  const t = useTranslate();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.occupied, paddingTop: top }]}>
      <Row style={styles.wordmark}>
        <Icon icon={ConciergeBell} size={26} color="onOccupied" />
        <Text variant="heading" color="onOccupied">
          {t('connect.appName')}
        </Text>
      </Row>
      <View style={layout.readableColumn}>
        <View style={styles.illustration}>
          <PairingIllustration />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { justifyContent: 'center', minHeight: sizes.header },
  // Out of the flow, so that the drawing takes the remaining height instead of adding to it.
  illustration: {
    position: 'absolute',
    top: 0,
    right: spacing.xl,
    bottom: spacing.xl,
    left: spacing.xl,
  },
});

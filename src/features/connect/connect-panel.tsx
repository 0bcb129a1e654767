import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraDeniedNotice } from '@/components/scanner/camera-denied-notice';
import { useTranslate } from '@/i18n/translate-context';
import { FontScaleLimit } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { ConnectButtons, type ConnectButtonsProps } from './connect-buttons';
import { FailureBanner } from './failure-banner';

/** A sheet at the bottom of a phone, and a floating card on a tablet. */
export function ConnectPanel(props: ConnectButtonsProps) {
  const { failure } = props.pairing;
  const t = useTranslate();
  const colors = useColors();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface },
        isTablet
          ? [styles.card, { marginBottom: bottom + spacing.xxl }]
          : { paddingBottom: bottom + spacing.md },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!failure && (
          <View style={styles.introduction}>
            <Text role="heading" variant="title" style={styles.centered}>
              {t('connect.title')}
            </Text>
            <Text color="textSecondary" style={styles.centered}>
              {t('connect.message')}
            </Text>
          </View>
        )}
        <FailureBanner failure={failure} />
        {props.permission.status === 'denied' && <CameraDeniedNotice />}
      </ScrollView>
      <FontScaleLimit kind="bar">
        <ConnectButtons {...props} />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.readableWidth,
    maxHeight: '75%',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  card: { paddingBottom: spacing.lg, borderRadius: radii.sheet },
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  introduction: { gap: spacing.sm, paddingTop: spacing.sm },
  centered: { textAlign: 'center' },
});

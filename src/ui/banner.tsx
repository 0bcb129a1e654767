import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export type BannerContent = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
};

type BannerProps = BannerContent & { style?: StyleProp<ViewStyle>; onDismiss?(): void };

export function Banner({ tone, icon, title, message, action, style, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, foreground } = tones[tone];
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="strong" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="labelStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color={foreground}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: 2 },
  // Negative margins give these controls a full touch target without enlarging the banner.
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -13 },
});

import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from './font-scale';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones, type ColorName, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const MAX_INLINE_FONT_SCALE = 1.3;

type BannerAction = { label: string; onPress(): void };

export type BannerContent = {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: BannerAction;
};

type BannerProps = BannerContent & {
  secondaryAction?: BannerAction;
  /** Smaller text, and `action` beside it unless there is a `secondaryAction`. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  onDismiss?(): void;
};

function ActionLink({ label, onPress, color }: BannerAction & { color: ColorName }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="labelStrong" color={color} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  style,
  onDismiss,
}: BannerProps) {
  const t = useTranslate();
  const colors = useColors();
  const fontScale = useFontScale();
  const { background, foreground } = tones[tone];
  const isActionInline = isCompact && !secondaryAction && fontScale <= MAX_INLINE_FONT_SCALE;
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isActionInline && styles.inline,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={isCompact ? 20 : undefined} color={foreground} />
      <View style={styles.content}>
        <Text variant={isCompact ? 'labelStrong' : 'strong'} color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact ? 'caption' : 'label'} color={foreground}>
            {message}
          </Text>
        )}
        {action && !isActionInline && (
          <View style={secondaryAction && styles.actionPair}>
            <ActionLink {...action} color={foreground} />
            {secondaryAction && <ActionLink {...secondaryAction} color={foreground} />}
          </View>
        )}
      </View>
      {action && isActionInline && <ActionLink {...action} color={foreground} />}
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
  inline: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 10 },
  actionPair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xl,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  content: { flex: 1, gap: 2 },
  // Negative margins keep these controls at `sizes.touchTarget` without increasing the banner height.
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -13 },
});

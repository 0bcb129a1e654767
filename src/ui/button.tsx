import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

type ButtonProps = {
  label: string;
  /** The accessible name. Defaults to `label`. */
  accessibleLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** If true, renders a spinner and does not call `onPress`. */
  isBusy?: boolean;
  /** If false, a double tap calls `onPress` once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export function Button({
  label,
  accessibleLabel,
  icon,
  tone = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  style,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && !isBusy && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={foreground} />}
      <Text variant={isCompact ? 'labelStrong' : 'strong'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  compact: {
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

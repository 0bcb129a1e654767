import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors, useColorStyles } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

const DENSE_HEIGHT = 40;

type ButtonProps = {
  /** An element that subscribes to its text updates it without a render of the button. */
  label: string | ReactElement;
  /** The accessible name. Defaults to `label`. */
  accessibleLabel?: string;
  icon?: LucideIcon;
  /** Precedes an element as `label` in the accessible name. */
  iconLabel?: string;
  tone?: Tone;
  isCompact?: boolean;
  /** Compact and 40 dp high, with hit slop up to `sizes.touchTarget`. */
  isDense?: boolean;
  isDisabled?: boolean;
  /** If true, renders a spinner and does not call `onPress`. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** A double tap calls `onPress` once. */
export function Button({
  label,
  accessibleLabel,
  icon,
  iconLabel,
  tone = 'primary',
  isCompact = false,
  isDense = false,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const { backgrounds } = useColorStyles();
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      aria-label={accessibleLabel ?? (typeof label === 'string' ? label : undefined)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={false}
      hitSlop={isDense ? (sizes.touchTarget - DENSE_HEIGHT) / 2 : undefined}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || isDense) && styles.compact,
        isDense && styles.dense,
        isDisabled && !isBusy && styles.disabled,
        backgrounds[background],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} label={iconLabel} size={20} color={foreground} />}
      <Text
        variant={isCompact || isDense ? 'labelStrong' : 'strong'}
        color={foreground}
        style={styles.label}
      >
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
  dense: { minHeight: DENSE_HEIGHT, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

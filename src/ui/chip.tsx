import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, spacing, tones } from './tokens';
import { Touchable } from './touchable';

/** iOS has no accessibility trait for the role `tab`, and VoiceOver would read it as static text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type ChipProps = {
  label: string;
  /** The accessible name. Defaults to `label`. */
  accessibleLabel?: string;
  /** A `tab` needs a `tablist` parent, and a `radio` needs a `radiogroup` parent. */
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  count?: number;
  onPress(): void;
};

export function Chip({
  label,
  accessibleLabel,
  role = 'button',
  isSelected = false,
  icon,
  count,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const { background, foreground } = tones[isSelected ? 'inverse' : 'surface'];
  const borderColor = isSelected ? colors.inverse : colors.border;
  return (
    <Touchable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={accessibleLabel ?? label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      hitSlop={2}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background], borderColor }]}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="labelStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={isSelected ? 'onInverseSecondary' : 'textSecondary'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

export function Dot({ color }: { color: string | undefined }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 22,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});

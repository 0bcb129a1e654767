import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { useColorStyles } from './theme';
import { radii, sizes, type ColorName } from './tokens';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** A double tap calls `onPress` once. */
export function IconButton({
  icon,
  label,
  color,
  background = 'transparent',
  isDisabled = false,
  style,
  onPress,
}: IconButtonProps) {
  const { backgrounds } = useColorStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={false}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, backgrounds[background], style]}
    >
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.3 },
});

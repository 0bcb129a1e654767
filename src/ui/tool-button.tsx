import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones } from './tokens';
import { Touchable } from './touchable';

type ToolButtonProps = {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  /** Follows the icon. */
  text?: string;
  /** A `switch` toggles `isOn` itself; a `button` opens the choices. */
  role?: 'button' | 'switch';
  isOn: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** An outlined button that is filled while its setting is on. */
export function ToolButton({
  icon,
  label,
  text,
  role = 'button',
  isOn,
  style,
  onPress,
}: ToolButtonProps) {
  const colors = useColors();
  const { background, foreground } = tones[isOn ? 'inverse' : 'surface'];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isOn : undefined}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[isOn ? background : 'border'] },
        style,
      ]}
      onPress={onPress}
    >
      <Icon icon={icon} size={20} color={foreground} />
      {text !== undefined && (
        <Text
          variant="labelStrong"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors, useIsNarrow } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

type StackedButtonProps = {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  isDisabled?: boolean;
  /** If true, renders a spinner and does not call `onPress`. */
  isBusy?: boolean;
  onPress(): void;
};

/** A button of a ButtonRow, with `icon` above `label`. A double tap calls `onPress` once. */
export function StackedButton({
  icon,
  label,
  tone = 'neutral',
  isDisabled = false,
  isBusy = false,
  onPress,
}: StackedButtonProps) {
  const colors = useColors();
  const labelVariant = useIsNarrow() ? 'smallStrong' : 'captionStrong';
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={false}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} size={20} color={foreground} />
      )}
      <Text variant={labelVariant} color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.4 },
});

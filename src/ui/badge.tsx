import { StyleSheet, View } from 'react-native';
import { Dot } from './chip';
import { Amount, Text } from './text';
import { useColors } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

type BadgeProps = { label: string; tone: Tone; hasDot?: boolean };

export function Badge({ label, tone, hasDot = false }: BadgeProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <Dot color={colors[foreground]} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

export function QuantityBadge({ qty, tone = 'neutral' }: { qty: number; tone?: Tone }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.quantity, { backgroundColor: colors[background] }]}>
      <Amount variant="strong" color={foreground}>
        {qty < 0 ? `−${-qty}×` : `${qty}×`}
      </Amount>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 32,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.quantity,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useColors } from './theme';
import { radii, tones, type Tone } from './tokens';

/** The icon that leads a row of a ListCard. */
export function IconBox({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.box, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 10, borderRadius: radii.field },
});

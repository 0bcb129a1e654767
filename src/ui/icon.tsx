import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

type IconProps = { icon: LucideIcon; label?: string; size?: number; color?: ColorName };

/** Without `label`, it has `aria-hidden`: the parent control must provide the accessible name. */
export function Icon({ icon: Glyph, label, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  const glyph = <Glyph size={size} color={colors[color]} />;
  if (label === undefined) return <View aria-hidden>{glyph}</View>;
  // React Native would flatten the view, and so drop its label.
  return (
    <View role="img" aria-label={label} collapsable={false}>
      {glyph}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

/** Has `aria-hidden`: the parent control must provide the accessible name. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

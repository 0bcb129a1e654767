import { memo } from 'react';
import { StyleSheet, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { TAB_ROLE } from '@/ui/chip';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { getCategoryTone, radii, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { MenuTab } from './use-menu';

export const TAB_GAP = 6;

type CategoryTabProps = {
  tab: MenuTab;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onSelect(id: string): void;
  onLayout?(event: LayoutChangeEvent): void;
};

export const CategoryTab = memo(function CategoryTab({
  tab: { id, name, index },
  isSelected,
  style,
  onSelect,
  onLayout,
}: CategoryTabProps) {
  const colors = useColors();
  const idleTone = index === undefined ? tones.surface : getCategoryTone(index);
  const { background, foreground } = isSelected ? tones.inverse : idleTone;
  const borderColor = colors[background === 'surface' ? 'border' : background];
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      hitSlop={TAB_GAP / 2}
      style={[styles.tab, { backgroundColor: colors[background], borderColor }, style]}
      onLayout={onLayout}
      onPress={() => onSelect(id)}
    >
      <Text variant="labelStrong" color={foreground} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    maxWidth: '100%',
    minHeight: 42,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  name: { textAlign: 'center' },
});

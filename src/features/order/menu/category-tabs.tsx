import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TAB_ROLE } from '@/ui/chip';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { getCategoryTone, radii, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { MenuTab } from './use-menu';
import { useMenuWidth } from './use-menu-width';

const MIN_TWO_ROW_HEIGHT = 700;
const TAB_GAP = 6;
const AVERAGE_CHARACTER_WIDTH = 8;

type CategoryTabProps = { tab: MenuTab; isSelected: boolean; onSelect(id: string): void };

function CategoryTab({ tab: { id, name, index }, isSelected, onSelect }: CategoryTabProps) {
  const colors = useColors();
  const idleTone = index === undefined ? tones.surface : getCategoryTone(index);
  const { background, foreground } = isSelected ? tones.inverse : idleTone;
  const borderColor = colors[background === 'surface' ? 'border' : background];
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      hitSlop={3}
      style={[styles.tab, { backgroundColor: colors[background], borderColor }]}
      onPress={() => onSelect(id)}
    >
      <Text variant="labelStrong" color={foreground}>
        {name}
      </Text>
    </Touchable>
  );
}

function useRowCount(tabs: MenuTab[]): number {
  const { height, fontScale } = useWindowDimensions();
  const estimatedWidth = sumBy(
    tabs,
    ({ name }) => name.length * AVERAGE_CHARACTER_WIDTH * fontScale + 2 * spacing.md + TAB_GAP,
  );
  return estimatedWidth <= useMenuWidth() || height / fontScale < MIN_TWO_ROW_HEIGHT ? 1 : 2;
}

type CategoryTabsProps = Pick<CategoryTabProps, 'onSelect'> & {
  tabs: MenuTab[];
  selectedId: string;
  /** Hidden tabs stay mounted, and so keep their scroll position. */
  isHidden: boolean;
};

/** One or two rows that read left to right, and scroll sideways together. */
export function CategoryTabs({ tabs, selectedId, isHidden, onSelect }: CategoryTabsProps) {
  const rows = chunk(tabs, Math.ceil(tabs.length / useRowCount(tabs)));
  return (
    <View role="tablist" style={isHidden && styles.hidden}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rows}
      >
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((tab) => (
              <CategoryTab
                key={tab.id}
                tab={tab}
                isSelected={tab.id === selectedId}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  rows: {
    flexDirection: 'column',
    flexGrow: 1,
    gap: TAB_GAP,
    paddingHorizontal: spacing.lg,
    paddingVertical: TAB_GAP / 2,
  },
  row: { flexDirection: 'row', gap: TAB_GAP },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    minHeight: 42,
    paddingHorizontal: spacing.md - 1,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});

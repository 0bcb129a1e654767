import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';
import { CategorySheetButton } from './category-sheet';
import { CategoryTab, TAB_GAP } from './category-tab';
import type { MenuTab } from './use-menu';
import { useMenuWidth } from './use-menu-width';

const MIN_TWO_ROW_HEIGHT = 700;
const AVERAGE_CHARACTER_WIDTH = 8;
/** Rows that are longer, in widths of the menu, get a sheet with all categories. */
const MAX_SCROLL_WIDTH_RATIO = 2.5;
/** The rows mount at most this many tabs. The sheet leads to the others. */
const MAX_PAGE_SIZE = 26;

/** Divides `tabs` into pages of equal size, and returns the one with `selectedId`. */
function findPage(tabs: MenuTab[], selectedId: string): MenuTab[] {
  const pageSize = Math.ceil(tabs.length / Math.ceil(tabs.length / MAX_PAGE_SIZE));
  return chunk(tabs, pageSize).find((page) => page.some(({ id }) => id === selectedId)) ?? tabs;
}

function useTabLayout(allTabs: MenuTab[], selectedId: string) {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const tabs = findPage(allTabs, selectedId);
  const estimatedWidth = sumBy(
    tabs,
    ({ name }) => name.length * AVERAGE_CHARACTER_WIDTH * fontScale + 2 * spacing.md + TAB_GAP,
  );
  const widthRatio = estimatedWidth / useMenuWidth();
  const rowCount = widthRatio <= 1 || height / fontScale < MIN_TWO_ROW_HEIGHT ? 1 : 2;
  return {
    rows: chunk(tabs, Math.ceil(tabs.length / rowCount)),
    hasSheet: tabs.length < allTabs.length || widthRatio / rowCount > MAX_SCROLL_WIDTH_RATIO,
  };
}

type CategoryTabsProps = {
  tabs: MenuTab[];
  selectedId: string;
  onSelect(id: string): void;
};

/** One or two rows that read left to right, and scroll sideways together. */
export function CategoryTabs({ tabs, selectedId, onSelect }: CategoryTabsProps) {
  const { rows, hasSheet } = useTabLayout(tabs, selectedId);
  const scrollRef = useRef<ScrollViewInstance>(null);
  // A choice in the sheet remounts the tabs, whose layout then scrolls to the selected one.
  const [sheetChoice, setSheetChoice] = useState({ id: '', count: 0 });

  function scrollToChoice({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x, animated: false });
  }

  function selectFromSheet(id: string) {
    setSheetChoice({ id, count: sheetChoice.count + 1 });
    onSelect(id);
  }

  return (
    <View style={styles.container}>
      <View role="tablist" style={layout.fill}>
        <ScrollView
          ref={scrollRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.rows}
        >
          {rows.map((row, rowIndex) => (
            <View key={`${sheetChoice.count} ${rowIndex}`} style={styles.row}>
              {row.map((tab) => (
                <CategoryTab
                  key={tab.id}
                  tab={tab}
                  isSelected={tab.id === selectedId}
                  onSelect={onSelect}
                  onLayout={tab.id === sheetChoice.id ? scrollToChoice : undefined}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      {hasSheet && (
        <CategorySheetButton tabs={tabs} selectedId={selectedId} onSelect={selectFromSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  rows: {
    flexDirection: 'column',
    flexGrow: 1,
    gap: TAB_GAP,
    paddingHorizontal: spacing.lg,
    paddingVertical: TAB_GAP / 2,
  },
  row: { flexDirection: 'row', gap: TAB_GAP },
});

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { CategoryTab, TAB_GAP } from './category-tab';
import type { MenuTab } from './use-menu';

const MIN_TAB_WIDTH = 150;

type CategorySheetProps = { tabs: MenuTab[]; selectedId: string; onSelect(id: string): void };

/** Opens all categories at once, for a menu whose tabs take several screen widths. */
export function CategorySheetButton({ tabs, selectedId, onSelect }: CategorySheetProps) {
  const t = useTranslate();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  // Not useFontScale: the button is in a bar, but the content of its sheet scales fully.
  const { fontScale } = useWindowDimensions();
  const title = t('order.menu.allCategories');

  function handleSelect(id: string) {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      <Touchable
        aria-label={title}
        hitSlop={TAB_GAP / 2}
        style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={LayoutGrid} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="tablist" style={styles.tabs}>
            {tabs.map((tab) => (
              <CategoryTab
                key={tab.id}
                tab={tab}
                isSelected={tab.id === selectedId}
                style={{ flexBasis: 0, minWidth: MIN_TAB_WIDTH * fontScale }}
                onSelect={handleSelect}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    marginVertical: TAB_GAP / 2,
    marginLeft: TAB_GAP,
    marginRight: spacing.lg,
    borderRadius: radii.field,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: TAB_GAP },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import Star from 'lucide-react-native/icons/star';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/chip';
import { spacing } from '@/ui/tokens';
import { FREQUENT_CATEGORY_ID, useCategoryColor, type MenuCategory } from './use-menu';

const MAX_SINGLE_ROW_TAB_COUNT = 3;

type CategoryTabProps = {
  category: MenuCategory;
  isSelected: boolean;
  onSelect(categoryId: string): void;
};

function CategoryTab({ category: { id, name }, isSelected, onSelect }: CategoryTabProps) {
  const dotColor = useCategoryColor(id);
  return (
    <Chip
      role="tab"
      label={name}
      icon={id === FREQUENT_CATEGORY_ID ? Star : undefined}
      dotColor={dotColor}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    />
  );
}

type CategoryTabsProps = Pick<CategoryTabProps, 'onSelect'> & {
  categories: MenuCategory[];
  selectedId: string;
};

/** Two rows of tabs, filled column by column, so the first categories need no scrolling. */
export function CategoryTabs({ categories, selectedId, onSelect }: CategoryTabsProps) {
  const listRef = useRef<FlashListRef<MenuCategory[]>>(null);
  const columns = chunk(categories, categories.length > MAX_SINGLE_ROW_TAB_COUNT ? 2 : 1);

  function scrollToSelection() {
    const index = columns.findIndex((column) => column.some(({ id }) => id === selectedId));
    if (index > 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  return (
    <View role="tablist">
      <FlashList
        ref={listRef}
        horizontal
        data={columns}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onLoad={scrollToSelection}
        renderItem={({ item: column }) => (
          <View style={styles.column}>
            {column.map((category) => (
              <CategoryTab
                key={category.id}
                category={category}
                isSelected={category.id === selectedId}
                onSelect={onSelect}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  column: { gap: spacing.sm, padding: spacing.xs, paddingBottom: spacing.md },
});

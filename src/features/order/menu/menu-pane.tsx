import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { CategoryTabs } from './category-tabs';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { ProductList } from './product-list';
import { useMenu } from './use-menu';

type MenuPaneProps = { receiptId: string; onEdit(target: EditTarget): void };

export function MenuPane({ receiptId, onEdit }: MenuPaneProps) {
  const { t } = useTranslation();
  const { categories, searchProducts } = useMenu();
  const [categoryId, setCategoryId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  const category = categories.find(({ id }) => id === categoryId) ?? categories[0];

  useHardwareBack(isSearching, () => setSearchText(''));

  if (!category) {
    return (
      <ScreenContent>
        <EmptyState
          icon={BookOpen}
          title={t('order.menu.empty.title')}
          message={t('order.menu.empty.message')}
        />
      </ScreenContent>
    );
  }

  const products = isSearching ? searchProducts(query) : category.products;
  return (
    <>
      <SearchField
        label={t('order.menu.search')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <CategoryTabs categories={categories} selectedId={category.id} onSelect={setCategoryId} />
      )}
      {products.length > 0 ? (
        <ProductList
          products={products}
          filterKey={`${category.id} ${query}`}
          receiptId={receiptId}
          onEdit={onEdit}
        />
      ) : (
        <ScreenContent>
          <EmptyState
            icon={SearchX}
            title={t('order.menu.noMatch.title')}
            message={t('order.menu.noMatch.message', { query })}
          />
        </ScreenContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

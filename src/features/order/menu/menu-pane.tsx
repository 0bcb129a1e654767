import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import type { Allergen } from '@/domain/catalog/allergens';
import type { Line } from '@/domain/order/line';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { useTileHandlers } from '@/features/order/tiles/use-tile-handlers';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { AllergenFilter } from './allergen-filter';
import { CategoryTabs } from './category-tabs';
import { ProductGrid } from './product-grid';
import { useMenu } from './use-menu';

type MenuPaneProps = {
  receiptId: string;
  allergenFilter: readonly Allergen[];
  onAllergenFilterChange(allergens: readonly Allergen[]): void;
  onAdded(line: Line): void;
  onEdit(target: EditTarget): void;
};

export function MenuPane({
  receiptId,
  allergenFilter,
  onAllergenFilterChange,
  onAdded,
  onEdit,
}: MenuPaneProps) {
  const { t } = useTranslation();
  const { tabs, hasAllergens, searchProducts } = useMenu();
  const [tabId, setTabId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const tileHandlers = useTileHandlers({
    getReceiptId: () => receiptId,
    allergenFilter,
    onAdded,
    onEdit,
  });
  const query = searchText.trim();
  const isSearching = query !== '';
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs[0];

  useHardwareBack(isSearching, () => setSearchText(''));

  if (!tab) {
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

  const products = isSearching ? searchProducts(query) : tab.products;
  return (
    <>
      <Row style={styles.toolbar}>
        <SearchField
          label={t('order.menu.search')}
          value={searchText}
          style={layout.fill}
          onChangeText={setSearchText}
        />
        {(hasAllergens || allergenFilter.length > 0) && (
          <AllergenFilter value={allergenFilter} onChange={onAllergenFilterChange} />
        )}
      </Row>
      <CategoryTabs tabs={tabs} selectedId={tab.id} isHidden={isSearching} onSelect={setTabId} />
      {products.length > 0 ? (
        <ProductGrid
          products={products}
          filterKey={`${tab.id} ${query}`}
          receiptId={receiptId}
          allergenFilter={allergenFilter}
          {...tileHandlers}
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
  toolbar: { gap: 6, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});

import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import type { Line } from '@/domain/order/line';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { useTileHandlers } from '@/features/order/tiles/use-tile-handlers';
import { EmptyState } from '@/ui/empty-state';
import { layout, Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { CategoryTabs } from './category-tabs';
import { ProductGrid } from './product-grid';
import { useMenu } from './use-menu';

type MenuPaneProps = {
  receiptId: string;
  onAdded(line: Line): void;
  onEdit(target: EditTarget): void;
};

export function MenuPane({ receiptId, onAdded, onEdit }: MenuPaneProps) {
  const { t } = useTranslation();
  const { tabs, searchProducts } = useMenu();
  const [tabId, setTabId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const tileHandlers = useTileHandlers({ getReceiptId: () => receiptId, onAdded, onEdit });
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
      </Row>
      <CategoryTabs tabs={tabs} selectedId={tab.id} isHidden={isSearching} onSelect={setTabId} />
      {products.length > 0 ? (
        <ProductGrid
          products={products}
          filterKey={`${tab.id} ${query}`}
          receiptId={receiptId}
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

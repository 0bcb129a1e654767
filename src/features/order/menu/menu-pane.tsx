import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import type { Allergen } from '@/domain/catalog/allergens';
import type { Line } from '@/domain/order/line';
import { CounterTools } from '@/features/order/counter/counter-tools';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { MenuSearchField } from '@/features/order/search/menu-search-field';
import { SearchOverlay } from '@/features/order/search/search-overlay';
import { createSearchStore } from '@/features/order/search/search-store';
import { SeatRow } from '@/features/order/seats/seat-row';
import { SeatToggle, type SeatSelection } from '@/features/order/seats/seat-toggle';
import { useTileHandlers } from '@/features/order/tiles/use-tile-handlers';
import { useTileSettings } from '@/features/order/tiles/use-tile-settings';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { EmptyState } from '@/ui/empty-state';
import { FontScaleLimit } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { AllergenFilter } from './allergen-filter';
import { CategoryTabs } from './category-tabs';
import { listTabletItems } from './grid-items';
import { ProductGrid } from './product-grid';
import { useMenu } from './use-menu';
import { useMenuWidth } from './use-menu-width';

/** On a narrower tablet, the counter's labelled tools take a row of their own. */
const MIN_COUNTER_TOOLBAR_WIDTH = 520;

type MenuPaneProps = {
  receiptId: string;
  isCounter: boolean;
  seats: SeatSelection;
  onSeatsChange(seats: SeatSelection): void;
  allergenFilter: readonly Allergen[];
  onAllergenFilterChange(allergens: readonly Allergen[]): void;
  onAdded(line: Line): void;
  onEdit(target: EditTarget): void;
};

export function MenuPane({
  receiptId,
  isCounter,
  seats,
  onSeatsChange,
  allergenFilter,
  onAllergenFilterChange,
  onAdded,
  onEdit,
}: MenuPaneProps) {
  const t = useTranslate();
  const { tabs, hasAllergens } = useMenu();
  const hasCatalog = useAppState((state) => state.catalog !== null);
  const offersSeats = useAppState((state) => selectHasCapability(state, 'seats')) && !isCounter;
  const offersNames = useAppState((state) => selectHasCapability(state, 'names')) && isCounter;
  const isTablet = useIsTablet();
  const menuWidth = useMenuWidth();
  const hasToolRow = offersNames && isTablet && menuWidth < MIN_COUNTER_TOOLBAR_WIDTH;
  const [tabId, setTabId] = useState<string>();
  const [searchStore] = useState(createSearchStore);
  const tileHandlers = useTileHandlers({
    getReceiptId: () => receiptId,
    allergenFilter,
    seatNumber: seats.seatNumber,
    onAdded,
    onEdit,
  });
  const tileSettings = useTileSettings(receiptId, allergenFilter, tileHandlers);
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs[0];

  if (!tab) {
    const status = hasCatalog ? 'empty' : 'loading';
    return (
      <ScreenContent>
        <EmptyState
          icon={BookOpen}
          title={t(`order.menu.${status}.title`)}
          message={t(`order.menu.${status}.message`)}
        />
      </ScreenContent>
    );
  }

  return (
    <>
      <FontScaleLimit kind="bar">
        <Row style={[styles.toolbar, hasToolRow && layout.wrap]}>
          <MenuSearchField
            searchStore={searchStore}
            style={hasToolRow ? styles.fullWidth : styles.search}
          />
          {offersSeats && <SeatToggle isOn={seats.isOn} onChange={onSeatsChange} />}
          {offersNames && (
            <CounterTools receiptId={receiptId} buttonStyle={hasToolRow && styles.growing} />
          )}
          {(hasAllergens || allergenFilter.length > 0) && (
            <AllergenFilter value={allergenFilter} onChange={onAllergenFilterChange} />
          )}
        </Row>
        {seats.isOn && (
          <View style={styles.seats}>
            <SeatRow
              receiptId={receiptId}
              seatNumber={seats.seatNumber}
              onSelect={(seatNumber) => onSeatsChange({ isOn: true, seatNumber })}
            />
          </View>
        )}
      </FontScaleLimit>
      <SearchOverlay searchStore={searchStore} tileSettings={tileSettings}>
        <FontScaleLimit kind="bar">
          <CategoryTabs tabs={tabs} selectedId={tab.id} onSelect={setTabId} />
        </FontScaleLimit>
        <ProductGrid
          items={isTablet ? listTabletItems(tabs, tab) : tab.products}
          tabId={tab.id}
          tileSettings={tileSettings}
        />
      </SearchOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 6, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  search: { flex: 1, minWidth: 112 },
  growing: { flexGrow: 1 },
  fullWidth: { width: '100%' },
  seats: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { BannerSlot } from '@/components/notices/banner-slot';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import { listStartProducts } from '@/domain/catalog/order-history';
import { hasLines } from '@/domain/order/order';
import { LineEditor, type EditTarget } from '@/features/order/line-edit/line-editor';
import { NO_ALLERGENS } from '@/features/order/menu/allergen-filter';
import { OrderBanners } from '@/features/order/order-banners';
import { renderTile } from '@/features/order/tiles/render-tile';
import { GRID_PADDING, TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
import { useTileHandlers } from '@/features/order/tiles/use-tile-handlers';
import { useTileSettings } from '@/features/order/tiles/use-tile-settings';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useFontScale } from '@/ui/font-scale';
import { layout } from '@/ui/row';
import { ScreenContent, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useHasTablePane } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { StartedFooter, StartedLines } from './started-order';

/** The window has one row of tiles per this height, which leaves room for the lines. */
const HEIGHT_PER_ROW = 230;

type FreeTableProps = {
  tableId: string;
  /** The new receipt that the tiles add to. Null until the first press. */
  receiptId: string | null;
  onReceiptIdChange(receiptId: string | null): void;
  /** Reports whether Line edit is open. */
  onEditingChange(isEditingLine: boolean): void;
};

/** The content of Table without a receipt. Its tiles add in place, and never move. */
export function FreeTable({
  tableId,
  receiptId,
  onReceiptIdChange,
  onEditingChange,
}: FreeTableProps) {
  const t = useTranslate();
  const { getState, actions } = useAppStore();
  const { openReceipt } = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const contentWidth = useHasTablePane() ? sizes.tablePane : Math.min(width, sizes.readableWidth);
  const columnCount = useColumnCount(contentWidth - 2 * spacing.lg);
  const [history] = useState(() => getState().history);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const { products } = useAppState(selectCatalogIndex);
  const order = useAppState((state) => (receiptId ? selectOrder(state, receiptId) : null));
  const isStarted = order !== null && hasLines(order);
  const rowCount = clamp(Math.floor(height / useFontScale() / HEIGHT_PER_ROW), 2, 5);
  const rows = chunk(listStartProducts(products, history, columnCount * rowCount), columnCount);

  function startReceipt(): string {
    const isCurrent = receiptId !== null && selectOrder(getState(), receiptId) !== null;
    const startedId = isCurrent ? receiptId : actions.startReceipt(tableId);
    onReceiptIdChange(startedId);
    return startedId;
  }

  function changeEditTarget(target: EditTarget | null) {
    setEditTarget(target);
    onEditingChange(target !== null);
  }

  const tileHandlers = useTileHandlers({
    getReceiptId: startReceipt,
    allergenFilter: NO_ALLERGENS,
    onEdit: changeEditTarget,
  });
  const tileSettings = useTileSettings(receiptId, NO_ALLERGENS, tileHandlers);

  /** Add items takes the draft over, and Table then lists it as a receipt. */
  function openAddItems(origin: 'table' | 'shortcut') {
    openReceipt({ receiptId: startReceipt(), origin }, 'add');
    onReceiptIdChange(null);
  }

  return (
    <>
      <ScreenContent>
        {isStarted ? (
          <StartedLines order={order} onEdit={changeEditTarget} />
        ) : (
          <EmptyState icon={Utensils} title={t('table.free.title')} />
        )}
      </ScreenContent>
      {/* Above the tiles, which keep their distance from the footer. */}
      {isStarted ? (
        <OrderBanners receiptId={order.receiptId} areLinesVisible={false} />
      ) : (
        <BannerSlot scope={{ tableId }} />
      )}
      <View style={styles.tiles}>
        {rows.length > 0 && (
          <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
            {t('order.start.heading')}
          </Text>
        )}
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((product) => (
              <View key={product.id} style={layout.fill}>
                {renderTile(product, tileSettings)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <ScreenFooter>
        {isStarted ? (
          <StartedFooter
            receiptId={order.receiptId}
            isEditingLine={editTarget !== null}
            onMoreItems={() => openAddItems('shortcut')}
          />
        ) : (
          <Button icon={Plus} label={t('table.newReceipt')} onPress={() => openAddItems('table')} />
        )}
      </ScreenFooter>
      {editTarget && receiptId && (
        <LineEditor
          receiptId={receiptId}
          target={editTarget}
          allergenFilter={NO_ALLERGENS}
          onClose={() => changeEditTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: GRID_PADDING,
    paddingBottom: spacing.md,
  },
  heading: { padding: spacing.xs, paddingLeft: spacing.xs + TILE_MARGIN },
  row: { flexDirection: 'row' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '@/components/providers/app-context';
import { TableHeader } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import type { Line } from '@/domain/order/line';
import { selectOrder } from '@/state/selectors/order-selectors';
import { selectIsClosedRemotely } from '@/state/selectors/write-selectors';
import { Screen } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { LineEditor, type EditTarget } from './line-edit/line-editor';
import { NO_ALLERGENS } from './menu/allergen-filter';
import { MenuFooter } from './menu/menu-footer';
import { MenuPane } from './menu/menu-pane';
import { ReceiptPane } from './receipt/receipt-pane';
import { TabletLayout } from './tablet-layout';
import { useDraftRedirect } from './use-draft-redirect';
import { useOrderNavigation } from './use-order-navigation';

/** Shows `phonePane` on a phone and both panes on a tablet. An inactive receipt has no menu. */
export function OrderScreen({ phonePane }: { phonePane: 'menu' | 'receipt' }) {
  const { t } = useTranslation();
  const { receiptId, tableId, origin } = useReceiptRoute();
  const order = useAppState((state) => selectOrder(state, receiptId));
  const isClosedRemotely = useAppState((state) => selectIsClosedRemotely(state, receiptId));
  const roomName = useRoomName(tableId);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const [lastLine, setLastLine] = useState<Line | null>(null);
  const [allergenFilter, setAllergenFilter] = useState(NO_ALLERGENS);
  const activePane = useIsTablet() ? 'both' : phonePane;
  const pane = order?.isActive ? activePane : 'receipt';
  const navigation = useOrderNavigation({
    receiptId,
    origin,
    isReceiptVisible: pane !== 'menu',
    isEditingLine: editTarget !== null,
  });
  useDraftRedirect(receiptId);

  const header = (
    <TableHeader tableId={tableId} subtitle={pane === 'menu' ? t('order.addItems') : roomName} />
  );
  const menu = (
    <MenuPane
      receiptId={receiptId}
      allergenFilter={allergenFilter}
      onAllergenFilterChange={setAllergenFilter}
      onAdded={setLastLine}
      onEdit={setEditTarget}
    />
  );
  const receipt = (
    <ReceiptPane
      key={receiptId}
      receiptId={receiptId}
      order={order}
      isClosedRemotely={isClosedRemotely}
      navigation={navigation}
      onEdit={setEditTarget}
    />
  );

  return (
    <Screen>
      {pane === 'both' ? <TabletLayout header={header} menu={menu} receipt={receipt} /> : header}
      {pane === 'receipt' && receipt}
      {pane === 'menu' && menu}
      {pane === 'menu' && order && (
        <MenuFooter
          order={order}
          lastLine={lastLine}
          navigation={navigation}
          onEdit={setEditTarget}
        />
      )}
      {editTarget && (
        <LineEditor
          receiptId={receiptId}
          target={editTarget}
          allergenFilter={allergenFilter}
          onSaved={setLastLine}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Screen>
  );
}

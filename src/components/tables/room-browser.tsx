import Armchair from 'lucide-react-native/icons/armchair';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Room } from '@/domain/catalog/catalog';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOccupiedTableCount } from '@/state/selectors/order-selectors';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { useAppState } from '@/components/providers/app-context';
import { TableGrid, type GridOptions } from './table-grid';

type RoomTabProps = { room: Room; isSelected: boolean; onSelect(roomId: string): void };

function RoomTab({ room, isSelected, onSelect }: RoomTabProps) {
  const { t } = useTranslation();
  const count = useAppState((state) => selectOccupiedTableCount(state, room.id));
  return (
    <Chip
      role="tab"
      label={room.name}
      accessibleLabel={t('rooms.roomTab', { name: room.name, count })}
      count={count}
      isSelected={isSelected}
      onPress={() => onSelect(room.id)}
    />
  );
}

type RoomBrowserProps = GridOptions & {
  /** The first room is shown if no room has this id. */
  roomId: string | undefined;
  onSelectRoom(roomId: string): void;
};

/** One tab per room, above the tables of the selected room. */
export function RoomBrowser({ roomId, onSelectRoom, ...gridOptions }: RoomBrowserProps) {
  const { t } = useTranslation();
  const { rooms, tablesByRoomId } = useAppState(selectCatalogIndex);
  const selectedRoom = rooms.find(({ id }) => id === roomId) ?? rooms[0];

  if (!selectedRoom) {
    return (
      <ScreenContent>
        <EmptyState
          icon={LayoutGrid}
          title={t('rooms.noRooms.title')}
          message={t('rooms.noRooms.message')}
        />
      </ScreenContent>
    );
  }

  const tables = tablesByRoomId[selectedRoom.id];
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.tabBar}>
        <Row role="tablist" style={styles.tabs}>
          {rooms.map((room) => (
            <RoomTab
              key={room.id}
              room={room}
              isSelected={room === selectedRoom}
              onSelect={onSelectRoom}
            />
          ))}
        </Row>
      </ScrollView>
      {tables ? (
        <TableGrid tables={tables} filterKey={selectedRoom.id} {...gridOptions} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon={Armchair}
            title={t('rooms.emptyRoom.title')}
            message={t('rooms.emptyRoom.message')}
          />
        </ScreenContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexGrow: 0, flexShrink: 0 },
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

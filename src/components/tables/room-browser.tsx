import Armchair from 'lucide-react-native/icons/armchair';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '@/components/providers/app-context';
import type { Room } from '@/domain/catalog/catalog';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOccupiedTableCount, selectOtherTables } from '@/state/selectors/table-selectors';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { FontScaleLimit } from '@/ui/font-scale';
import { Row } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { TableGrid, type GridOptions } from './table-grid';

/** Violates idSchema, so no room of a register has this id. */
const OTHER_ROOM_ID = '(other)';

type RoomTabProps = {
  room: Pick<Room, 'id' | 'name'>;
  isSelected: boolean;
  onSelect(roomId: string): void;
};

function RoomTab({ room, isSelected, onSelect }: RoomTabProps) {
  const t = useTranslate();
  const count = useAppState((state) =>
    room.id === OTHER_ROOM_ID
      ? selectOtherTables(state).length
      : selectOccupiedTableCount(state, room.id),
  );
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
  /** If true, the used tables that no room shows get the tab "Other". */
  showsOtherTables?: boolean;
};

/** One tab per room, above the tables of the selected room. */
export function RoomBrowser({
  roomId,
  onSelectRoom,
  showsOtherTables = false,
  ...gridOptions
}: RoomBrowserProps) {
  const t = useTranslate();
  const catalog = useAppState(selectCatalogIndex);
  const otherTables = useAppState(
    useShallow((state) => (showsOtherTables ? selectOtherTables(state) : [])),
  );
  const otherRoom = { id: OTHER_ROOM_ID, name: t('connection.otherRoom') };
  // Other comes first: after the last room, a small phone would not show its tab.
  const rooms = otherTables.length > 0 ? [otherRoom, ...catalog.rooms] : catalog.rooms;
  const selectedRoom = rooms.find(({ id }) => id === roomId) ?? catalog.rooms[0] ?? rooms[0];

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

  const tables = selectedRoom === otherRoom ? otherTables : catalog.tablesByRoomId[selectedRoom.id];
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.tabBar}>
        <Row role="tablist" style={styles.tabs}>
          <FontScaleLimit kind="bar">
            {rooms.map((room) => (
              <RoomTab
                key={room.id}
                room={room}
                isSelected={room === selectedRoom}
                onSelect={onSelectRoom}
              />
            ))}
          </FontScaleLimit>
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

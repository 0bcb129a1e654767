import { useState } from 'react';
import { useAppState } from '@/components/providers/app-context';
import { selectTable } from '@/state/selectors/catalog-selectors';
import { RoomBrowser } from './room-browser';

type TablePickerProps = { sourceTableId: string; onChoose(tableId: string): void };

/** Offers every table as a target, starting in the room of `sourceTableId`, which is outlined. */
export function TablePicker({ sourceTableId, onChoose }: TablePickerProps) {
  const sourceRoomId = useAppState((state) => selectTable(state, sourceTableId)?.roomId);
  const [roomId, setRoomId] = useState(sourceRoomId);
  return (
    <RoomBrowser
      selectedTableId={sourceTableId}
      roomId={roomId}
      onSelectRoom={setRoomId}
      onPress={({ id }) => onChoose(id)}
    />
  );
}

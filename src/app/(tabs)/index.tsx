import { FreeTable } from '@/features/order/start/free-table';
import { RoomsScreen } from '@/features/rooms/rooms-screen';
import { TablePane } from '@/features/table/table-pane';

function TableContent({ tableId }: { tableId: string }) {
  return <TablePane tableId={tableId} FreeTable={FreeTable} />;
}

export default function RoomsRoute() {
  return <RoomsScreen TableContent={TableContent} />;
}

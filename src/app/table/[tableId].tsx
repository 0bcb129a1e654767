import { FreeTable } from '@/features/order/start/free-table';
import { TableScreen } from '@/features/table/table-screen';

export default function TableRoute() {
  return <TableScreen FreeTable={FreeTable} />;
}

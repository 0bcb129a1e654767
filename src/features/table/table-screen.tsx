import { useTableIdParam } from '@/components/navigation/route-params';
import { TableHeader } from '@/components/tables/table-header';
import { Screen } from '@/ui/screen';
import { TablePane, type TablePaneProps } from './table-pane';

export function TableScreen({ FreeTable }: Pick<TablePaneProps, 'FreeTable'>) {
  const tableId = useTableIdParam();
  return (
    <Screen>
      <TablePane key={tableId} tableId={tableId} FreeTable={FreeTable} Header={TableHeader} />
    </Screen>
  );
}

import type { PropsWithChildren } from 'react';
import { ScreenHeader } from '@/ui/screen-header';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useTableTitle } from './table-title';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';

type TableHeaderProps = PropsWithChildren<{ tableId: string; subtitle?: string }>;

/** The header of every screen that belongs to a table. */
export function TableHeader({ tableId, subtitle, children }: TableHeaderProps) {
  const { goBack } = useAppNavigation();
  const title = useTableTitle(tableId);
  return (
    <ScreenHeader title={title} subtitle={subtitle} onBack={goBack}>
      {children}
      <ConnectionStatus />
    </ScreenHeader>
  );
}

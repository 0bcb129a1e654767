import type { PropsWithChildren } from 'react';
import { useTranslate } from '@/i18n/translate-context';
import { PaneHeader, ScreenHeader } from '@/ui/screen-header';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useTableTitle } from './table-title';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';

export type TableHeaderProps = PropsWithChildren<{ tableId: string; subtitle?: string }>;

/**
 * The header of every screen that belongs to a table. `children` appear at its end. `tableId` is
 * empty for a receipt that this device does not know.
 */
export function TableHeader({ tableId, subtitle, children }: TableHeaderProps) {
  const t = useTranslate();
  const { goBack } = useAppNavigation();
  const tableTitle = useTableTitle(tableId);
  const title = tableId === '' ? t('order.receipt') : tableTitle;
  return (
    <ScreenHeader title={title} subtitle={subtitle} onBack={goBack}>
      <ConnectionStatus />
      {children}
    </ScreenHeader>
  );
}

/** The header of a table beside Rooms, which shows the connection status itself. */
export function TablePaneHeader({ tableId, subtitle, children }: TableHeaderProps) {
  return (
    <PaneHeader title={useTableTitle(tableId)} subtitle={subtitle}>
      {children}
    </PaneHeader>
  );
}

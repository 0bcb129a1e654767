import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Receipt } from '@/domain/order/receipt';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { selectCanCheckOut, selectOperation } from '@/state/selectors/status-selectors';
import type { WriteOutcome } from '@/state/writes/writer';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type TransferSheetProps = {
  receipt: Receipt;
  targetTableId: string;
  onClose(): void;
};

/** Offers to move `receipt` to the target table, or to merge it into a receipt there. */
export function TransferSheet({ receipt, targetTableId, onClose }: TransferSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { playHaptic } = useServices();
  const { transferReceipt, mergeReceipts } = useActions();
  const { isFocused, returnToTable } = useAppNavigation();
  const sourceTitle = useTableTitle(receipt.tableId);
  const targetTitle = useTableTitle(targetTableId);
  const targetOrders = useAppState(useShallow((state) => selectTableOrders(state, targetTableId)));
  const operation = useAppState((state) => selectOperation(state, receipt.id));
  const canSubmit = useAppState((state) => selectCanCheckOut(state, receipt.id)) && !operation;
  const [hasConflict, setHasConflict] = useState(false);

  const isSameTable = targetTableId === receipt.tableId;
  const mergeOptions = targetOrders.flatMap((order, index) =>
    order.receipt && order.isActive && order.receiptId !== receipt.id
      ? {
          target: order.receipt,
          number: index + 1,
          isBusy: order.status === 'paying' || order.operation !== undefined,
        }
      : [],
  );

  async function handleOutcome(pendingOutcome: Promise<WriteOutcome>) {
    const outcome = await pendingOutcome;
    if (!isFocused()) return;
    setHasConflict(outcome === 'conflict');
    if (outcome !== 'conflict') onClose();
    if (outcome === 'confirmed') {
      playHaptic('success');
      returnToTable(targetTableId);
    } else if (outcome === 'unknown') {
      // Table shows an unknown outcome, and its result when the register answers.
      returnToTable(receipt.tableId);
    }
  }

  return (
    <Sheet
      title={t(isSameTable ? 'table.transfer.sameTableTitle' : 'table.transfer.sheetTitle', {
        table: targetTitle,
      })}
      subtitle={t('table.transfer.sheetSubtitle', {
        amount: formatMoney(receipt.totalCents),
        table: sourceTitle,
      })}
      onClose={onClose}
      footer={
        !isSameTable && (
          <Button
            icon={ArrowRightLeft}
            label={t(
              mergeOptions.length > 0 ? 'table.transfer.keepSeparate' : 'table.transfer.confirm',
            )}
            isDisabled={!canSubmit}
            isBusy={operation?.status === 'sending'}
            onPress={() => void handleOutcome(transferReceipt(receipt, targetTableId))}
          />
        )
      }
    >
      {hasConflict && <ConflictBanner style={null} message={t('table.transfer.conflictMessage')} />}
      {isSameTable && mergeOptions.length === 0 && (
        <Text color="textSecondary">{t('table.transfer.alreadyHere')}</Text>
      )}
      {mergeOptions.map(({ target, number, isBusy }) => (
        <Button
          key={target.id}
          tone="neutral"
          icon={Merge}
          label={t('table.transfer.mergeInto', { number, amount: formatMoney(target.totalCents) })}
          isDisabled={!canSubmit || isBusy}
          onPress={() => void handleOutcome(mergeReceipts(receipt, target))}
        />
      ))}
      {mergeOptions.some(({ isBusy }) => isBusy) && (
        <Text variant="label" color="textSecondary">
          {t('table.transfer.targetBusy')}
        </Text>
      )}
    </Sheet>
  );
}

import { compact } from 'es-toolkit/array/compact';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { formatRemoteChanges } from '@/components/notices/change-message';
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
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder, selectTableOrders } from '@/state/selectors/order-selectors';
import {
  selectCanCheckOut,
  selectCanWrite,
  selectLockStatus,
  selectOperation,
} from '@/state/selectors/status-selectors';
import type { WriteOutcome } from '@/state/writes/writer';
import { Button } from '@/ui/button';
import { FontScaleLimit } from '@/ui/font-scale';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { TransferSource } from './use-transfer-source';

type TransferSheetProps = {
  source: TransferSource;
  targetTableId: string;
  onClose(): void;
};

/** Lists the remote changes to `submittedReceipts`, which made the register reject the transfer. */
function TransferConflictBanner({ submittedReceipts }: { submittedReceipts: Receipt[] }) {
  const t = useTranslate();
  const changes = useAppState((state) =>
    submittedReceipts
      .map((base) => formatRemoteChanges(t, state, base.id, base))
      .filter(Boolean)
      .join('\n'),
  );
  // A rejection without a change is a lock, which disables the buttons.
  if (changes === '') return null;
  return (
    <ConflictBanner style={null} message={`${changes}\n${t('table.transfer.conflictMessage')}`} />
  );
}

/** Says why the buttons are disabled. The sheet covers the screen's banners. */
function DisabledReason({ receiptId }: { receiptId: string }) {
  const t = useTranslate();
  const canWrite = useAppState(selectCanWrite);
  const isLocked = useAppState((state) => selectLockStatus(state, receiptId) === 'foreign');
  if (canWrite && !isLocked) return null;
  return (
    <Text variant="label" color="textSecondary">
      {t(canWrite ? 'table.transfer.locked' : 'table.transfer.offline')}
    </Text>
  );
}

/** Offers to move `source` to `targetTableId`, or to merge it into a receipt there. */
export function TransferSheet({ source, targetTableId, onClose }: TransferSheetProps) {
  const { receiptId, receipt } = source;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { playHaptic } = useServices();
  const { transferReceipt, mergeReceipts, transferNewReceipt, mergeNewReceipt } = useActions();
  const { isFocused, returnToTable } = useAppNavigation();
  const sourceTitle = useTableTitle(source.tableId);
  const targetTitle = useTableTitle(targetTableId);
  const targetOrders = useAppState(useShallow((state) => selectTableOrders(state, targetTableId)));
  const operation = useAppState((state) => selectOperation(state, receiptId));
  const canSubmit = useAppState((state) => selectCanCheckOut(state, receiptId)) && !operation;
  const unsentUnitCount = useAppState(
    (state) => selectOrder(state, receiptId)?.unsentUnitCount ?? 0,
  );
  const [rejectedReceipts, setRejectedReceipts] = useState<Receipt[]>([]);

  const isSameTable = targetTableId === source.tableId;
  const mergeOptions = targetOrders.flatMap((order, index) =>
    order.receipt && order.isActive && order.receiptId !== receiptId
      ? {
          target: order.receipt,
          name: order.name || t('table.transfer.receiptNumber', { number: index + 1 }),
          isBusy: order.status === 'paying' || order.operation !== undefined,
        }
      : [],
  );

  async function submitTransfer(target?: Receipt): Promise<WriteOutcome> {
    if (receipt) {
      return target ? mergeReceipts(receipt, target) : transferReceipt(receipt, targetTableId);
    }
    const isMoved = target
      ? mergeNewReceipt(receiptId, target.id)
      : transferNewReceipt(receiptId, targetTableId);
    return isMoved ? 'confirmed' : 'not_sent';
  }

  async function handleTransfer(target?: Receipt) {
    const outcome = await submitTransfer(target);
    if (!isFocused()) return;
    setRejectedReceipts(outcome === 'conflict' ? compact([receipt, target]) : []);
    if (outcome !== 'conflict') onClose();
    if (outcome === 'confirmed') {
      playHaptic('success');
      returnToTable(targetTableId);
    } else if (outcome === 'unknown') {
      // TableScreen shows the pending operation, and its result once it is resolved.
      returnToTable(source.tableId);
    }
  }

  return (
    <Sheet
      title={t(isSameTable ? 'table.transfer.sameTableTitle' : 'table.transfer.sheetTitle', {
        table: targetTitle,
      })}
      subtitle={t('table.transfer.sheetSubtitle', {
        amount: formatMoney(source.totalCents),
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
            onPress={() => void handleTransfer()}
          />
        )
      }
    >
      <TransferConflictBanner submittedReceipts={rejectedReceipts} />
      <DisabledReason receiptId={receiptId} />
      {unsentUnitCount > 0 && (
        <Text variant="label" color="info">
          {t('table.transfer.unsent', { count: unsentUnitCount })}
        </Text>
      )}
      {isSameTable && mergeOptions.length === 0 && (
        <Text color="textSecondary">{t('table.transfer.alreadyHere')}</Text>
      )}
      <FontScaleLimit kind="bar">
        {mergeOptions.map(({ target, name, isBusy }) => (
          <Button
            key={target.id}
            tone="neutral"
            icon={Merge}
            label={t('table.transfer.mergeInto', {
              name,
              amount: formatMoney(target.totalCents),
            })}
            isDisabled={!canSubmit || isBusy}
            onPress={() => void handleTransfer(target)}
          />
        ))}
      </FontScaleLimit>
      {mergeOptions.some(({ isBusy }) => isBusy) && (
        <Text variant="label" color="textSecondary">
          {t('table.transfer.targetBusy')}
        </Text>
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReceiptChangeBanner } from '@/components/notices/receipt-change-banner';
import { useAppState, useServices } from '@/components/providers/app-context';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
import { TablePicker } from '@/components/tables/table-picker';
import type { Receipt, ReceiptLine } from '@/domain/order/receipt';
import { moveUnits, summarizeSplit, toggleLines, type SplitSelection } from '@/domain/order/split';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { Button } from '@/ui/button';
import { FontScaleLimit } from '@/ui/font-scale';
import { layout } from '@/ui/row';
import { spacing } from '@/ui/tokens';
import { SeatKeys } from './seat-keys';
import { SplitColumns } from './split-columns';
import { SplitFooter } from './split-footer';
import { SplitTotals } from './split-totals';

export type SplitStep = 'items' | 'table';

type SplitEditorProps = {
  receipt: Receipt;
  isSubmitted: boolean;
  step: SplitStep;
  onChangeStep(step: SplitStep): void;
};

export function SplitEditor({ receipt, isSubmitted, step, onChangeStep }: SplitEditorProps) {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const hasSeats = useAppState((state) => selectHasCapability(state, 'seats'));
  const [selection, setSelection] = useState<SplitSelection>({});
  const [chosenTableId, setChosenTableId] = useState<string>();

  const summary = summarizeSplit(receipt.lines, selection);
  const targetTableId = hasSeats && chosenTableId !== receipt.tableId ? chosenTableId : undefined;

  function handleMove(line: ReceiptLine, unitCount: number) {
    if (isSubmitted) return;
    playHaptic('light');
    setSelection((current) => moveUnits(current, line, unitCount));
  }

  function handleToggleSeat(seatLines: ReceiptLine[]) {
    if (isSubmitted) return;
    playHaptic('light');
    setSelection((current) => toggleLines(current, seatLines));
  }

  function handleChooseTable(tableId: string) {
    setChosenTableId(tableId);
    onChangeStep('items');
  }

  const tableButton =
    targetTableId === undefined
      ? { label: t('split.toOtherTable'), onPress: () => onChangeStep('table') }
      : { label: t('split.keepAtTable'), onPress: () => setChosenTableId(undefined) };

  return (
    <>
      {step === 'table' ? (
        <TablePicker sourceTableId={receipt.tableId} onChoose={handleChooseTable} />
      ) : (
        <View style={layout.fill}>
          {/* Two columns leave no width for larger text. */}
          <FontScaleLimit kind="bar">
            {hasSeats && (
              <SeatKeys lines={receipt.lines} selection={selection} onToggle={handleToggleSeat} />
            )}
            <SplitTotals summary={summary} targetTableId={targetTableId} />
            <SplitColumns lines={receipt.lines} selection={selection} onMove={handleMove}>
              {hasSeats && (
                <Button
                  key={tableButton.label}
                  {...tableButton}
                  isCompact
                  tone="neutral"
                  isDisabled={isSubmitted}
                  style={styles.tableButton}
                />
              )}
            </SplitColumns>
          </FontScaleLimit>
        </View>
      )}
      {/* Mounted in both steps: ReceiptChangeBanner lists the changes since its mount. */}
      <BannerSlot isAtBottom={step === 'table'} scope={{ receiptId: receipt.id }}>
        <LockBanner receiptId={receipt.id} />
        <ReceiptChangeBanner receipt={receipt} />
      </BannerSlot>
      {step === 'items' && (
        <SplitFooter
          receipt={receipt}
          summary={summary}
          targetTableId={targetTableId}
          isSubmitted={isSubmitted}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tableButton: { margin: 6, paddingHorizontal: spacing.xs },
});

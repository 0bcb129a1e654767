import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { LockBanner } from '@/components/notices/lock-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { getReceiptHref, useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Receipt, ReceiptLine } from '@/domain/order/receipt';
import { getMovedQty, moveUnits, summarizeSplit, type SplitSelection } from '@/domain/order/split';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SplitRow } from './split-row';
import { SplitTotals } from './split-totals';

type Submission = { receipt: Receipt; opensPay: boolean };

export function SplitEditor({ currentReceipt }: { currentReceipt: Receipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { playHaptic } = useServices();
  const { splitReceipt } = useActions();
  const router = useRouter();
  const { isFocused, returnToTable, openReceipt } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, currentReceipt.id));
  const [selection, setSelection] = useState<SplitSelection>({});
  const [initialVersion] = useState(currentReceipt.version);
  const [submission, setSubmission] = useState<Submission | null>(null);

  // The event of this split can precede its response, and must not change the rows.
  const receipt = submission?.receipt ?? currentReceipt;
  const { movedLines, movedCents, keptCents, isValid } = summarizeSplit(receipt.lines, selection);
  const canSubmit = canCheckOut && !submission;

  function handleMove(line: ReceiptLine, unitCount: number) {
    if (submission) return;
    playHaptic('light');
    setSelection((current) => moveUnits(current, line, unitCount));
  }

  async function submitSplit(opensPay: boolean) {
    setSubmission({ receipt, opensPay });
    const { outcome, newReceiptId } = await splitReceipt(receipt, movedLines);
    if (outcome !== 'confirmed' && outcome !== 'unknown') return setSubmission(null);
    if (!isFocused()) return;
    // Table shows an unknown outcome, and its result when the register answers.
    returnToTable(receipt.tableId);
    if (outcome === 'confirmed' && opensPay) openReceipt({ receiptId: newReceiptId }, 'pay');
  }

  return (
    <>
      <View style={layout.readableColumn}>
        <LockBanner receiptId={receipt.id} />
        {receipt.version !== initialVersion && (
          <ScreenBanner
            tone="warning"
            icon={RefreshCw}
            title={t('common.conflictTitle')}
            message={t('split.conflictMessage')}
          />
        )}
        <SplitTotals keptCents={keptCents} movedCents={movedCents} />
        <FlashList
          data={receipt.lines}
          keyExtractor={(line) => line.id}
          renderItem={({ item: line }) => (
            <SplitRow line={line} movedQty={getMovedQty(selection, line)} onMove={handleMove} />
          )}
        />
      </View>
      <ScreenFooter>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {isValid
            ? t('split.moveAllHint')
            : t(movedLines.length === 0 ? 'split.nothingMoved' : 'split.allMoved')}
        </Text>
        <Row>
          <Button
            tone="neutral"
            label={t('split.confirm')}
            isDisabled={!isValid || !canSubmit}
            isBusy={submission?.opensPay === false}
            onPress={() => void submitSplit(false)}
          />
          {isValid ? (
            <Button
              key="confirm-and-pay"
              label={t(submission?.opensPay ? 'split.busy' : 'split.confirmAndPay')}
              isDisabled={!canSubmit}
              isBusy={submission?.opensPay}
              style={layout.fill}
              onPress={() => void submitSplit(true)}
            />
          ) : (
            <Button
              key="pay-all"
              label={t('split.payAll', { amount: formatMoney(receipt.totalCents) })}
              isDisabled={!canSubmit}
              style={layout.fill}
              onPress={() => router.replace(getReceiptHref({ receiptId: receipt.id }, 'pay'))}
            />
          )}
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

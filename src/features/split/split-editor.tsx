import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReceiptChangeBanner } from '@/components/notices/receipt-change-banner';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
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

type SplitEditorProps = { receipt: Receipt; isSubmitted: boolean };

export function SplitEditor({ receipt, isSubmitted }: SplitEditorProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { playHaptic } = useServices();
  const { splitReceipt } = useActions();
  const router = useRouter();
  const { isFocused, returnToTable, openReceipt } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receipt.id));
  const [selection, setSelection] = useState<SplitSelection>({});
  const [nextScreen, setNextScreen] = useState<'table' | 'pay'>('table');

  const { movedLines, movedCents, keptCents, error } = summarizeSplit(receipt.lines, selection);
  const isValid = error === null;
  const isOpeningPay = isSubmitted && nextScreen === 'pay';
  const canSubmit = canCheckOut && !isSubmitted;

  function handleMove(line: ReceiptLine, unitCount: number) {
    if (isSubmitted) return;
    playHaptic('light');
    setSelection((current) => moveUnits(current, line, unitCount));
  }

  async function submitSplit(screen: 'table' | 'pay') {
    setNextScreen(screen);
    const { outcome, newReceiptId } = await splitReceipt(receipt, movedLines);
    if (!isFocused() || (outcome !== 'confirmed' && outcome !== 'unknown')) return;
    // Table shows an unknown outcome, and its result when the register answers.
    returnToTable(receipt.tableId);
    if (outcome === 'confirmed' && screen === 'pay') {
      openReceipt({ receiptId: newReceiptId }, 'pay');
    }
  }

  return (
    <>
      <View style={layout.readableColumn}>
        <SplitTotals keptCents={keptCents} movedCents={movedCents} />
        <FlashList
          data={receipt.lines}
          keyExtractor={(line) => line.id}
          renderItem={({ item: line }) => (
            <SplitRow line={line} movedQty={getMovedQty(selection, line)} onMove={handleMove} />
          )}
        />
      </View>
      <BannerSlot scope={{ receiptId: receipt.id }}>
        <LockBanner receiptId={receipt.id} />
        <ReceiptChangeBanner receipt={receipt} />
      </BannerSlot>
      <ScreenFooter>
        <Text
          variant="caption"
          color={error === 'negative_total' ? 'error' : 'textSecondary'}
          style={styles.hint}
        >
          {t(error ? `split.errors.${error}` : 'split.moveAllHint')}
        </Text>
        <Row>
          <Button
            tone="neutral"
            label={t('split.confirm')}
            isDisabled={!isValid || !canSubmit}
            isBusy={isSubmitted && !isOpeningPay}
            onPress={() => void submitSplit('table')}
          />
          {isValid ? (
            <Button
              key="confirm-and-pay"
              label={t(isOpeningPay ? 'split.busy' : 'split.confirmAndPay')}
              isDisabled={!canSubmit}
              isBusy={isOpeningPay}
              style={layout.fill}
              onPress={() => void submitSplit('pay')}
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

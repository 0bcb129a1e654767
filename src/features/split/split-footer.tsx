import { useRouter } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getReceiptHref, useAppNavigation } from '@/components/navigation/use-app-navigation';
import {
  useActions,
  useAppState,
  useFormatters,
  useServices,
} from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { Receipt } from '@/domain/order/receipt';
import type { SplitSummary } from '@/domain/order/split';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type SplitFooterProps = {
  receipt: Receipt;
  summary: SplitSummary;
  /** Undefined if the new receipt stays on `receipt.tableId`. */
  targetTableId: string | undefined;
  isSubmitted: boolean;
};

function useSplitSubmission({ receipt, summary, targetTableId, isSubmitted }: SplitFooterProps) {
  const { splitReceipt } = useActions();
  const { playHaptic } = useServices();
  const router = useRouter();
  const { isFocused, returnToTable, openReceipt } = useAppNavigation();
  const canCheckOut = useAppState((state) => selectCanCheckOut(state, receipt.id));
  const [nextScreen, setNextScreen] = useState<'table' | 'pay'>('table');

  async function submitSplit(screen: 'table' | 'pay') {
    setNextScreen(screen);
    const { outcome, newReceiptId } = await splitReceipt(
      receipt,
      summary.movedLines,
      targetTableId,
    );
    if (!isFocused()) return;
    // Table shows an unknown outcome, and its result when the register answers.
    if (outcome === 'unknown') returnToTable(receipt.tableId);
    if (outcome !== 'confirmed') return;
    playHaptic('success');
    returnToTable(targetTableId ?? receipt.tableId);
    if (screen === 'pay') openReceipt({ receiptId: newReceiptId }, 'pay');
  }

  return {
    canSubmit: canCheckOut && !isSubmitted,
    isOpeningPay: isSubmitted && nextScreen === 'pay',
    submitSplit,
    /** Replaces Split with `screen` for the whole receipt. */
    skipSplit: (screen: 'pay' | 'transfer') =>
      router.replace(getReceiptHref({ receiptId: receipt.id }, screen)),
  };
}

function SameTableButtons(props: SplitFooterProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { canSubmit, isOpeningPay, submitSplit, skipSplit } = useSplitSubmission(props);
  const isValid = props.summary.error === null;
  return (
    <Row>
      <Button
        tone="neutral"
        label={t('split.confirm')}
        isDisabled={!isValid || !canSubmit}
        isBusy={props.isSubmitted && !isOpeningPay}
        onPress={() => void submitSplit('table')}
      />
      {isValid ? (
        <Button
          key="confirm-and-pay"
          label={t(isOpeningPay ? 'split.busy' : 'split.confirmAndPay')}
          isDisabled={!canSubmit}
          isBusy={isOpeningPay}
          style={styles.primary}
          onPress={() => void submitSplit('pay')}
        />
      ) : (
        <Button
          key="pay-all"
          label={t('split.payAll', { amount: formatMoney(props.receipt.totalCents) })}
          isDisabled={!canSubmit}
          style={styles.primary}
          onPress={() => skipSplit('pay')}
        />
      )}
    </Row>
  );
}

function OtherTableButton(props: SplitFooterProps & { targetTableId: string }) {
  const t = useTranslate();
  const table = useTableTitle(props.targetTableId);
  const canTransfer = useAppState((state) => selectHasCapability(state, 'transfer'));
  const { canSubmit, submitSplit, skipSplit } = useSplitSubmission(props);
  const { error } = props.summary;
  return error === 'all_moved' && canTransfer ? (
    <Button
      key="transfer"
      icon={ArrowRightLeft}
      label={t('split.moveWholeReceipt')}
      isDisabled={!canSubmit}
      onPress={() => skipSplit('transfer')}
    />
  ) : (
    <Button
      key="split"
      icon={ArrowRightLeft}
      label={t('split.moveToTable', { table })}
      isDisabled={error !== null || !canSubmit}
      isBusy={props.isSubmitted}
      onPress={() => void submitSplit('table')}
    />
  );
}

export function SplitFooter(props: SplitFooterProps) {
  const t = useTranslate();
  const { targetTableId } = props;
  const { error } = props.summary;
  return (
    <ScreenFooter>
      {(error === 'all_moved' || error === 'negative_total') && (
        <Text
          variant="caption"
          color={error === 'negative_total' ? 'error' : 'textSecondary'}
          style={styles.error}
        >
          {t(`split.errors.${error}`)}
        </Text>
      )}
      {targetTableId === undefined ? (
        <SameTableButtons {...props} />
      ) : (
        <OtherTableButton {...props} targetTableId={targetTableId} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  primary: { flex: 1, paddingHorizontal: spacing.sm },
  error: { textAlign: 'center' },
});

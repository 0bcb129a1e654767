import Briefcase from 'lucide-react-native/icons/briefcase';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Printer from 'lucide-react-native/icons/printer';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectPrintWriteStatus } from '@/state/selectors/kitchen-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { spacing, type Tone } from '@/ui/tokens';

const ICONS = { receipt_copy: Printer, business_receipt: Briefcase };

type PaidReceiptButtonsProps = {
  receiptId: string;
  tableId: string;
  tone: Tone;
  /** Called once the request has an outcome, which a notice reports. */
  onOutcome?(): void;
};

function PrintButton(props: PaidReceiptButtonsProps & { kind: keyof typeof ICONS }) {
  const { receiptId, tableId, kind, tone, onOutcome } = props;
  const t = useTranslate();
  const { playHaptic } = useServices();
  const { requestPrint } = useActions();
  const canWrite = useAppState(selectCanWrite);
  const status = useAppState((state) => selectPrintWriteStatus(state, receiptId, kind));

  async function handlePress() {
    playHaptic('light');
    await requestPrint({ id: receiptId, tableId }, { kind });
    onOutcome?.();
  }

  return (
    <Button
      isCompact
      tone={tone}
      icon={status === 'unknown' ? Hourglass : ICONS[kind]}
      label={t(`shift.prints.${kind}`)}
      isBusy={status === 'sending'}
      isDisabled={!canWrite || status === 'unknown'}
      style={styles.button}
      onPress={() => void handlePress()}
    />
  );
}

/** Copy and Business receipt. Renders nothing without the capability `prints`. */
export function PaidReceiptButtons(props: PaidReceiptButtonsProps) {
  const canPrint = useAppState((state) => selectHasCapability(state, 'prints'));
  if (!canPrint) return null;
  return (
    <Row style={styles.row}>
      <PrintButton kind="receipt_copy" {...props} />
      <PrintButton kind="business_receipt" {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '35%', paddingHorizontal: spacing.md },
});

import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { calculateDifferenceCents } from '@/domain/service/discount';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { spacing } from '@/ui/tokens';
import type { EditedLine, LineForm } from './use-line-form';

/** Sent units keep their booked price, and the units outside the scope keep their options. */
function calculateEditedCents(line: EditedLine, form: LineForm, qty: number): number {
  if (line.kind !== 'sent') {
    const keptQty = line.kind === 'unsent' && form.values.scope === 'one' ? qty - 1 : 0;
    return keptQty * line.unitCents + (qty - keptQty) * form.choices.unitCents;
  }
  const sentQty = Math.min(qty, line.sentLine.qty);
  const changesDiscount = form.discountEdit.discount?.id !== line.sentLine.discount?.id;
  const differenceCents = changesDiscount
    ? calculateDifferenceCents(line.sentLine, form.discountEdit)
    : 0;
  return sentQty * line.sentLine.unitCents + (qty - sentQty) * line.unitCents + differenceCents;
}

type LineActionsProps = { line: EditedLine; form: LineForm; onRemove(): void };

export function LineActions({ line, form, onRemove }: LineActionsProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { qty } = form;
  const verb = t(line.kind === 'new' ? 'order.edit.add' : 'order.edit.save');
  return (
    <Row>
      {line.kind !== 'new' && (
        <Button
          tone="error"
          icon={Trash}
          label={t('order.edit.remove')}
          style={styles.remove}
          onPress={onRemove}
        />
      )}
      <Button
        label={
          qty && !form.errors.priceText
            ? `${verb} · ${formatMoney(calculateEditedCents(line, form, qty))}`
            : verb
        }
        isDisabled={!form.isValid}
        style={styles.save}
        onPress={form.submitForm}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  remove: { paddingHorizontal: spacing.md },
  save: { flex: 1, paddingHorizontal: spacing.sm },
});

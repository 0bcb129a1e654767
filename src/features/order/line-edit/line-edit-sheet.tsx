import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters, useServices } from '@/components/providers/app-context';
import { LineNote } from '@/components/lines/line-summary';
import type { LineEdit } from '@/domain/order/draft';
import { MAX_QTY } from '@/domain/primitives';
import { calculateTotalCents } from '@/domain/order/receipt';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { NoteField, NoteScopeField, SentNote } from './note-fields';
import { QuantityField } from './quantity-field';
import { useLineForm, type EditedLine, type LineForm } from './use-line-form';

type LineActionsProps = { line: EditedLine; form: LineForm; onRemove(): void };

function LineActions({ line: { kind, unitCents }, form, onRemove }: LineActionsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { qty } = form;
  const verb = t(kind === 'new' ? 'order.edit.add' : 'order.edit.save');
  return (
    <>
      {kind !== 'sent' && <NoteScopeField form={form} />}
      <Row>
        {kind !== 'new' && (
          <Button
            tone="error"
            icon={Trash}
            label={t('order.edit.remove')}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
        <Button
          label={qty ? `${verb} · ${formatMoney(calculateTotalCents([{ qty, unitCents }]))}` : verb}
          isDisabled={!form.isValid}
          style={styles.save}
          onPress={form.submitForm}
        />
      </Row>
    </>
  );
}

type LineEditSheetProps = {
  line: EditedLine;
  /** Returns false if the edit was not applied. */
  onSave(edit: LineEdit): boolean;
  onClose(): void;
};

/** A confirmation replaces the content of the same Sheet, because iOS presents one at a time. */
export function LineEditSheet({ line, onSave, onClose }: LineEditSheetProps) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const amount = useFormatters().formatMoney(line.unitCents);
  const [confirmation, setConfirmation] = useState<'remove' | 'removeSent' | 'discardNote' | null>(
    null,
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  useAnnouncement(confirmation && t(`order.edit.confirmations.${confirmation}.title`));

  function confirmRemoval() {
    setConfirmation(line.kind === 'sent' ? 'removeSent' : 'remove');
  }

  function saveEdit(edit: LineEdit) {
    const isSaved = onSave(edit);
    playHaptic(isSaved ? 'light' : 'error');
    if (isSaved) return onClose();
    setHasSaveFailed(true);
    setConfirmation(null);
  }

  const form = useLineForm(line, (edit) => (edit.qty === 0 ? confirmRemoval() : saveEdit(edit)));

  if (confirmation) {
    const removeLine = () => saveEdit({ qty: 0, note: line.note, scope: 'all' });
    return (
      <Sheet
        title={t(`order.edit.confirmations.${confirmation}.title`)}
        subtitle={line.name}
        onClose={() => setConfirmation(null)}
        footer={
          <ButtonRow>
            <Button
              tone="neutral"
              label={t(`order.edit.confirmations.${confirmation}.cancel`)}
              onPress={() => setConfirmation(null)}
            />
            <Button
              tone="error"
              label={t(`order.edit.confirmations.${confirmation}.confirm`)}
              onPress={confirmation === 'discardNote' ? onClose : removeLine}
            />
          </ButtonRow>
        }
      >
        <Text>{t(`order.edit.confirmations.${confirmation}.message`)}</Text>
        <LineNote note={form.values.note} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={line.name}
      subtitle={
        line.kind === 'sent'
          ? t('order.edit.sentUnitPrice', { amount, count: line.sentQty })
          : t('order.edit.unitPrice', { amount })
      }
      onClose={form.hasUnsavedNote ? () => setConfirmation('discardNote') : onClose}
      footer={<LineActions line={line} form={form} onRemove={confirmRemoval} />}
    >
      {hasSaveFailed && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title={t('order.edit.notSaved')}
          message={t('order.edit.notSavedMessage', { max: MAX_QTY })}
        />
      )}
      <QuantityField line={line} form={form} onRemove={confirmRemoval} />
      {line.kind === 'sent' ? (
        <SentNote note={line.note} />
      ) : (
        <NoteField productId={line.productId} form={form} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remove: { paddingHorizontal: spacing.md },
  save: { flex: 1, paddingHorizontal: spacing.sm },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useServices } from '@/components/providers/app-context';
import { LineNote } from '@/components/lines/line-summary';
import { useLineText } from '@/components/lines/use-line-text';
import type { Allergen } from '@/domain/catalog/allergens';
import { findFinalGroup } from '@/domain/catalog/options';
import { listOptionIds } from '@/domain/order/line';
import { MAX_QTY } from '@/domain/primitives';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';
import { DiscountField, VoidReasonField } from './correction-fields';
import { LineActions } from './line-actions';
import { NoteField, SentNote } from './note-fields';
import { OptionGroupField } from './option-fields';
import { PriceField } from './price-field';
import { QuantityField } from './quantity-field';
import { ServiceFields } from './service-fields';
import { useLineForm, type EditedLine, type LineFormEdit } from './use-line-form';
import { useLineSubtitle } from './use-line-subtitle';

/** The footer does not scroll. */
const MAX_FOOTER_OPTION_COUNT = 6;

export type SaveFailure = 'changed' | 'closed' | 'sent' | 'qtyLimit';

type LineEditSheetProps = {
  receiptId: string;
  line: EditedLine;
  allergenFilter: readonly Allergen[];
  isReceiptClosed: boolean;
  /** Returns null if the edit was applied. */
  onSave(edit: LineFormEdit): SaveFailure | null;
  onClose(): void;
};

/** A confirmation replaces the content of the same Sheet, because iOS presents one at a time. */
export function LineEditSheet({
  receiptId,
  line,
  allergenFilter,
  isReceiptClosed,
  onSave,
  onClose,
}: LineEditSheetProps) {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const { formatTitle } = useLineText();
  const [confirmation, setConfirmation] = useState<'remove' | 'removeSent' | 'discardNote' | null>(
    null,
  );
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null);
  useAnnouncement(confirmation && t(`order.edit.confirmations.${confirmation}.title`));

  function confirmRemoval() {
    setConfirmation(line.kind === 'sent' ? 'removeSent' : 'remove');
  }

  function saveEdit(edit: LineFormEdit) {
    const failure = onSave(edit);
    playHaptic(failure ? 'error' : 'light');
    if (!failure) return onClose();
    setSaveFailure(failure);
    setConfirmation(null);
  }

  const form = useLineForm(line, (edit) => (edit.qty === 0 ? confirmRemoval() : saveEdit(edit)));
  const title = formatTitle({ ...line, ...form.choices });
  const subtitle = useLineSubtitle(line, form);
  const groups = line.kind === 'sent' ? [] : (line.product?.optionGroups ?? []);
  const finalGroup =
    line.kind === 'new' && line.product
      ? findFinalGroup(line.product, listOptionIds(line))
      : undefined;
  const finalField = finalGroup && (
    <OptionGroupField isFinal group={finalGroup} form={form} allergenFilter={allergenFilter} />
  );
  const isFinalFieldInFooter = (finalGroup?.options.length ?? 0) <= MAX_FOOTER_OPTION_COUNT;

  if (confirmation) {
    const { reasonId } = form.values;
    const removedQty = line.kind === 'sent' ? line.sentLine.qty : line.qty;
    const removeLine = () =>
      saveEdit({ qty: 0, note: line.note, scope: 'all', ...(reasonId && { reasonId }) });
    return (
      <Sheet
        title={t(`order.edit.confirmations.${confirmation}.title`)}
        subtitle={confirmation === 'discardNote' ? title : `${removedQty}× ${title}`}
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
              isDisabled={line.kind === 'sent' && line.needsReason && !reasonId}
              onPress={confirmation === 'discardNote' ? onClose : removeLine}
            />
          </ButtonRow>
        }
      >
        <Text>{t(`order.edit.confirmations.${confirmation}.message`)}</Text>
        <LineNote note={form.values.note} />
        {line.kind === 'sent' && line.needsReason && (
          <>
            <Text variant="strong">{t('order.edit.voidReasonPrompt')}</Text>
            <VoidReasonField isVoiding form={form} />
          </>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={form.hasUnsavedNote ? () => setConfirmation('discardNote') : onClose}
      footer={
        finalField ? (
          isFinalFieldInFooter && finalField
        ) : (
          <LineActions line={line} form={form} onRemove={confirmRemoval} />
        )
      }
    >
      {isReceiptClosed && !saveFailure && (
        <Banner
          isCompact
          tone="warning"
          icon={ReceiptText}
          title={t('order.inactive.title')}
          message={t('order.edit.receiptClosed')}
        />
      )}
      {saveFailure && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title={t('order.edit.notSaved')}
          message={t(`order.edit.failures.${saveFailure}`, { max: MAX_QTY })}
        />
      )}
      {line.kind !== 'sent' && line.hasOpenPrice && <PriceField form={form} />}
      <QuantityField line={line} form={form} onRemove={confirmRemoval} />
      {line.kind === 'sent' ? (
        <>
          <VoidReasonField form={form} isVoiding={(form.qty ?? line.qty) < line.sentLine.qty} />
          <DiscountField line={line.sentLine} form={form} />
        </>
      ) : (
        <ServiceFields receiptId={receiptId} line={line} form={form} />
      )}
      {groups
        .filter((group) => group !== finalGroup)
        .map((group) => (
          <OptionGroupField
            key={group.id}
            group={group}
            form={form}
            allergenFilter={allergenFilter}
          />
        ))}
      {line.kind === 'sent' ? (
        <SentNote line={line.sentLine} />
      ) : (
        <NoteField productId={line.productId} form={form} />
      )}
      {!isFinalFieldInFooter && finalField}
    </Sheet>
  );
}

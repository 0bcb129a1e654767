import { useFormik } from 'formik';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { useActions, useAppState } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { useIsMounted } from '@/components/use-is-mounted';
import { normalizeNote } from '@/domain/order/line-input';
import type { Order } from '@/domain/order/order';
import { MAX_MESSAGE_LENGTH } from '@/domain/write';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

/** Prints a text on the kitchen's printer. */
export function MessageSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const t = useTranslate();
  const { requestPrint } = useActions();
  const table = useTableTitle(order.tableId);
  const canWrite = useAppState(selectCanWrite);
  const isMounted = useIsMounted();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isClosing, setIsClosing] = useState(false);

  const form = useFormik({
    initialValues: { text: '' },
    validate({ text }) {
      const { length } = normalizeNote(text);
      if (length === 0) return { text: t('table.message.missing') };
      if (length <= MAX_MESSAGE_LENGTH) return {};
      return { text: t('order.edit.noteTooLong', { max: MAX_MESSAGE_LENGTH }) };
    },
    async onSubmit({ text }, { setErrors }) {
      const outcome = await requestPrint(
        { id: order.receiptId, tableId: order.tableId },
        { kind: 'kitchen_message', text: normalizeNote(text) },
      );
      if (!isMounted()) return;
      // An unknown outcome keeps the text in its task, and must not be sent a second time.
      if (outcome === 'confirmed' || outcome === 'unknown') onClose();
      else setErrors({ text: t('table.message.failed') });
    },
  });

  const hasUnsentText = normalizeNote(form.values.text) !== '' && !form.isSubmitting;
  const footer = isClosing ? (
    <ButtonRow>
      <Button tone="neutral" label={t('table.message.keep')} onPress={() => setIsClosing(false)} />
      <Button tone="error" label={t('order.discard')} onPress={onClose} />
    </ButtonRow>
  ) : (
    <Button
      icon={Send}
      label={t(canWrite ? 'table.message.send' : 'connection.causes.unreachable')}
      isBusy={form.isSubmitting}
      isDisabled={!canWrite}
      onPress={() => form.handleSubmit()}
    />
  );

  return (
    <Sheet
      title={t(isClosing ? 'table.message.discardTitle' : 'table.message.title')}
      subtitle={table}
      footer={footer}
      onShow={() => input.current?.focus()}
      onClose={hasUnsentText ? () => setIsClosing(true) : onClose}
    >
      <TextField
        ref={input}
        multiline
        label={t('table.message.label')}
        detail={`${form.values.text.length}/${MAX_MESSAGE_LENGTH}`}
        placeholder={t('table.message.placeholder')}
        value={form.values.text}
        error={form.errors.text}
        onChangeText={form.handleChange('text')}
      />
    </Sheet>
  );
}

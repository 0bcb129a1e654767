import { useFormik } from 'formik';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { normalizeNote } from '@/domain/order/line-input';
import { MAX_RECEIPT_NAME_LENGTH } from '@/domain/write';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

type NameSheetProps = { name: string; onSave(name: string): void; onClose(): void };

export function NameSheet({ name, onSave, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const form = useFormik({
    initialValues: { name },
    validate: (values) =>
      normalizeNote(values.name).length > MAX_RECEIPT_NAME_LENGTH
        ? { name: t('order.edit.noteTooLong', { max: MAX_RECEIPT_NAME_LENGTH }) }
        : {},
    onSubmit(values) {
      onSave(values.name);
      onClose();
    },
  });

  return (
    <Sheet
      title={t('order.counter.nameTitle')}
      onShow={() => input.current?.focus()}
      onClose={onClose}
      footer={<Button label={t('order.edit.save')} onPress={() => form.handleSubmit()} />}
    >
      <TextField
        ref={input}
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        label={t('order.counter.guestName')}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => form.handleSubmit()}
      />
    </Sheet>
  );
}

import { useFormik } from 'formik';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useActions } from '@/components/providers/app-context';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/pairing/connection';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

export function RenameSheet({ deviceLabel, onClose }: { deviceLabel: string; onClose(): void }) {
  const { t } = useTranslation();
  const { renameDevice } = useActions();
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  const form = useFormik({
    initialValues: { label: deviceLabel },
    validate({ label }) {
      const { length } = label.trim();
      if (length === 0) return { label: t('settings.rename.missing') };
      if (length <= MAX_DEVICE_LABEL_LENGTH) return {};
      return { label: t('settings.rename.tooLong', { max: MAX_DEVICE_LABEL_LENGTH }) };
    },
    onSubmit({ label }) {
      renameDevice(label.trim());
      onClose();
    },
  });

  return (
    <Sheet
      title={t('settings.rename.title')}
      subtitle={t('settings.rename.subtitle')}
      onShow={() => input.current?.focus()}
      onClose={onClose}
      footer={<Button label={t('settings.rename.save')} onPress={() => form.handleSubmit()} />}
    >
      <TextField
        ref={input}
        selectTextOnFocus
        enterKeyHint="done"
        label={t('settings.label')}
        value={form.values.label}
        error={form.errors.label}
        onChangeText={form.handleChange('label')}
        onSubmitEditing={() => form.handleSubmit()}
      />
    </Sheet>
  );
}

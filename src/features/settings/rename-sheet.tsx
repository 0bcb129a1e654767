import { useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { useActions } from '@/components/providers/app-context';
import { useDeviceLabelForm } from '@/components/use-device-label-form';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

export function RenameSheet({ deviceLabel, onClose }: { deviceLabel: string; onClose(): void }) {
  const t = useTranslate();
  const { renameDevice } = useActions();
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  const { fieldProps, submitForm } = useDeviceLabelForm(deviceLabel, (label) => {
    renameDevice(label);
    onClose();
  });

  return (
    <Sheet
      title={t('settings.rename.title')}
      subtitle={t('settings.rename.subtitle')}
      onShow={() => input.current?.focus()}
      onClose={onClose}
      footer={<Button label={t('settings.rename.save')} onPress={submitForm} />}
    >
      <TextField
        ref={input}
        selectTextOnFocus
        enterKeyHint="done"
        label={t('settings.label')}
        {...fieldProps}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

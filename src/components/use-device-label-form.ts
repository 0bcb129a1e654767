import { useFormik } from 'formik';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/pairing/connection';
import { useTranslate } from '@/i18n/translate-context';

/** `onSubmit` receives a valid, trimmed label. `fieldProps` are for a TextField. */
export function useDeviceLabelForm(initialLabel: string, onSubmit: (label: string) => void) {
  const t = useTranslate();
  const form = useFormik({
    initialValues: { label: initialLabel },
    validate({ label }) {
      const { length } = label.trim();
      if (length === 0) return { label: t('settings.rename.missing') };
      if (length <= MAX_DEVICE_LABEL_LENGTH) return {};
      return { label: t('settings.rename.tooLong', { max: MAX_DEVICE_LABEL_LENGTH }) };
    },
    onSubmit: ({ label }) => onSubmit(label.trim()),
  });
  return {
    submitForm: () => form.handleSubmit(),
    fieldProps: {
      value: form.values.label,
      error: form.errors.label,
      onChangeText: form.handleChange('label'),
    },
  };
}

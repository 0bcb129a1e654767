import { noop } from 'es-toolkit/function/noop';
import { useFormik } from 'formik';
import { applyKeypadKey, type KeypadKey } from '@/domain/payment/keypad';
import { parseAmountCents } from '@/domain/payment/money';

export type AmountInput = {
  /** Null until the first key, which replaces the previous amount. */
  text: string | null;
  error: string | undefined;
  pressKey(key: KeypadKey): void;
  resetText(): void;
};

type AmountInputOptions = {
  /** Returns the message for an amount that is not allowed. */
  validateCents(cents: number): string | undefined;
  /** Called on every key. `cents` is null if the text is empty. */
  onChange(cents: number | null): void;
};

/** The form state of the amount that the keypad edits. */
export function useAmountInput({ validateCents, onChange }: AmountInputOptions): AmountInput {
  const { values, errors, setValues, resetForm } = useFormik<{ text: string | null }>({
    initialValues: { text: null },
    validate({ text }) {
      const cents = parseAmountCents(text ?? '');
      const error = cents === null ? undefined : validateCents(cents);
      return error === undefined ? {} : { text: error };
    },
    onSubmit: noop,
  });

  return {
    text: values.text,
    error: errors.text,
    pressKey(key) {
      const text = applyKeypadKey(values.text ?? '', key);
      void setValues({ text });
      onChange(parseAmountCents(text));
    },
    resetText: () => resetForm(),
  };
}

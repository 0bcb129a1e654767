import { noop } from 'es-toolkit/function/noop';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import {
  applyKeypadKey,
  exceedsIntegerDigits,
  type KeypadKey,
} from '@/domain/payment/input/keypad';
import { parseAmountCents } from '@/domain/payment/input/money';

type AmountError = 'too_low' | 'too_high';

export type AmountInput = {
  /** Null until the first key, which replaces the previous amount. */
  text: string | null;
  /** Null while `text` is null or empty. */
  cents: number | null;
  error: AmountError | null;
  /** True if the last key was a digit beyond MAX_INTEGER_DIGIT_COUNT. */
  isTooLong: boolean;
  pressKey(key: KeypadKey): void;
  resetText(): void;
};

type Values = Pick<AmountInput, 'text' | 'isTooLong'>;

const INITIAL_VALUES: Values = { text: null, isTooLong: false };

/** The form state of the amount that the keypad edits. */
export function useAmountInput(minCents: number, maxCents: number): AmountInput {
  function validateValues({ text }: Values) {
    const cents = parseAmountCents(text ?? '');
    if (cents === null || (cents >= minCents && cents <= maxCents)) return {};
    return { text: cents < minCents ? 'too_low' : 'too_high' };
  }

  const { values, errors, setFormikState, resetForm, validateForm } = useFormik({
    initialValues: INITIAL_VALUES,
    validate: validateValues,
    onSubmit: noop,
  });

  // The register can change the limit, through the total or the check of a voucher.
  useEffect(() => void validateForm(), [validateForm, minCents, maxCents]);

  /** `setValues` would validate asynchronously, and so render the text and its error separately. */
  function pressKey(key: KeypadKey) {
    setFormikState((state) => {
      const text = state.values.text ?? '';
      const nextValues = {
        text: applyKeypadKey(text, key),
        isTooLong: exceedsIntegerDigits(text, key),
      };
      return { ...state, values: nextValues, errors: validateValues(nextValues) };
    });
  }

  return {
    ...values,
    cents: parseAmountCents(values.text ?? ''),
    error: errors.text === 'too_low' || errors.text === 'too_high' ? errors.text : null,
    pressKey,
    resetText: () => resetForm(),
  };
}

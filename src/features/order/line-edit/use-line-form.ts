import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';
import type { LineEdit } from '@/domain/order/draft';
import type { Line } from '@/domain/order/line';
import { normalizeNote, parseQty } from '@/domain/order/line-input';
import { MAX_NOTE_LENGTH, MAX_QTY } from '@/domain/primitives';

/** `unitCents` is the price of a unit that is ordered now. */
export type EditedLine = Line & {
  /** Below MAX_QTY if the product is sold out. */
  maxQty: number;
} & ({ kind: 'new' | 'unsent' } | { kind: 'sent'; sentLine: Line });

type LineFormValues = Pick<LineEdit, 'note' | 'scope'> & { qtyText: string };

export type LineForm = ReturnType<typeof useLineForm>;

export function useLineForm(line: EditedLine, onSubmit: (edit: LineEdit) => void) {
  const { t } = useTranslation();
  // A qty of 0 removes an existing line.
  const minQty = line.kind === 'new' ? 1 : 0;

  function validateValues({ qtyText, note }: LineFormValues) {
    const errors: FormikErrors<LineFormValues> = {};
    const qty = parseQty(qtyText);
    if (qty === null || qty < minQty) {
      errors.qtyText = t('order.edit.qtyInvalid', { max: MAX_QTY });
    } else if (qty > line.maxQty) {
      errors.qtyText =
        line.maxQty === 0
          ? t('order.menu.soldOut')
          : t('order.edit.qtyLimit', { max: line.maxQty });
    }
    if (line.kind !== 'sent' && normalizeNote(note).length > MAX_NOTE_LENGTH) {
      errors.note = t('order.edit.noteTooLong', { max: MAX_NOTE_LENGTH });
    }
    return errors;
  }

  const { values, setValues, submitForm } = useFormik<LineFormValues>({
    initialValues: { qtyText: String(line.qty), note: line.note, scope: 'all' },
    validate: validateValues,
    validateOnChange: false,
    onSubmit: ({ qtyText, ...fields }) => onSubmit({ qty: Number(qtyText), ...fields }),
  });
  // Formik would validate only after a change of `values`, but the catalog changes too.
  const errors = validateValues(values);

  return {
    values,
    errors,
    isValid: Object.keys(errors).length === 0,
    minQty,
    /** Null while the typed text is not a quantity. */
    qty: parseQty(values.qtyText),
    hasUnsavedNote: normalizeNote(values.note) !== normalizeNote(line.note),
    changeValues: (changes: Partial<LineFormValues>) => void setValues({ ...values, ...changes }),
    submitForm,
  };
}

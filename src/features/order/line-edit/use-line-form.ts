import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';
import type { LineEdit } from '@/domain/order/draft';
import type { Line } from '@/domain/order/line';
import { normalizeNote, parseQty } from '@/domain/order/line-input';
import { MAX_NOTE_LENGTH, MAX_QTY } from '@/domain/primitives';

export type EditedLine = Line & {
  /** Below MAX_QTY if the product is sold out. */
  maxQty: number;
} & ({ kind: 'new' | 'unsent' } | { kind: 'sent'; sentQty: number });

type LineFormValues = Omit<LineEdit, 'qty'> & { qtyText: string };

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
      errors.qtyText = t('order.edit.qtySoldOut', { max: line.maxQty });
    }
    if (line.kind !== 'sent' && normalizeNote(note).length > MAX_NOTE_LENGTH) {
      errors.note = t('order.edit.noteTooLong', { max: MAX_NOTE_LENGTH });
    }
    return errors;
  }

  const { values, errors, isValid, setValues, submitForm } = useFormik<LineFormValues>({
    initialValues: {
      qtyText: String(line.qty),
      note: line.note,
      // The first note on units that were entered together is usually one guest's.
      scope: line.kind === 'unsent' && line.note === '' ? 'one' : 'all',
    },
    validate: validateValues,
    onSubmit: ({ qtyText, ...noteValues }) => onSubmit({ qty: Number(qtyText), ...noteValues }),
  });

  return {
    values,
    errors,
    isValid,
    minQty,
    /** Null while the typed text is not a quantity. */
    qty: parseQty(values.qtyText),
    hasUnsavedNote: normalizeNote(values.note) !== normalizeNote(line.note),
    changeValues: (changes: Partial<LineFormValues>) => void setValues({ ...values, ...changes }),
    submitForm,
  };
}

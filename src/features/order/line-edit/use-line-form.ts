import { clamp } from 'es-toolkit/math/clamp';
import { useFormik, type FormikErrors } from 'formik';
import type { MenuProduct } from '@/domain/catalog/menu';
import { isGroupSatisfied } from '@/domain/catalog/options';
import type { DiscountEdit } from '@/domain/service/discount';
import type { LineEdit } from '@/domain/order/draft/additions';
import type { SentLineEdit } from '@/domain/order/draft/corrections';
import { calculateBaseCents, chooseOptions, listOptionIds, type Line } from '@/domain/order/line';
import { normalizeNote, parseQty } from '@/domain/order/line-input';
import type { ReceiptLine } from '@/domain/order/receipt';
import { parseAmountCents } from '@/domain/payment/input/money';
import { MAX_NOTE_LENGTH, MAX_QTY } from '@/domain/primitives';
import { useTranslate } from '@/i18n/translate-context';

/** `unitCents` is the price of a unit that is ordered now. */
export type EditedLine = Line & {
  /** Undefined if the product has left the catalog. */
  product: MenuProduct | undefined;
  /** Below MAX_QTY if the stock is limited. */
  maxQty: number;
} & (
    | { kind: 'new' | 'unsent' }
    | {
        kind: 'sent';
        sentLine: ReceiptLine;
        /** True if the catalog lists void reasons. */
        needsReason: boolean;
        /** The reason of the draft's reduction. */
        reasonId: string | undefined;
        /** The draft's discount change, or else the booked discount on one unit. */
        discountEdit: DiscountEdit;
      }
  );

export type LineFormEdit = LineEdit & SentLineEdit;

type LineFormValues = Pick<
  LineFormEdit,
  'note' | 'scope' | 'seatNumber' | 'courseId' | 'reasonId'
> & {
  discount: DiscountEdit['discount'];
  discountQty: number;
  qtyText: string;
  optionIds: string[];
  /** The typed open price. Null until the first key. */
  priceText: string | null;
};

export type LineForm = ReturnType<typeof useLineForm>;

/** Returns the price without surcharges, or null if an open price has not been entered. */
function getBaseCents(line: EditedLine, { priceText }: LineFormValues): number | null {
  if (priceText !== null) return parseAmountCents(priceText);
  const baseCents = calculateBaseCents(line);
  return line.kind === 'new' && line.hasOpenPrice && baseCents === 0 ? null : baseCents;
}

/** Returns the options and the unit price that `values` result in. */
function getChoices(line: EditedLine, values: LineFormValues): Pick<Line, 'options' | 'unitCents'> {
  const { kind, product, options, unitCents } = line;
  if (kind === 'sent' || !product) return { options, unitCents };
  return chooseOptions(product, values.optionIds, getBaseCents(line, values) ?? 0);
}

/** A discount covers only the sent units that the entered qty keeps. */
function getMaxDiscountQty(line: EditedLine, { qtyText }: LineFormValues): number {
  return line.kind === 'sent' ? clamp(parseQty(qtyText) ?? 1, 1, line.sentLine.qty) : 1;
}

function getDiscountEdit(line: EditedLine, values: LineFormValues): DiscountEdit {
  const qty = Math.min(values.discountQty, getMaxDiscountQty(line, values));
  return { qty, discount: values.discount };
}

export function useLineForm(line: EditedLine, onSubmit: (edit: LineFormEdit) => void) {
  const t = useTranslate();
  // A qty of 0 removes an existing line.
  const minQty = line.kind === 'new' ? 1 : 0;

  function validateValues(values: LineFormValues) {
    const errors: FormikErrors<LineFormValues> = {};
    const qty = parseQty(values.qtyText);
    if (qty === null || qty < minQty) {
      errors.qtyText = t('order.edit.qtyInvalid', { max: MAX_QTY });
    } else if (qty > line.maxQty) {
      errors.qtyText =
        line.maxQty === 0
          ? t('order.menu.soldOut')
          : t('order.edit.qtyLimit', { max: line.maxQty });
    }
    if (line.kind === 'sent') {
      // For a qty of 0, the confirmation asks for the reason.
      const isVoiding = qty !== null && qty > 0 && qty < line.sentLine.qty;
      if (isVoiding && line.needsReason && !values.reasonId) {
        errors.reasonId = t('order.edit.voidReason');
      }
      return errors;
    }
    if (normalizeNote(values.note).length > MAX_NOTE_LENGTH) {
      errors.note = t('order.edit.noteTooLong', { max: MAX_NOTE_LENGTH });
    }
    const openGroup = line.product?.optionGroups.find(
      (group) => !isGroupSatisfied(group, values.optionIds),
    );
    if (openGroup) errors.optionIds = openGroup.name;
    if (getBaseCents(line, values) === null) errors.priceText = t('order.edit.enterPrice');
    return errors;
  }

  const sentFields = line.kind === 'sent' ? line : undefined;
  const { values, setValues, submitForm } = useFormik<LineFormValues>({
    initialValues: {
      qtyText: String(line.qty),
      note: line.note,
      scope: 'all',
      optionIds: listOptionIds(line),
      priceText: null,
      seatNumber: line.seatNumber,
      courseId: line.courseId,
      reasonId: sentFields?.reasonId,
      discount: sentFields?.discountEdit.discount ?? null,
      discountQty: sentFields?.discountEdit.qty ?? 1,
    },
    validate: validateValues,
    validateOnChange: false,
    onSubmit: submitValues,
  });

  function submitValues(submitted: LineFormValues) {
    const { qtyText, note, scope, seatNumber, courseId, reasonId } = submitted;
    const fields = sentFields
      ? { reasonId, discountEdit: getDiscountEdit(line, submitted) }
      : { seatNumber, courseId, ...getChoices(line, submitted) };
    onSubmit({ qty: Number(qtyText), note, scope, ...fields });
  }

  function isValidWith(changes: Partial<LineFormValues>): boolean {
    return Object.keys(validateValues({ ...values, ...changes })).length === 0;
  }

  // Formik would validate only after a change of `values`, but the catalog changes too.
  const errors = validateValues(values);
  return {
    values,
    errors,
    isValid: Object.keys(errors).length === 0,
    isValidWith,
    minQty,
    /** Null while the typed text is not a quantity. */
    qty: parseQty(values.qtyText),
    openPriceCents: getBaseCents(line, values),
    choices: getChoices(line, values),
    discountEdit: getDiscountEdit(line, values),
    maxDiscountQty: getMaxDiscountQty(line, values),
    hasUnsavedNote: normalizeNote(values.note) !== normalizeNote(line.note),
    changeValues: (changes: Partial<LineFormValues>) => void setValues({ ...values, ...changes }),
    submitForm,
    /** For a control that is enabled only if `isValidWith(changes)`. */
    submitWith: (changes: Partial<LineFormValues>) => submitValues({ ...values, ...changes }),
  };
}

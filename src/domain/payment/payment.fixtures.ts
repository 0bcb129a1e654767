import { createPaymentDraft } from './payment-draft';
import { reducePayment } from './payment-reducer';

// A step returns an action for a draft. One that names a part takes its index, by default the last.

const createPartStep =
  (fields, index = -1) =>
  (draft) => ({ partId: draft.parts.at(index).id, ...fields });

const chooseMethod = (method) => (_, newPartId) => ({
  type: 'choose_method',
  newPartId,
  method,
});
export const [CASH, DEBIT, CREDIT] = ['cash', 'debit', 'credit'].map(chooseMethod);
export const setGuestCount = (guestCount) => () => ({ type: 'set_guest_count', guestCount });
export const applyVoucher =
  (balanceCents, code = 'GS-1') =>
  (_, newPartId) => ({
    type: 'apply_voucher',
    newPartId,
    voucher: { code, amountCents: balanceCents, balanceCents },
  });
export const changeMethod = (method, index) =>
  createPartStep({ type: 'change_method', method }, index);
export const setAmount = (amountCents, index) =>
  createPartStep({ type: 'set_amount', amountCents }, index);
export const setTip = (tipCents, index) => createPartStep({ type: 'set_tip', tipCents }, index);
export const setTendered = (tenderedCents) =>
  createPartStep({ type: 'set_tendered', tenderedCents });
export const collectPart = () => createPartStep({ type: 'collect_part' });
export const removePart = (index) => createPartStep({ type: 'remove_part' }, index);

/** Replaces fields of the terms for the following steps, as when the total changes. */
export const changeTerms = (changes) => changes;

/** Applies `steps` to an empty draft, and returns the draft and the terms that result. */
export function applySteps(totalCents, ...steps) {
  let terms = { totalCents, cashIncrementCents: 1, allowsTips: true };
  let draft = createPaymentDraft({ id: 'r-1', tableId: 't-1', version: 1 });
  for (const [index, step] of steps.entries()) {
    if (typeof step === 'function') draft = reducePayment(draft, step(draft, `p-${index}`), terms);
    else terms = { ...terms, ...step };
  }
  return { draft, terms };
}

/** Returns each part as "guest 1: cash 1000 + 180 ✓". The guest appears with even shares only. */
function formatParts({ draft }) {
  return draft.parts.map(({ guestIndex, method, amountCents, tipCents, status }) => {
    const guest = draft.guestCount > 1 && guestIndex !== null ? `guest ${guestIndex + 1}: ` : '';
    const tip = tipCents ? ` + ${tipCents}` : '';
    return `${guest}${method} ${amountCents}${tip}${status === 'collected' ? ' ✓' : ''}`;
  });
}

/** Applies `steps` and returns the formatted parts. */
export function listParts(totalCents, ...steps) {
  return formatParts(applySteps(totalCents, ...steps));
}

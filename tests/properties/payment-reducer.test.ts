import { pick, range, sum, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { createPaymentDraft } from '@/domain/payment/payment-draft';
import { reducePayment } from '@/domain/payment/payment-reducer';
import { listShareCents } from '@/domain/payment/shares';
import { createAction, RUN_OPTIONS, stepArbitrary } from './payment-actions';

const termsArbitrary = fc.record({
  totalCents: fc.integer({ min: 1, max: 20_000 }),
  cashIncrementCents: fc.constantFrom(1, 5, 100),
  allowsTips: fc.constant(true),
});

/** Calls checkStep after each action of each random sequence. */
function assertForEachStep(checkStep) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
  const property = fc.property(termsArbitrary, stepsArbitrary, (terms, steps) => {
    let draft = createPaymentDraft({ id: 'r-1', tableId: 't-1', version: 1 });
    for (const [index, step] of steps.entries()) {
      const previousDraft = draft;
      const action = createAction(step, draft.parts, `p-${index}`);
      draft = reducePayment(draft, action, terms);
      checkStep({ previousDraft, action, draft, terms });
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

const sumAmounts = (parts) => sumBy(parts, (part) => part.amountCents);
const sumTips = (parts) => sumBy(parts, (part) => part.tipCents ?? 0);
const sumGuestParts = ({ parts }, guestIndex) =>
  sumAmounts(parts.filter((part) => part.guestIndex === guestIndex));

test('only the last part can be uncollected', () => {
  assertForEachStep(({ draft }) => {
    expect(draft.parts.slice(0, -1).filter(({ status }) => status !== 'collected')).toEqual([]);
  });
});

test('the parts never exceed the total', () => {
  assertForEachStep(({ draft, terms }) => {
    expect(sumAmounts(draft.parts)).toBeLessThanOrEqual(terms.totalCents);
  });
});

test('a collected part changes only through an action that names it', () => {
  const pickMoney = (part) =>
    pick(part, ['id', 'status', 'method', 'amountCents', 'tipCents', 'tenderedCents']);
  assertForEachStep(({ previousDraft, action, draft }) => {
    const parts = previousDraft.parts.filter(
      ({ id, status }) => status === 'collected' && id !== action.partId,
    );
    expect(draft.parts.map(pickMoney)).toEqual(expect.arrayContaining(parts.map(pickMoney)));
  });
});

test('a tip changes only through an action that names its part', () => {
  assertForEachStep(({ previousDraft, action, draft }) => {
    const sumUnnamedTips = ({ parts }) => sumTips(parts.filter(({ id }) => id !== action.partId));
    expect(sumUnnamedTips(draft)).toBe(sumUnnamedTips(previousDraft));
  });
});

test('the shares and the unshared parts add up to the total', () => {
  assertForEachStep(({ draft, terms }) => {
    expect(sum(listShareCents(draft, terms)) + sumGuestParts(draft, null)).toBe(terms.totalCents);
  });
});

test('uncollected shares differ by at most one increment', () => {
  assertForEachStep(({ draft, terms }) => {
    const shares = listShareCents(draft, terms).filter(
      (shareCents, guestIndex) => sumGuestParts(draft, guestIndex) < shareCents,
    );
    expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(terms.cashIncrementCents);
  });
});

test("once method taps cover the total, each guest's parts add up to the share shown before", () => {
  assertForEachStep(({ draft, terms }) => {
    const shares = listShareCents(draft, terms);
    let paidDraft = draft;
    // Short cash takes one more tap than there are guests.
    for (const index of range(draft.guestCount + 2)) {
      const action = { type: 'choose_method', newPartId: `rest-${index}`, method: 'debit' };
      paidDraft = reducePayment(paidDraft, action, terms);
    }
    const lastPart = draft.parts.at(-1);
    // Short cash above an even share lowers that share, which changes the others.
    if (lastPart?.status === 'uncollected' && lastPart.tenderedCents < lastPart.amountCents) return;
    expect(range(draft.guestCount).map((index) => sumGuestParts(paidDraft, index))).toEqual(shares);
  });
});

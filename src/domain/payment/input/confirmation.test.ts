import {
  applySteps,
  applyVoucher,
  collectPart,
  DEBIT,
  removePart,
  setAmount,
  setTip,
} from '@/domain/payment/payment.fixtures';
import { findConfirmation } from './confirmation';

const COLLECTED_DEBIT = [DEBIT, setTip(200), collectPart()];

function findStepConfirmation(totalCents, steps, step) {
  const { draft, terms } = applySteps(totalCents, ...steps);
  return findConfirmation(draft, step(draft), terms);
}

test.each([
  ['removing it', removePart(), 2700],
  ['lowering its amount', setAmount(2000), 500],
  ['lowering its tip', setTip(50), 150],
])('names the refund of a collected part before %s', (_, step, cents) => {
  expect(findStepConfirmation(2500, COLLECTED_DEBIT, step)).toEqual({ type: 'refund', cents });
});

test('names no refund before removing a voucher', () => {
  expect(findStepConfirmation(2500, [applyVoucher(1000)], removePart())).toEqual({
    type: 'voucher_reduction',
    cents: 1000,
  });
});

test('removes an uncollected part without a question', () => {
  expect(findStepConfirmation(2500, [DEBIT], removePart())).toBeNull();
});

test.each([
  [6000, 644_000, { type: 'large_tip', cents: 644_000 }],
  [6000, 3001, { type: 'large_tip', cents: 3001 }],
  [6000, 3000, null],
  [500, 1001, { type: 'large_tip', cents: 1001 }],
  [500, 1000, null],
])('for an amount of %i and a tip of %i cents returns %j', (totalCents, tipCents, expected) => {
  expect(findStepConfirmation(totalCents, [DEBIT], setTip(tipCents))).toEqual(expected);
});

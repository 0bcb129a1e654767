import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { selectCanFinish } from '@/state/selectors/payment-selectors';
import { createBasicCatalog, createBasicRegister } from '@tests/support/basic-register';
import { connectStore } from '@tests/support/store-services';
import { createAction, RUN_OPTIONS, stepArbitrary } from './payment-actions';

const VOUCHERS = [
  { code: 'MULTI', kind: 'multi', balanceCents: 1000 },
  { code: 'FOOD-1', kind: 'single', balanceCents: 2000 },
  { code: 'FOOD-2', kind: 'single', balanceCents: 1500 },
];

const itemArbitrary = fc.record({
  productId: fc.constantFrom('lager', 'burger', 'pretzel', 'tap-water', 'deposit-return'),
  qty: fc.integer({ min: 1, max: 3 }),
});

function listParts(store, receiptId) {
  return store.getState().localChanges.paymentDrafts[receiptId]?.parts ?? [];
}

/** As on the screens, a voucher's amount never exceeds what the register has accepted for it. */
async function applyStep(store, receiptId, step, newPartId) {
  const { actions } = store;
  const parts = listParts(store, receiptId);
  const action = createAction(step, parts, newPartId);
  const editedPart = action.type === 'set_amount' && parts.find(({ id }) => id === action.partId);
  const code = action.voucher?.code ?? editedPart?.voucherCode;
  if (code) {
    const { value } = await actions.checkVoucher(receiptId, code, editedPart?.id);
    if (step.cents > value.applicableCents) return;
  }
  actions.editPayment(receiptId, action);
}

/** The rules of docs/protocol.md, written without the code that the app and the register share. */
function isSettled(totalCents, parts) {
  const isShort = ({ amountCents, tipCents = 0, tenderedCents }) =>
    tenderedCents < amountCents + tipCents;
  return sumBy(parts, (part) => part.amountCents) === totalCents && !parts.some(isShort);
}

test('Finish is enabled exactly when the parts settle the total, and the register then books them', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
    fc.subarray(['tips']),
    async (items, steps, capabilities) => {
      const register = createBasicRegister({
        catalog: { ...createBasicCatalog('en'), capabilities },
      });
      for (const voucher of VOUCHERS) register.operator.issueVoucher(voucher);
      const { id, totalCents } = register.operator.createReceipt('t-1', items);
      const store = await connectStore(register);
      for (const [index, step] of steps.entries()) await applyStep(store, id, step, `p-${index}`);
      const isExpected = isSettled(totalCents, listParts(store, id));
      const canFinish = selectCanFinish(store.getState(), id);

      const outcome = await store.actions.finishPayment(id);

      store.actions.setForeground(false);
      outcomes.add(outcome);
      expect([canFinish, outcome]).toEqual(isExpected ? [true, 'confirmed'] : [false, 'not_sent']);
    },
  );

  await fc.assert(property, RUN_OPTIONS);

  expect(outcomes).toEqual(new Set(['confirmed', 'not_sent']));
});

import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { listCountedParts } from '@/domain/payment/payment-draft';
import { selectFinishBlocker } from '@/state/selectors/status-selectors';
import { createBasicCatalog, createBasicRegister } from '@tests/support/basic-register';
import { connectStore } from '@tests/support/store-services';

const SEED = 2340;

const VOUCHERS = [
  { code: 'MULTI', kind: 'multi', balanceCents: 1000 },
  { code: 'FOOD-1', kind: 'single', balanceCents: 2000 },
  { code: 'FOOD-2', kind: 'single', balanceCents: 1500 },
];

const itemArbitrary = fc.record({
  productId: fc.constantFrom('lager', 'burger', 'pretzel', 'tap-water', 'deposit-return'),
  qty: fc.integer({ min: 1, max: 3 }),
});

const editArbitrary = fc.record({
  type: fc.constantFrom('method', 'method', 'voucher', 'update', 'update', 'remove', 'share'),
  method: fc.constantFrom('cash', 'debit', 'credit'),
  code: fc.constantFrom(...VOUCHERS.map(({ code }) => code)),
  field: fc.constantFrom('amountCents', 'tenderedCents', 'tipCents'),
  cents: fc.nat(20).map((units) => units * 100),
  index: fc.nat(5),
});

function getDraft(store, receiptId) {
  return store.getState().localChanges.paymentDrafts[receiptId];
}

async function applyEdit(store, receiptId, { type, method, code, field, cents, index }) {
  const { actions } = store;
  const parts = getDraft(store, receiptId)?.parts ?? [];
  const partId = parts[index % parts.length]?.id;
  if (type === 'method') actions.addPaymentPart(receiptId, method);
  if (type === 'update') actions.updatePaymentPart(receiptId, partId, { [field]: cents });
  if (type === 'remove') actions.removePaymentPart(receiptId, partId);
  if (type === 'share') actions.setGuestCount(receiptId, index > 1 ? index : null);
  if (type === 'voucher') {
    const { value: voucher } = await actions.checkVoucher(receiptId, code);
    if (voucher.valid) actions.applyVoucher(receiptId, { ...voucher, amountCents: cents });
  }
}

/** Sends `parts` from another device, which bypasses the checks of the store. */
async function submitParts(register, epoch, receipt, parts) {
  const { value: pairing } = await register
    .createClient({ deviceToken: null, language: 'en' })
    .pairDevice({
      code: register.operator.createPairingCode(),
      installationId: randomUUID(),
      deviceLabel: 'Test client',
      idempotencyKey: randomUUID(),
    });
  return register.createClient({ deviceToken: pairing.deviceToken, language: 'en' }).sendWrite({
    id: randomUUID(),
    kind: 'pay',
    epoch,
    receiptId: receipt.id,
    baseVersion: receipt.version,
    payload: { parts },
  });
}

test('Finish is enabled exactly when the register accepts the parts', async () => {
  const seenBlockers = new Set();
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(editArbitrary, { maxLength: 12, size: 'max' }),
    fc.subarray(['tips']),
    async (items, edits, capabilities) => {
      const catalog = { ...createBasicCatalog('en'), capabilities };
      const register = createBasicRegister({ catalog });
      for (const voucher of VOUCHERS) register.operator.issueVoucher(voucher);
      const receipt = register.operator.createReceipt('t-1', items);
      const store = await connectStore(register);
      for (const edit of edits) await applyEdit(store, receipt.id, edit);
      const blocker = selectFinishBlocker(store.getState(), receipt.id);
      const parts = listCountedParts(getDraft(store, receipt.id));
      store.actions.setForeground(false);

      const result = await submitParts(register, store.getState().epoch, receipt, parts);

      seenBlockers.add(blocker);
      expect(result.ok).toBe(blocker === null);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 1000 });

  expect(seenBlockers).toEqual(new Set([null, 'underpaid', 'short_tender', 'negative_total']));
});

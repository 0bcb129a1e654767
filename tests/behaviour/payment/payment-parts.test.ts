import { selectCanFinish, selectPayState } from '@/state/selectors/payment-selectors';
import { createPairedFixture } from '../store-fixture';

const CARD_PARTS = [{ method: 'credit', amountCents: 2000 }];

/** A receipt of 4 x 500 cents with CARD_PARTS. */
async function createCardPartFixture() {
  const fixture = await createPairedFixture();
  const receiptId = await fixture.createReceipt({ strudel: 4 });
  fixture.phone.actions.addPaymentPart(receiptId, 'credit');
  return { ...fixture, receiptId };
}

test('keeps the parts and disables Finish when the total rises', async () => {
  const { phone, clock, operator, receiptId } = await createCardPartFixture();
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);

  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
  expect(selectCanFinish(phone.getState(), receiptId)).toBe(false);
});

test('keeps the parts and disables Finish when the total falls', async () => {
  const { phone, clock, operator, receiptId } = await createCardPartFixture();
  operator.reduceLine(receiptId, operator.getReceipt(receiptId).lines[0].id, 1);
  await clock.advanceTime(100);

  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
  expect(selectCanFinish(phone.getState(), receiptId)).toBe(false);
});

test('keeps the parts when Finish results in a conflict', async () => {
  const { phone, operator, waitForResult, receiptId } = await createCardPartFixture();
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('conflict');
  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
  expect(phone.listNoticeTypes()).toEqual(['conflict']);
});

test('keeps the parts when the register refuses the payment', async () => {
  const { phone, waitForResult, receiptId } = await createCardPartFixture();
  const error = { type: 'refused', code: 'register_unavailable', message: 'Closing the day' };
  phone.fixedResults.sendWrite = { ok: false, error };

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('refused');
  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
});

test('keeps a notice with the card amount, across a restart, when the receipt closes remotely', async () => {
  const { phone, clock, operator, receiptId } = await createCardPartFixture();
  operator.payReceipt(receiptId);
  await clock.advanceTime(100);
  phone.restartApp();

  expect(phone.listNotices()).toMatchObject([{ type: 'payment_orphaned', parts: CARD_PARTS }]);
});

test('books one of two simultaneous payments, and reports the parts of the other', async () => {
  const { phone, operator, pairPhone, createReceipt, waitForResult } = await createPairedFixture();
  const otherPhone = await pairPhone();
  const receiptId = await createReceipt({ strudel: 4 });
  phone.actions.addPaymentPart(receiptId, 'credit');
  otherPhone.actions.addPaymentPart(receiptId, 'cash');
  void otherPhone.actions.finishPayment(receiptId);
  await waitForResult(phone.actions.finishPayment(receiptId));

  expect(operator.listPayments()).toMatchObject([{ parts: [{ method: 'cash' }] }]);
  expect(phone.getState().localChanges).toMatchObject({
    paymentResults: [],
    notices: [{ notice: { type: 'payment_orphaned', parts: CARD_PARTS } }],
  });
});

test('keeps a cash part as collected after its Finish was aborted', async () => {
  const { phone, createReceipt, waitUntilSynced } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'cash');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.finishPayment(receiptId);
  await waitUntilSynced(phone);
  phone.actions.closePayment(receiptId);

  expect(phone.listParts(receiptId)).toMatchObject([
    { method: 'cash', amountCents: 450, status: 'collected' },
  ]);
});

test('does not treat a receipt as closed before the first snapshot after a restart', async () => {
  const { phone, receiptId } = await createCardPartFixture();
  const draftId = phone.startDraft('t-2', 'lager');
  phone.isLinkUp = false;
  phone.restartApp();
  // Undo compares all local changes with the receipts, and the cache does not have this one yet.
  phone.actions.discardDraft(draftId);
  phone.actions.undoDiscard(phone.getState().sessionNotices[0].id);

  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
});

test('closes a receipt of 0 cents without parts', async () => {
  const { phone, createReceipt, waitForResult } = await createPairedFixture();
  const receiptId = await createReceipt({ 'tap-water': 1 });
  expect(phone.getTable('t-1').status).toBe('occupied');
  await waitForResult(phone.actions.finishPayment(receiptId));

  expect(phone.getTable('t-1').status).toBe('free');
});

test('does not send a payment for a negative total', async () => {
  const { phone, createReceipt, waitForResult } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1, 'deposit-return': 3 });

  expect(selectPayState(phone.getState(), receiptId).status).toBe('negative_total');
  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('not_sent');
});

test('refuses a voucher code that is already among the parts', async () => {
  const { phone, operator, createReceipt, waitForResult } = await createPairedFixture();
  const code = operator.issueVoucher({ kind: 'multi', balanceCents: 1000 });
  const receiptId = await createReceipt({ strudel: 5 });
  phone.actions.applyVoucher(receiptId, { code, amountCents: 1000, balanceCents: 1000 });

  const result = await waitForResult(phone.actions.checkVoucher(receiptId, code));
  expect(result.value.valid).toBe(false);
});

test('removes only the voucher part when another phone has redeemed the voucher', async () => {
  const { phone, operator, pairPhone, createReceipt, waitForResult } = await createPairedFixture();
  const code = operator.issueVoucher({ kind: 'multi', balanceCents: 1000 });
  const payWithVoucher = ({ actions }, receiptId) => {
    actions.applyVoucher(receiptId, { code, amountCents: 1000, balanceCents: 1000 });
    actions.addPaymentPart(receiptId, 'credit');
    return waitForResult(actions.finishPayment(receiptId));
  };
  await payWithVoucher(await pairPhone(), await createReceipt({ strudel: 6 }));
  const receiptId = await createReceipt({ strudel: 6 });

  expect(await payWithVoucher(phone, receiptId)).toBe('refused');
  expect(phone.listParts(receiptId)).toMatchObject(CARD_PARTS);
  expect(operator.listPayments()).toHaveLength(1);
});

import { selectPayState, selectUnbookedWarning } from '@/state/selectors/payment-selectors';
import { createPairedFixture } from '../store-fixture';

const WARNING = { deviceLabel: 'Garden phone', amountCents: 2340 };

/** `phone` is on Pay for a receipt of 2340 cents, which `otherPhone` observes. */
async function createPayFixture() {
  const fixture = await createPairedFixture();
  const { phone, clock, operator } = fixture;
  const otherPhone = await fixture.pairPhone();
  const receiptId = await fixture.createReceipt({ schnitzel: 1, lager: 1 });
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(100);
  return {
    ...fixture,
    otherPhone,
    receiptId,
    editLastPart: (action) =>
      phone.actions.editPayment(receiptId, {
        partId: phone.listParts(receiptId).at(-1).id,
        ...action,
      }),
    listUnbookedCents: (id = receiptId) =>
      operator.getReceipt(id).unbookedPayments.map(({ amountCents }) => amountCents),
    getWarning: () => selectUnbookedWarning(otherPhone.getState(), receiptId),
  };
}

/** `phone` has collected the total by debit and left Pay. */
async function createUnfinishedFixture() {
  const fixture = await createPayFixture();
  const { phone, clock, receiptId, editLastPart } = fixture;
  phone.actions.addPaymentPart(receiptId, 'debit');
  editLastPart({ type: 'collect_part' });
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(100);
  return fixture;
}

test('reports an uncollected part, without its tip and without vouchers', async () => {
  const { phone, clock, receiptId, editLastPart, listUnbookedCents } = await createPayFixture();
  phone.actions.applyVoucher(receiptId, { code: 'GS-1', amountCents: 1000, balanceCents: 1000 });
  phone.actions.addPaymentPart(receiptId, 'debit');
  editLastPart({ type: 'set_tip', tipCents: 160 });
  await clock.advanceTime(100);

  expect(listUnbookedCents()).toEqual([1340]);
});

test('shows no warning while the lock blocks the other phone', async () => {
  const { phone, clock, receiptId, getWarning } = await createPayFixture();
  phone.actions.addPaymentPart(receiptId, 'debit');
  await clock.advanceTime(100);

  expect(getWarning()).toBeNull();
});

test('asks the other phone before Pay once the lock is released', async () => {
  const { otherPhone, receiptId } = await createUnfinishedFixture();

  expect(selectPayState(otherPhone.getState(), receiptId)).toEqual({
    status: 'warning',
    warning: WARNING,
  });
});

test('sends no payment from the other phone before its waiter has accepted the warning', async () => {
  const { otherPhone, receiptId, waitForResult } = await createUnfinishedFixture();
  otherPhone.actions.addPaymentPart(receiptId, 'cash');

  expect(await waitForResult(otherPhone.actions.finishPayment(receiptId))).toBe('not_sent');
});

test('names the refund on the first phone when the other one books a payment', async () => {
  const { phone, otherPhone, receiptId, waitForResult } = await createUnfinishedFixture();
  otherPhone.actions.acceptWarning(receiptId, WARNING);
  otherPhone.actions.addPaymentPart(receiptId, 'cash');
  await waitForResult(otherPhone.actions.finishPayment(receiptId));

  expect(phone.listNotices()).toMatchObject([
    { type: 'payment_orphaned', parts: [{ method: 'debit', amountCents: 2340 }] },
  ]);
});

test('keeps the warning of an expired lock with a card part after the other phone has opened and closed Pay', async () => {
  const { phone, otherPhone, clock, receiptId } = await createPayFixture();
  phone.actions.addPaymentPart(receiptId, 'debit');
  await clock.advanceTime(100);
  phone.suspendApp();
  await clock.advanceTime(121_000);
  otherPhone.actions.openPayment(receiptId);
  otherPhone.actions.acceptWarning(receiptId, WARNING);
  await clock.advanceTime(100);
  otherPhone.actions.closePayment(receiptId);
  await clock.advanceTime(100);

  expect(selectPayState(otherPhone.getState(), receiptId)).toEqual({
    status: 'warning',
    warning: WARNING,
  });
});

test('keeps the warning of an expired lock without a report while its question is open', async () => {
  const { phone, otherPhone, clock, receiptId, startOutage, getWarning } = await createPayFixture();
  await startOutage(phone);
  await clock.advanceTime(121_000);
  otherPhone.actions.openPayment(receiptId);
  await clock.advanceTime(100);

  expect(getWarning()).toEqual({ deviceLabel: 'Garden phone', amountCents: null });
});

test('keeps the lock until the register has the report', async () => {
  const { phone, otherPhone, clock, receiptId } = await createPayFixture();
  phone.requestPlans.reportUnbookedPayment = { fault: 'request_dropped' };
  phone.actions.addPaymentPart(receiptId, 'debit');
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(20_000);
  expect(otherPhone.getTable('t-1').status).toBe('locked');

  phone.requestPlans = {};
  await clock.advanceTime(11_000);
  expect(otherPhone.getTable('t-1').status).toBe('unbooked');
});

test('releases the lock and keeps the sum when a lost Finish resolves as aborted', async () => {
  const { phone, clock, receiptId, waitUntilSynced, getWarning } = await createPayFixture();
  phone.actions.addPaymentPart(receiptId, 'debit');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.finishPayment(receiptId);
  phone.actions.closePayment(receiptId);
  await waitUntilSynced(phone);
  await clock.advanceTime(100);

  expect(getWarning()).toEqual(WARNING);
});

test('reports a part from an outage after a restart, and releases the lock', async () => {
  const { phone, clock, receiptId, startOutage, endOutage, getWarning } = await createPayFixture();
  await startOutage(phone);
  phone.actions.addPaymentPart(receiptId, 'debit');
  phone.restartApp();
  await endOutage(phone);
  await clock.advanceTime(200);

  expect(getWarning()).toEqual(WARNING);
});

test('reports 0 for a part that was removed before a restart', async () => {
  const { phone, clock, receiptId, startOutage, endOutage, editLastPart, listUnbookedCents } =
    await createUnfinishedFixture();
  await startOutage(phone);
  editLastPart({ type: 'remove_part' });
  phone.actions.closePayment(receiptId);
  phone.restartApp();
  await endOutage(phone);
  await clock.advanceTime(100);

  expect(listUnbookedCents()).toEqual([]);
});

test('reports again after the register has restored an earlier backup', async () => {
  const { phone, clock, operator, receiptId, listUnbookedCents } = await createPayFixture();
  const backup = operator.createBackup();
  phone.actions.addPaymentPart(receiptId, 'debit');
  await clock.advanceTime(100);
  operator.restoreBackup(backup);
  await clock.advanceTime(3000);

  expect(listUnbookedCents()).toEqual([2340]);
});

test('ignores a report that arrives after a later one', async () => {
  const { phone, clock, receiptId, editLastPart, listUnbookedCents } = await createPayFixture();
  phone.requestPlans.reportUnbookedPayment = { requestDelayMs: 500 };
  phone.actions.addPaymentPart(receiptId, 'debit');
  await clock.advanceTime(100);
  phone.requestPlans = {};
  editLastPart({ type: 'set_amount', amountCents: 1000 });
  await clock.advanceTime(1000);

  expect(listUnbookedCents()).toEqual([1000]);
});

test('keeps the revision increasing after a restart with an earlier clock', async () => {
  const { phone, clock, waitUntilSynced, editLastPart, listUnbookedCents } =
    await createUnfinishedFixture();
  phone.services.clock = { ...clock, getTimeMs: () => clock.getTimeMs() - 3_600_000 };
  phone.restartApp();
  await waitUntilSynced(phone);
  editLastPart({ type: 'set_amount', amountCents: 1000 });
  await clock.advanceTime(100);

  expect(listUnbookedCents()).toEqual([1000]);
});

test('leaves the sum on the target of a merge', async () => {
  const { otherPhone, clock, operator, receiptId, createReceipt, listUnbookedCents } =
    await createUnfinishedFixture();
  const target = operator.getReceipt(await createReceipt({ cola: 1 }));
  void otherPhone.actions.mergeReceipts(operator.getReceipt(receiptId), target);
  await clock.advanceTime(1000);

  expect(listUnbookedCents(target.id)).toEqual([2340]);
});

test('releases the lock on a register without the report endpoint', async () => {
  const { phone, otherPhone, clock, receiptId } = await createPayFixture();
  const error = { type: 'refused', code: 'not_found', message: 'Unknown path' };
  phone.fixedResults.reportUnbookedPayment = { ok: false, error };
  phone.actions.addPaymentPart(receiptId, 'debit');
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(100);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

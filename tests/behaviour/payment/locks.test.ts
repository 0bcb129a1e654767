import { createPairedFixture } from '../store-fixture';

/** `phone` has just entered Pay for a receipt on table t-1, which `otherPhone` observes. */
async function createLockFixture() {
  const fixture = await createPairedFixture();
  const otherPhone = await fixture.pairPhone();
  const receiptId = await fixture.createReceipt({ lager: 1 });
  fixture.phone.actions.openPayment(receiptId);
  await fixture.clock.advanceTime(100);
  return { ...fixture, otherPhone, receiptId };
}

test('locks the receipt for other phones on entering Pay', async () => {
  const { otherPhone } = await createLockFixture();

  expect(otherPhone.getTable('t-1')).toMatchObject({
    status: 'locked',
    lockedByDevice: 'Garden phone',
  });
});

test('releases the lock on leaving Pay', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(100);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('releases the lock after an outage during which the waiter left Pay', async () => {
  const { phone, clock, startOutage, endOutage, otherPhone, receiptId } = await createLockFixture();
  await startOutage(phone);
  phone.actions.closePayment(receiptId);
  await endOutage(phone);
  await clock.advanceTime(100);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('lets the lock expire after 120 s on Pay', async () => {
  const { phone, clock, otherPhone } = await createLockFixture();
  await clock.advanceTime(121_000);

  expect(otherPhone.getTable('t-1')).toMatchObject({
    status: 'unbooked',
    lockedByDevice: 'Garden phone',
  });
  expect(phone.getTable('t-1').status).toBe('unfinished');
});

test('renews the lock when a part is added', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  await clock.advanceTime(100_000);
  phone.actions.addPaymentPart(receiptId, 'credit');
  await clock.advanceTime(100_000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('renews the lock when a voucher is applied', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  await clock.advanceTime(100_000);
  phone.actions.applyVoucher(receiptId, { code: 'GS-1', amountCents: 100, balanceCents: 100 });
  await clock.advanceTime(100_000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('holds the lock through a tip key every 9 s for 130 s, with one request in 18 s', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  phone.actions.addPaymentPart(receiptId, 'credit');
  const partId = phone.listParts(receiptId)[0].id;
  for (let keyIndex = 0; keyIndex < 15; keyIndex += 1) {
    await clock.advanceTime(9000);
    phone.actions.editPayment(receiptId, { type: 'set_tip', partId, tipCents: keyIndex });
  }

  expect(otherPhone.getTable('t-1').status).toBe('locked');
  expect(phone.listRequests('lockReceipt')).toHaveLength(8);
});

test('acquires the lock after an outage during which the waiter entered Pay', async () => {
  const { phone, clock, operator, createReceipt, startOutage, endOutage } =
    await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  await startOutage(phone);
  phone.actions.openPayment(receiptId);
  await endOutage(phone);
  await clock.advanceTime(100);

  expect(operator.getReceipt(receiptId).state).toBe('paying');
});

test('retries a lost lock request', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.requestPlans.lockReceipt = { fault: 'request_dropped' };
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(1000);
  phone.requestPlans = {};
  await clock.advanceTime(10_000);

  expect(operator.getReceipt(receiptId).state).toBe('paying');
});

test('does not expire a lock on a device whose clock is 1 h ahead', async () => {
  const { clock, otherPhone, waitUntilSynced } = await createLockFixture();
  otherPhone.services.clock = { ...clock, getTimeMs: () => clock.getTimeMs() + 3_600_000 };
  otherPhone.restartApp();
  await waitUntilSynced(otherPhone);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('finishes a payment after its lock has expired', async () => {
  const { phone, clock, waitForResult, receiptId } = await createLockFixture();
  phone.actions.addPaymentPart(receiptId, 'credit');
  await clock.advanceTime(130_000);

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('confirmed');
});

test('keeps the lock on leaving Pay while the payment is pending', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.finishPayment(receiptId);
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('keeps a new lock when the release of the previous one arrives late', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  phone.requestPlans.unlockReceipt = { requestDelayMs: 500 };
  phone.actions.closePayment(receiptId);
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('leaves no lock when a renewal arrives after the release', async () => {
  const { phone, clock, otherPhone, receiptId } = await createLockFixture();
  await clock.advanceTime(10_000);
  phone.requestPlans.lockReceipt = { requestDelayMs: 500 };
  phone.actions.renewPaymentLock(receiptId);
  await clock.advanceTime(1);
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('acquires the lock when the receipt changes while the request is in flight', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.openPayment(receiptId);
  operator.addItems(receiptId, [{ productId: 'cola', qty: 1 }]);
  await clock.advanceTime(100);

  expect(operator.getReceipt(receiptId).state).toBe('paying');
});

test('finishes a payment without waiting for the lock call', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.requestPlans.lockReceipt = { fault: 'request_dropped' };
  phone.actions.openPayment(receiptId);
  phone.actions.addPaymentPart(receiptId, 'cash');
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(20);

  expect(phone.getState().localChanges.paymentResults).toHaveLength(1);
});

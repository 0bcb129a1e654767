import { openRestaurant } from './test-restaurant';

/** `phone` has just entered Pay for a receipt on table t-1, which `otherPhone` observes. */
async function openWithLock() {
  const restaurant = await openRestaurant();
  const otherPhone = await restaurant.pairPhone();
  const receiptId = await restaurant.createReceipt({ lager: 1 });
  restaurant.phone.actions.openPayment(receiptId);
  await restaurant.clock.advanceTime(100);
  return { ...restaurant, otherPhone, receiptId };
}

test('locks the receipt for other phones on entering Pay', async () => {
  const { otherPhone } = await openWithLock();

  expect(otherPhone.getTable('t-1')).toMatchObject({
    status: 'locked',
    lockedByDevice: 'Garden phone',
  });
});

test('releases the lock on leaving Pay', async () => {
  const { phone, clock, otherPhone, receiptId } = await openWithLock();
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(100);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('releases the lock after an outage during which the waiter left Pay', async () => {
  const { phone, clock, startOutage, endOutage, otherPhone, receiptId } = await openWithLock();
  await startOutage(phone);
  phone.actions.closePayment(receiptId);
  await endOutage(phone);
  await clock.advanceTime(100);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('lets the lock expire after 120 s on Pay', async () => {
  const { phone, clock, otherPhone } = await openWithLock();
  await clock.advanceTime(121_000);

  expect(otherPhone.getTable('t-1')).toMatchObject({
    status: 'lock_expired',
    lockedByDevice: 'Garden phone',
  });
  expect(phone.getTable('t-1').status).toBe('unfinished');
});

test('renews the lock when a part is added', async () => {
  const { phone, clock, otherPhone, receiptId } = await openWithLock();
  await clock.advanceTime(100_000);
  phone.actions.addPaymentPart(receiptId, 'credit');
  await clock.advanceTime(100_000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('finishes a payment after its lock has expired', async () => {
  const { phone, clock, waitForResult, receiptId } = await openWithLock();
  phone.actions.addPaymentPart(receiptId, 'credit');
  await clock.advanceTime(130_000);

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('confirmed');
});

test('keeps the lock on leaving Pay while the payment is pending', async () => {
  const { phone, clock, otherPhone, receiptId } = await openWithLock();
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.finishPayment(receiptId);
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('keeps the lock of a second visit when the release of the first arrives late', async () => {
  const { phone, clock, otherPhone, receiptId } = await openWithLock();
  phone.requestPlans.unlockReceipt = { requestDelayMs: 500 };
  phone.actions.closePayment(receiptId);
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('locked');
});

test('leaves no lock when a renewal arrives after the release', async () => {
  const { phone, clock, otherPhone, receiptId } = await openWithLock();
  phone.requestPlans.lockReceipt = { requestDelayMs: 500 };
  phone.actions.addPaymentPart(receiptId, 'cash');
  phone.actions.closePayment(receiptId);
  await clock.advanceTime(1000);

  expect(otherPhone.getTable('t-1').status).toBe('occupied');
});

test('takes the lock when the receipt changes while the request is in flight', async () => {
  const { phone, clock, operator, createReceipt } = await openRestaurant();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.openPayment(receiptId);
  operator.addItems(receiptId, [{ productId: 'cola', qty: 1 }]);
  await clock.advanceTime(100);

  expect(operator.getReceipt(receiptId).state).toBe('paying');
});

test('finishes a payment without waiting for the lock call', async () => {
  const { phone, clock, createReceipt } = await openRestaurant();
  const receiptId = await createReceipt({ lager: 1 });
  phone.requestPlans.lockReceipt = { fault: 'request_dropped' };
  phone.actions.openPayment(receiptId);
  phone.actions.addPaymentPart(receiptId, 'cash');
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(20);

  expect(phone.getState().work.paymentResults).toHaveLength(1);
});

import { createPairedFixture } from '../store-fixture';

/** Returns once the register has answered a poll, whose response arrives 1 s later. */
async function startSlowPoll({ phone, clock, waitUntil }) {
  phone.requestPlans.getSnapshot = { responseDelayMs: 1000 };
  phone.eventPlan = { fault: 'stream_stalled' };
  await waitUntil(() => phone.listRequests('getSnapshot').length > 0);
  await clock.advanceTime(10);
}

test('ignores a response that is older than an event', async () => {
  const { phone, clock, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { responseDelayMs: 1000 };
  const outcome = phone.actions.sendDraft(receiptId);
  await clock.advanceTime(100);
  operator.addItems(receiptId, [{ productId: 'tea', qty: 1 }]);
  await waitForResult(outcome);

  expect(phone.getTable('t-1').openTotalCents).toBe(750);
});

test('ignores an event that is older than a response', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.eventPlan = { delayMs: 500 };
  const receiptId = phone.startDraft('t-1', 'lager');
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(300);
  phone.addUnits(receiptId, 'tea');
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(300);

  expect(phone.getTable('t-1').openTotalCents).toBe(750);
});

test('does not reopen a closed receipt from a late response', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.requestPlans.lockReceipt = { responseDelayMs: 7000 };
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(100);
  operator.cancelReceipt(receiptId);
  await clock.advanceTime(8000);

  expect(phone.getTable('t-1').status).toBe('free');
});

test('does not reopen a receipt from a stored result that is older than the snapshot', async () => {
  const { phone, clock, operator, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(1);
  phone.killApp();
  await clock.advanceTime(3_600_000);
  operator.payReceipt(receiptId);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').status).toBe('free');
});

test('prunes a closed receipt after 60 s', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  operator.payReceipt(await createReceipt({ lager: 1 }));
  await clock.advanceTime(62_000);

  expect(phone.getState().closedReceipts).toEqual({});
});

test('keeps a new receipt that a late snapshot lacks', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock } = fixture;
  await startSlowPoll(fixture);
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(1100);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
});

test('does not reopen a paid receipt from a late snapshot', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock, createReceipt } = fixture;
  const receiptId = await createReceipt({ lager: 1 });
  await startSlowPoll(fixture);
  phone.actions.addPaymentPart(receiptId, 'cash');
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(1100);

  expect(phone.getTable('t-1').status).toBe('free');
});

test('receives a UI release that is offered during a slow poll', async () => {
  const fixture = await createPairedFixture();
  const { phone, clock, operator } = fixture;
  phone.requestPlans.streamEvents = { requestDelayMs: 100 };
  await startSlowPoll(fixture);
  phone.eventPlan = {};
  operator.offerUiRelease({ version: '1.1.0' });
  await clock.advanceTime(5000);

  expect(phone.getState().uiRelease).toEqual({ version: '1.1.0' });
});

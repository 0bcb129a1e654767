import { createPairedFixture } from '../store-fixture';

const ENTERED_PARTS = [{ method: 'cash', amountCents: 2340, tenderedCents: 3000 }];

/** A receipt of 2340 cents in Pay, with ENTERED_PARTS. */
async function createPaymentFixture() {
  const fixture = await createPairedFixture();
  const { phone, createReceipt } = fixture;
  const receiptId = await createReceipt({ schnitzel: 1, lager: 1 });
  phone.actions.openPayment(receiptId);
  phone.actions.addPaymentPart(receiptId, 'cash');
  const [{ id }] = phone.listParts(receiptId);
  phone.actions.editPayment(receiptId, { type: 'set_tendered', partId: id, tenderedCents: 3000 });
  return { ...fixture, receiptId };
}

/** The request of Finish has `fault`, the app is killed 1 s later, and the new process resolves the payment. */
async function createRestartedFixture(fault) {
  const fixture = await createPaymentFixture();
  const { phone, clock, waitUntilSynced, receiptId } = fixture;
  phone.requestPlans.sendWrite = { fault };
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(1000);
  phone.restartApp();
  await waitUntilSynced(phone);
  return fixture;
}

test('sends one payment when Finish is tapped twice', async () => {
  const { phone, waitUntilSynced, receiptId } = await createPaymentFixture();
  void phone.actions.finishPayment(receiptId);
  void phone.actions.finishPayment(receiptId);
  await waitUntilSynced(phone);

  expect(phone.listRequests('sendWrite')).toHaveLength(1);
});

test('shows no notice when Finish is tapped twice', async () => {
  const { phone, waitUntilSynced, receiptId } = await createPaymentFixture();
  void phone.actions.finishPayment(receiptId);
  void phone.actions.finishPayment(receiptId);
  await waitUntilSynced(phone);

  expect(phone.listNoticeTypes()).toEqual([]);
});

describe('after a lost response and a kill', () => {
  test('has booked one payment', async () => {
    const { operator } = await createRestartedFixture('response_dropped');

    expect(operator.listPayments()).toHaveLength(1);
  });

  test('shows the original number and change', async () => {
    const { phone } = await createRestartedFixture('response_dropped');

    expect(phone.getState().localChanges.paymentResults).toMatchObject([
      {
        payment: { registerReceiptNo: 'R-0001', changeCents: 660 },
      },
    ]);
  });

  test('shows no notice', async () => {
    const { phone } = await createRestartedFixture('response_dropped');

    expect(phone.listNoticeTypes()).toEqual([]);
  });
});

describe('after a lost request and a kill', () => {
  test('has booked no payment', async () => {
    const { operator } = await createRestartedFixture('request_dropped');

    expect(operator.listPayments()).toEqual([]);
  });

  test('keeps the parts', async () => {
    const { phone, receiptId } = await createRestartedFixture('request_dropped');

    expect(phone.listParts(receiptId)).toMatchObject(ENTERED_PARTS);
  });

  test('reports the payment as aborted', async () => {
    const { phone } = await createRestartedFixture('request_dropped');

    expect(phone.listNotices()).toMatchObject([{ type: 'write_aborted', kind: 'pay' }]);
  });
});

test('retries after 250, 500 and 1000 ms, then every 2 s', async () => {
  const { phone, clock, waitForResult, receiptId } = await createPaymentFixture();
  const plan = { fault: 'connection_refused', requestDelayMs: 0, responseDelayMs: 0 };
  phone.requestPlans.sendWrite = plan;
  const startTimeMs = clock.getTimeMs();
  await waitForResult(phone.actions.finishPayment(receiptId));

  const offsetsMs = phone.listRequests('sendWrite').map(({ timeMs }) => timeMs - startTimeMs);
  expect(offsetsMs).toEqual([0, 250, 750, 1750, 3750, 5750, 7750]);
});

test('sends every retry under the first idempotency key', async () => {
  const { phone, waitForResult, receiptId } = await createPaymentFixture();
  phone.requestPlans.sendWrite = { fault: 'connection_reset' };
  await waitForResult(phone.actions.finishPayment(receiptId));

  const keys = phone.listReceivedCalls('sendWrite').map(({ parameters }) => parameters[0].id);
  expect(keys).toEqual(Array(7).fill(keys[0]));
});

test('reports an unknown outcome after 8 s without a response', async () => {
  const { phone, clock, waitForResult, receiptId } = await createPaymentFixture();
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  const startTimeMs = clock.getTimeMs();

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('unknown');
  expect(clock.getTimeMs() - startTimeMs).toBe(8000);
});

test('ends the retries when offline begins, and sends nothing after the outage', async () => {
  const { phone, clock, startOutage, endOutage, receiptId } = await createPaymentFixture();
  phone.isLinkUp = false;
  void phone.actions.finishPayment(receiptId);
  await startOutage(phone);
  phone.requests.length = 0;
  await endOutage(phone);
  await clock.advanceTime(30_000);

  expect(phone.listRequests('sendWrite')).toEqual([]);
  expect(phone.listParts(receiptId)).toMatchObject(ENTERED_PARTS);
});

test('resumes no retry after the app returns from the background', async () => {
  const { phone, clock, operator, waitUntilSynced, receiptId } = await createPaymentFixture();
  phone.isLinkUp = false;
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(100);
  phone.suspendApp();
  await clock.advanceTime(600_000);
  phone.isLinkUp = true;
  phone.resumeApp();
  await waitUntilSynced(phone);

  expect(operator.listPayments()).toEqual([]);
  expect(phone.listNoticeTypes()).toEqual(['write_aborted']);
});

test('clears the notice of an aborted payment when a tap books it', async () => {
  const { phone, waitForResult, waitUntilSynced, receiptId } = await createPaymentFixture();
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.finishPayment(receiptId);
  await waitUntilSynced(phone);
  phone.requestPlans = {};

  expect(await waitForResult(phone.actions.finishPayment(receiptId))).toBe('confirmed');
  expect(phone.listNoticeTypes()).toEqual([]);
});

test('ignores edits of the parts while the outcome is unknown', async () => {
  const { phone, waitForResult, receiptId } = await createPaymentFixture();
  phone.isLinkUp = false;
  await waitForResult(phone.actions.finishPayment(receiptId));
  phone.actions.editPayment(receiptId, {
    type: 'remove_part',
    partId: phone.listParts(receiptId)[0].id,
  });

  expect(phone.listParts(receiptId)).toMatchObject(ENTERED_PARTS);
});

test('calls resolve until the register answers, although the event shows the receipt closed', async () => {
  const { phone, clock, receiptId } = await createPaymentFixture();
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  phone.requestPlans.resolveWrite = { fault: 'server_error' };
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(30_000);
  expect(phone.getOrder(receiptId)).toMatchObject({
    status: 'closed',
    operation: { status: 'unknown' },
  });

  phone.requestPlans = {};
  await clock.advanceTime(16_000);
  expect(phone.getState().localChanges.paymentResults).toHaveLength(1);
});

test('reports a payment that failed to print as paid', async () => {
  const { phone, operator, waitForResult, receiptId } = await createPaymentFixture();
  operator.setSwitches({ hasPaper: false });
  await waitForResult(phone.actions.finishPayment(receiptId));

  expect(phone.getState().localChanges.paymentResults).toMatchObject([
    {
      payment: { registerReceiptNo: 'R-0001' },
      printStatus: 'failed',
    },
  ]);
});

test('keeps the notice of a receipt that did not print when its result is dismissed', async () => {
  const { phone, operator, waitForResult, receiptId } = await createPaymentFixture();
  operator.setSwitches({ hasPaper: false });
  await waitForResult(phone.actions.finishPayment(receiptId));
  phone.actions.dismissPaymentResult(receiptId);

  expect(phone.listNoticeTypes()).toEqual(['receipt_not_printed']);
});

test('keeps an earlier result when a newer one is dismissed', async () => {
  const { phone, createReceipt, waitForResult, receiptId } = await createPaymentFixture();
  await waitForResult(phone.actions.finishPayment(receiptId));
  const newerReceiptId = await createReceipt({ 'tap-water': 1 });
  await waitForResult(phone.actions.finishPayment(newerReceiptId));
  phone.actions.dismissPaymentResult(newerReceiptId);

  expect(phone.getState().localChanges.paymentResults).toMatchObject([
    { payment: { registerReceiptNo: 'R-0001' } },
  ]);
});

test('deletes the stored record of a payment when its result is dismissed', async () => {
  const { phone, waitForResult, receiptId } = await createPaymentFixture();
  await waitForResult(phone.actions.finishPayment(receiptId));
  phone.actions.dismissPaymentResult(receiptId);

  expect(phone.services.storage.getItem('local-changes.register-1')).not.toContain('2340');
});

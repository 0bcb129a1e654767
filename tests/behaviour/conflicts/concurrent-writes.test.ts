import { createPairedFixture } from '../store-fixture';

describe('when two phones send at once', () => {
  async function createRaceFixture() {
    const fixture = await createPairedFixture();
    const { phone, pairPhone, createReceipt, waitForResult } = fixture;
    const otherPhone = await pairPhone();
    const receiptId = await createReceipt({ pretzel: 1 });
    phone.addUnits(receiptId, 'cola', 'cola');
    otherPhone.addUnits(receiptId, 'burger', 'burger');
    const sends = [phone, otherPhone].map(({ actions }) => actions.sendDraft(receiptId));
    return { ...fixture, otherPhone, receiptId, outcomes: await waitForResult(Promise.all(sends)) };
  }

  test('rejects the second order', async () => {
    const { outcomes } = await createRaceFixture();

    expect(outcomes).toEqual(['confirmed', 'conflict']);
  });

  test('shows the second phone one conflict notice', async () => {
    const { otherPhone } = await createRaceFixture();

    expect(otherPhone.listNoticeTypes()).toEqual(['conflict']);
  });

  test('books the second order with one more Send', async () => {
    const { otherPhone, operator, receiptId, waitForResult } = await createRaceFixture();
    await waitForResult(otherPhone.actions.sendDraft(receiptId));

    expect(operator.getReceipt(receiptId).totalCents).toBe(3400);
  });
});

test('keeps the conflict of a draft through a later edit', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ pretzel: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);
  phone.addUnits(receiptId, 'lager');

  expect(phone.getOrder(receiptId).hasConflict).toBe(true);
});

test('does not send a conflicting draft on leaving', async () => {
  const { phone, clock, operator, createReceipt, waitForResult } = await createPairedFixture();
  const receiptId = await createReceipt({ pretzel: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(phone.listRequests('sendWrite')).toEqual([]);
});

describe.each([
  ['payReceipt', 'closed'],
  ['cancelReceipt', 'cancelled'],
])('after %s at the register under a draft', (operatorCall, expectedStatus) => {
  async function createClosedReceiptFixture() {
    const fixture = await createPairedFixture();
    const receiptId = await fixture.createReceipt({ pretzel: 1 });
    fixture.phone.addUnits(receiptId, 'lager');
    fixture.operator[operatorCall](receiptId);
    await fixture.clock.advanceTime(100);
    return { ...fixture, receiptId };
  }

  test('reports a conflict', async () => {
    const { phone } = await createClosedReceiptFixture();

    expect(phone.listNoticeTypes()).toEqual(['conflict']);
  });

  test(`shows the status ${expectedStatus}`, async () => {
    const { phone, receiptId } = await createClosedReceiptFixture();

    expect(phone.getOrder(receiptId).status).toBe(expectedStatus);
  });

  test('moves the draft to a new receipt', async () => {
    const { phone, operator, waitForResult, receiptId } = await createClosedReceiptFixture();
    await waitForResult(phone.actions.sendDraft(phone.actions.moveDraftToNewReceipt(receiptId)));

    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-1', totalCents: 450 }]);
  });
});

test('lists both receipts that two phones open on one free table', async () => {
  const { phone, clock, pairPhone } = await createPairedFixture();
  const otherPhone = await pairPhone();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  void otherPhone.actions.sendDraft(otherPhone.startDraft('t-1', 'tea'));
  await clock.advanceTime(100);

  expect(phone.getTable('t-1')).toMatchObject({ openReceiptCount: 2, openTotalCents: 750 });
});

test('keeps the draft when another phone holds the lock', async () => {
  const { phone, pairPhone, createReceipt, waitForResult } = await createPairedFixture();
  const otherPhone = await pairPhone();
  const receiptId = await createReceipt({ pretzel: 1 });
  phone.addUnits(receiptId, 'lager');
  otherPhone.actions.openPayment(receiptId);

  expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('conflict');
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('reports a change under a pending write only after the result of that write', async () => {
  const { phone, clock, operator, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { responseDelayMs: 3000 };
  void phone.actions.sendDraft(receiptId);
  phone.addUnits(receiptId, 'cola');
  await clock.advanceTime(100);
  operator.addItems(receiptId, [{ productId: 'cola', qty: 1 }]);
  await clock.advanceTime(100);
  expect(phone.listNoticeTypes()).toEqual([]);

  await waitUntilSynced(phone);
  expect(phone.listNoticeTypes()).toEqual(['conflict', 'order_sent']);
});

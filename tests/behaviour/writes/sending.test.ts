import { formatLines } from '../test-phone';
import { createPairedFixture } from '../store-fixture';

test('sends a draft with one request', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');
  phone.requests.length = 0;
  await waitForResult(phone.actions.sendDraft(receiptId));

  expect(phone.requests.map(({ method }) => method)).toEqual(['sendWrite']);
});

test('books an order on the register within 3 s of Send', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(3000);

  expect(operator.getReceipt(receiptId).totalCents).toBe(900);
});

test('sends no empty draft on leaving', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  await waitForResult(phone.actions.autoSendDraft(phone.startDraft('t-1')));

  expect(phone.listRequests('sendWrite')).toEqual([]);
});

test('deletes an empty draft on leaving', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  await waitForResult(phone.actions.autoSendDraft(phone.startDraft('t-1')));

  expect(phone.getState().localChanges.drafts).toEqual({});
});

test('sends the draft when the waiter leaves its receipt', async () => {
  const { phone, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(operator.getReceipt(receiptId).totalCents).toBe(450);
});

test('keeps lines pending, and counts them once, when their event precedes the response', async () => {
  const { phone, clock } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { responseDelayMs: 3000 };
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(2000);

  expect(phone.getOrder(receiptId)).toMatchObject({
    receipt: { totalCents: 450 },
    operation: { status: 'sending' },
    sentLines: [],
    totalCents: 450,
  });
});

describe.each([1, 2])('a product that follows %i taps on Send in flight', (tapCount) => {
  async function createLaterProductFixture() {
    const { phone, clock, operator } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    for (let index = 0; index < tapCount; index += 1) void phone.actions.sendDraft(receiptId);
    phone.addUnits(receiptId, 'schnitzel');
    await clock.advanceTime(1000);
    return { phone, operator, receiptId };
  }

  test('is not booked', async () => {
    const { operator, receiptId } = await createLaterProductFixture();

    expect(formatLines(operator.getReceipt(receiptId).lines)).toEqual(['1 Lager 0.5 L']);
  });

  test('stays in a draft without a conflict', async () => {
    const { phone, receiptId } = await createLaterProductFixture();

    expect(phone.getOrder(receiptId)).toMatchObject({
      unsentLines: [{ productId: 'schnitzel', qty: 1 }],
      hasConflict: false,
    });
  });
});

test.each(['sendDraft', 'autoSendDraft'])(
  '%s waits for the Send in flight, then sends the rest',
  async (actionName) => {
    const { phone, operator, waitForResult } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    void phone.actions.sendDraft(receiptId);
    phone.addUnits(receiptId, 'schnitzel');
    await waitForResult(phone.actions[actionName](receiptId));

    expect(operator.getReceipt(receiptId).totalCents).toBe(2340);
  },
);

test('books a second unit with a note as its own line', async () => {
  const { phone, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'schnitzel');
  await waitForResult(phone.actions.sendDraft(receiptId));
  phone.addUnits(receiptId, 'schnitzel');
  const [{ id }] = phone.getOrder(receiptId).unsentLines;
  phone.actions.editUnsentLine(receiptId, id, { qty: 1, note: 'no onion', scope: 'all' });
  await waitForResult(phone.actions.sendDraft(receiptId));

  expect(formatLines(operator.getReceipt(receiptId).lines)).toEqual([
    '1 Wiener Schnitzel',
    '1 Wiener Schnitzel: no onion',
  ]);
});

describe('when the kitchen ticket fails to print', () => {
  async function createPaperOutFixture() {
    const fixture = await createPairedFixture();
    fixture.operator.setSwitches({ hasPaper: false });
    const receiptId = fixture.phone.startDraft('t-1', 'lager');
    await fixture.waitForResult(fixture.phone.actions.sendDraft(receiptId));
    return { ...fixture, receiptId };
  }

  test('reports the order as not printed', async () => {
    const { phone } = await createPaperOutFixture();

    expect(phone.listNoticeTypes()).toEqual(['order_not_printed']);
  });

  test('does not send the order again on leaving', async () => {
    const { phone, operator, waitForResult, receiptId } = await createPaperOutFixture();
    await waitForResult(phone.actions.autoSendDraft(receiptId));

    expect(operator.getReceipt(receiptId).totalCents).toBe(450);
  });
});

test('reprices a draft when the catalog changes', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');
  operator.updateProduct('lager', { priceCents: 500 });
  await clock.advanceTime(100);

  expect(phone.getOrder(receiptId).totalCents).toBe(1000);
});

test('sends a repeated register line whose note has 101 characters', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const { id } = operator.createReceipt('t-1', [
    { productId: 'cola', qty: 1, note: 'n'.repeat(101) },
  ]);
  await clock.advanceTime(100);
  phone.actions.addLines(id, phone.getOrder(id).sentLines);

  void phone.actions.sendDraft(id);
  await clock.advanceTime(100);

  expect(operator.getReceipt(id).totalCents).toBe(800);
});

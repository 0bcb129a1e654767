import { formatLines } from './test-phone';
import { createPairedFixture } from './store-fixture';

test('sends a draft with one request', async () => {
  const { phone, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');
  phone.requests.length = 0;

  expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('confirmed');
  expect(phone.requests.map(({ method }) => method)).toEqual(['sendWrite']);
  expect(operator.getReceipt(receiptId).totalCents).toBe(900);
});

test('books an order on the register within 3 s of Send', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager', 'lager');
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(3000);

  expect(operator.getReceipt(receiptId).totalCents).toBe(900);
});

test('creates no receipt when the waiter leaves an empty draft', async () => {
  const { phone, operator, waitForResult } = await createPairedFixture();
  await waitForResult(phone.actions.autoSendDraft(phone.startDraft('t-1')));

  expect(operator.listReceipts()).toEqual([]);
  expect(phone.getState().localChanges.drafts).toEqual({});
});

test('sends the draft when the waiter leaves its receipt', async () => {
  const { phone, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(operator.getReceipt(receiptId).totalCents).toBe(450);
});

describe.each(['response_dropped', 'connection_reset', 'invalid_response', 'server_error'])(
  'after %s',
  (fault) => {
    async function createFaultFixture() {
      const { phone, operator, waitForResult, waitUntilSynced } = await createPairedFixture();
      const receiptId = phone.startDraft('t-1', 'lager', 'lager');
      phone.requestPlans.sendWrite = { fault };
      expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('unknown');
      await waitUntilSynced(phone);
      return { phone, operator, receiptId };
    }

    test('books an order once', async () => {
      const { phone, operator, receiptId } = await createFaultFixture();

      expect(operator.getReceipt(receiptId).totalCents).toBe(900);
      expect(phone.getOrder(receiptId).totalCents).toBe(900);
    });

    test('prints an order once', async () => {
      const { operator } = await createFaultFixture();

      expect(operator.listPrintJobs()).toHaveLength(1);
    });

    test('reports the order as sent, without a conflict', async () => {
      const { phone } = await createFaultFixture();

      expect(phone.listNoticeTypes()).toEqual(['order_sent']);
    });
  },
);

test('books a duplicated request once', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { duplicateDelayMs: 500 };
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(1000);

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

test.each([1, 2])(
  'keeps a product unsent that follows %i taps on Send in flight',
  async (tapCount) => {
    const { phone, clock, operator } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    for (let index = 0; index < tapCount; index += 1) void phone.actions.sendDraft(receiptId);
    phone.addUnits(receiptId, 'schnitzel');
    await clock.advanceTime(1000);

    expect(operator.getReceipt(receiptId).totalCents).toBe(450);
    expect(phone.listUnsentLines(receiptId)).toEqual(['1 Wiener Schnitzel']);
    expect(phone.getOrder(receiptId).hasConflict).toBe(false);
  },
);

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

test('returns the lines of a request that never arrived to the draft', async () => {
  const { phone, operator, waitUntilSynced } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void phone.actions.sendDraft(receiptId);
  phone.addUnits(receiptId, 'lager');
  await waitUntilSynced(phone);

  expect(operator.listReceipts()).toEqual([]);
  expect(phone.listUnsentLines(receiptId)).toEqual(['2 Lager 0.5 L']);
  expect(phone.listNoticeTypes()).toEqual(['write_aborted']);
});

test('books nothing for a request that arrives after it was resolved as aborted', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { requestDelayMs: 20_000 };
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(30_000);

  expect(operator.listReceipts()).toEqual([]);
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('sends no second write to a receipt while the outcome of the first is unknown', async () => {
  const { phone, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { fault: 'server_error' };
  phone.requestPlans.resolveWrite = { fault: 'request_dropped' };
  await waitForResult(phone.actions.sendDraft(receiptId));
  phone.addUnits(receiptId, 'schnitzel');

  expect(await waitForResult(phone.actions.sendDraft(receiptId))).toBe('unknown');
  expect(phone.listRequests('sendWrite')).toHaveLength(1);
  expect(phone.getTable('t-1').status).toBe('unknown');
});

test('prints only the second of two equal products, with its note', async () => {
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
  expect(operator.listPrintJobs()[1].text).toMatch(/-\n1 x Wiener Schnitzel\n +no onion$/);
});

describe('when the kitchen ticket fails to print', () => {
  async function createPaperOutFixture() {
    const fixture = await createPairedFixture();
    fixture.operator.setSwitches({ hasPaper: false });
    const receiptId = fixture.phone.startDraft('t-1', 'lager');
    await fixture.waitForResult(fixture.phone.actions.sendDraft(receiptId));
    return { ...fixture, receiptId };
  }

  test('reports it', async () => {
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

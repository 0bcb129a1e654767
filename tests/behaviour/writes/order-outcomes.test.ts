import { createPairedFixture } from '../store-fixture';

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
      const { operator, receiptId } = await createFaultFixture();

      expect(operator.getReceipt(receiptId).totalCents).toBe(900);
    });

    test('shows an order once', async () => {
      const { phone, receiptId } = await createFaultFixture();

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

describe('after a request that never arrived', () => {
  /** A second lager is entered while the Send of the first is in flight. */
  async function createAbortedFixture() {
    const { phone, waitUntilSynced } = await createPairedFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.requestPlans.sendWrite = { fault: 'request_dropped' };
    void phone.actions.sendDraft(receiptId);
    phone.addUnits(receiptId, 'lager');
    await waitUntilSynced(phone);
    return { phone, receiptId };
  }

  test('merges its lines into the later draft', async () => {
    const { phone, receiptId } = await createAbortedFixture();

    expect(phone.listUnsentLines(receiptId)).toEqual(['2 Lager 0.5 L']);
  });

  test('reports the write as aborted', async () => {
    const { phone } = await createAbortedFixture();

    expect(phone.listNoticeTypes()).toEqual(['write_aborted']);
  });
});

test('books nothing for a request that arrives after it was resolved as aborted', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  phone.requestPlans.sendWrite = { requestDelayMs: 20_000 };
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(30_000);

  expect(operator.listReceipts()).toEqual([]);
});

describe('while the outcome of an order is unknown', () => {
  async function createUnknownFixture() {
    const fixture = await createPairedFixture();
    const { phone, waitForResult } = fixture;
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.requestPlans.sendWrite = { fault: 'server_error' };
    phone.requestPlans.resolveWrite = { fault: 'request_dropped' };
    await waitForResult(phone.actions.sendDraft(receiptId));
    return { ...fixture, receiptId };
  }

  test('sends no second write to its receipt', async () => {
    const { phone, receiptId, waitForResult } = await createUnknownFixture();
    phone.addUnits(receiptId, 'schnitzel');
    await waitForResult(phone.actions.sendDraft(receiptId));

    expect(phone.listRequests('sendWrite')).toHaveLength(1);
  });

  test('marks its table', async () => {
    const { phone } = await createUnknownFixture();

    expect(phone.getTable('t-1').status).toBe('unknown');
  });
});

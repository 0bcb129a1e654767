import { createPairedFixture } from '@tests/behaviour/store-fixture';
import { flipBit } from './jwe-edits';

/** A paired phone that sends no `resolveWrite`, so that only the write's response can complete it. */
async function createOrderFixture() {
  const fixture = await createPairedFixture();
  const { phone, waitForResult } = fixture;
  phone.requestPlans.resolveWrite = { fault: 'request_dropped' };
  const sendOrder = (tableId = 't-1') =>
    waitForResult(phone.actions.sendDraft(phone.startDraft(tableId, 'lager')));
  return { ...fixture, sendOrder };
}

/** Returns the body of the first response to `method`, as recorded on the network. */
async function recordResponse(phone, method, runCall) {
  let recordedBody;
  phone.proxies[method] = async (sendRequest) => {
    recordedBody = await (await sendRequest()).text();
    return new Response(recordedBody);
  };
  await runCall();
  phone.proxies[method] = undefined;
  return recordedBody;
}

const createAnswer = (status, code) => Response.json({ code, message: 'Forged' }, { status });

describe('a write', () => {
  test('is not booked if a byte of its request changes', async () => {
    const { phone, operator, sendOrder } = await createOrderFixture();
    phone.proxies.sendWrite = (sendRequest, body) => sendRequest(flipBit(body));

    expect(await sendOrder()).toBe('unknown');
    expect(operator.listReceipts()).toEqual([]);
  });

  test('is not confirmed if a byte of its response changes', async () => {
    const { phone, sendOrder } = await createOrderFixture();
    phone.proxies.sendWrite = async (sendRequest) =>
      new Response(flipBit(await (await sendRequest()).text()));

    expect(await sendOrder()).toBe('unknown');
  });

  test('is not confirmed by its reflected request', async () => {
    const { phone, sendOrder } = await createOrderFixture();
    phone.proxies.sendWrite = (_, body) => new Response(body);

    expect(await sendOrder()).toBe('unknown');
  });

  test('is not refused by the response to another request', async () => {
    const { phone, operator, sendOrder } = await createOrderFixture();
    operator.updateProduct('lager', { active: false });
    const refusal = await recordResponse(phone, 'sendWrite', sendOrder);
    phone.proxies.sendWrite = () => new Response(refusal);

    expect(await sendOrder('t-2')).toBe('unknown');
  });

  test('is not confirmed by an unencrypted copy of a valid response', async () => {
    const { phone, operator, sendOrder } = await createOrderFixture();
    phone.proxies.sendWrite = async (sendRequest) => {
      await sendRequest();
      return Response.json({ receipts: operator.listReceipts(), printStatus: 'printed' });
    };

    expect(await sendOrder()).toBe('unknown');
  });

  test.each([
    [400, 'invalid_request'],
    [401, 'unauthorized'],
    [401, 'unknown_device'],
    [413, 'invalid_request'],
    [422, 'product_unavailable'],
    [503, 'plugin_disabled'],
  ])('is booked once although an unencrypted %i %s replaces its response', async (status, code) => {
    const { phone, operator, waitUntilSynced } = await createPairedFixture();
    phone.proxies.sendWrite = async (sendRequest) => {
      await sendRequest();
      return createAnswer(status, code);
    };
    void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
    await waitUntilSynced(phone);

    expect(operator.listReceipts()).toMatchObject([{ totalCents: 450 }]);
    expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 450 });
    expect(phone.listNoticeTypes()).toEqual(['order_sent']);
  });
});

describe('a phone without an event stream', () => {
  /** A receipt of 450 cents on t-1. Polls are the only source of data. */
  async function createPollingFixture() {
    const fixture = await createPairedFixture();
    fixture.phone.eventPlan = { fault: 'stream_stalled' };
    fixture.operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]);
    return fixture;
  }

  test('ignores an unencrypted snapshot', async () => {
    const { phone, clock } = await createPollingFixture();
    await clock.advanceTime(3000);
    const snapshot = {
      epoch: 'forged',
      sequenceNumber: 99,
      serverTime: '2027-01-08T18:00:00.000Z',
      catalogVersion: 1,
      uiRelease: null,
      receipts: [],
    };
    phone.proxies.getSnapshot = () => Response.json(snapshot);
    await clock.advanceTime(10_000);

    expect(phone.getTable('t-1').openTotalCents).toBe(450);
    expect(phone.getState().syncStatus).toBe('offline');
  });

  test('ignores the snapshot that answered an earlier poll', async () => {
    const { phone, clock, operator } = await createPollingFixture();
    const earlierSnapshot = await recordResponse(phone, 'getSnapshot', () =>
      clock.advanceTime(2500),
    );
    operator.resetState();
    await clock.advanceTime(5000);
    phone.proxies.getSnapshot = () => new Response(earlierSnapshot);
    await clock.advanceTime(10_000);

    expect(phone.getTable('t-1').status).toBe('free');
  });

  test('ignores a snapshot that is encrypted for another device', async () => {
    const { phone, clock, operator, pairPhone } = await createPairedFixture();
    const otherPhone = await pairPhone();
    let otherResponse;
    otherPhone.proxies.getSnapshot = async (sendRequest) => {
      otherResponse ??= await (await sendRequest()).text();
      return sendRequest();
    };
    phone.proxies.getSnapshot = () => new Response(otherResponse);
    for (const device of [phone, otherPhone]) device.eventPlan = { fault: 'stream_stalled' };
    operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]);
    await clock.advanceTime(10_000);

    expect(otherPhone.getTable('t-1').status).toBe('occupied');
    expect(phone.getTable('t-1').status).toBe('free');
  });

  test.each(['unauthorized', 'unknown_device'])(
    'keeps its pairing and its draft after an unencrypted 401 %s',
    async (code) => {
      const { phone, clock, waitUntilSynced } = await createPollingFixture();
      const receiptId = phone.startDraft('t-2', 'cola');
      const forgeAnswer = () => createAnswer(401, code);
      phone.proxies = { streamEvents: forgeAnswer, getSnapshot: forgeAnswer };
      await clock.advanceTime(30_000);
      phone.proxies = {};
      phone.eventPlan = {};
      await waitUntilSynced(phone);

      expect(phone.getState().pairing.status).toBe('paired');
      expect(phone.listUnsentLines(receiptId)).toHaveLength(1);
    },
  );
});

describe('an event stream', () => {
  /**
   * Reconnects without polls, and passes the first three events to `editEvents`: the snapshot, a
   * receipt on t-1 and a receipt on t-2. Returns the tableId of each receipt that the phone then has.
   */
  async function listOccupiedTableIds(editEvents) {
    const { phone, clock, operator } = await createPairedFixture();
    phone.requestPlans.getSnapshot = { fault: 'request_dropped' };
    phone.proxies.streamEvents = async (sendRequest) => {
      const response = await sendRequest();
      phone.requestPlans.streamEvents = { fault: 'request_dropped' };
      for (const tableId of ['t-1', 't-2']) {
        operator.createReceipt(tableId, [{ productId: 'lager', qty: 1 }]);
      }
      const jwes = [];
      for await (const chunk of response.body) {
        jwes.push(Buffer.from(chunk).toString().slice('data: '.length).trim());
        if (jwes.length === 3) break;
      }
      const text = editEvents(jwes, operator.listReceipts()).map((data) => `data: ${data}\n\n`);
      return new Response(text.join(''), response);
    };
    phone.actions.resetBackoff();
    await clock.advanceTime(500);
    return Object.values(phone.getState().receipts).map(({ tableId }) => tableId);
  }

  test('is applied whole if nothing changes it', async () => {
    expect(await listOccupiedTableIds((jwes) => jwes)).toEqual(['t-1', 't-2']);
  });

  test('ends at a repeated event', async () => {
    const tableIds = await listOccupiedTableIds(([snapshot, first, second]) => [
      snapshot,
      first,
      first,
      second,
    ]);

    expect(tableIds).toEqual(['t-1']);
  });

  test('ends at a skipped event', async () => {
    expect(await listOccupiedTableIds(([snapshot, , second]) => [snapshot, second])).toEqual([]);
  });

  test('ends at an event with a changed byte', async () => {
    const tableIds = await listOccupiedTableIds(([snapshot, first, second]) => [
      snapshot,
      flipBit(first),
      second,
    ]);

    expect(tableIds).toEqual([]);
  });

  test('ends at an unencrypted event', async () => {
    const tableIds = await listOccupiedTableIds(([snapshot], [receipt]) => [
      snapshot,
      JSON.stringify({ type: 'receipt.updated', receipt }),
    ]);

    expect(tableIds).toEqual([]);
  });
});

import { createPairedFixture } from '../store-fixture';

const INSTANT_FAILURE = { fault: 'server_error', requestDelayMs: 0, responseDelayMs: 0 };

function listIntervalsMs(requests) {
  return requests.slice(1).map(({ timeMs }, index) => timeMs - requests[index].timeMs);
}

test('backs off from a stream that ends after each snapshot', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.jsonReplacer = (_, value) => (value?.type === 'heartbeat' ? { type: 'heartbeat' } : value);
  phone.requests.length = 0;
  phone.actions.resetBackoff();
  await clock.advanceTime(60_000);

  // Each stream lasts 1 s, and the next follows the first poll after its backoff.
  const intervalsMs = listIntervalsMs(phone.listRequests('streamEvents'));
  expect(intervalsMs.map((intervalMs) => Math.round(intervalMs / 1000))).toEqual([
    3, 4, 6, 10, 18, 18,
  ]);
});

describe('while each resolve call fails', () => {
  async function createUnresolvedFixture() {
    const { phone, clock } = await createPairedFixture();
    phone.requestPlans = {
      sendWrite: { fault: 'server_error' },
      resolveWrite: { fault: 'server_error' },
    };
    void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
    await clock.advanceTime(60_000);
    return { phone, clock };
  }

  test('backs off', async () => {
    const { phone } = await createUnresolvedFixture();

    expect(listIntervalsMs(phone.listRequests('resolveWrite'))).toEqual([
      2000, 3000, 5000, 9000, 16_000, 16_000,
    ]);
  });

  test('resolves at once on Check now', async () => {
    const { phone, clock } = await createUnresolvedFixture();
    phone.requestPlans = {};
    phone.actions.resetBackoff();
    await clock.advanceTime(100);

    expect(phone.getState().localChanges.operations).toEqual([]);
  });
});

test('marks an outage as prolonged 20 s after the last valid response', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  phone.isLinkUp = false;
  await clock.advanceTime(19_999);
  expect(phone.getState().isOutageProlonged).toBe(false);

  await clock.advanceTime(1);
  expect(phone.getState().isOutageProlonged).toBe(true);
});

test('marks an outage as prolonged after 20 s despite Try now', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.isLinkUp = false;
  await clock.advanceTime(18_000);
  phone.actions.resetBackoff();
  await clock.advanceTime(2000);

  expect(phone.getState().isOutageProlonged).toBe(true);
});

test('does not mark a brief outage after a prolonged one', async () => {
  const { phone, clock, startOutage, endOutage } = await createPairedFixture();
  phone.isLinkUp = false;
  await clock.advanceTime(30_000);
  await endOutage(phone);
  await startOutage(phone);

  expect(phone.getState().isOutageProlonged).toBe(false);
});

test('backs off by 1, 2, 4 and 8 s, then by 15 s', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans = { streamEvents: INSTANT_FAILURE, getSnapshot: INSTANT_FAILURE };
  phone.requests.length = 0;
  phone.actions.resetBackoff();
  await clock.advanceTime(45_000);

  expect(listIntervalsMs(phone.listRequests('getSnapshot'))).toEqual([
    1000, 2000, 4000, 8000, 15_000, 15_000,
  ]);
});

test('starts the backoff at 1 s again after a successful connection', async () => {
  const { phone, clock, endOutage } = await createPairedFixture();
  phone.isLinkUp = false;
  await clock.advanceTime(60_000);
  await endOutage(phone);
  phone.requestPlans = { streamEvents: INSTANT_FAILURE, getSnapshot: INSTANT_FAILURE };
  phone.eventPlan = { fault: 'stream_stalled' };
  phone.requests.length = 0;
  await clock.advanceTime(6000);

  expect(listIntervalsMs(phone.listRequests('getSnapshot'))).toEqual([1000, 2000]);
});

test('reconnects at once on Try now', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.isLinkUp = false;
  await clock.advanceTime(60_000);
  phone.isLinkUp = true;
  phone.actions.resetBackoff();
  await clock.advanceTime(40);

  expect(phone.getState()).toMatchObject({ syncStatus: 'live', syncError: null });
});

test('loads the catalog again after a failure', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  phone.requestPlans.getCatalog = { fault: 'invalid_response' };
  operator.updateProduct('lager', { priceCents: 500 });
  await clock.advanceTime(100);
  expect(phone.getState().catalogError).toBe('invalid_response');

  phone.requestPlans = {};
  await clock.advanceTime(2000);
  expect(phone.getState()).toMatchObject({ catalogError: null, catalog: { catalogVersion: 2 } });
});

import { selectCanWrite } from '@/state/selectors/status-selectors';
import { createPairedFixture } from './store-fixture';

const INSTANT_FAILURE = { fault: 'server_error', requestDelayMs: 0, responseDelayMs: 0 };

function listIntervalsMs(requests) {
  return requests.slice(1).map(({ timeMs }, index) => timeMs - requests[index].timeMs);
}

/** Leaves `phone` with working polls and no stream. */
async function createPollingFixture(fault) {
  const fixture = await createPairedFixture();
  fixture.phone.requestPlans.streamEvents = { fault };
  fixture.phone.actions.resetBackoff();
  await fixture.clock.advanceTime(5000);
  fixture.phone.requests.length = 0;
  return fixture;
}

test('sends no request while only heartbeats arrive', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requests.length = 0;
  await clock.advanceTime(60_000);

  expect(phone.requests).toEqual([]);
});

test('notifies no subscriber while only heartbeats arrive', async () => {
  const { phone, clock } = await createPairedFixture();
  const listener = jest.fn();
  phone.subscribe(listener);
  await clock.advanceTime(60_000);

  expect(listener).not.toHaveBeenCalled();
});

test('shows a change within 3 s when the stream is half-open', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  phone.eventPlan = { fault: 'stream_stalled' };
  operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(3000);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
});

test('polls after 2 s of silence, then reopens the stream', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  phone.eventPlan = { fault: 'stream_stalled' };
  phone.requests.length = 0;
  await clock.advanceTime(1999);
  expect(phone.requests).toEqual([]);

  await clock.advanceTime(41);
  expect(phone.requests.map(({ method }) => method)).toEqual(['getSnapshot', 'streamEvents']);
});

test('polls at once when the first stream stays silent for 2 s', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans.streamEvents = { fault: 'response_dropped' };
  phone.restartApp();
  await clock.advanceTime(2060);

  expect(phone.getState().syncStatus).toBe('live');
});

test.each(['response_dropped', 'server_error'])(
  'polls every 2 s while each stream ends in %s',
  async (fault) => {
    const { phone, clock } = await createPollingFixture(fault);
    await clock.advanceTime(20_000);

    expect(phone.listRequests('getSnapshot')).toHaveLength(10);
  },
);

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

test('stays live on the stream while each poll fails', async () => {
  const { phone, clock, startOutage, endOutage } = await createPairedFixture();
  phone.requestPlans.getSnapshot = { fault: 'server_error' };
  await startOutage(phone);
  await endOutage(phone);
  await clock.advanceTime(30_000);

  expect(phone.getState().syncStatus).toBe('live');
});

test('backs off from resolve calls that fail', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans = {
    sendWrite: { fault: 'server_error' },
    resolveWrite: { fault: 'server_error' },
  };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(60_000);

  expect(listIntervalsMs(phone.listRequests('resolveWrite'))).toEqual([
    2000, 3000, 5000, 9000, 16_000, 16_000,
  ]);
});

test('resolves at once on Check now', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.requestPlans = {
    sendWrite: { fault: 'server_error' },
    resolveWrite: { fault: 'server_error' },
  };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(60_000);
  phone.requestPlans = {};
  phone.actions.resetBackoff();
  await clock.advanceTime(100);

  expect(phone.getState().localChanges.operations).toEqual([]);
});

test('stays live on polls that return 304', async () => {
  const { phone, clock } = await createPollingFixture('response_dropped');
  const listener = jest.fn();
  phone.subscribe(listener);
  await clock.advanceTime(30_000);

  expect(phone.getState().syncStatus).toBe('live');
  expect(listener).not.toHaveBeenCalled();
});

test('shows a change within 3 s when it directly follows a poll', async () => {
  const { phone, clock, operator, waitUntil } = await createPollingFixture('response_dropped');
  await waitUntil(() => phone.listRequests('getSnapshot').length > 0);
  await clock.advanceTime(10);
  operator.createReceipt('t-1', [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(3000);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
});

test('goes offline 5 s after the last valid response', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  phone.isLinkUp = false;
  await clock.advanceTime(4999);
  expect(phone.getState().syncStatus).toBe('reconnecting');

  await clock.advanceTime(1);
  expect(phone.getState().syncStatus).toBe('offline');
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

test('keeps the receipts while offline', async () => {
  const { phone, createReceipt, startOutage } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  await startOutage(phone);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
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

test('sends nothing in the background', async () => {
  const { phone, clock } = await createPairedFixture();
  phone.actions.setForeground(false);
  phone.requests.length = 0;
  await clock.advanceTime(60_000);

  expect(phone.requests).toEqual([]);
});

test('enables writes on foreground only with a fresh snapshot', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  phone.suspendApp();
  await createReceipt({ lager: 1 });
  phone.resumeApp();
  await clock.advanceTime(19);
  expect(selectCanWrite(phone.getState())).toBe(false);

  await clock.advanceTime(1);
  expect(selectCanWrite(phone.getState())).toBe(true);
  expect(phone.getTable('t-1').openTotalCents).toBe(450);
});

test('confirms an order on foreground that was in flight at the move to the background', async () => {
  const { phone, clock, operator, waitUntilSynced } = await createPairedFixture();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(1);
  phone.suspendApp();
  await clock.advanceTime(60_000);
  phone.resumeApp();
  await waitUntilSynced(phone);

  expect(operator.listReceipts()).toMatchObject([{ totalCents: 450 }]);
  expect(phone.listNoticeTypes()).toEqual(['order_sent']);
});

test('reports a disabled plugin', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  operator.setSwitches({ isPluginEnabled: false });
  await clock.advanceTime(5000);

  expect(phone.getState()).toMatchObject({ syncStatus: 'offline', syncError: 'plugin_disabled' });
});

test('reconnects when the plugin is enabled again', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  operator.setSwitches({ isPluginEnabled: false });
  await clock.advanceTime(2100);
  operator.setSwitches({ isPluginEnabled: true });
  await clock.advanceTime(1100);

  expect(phone.getState().syncStatus).toBe('live');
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

test('measures the offset of a wrong device clock from serverTime', async () => {
  const { phone, clock, waitUntilSynced } = await createPairedFixture();
  phone.services.clock = { ...clock, getTimeMs: () => clock.getTimeMs() + 3_600_000 };
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getState().clockOffsetMs).toBe(-3_600_010);
});

import { selectCanWrite } from '@/state/selectors/status-selectors';
import { createPairedFixture } from '../store-fixture';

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

test('polls after 2 s without an event, then reopens the stream', async () => {
  const { phone, clock, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  phone.eventPlan = { fault: 'stream_stalled' };
  phone.requests.length = 0;
  await clock.advanceTime(1999);
  expect(phone.requests).toEqual([]);

  await clock.advanceTime(41);
  expect(phone.requests.map(({ method }) => method)).toEqual(['getSnapshot', 'streamEvents']);
});

test('polls at once when the first stream delivers nothing for 2 s', async () => {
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

test('stays live on the stream while each poll fails', async () => {
  const { phone, clock, startOutage, endOutage } = await createPairedFixture();
  phone.requestPlans.getSnapshot = { fault: 'server_error' };
  await startOutage(phone);
  await endOutage(phone);
  await clock.advanceTime(30_000);

  expect(phone.getState().syncStatus).toBe('live');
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

test('keeps the receipts while offline', async () => {
  const { phone, createReceipt, startOutage } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  await startOutage(phone);

  expect(phone.getTable('t-1').openTotalCents).toBe(450);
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

test('measures the offset of a wrong device clock from serverTime', async () => {
  const { phone, clock, waitUntilSynced } = await createPairedFixture();
  phone.services.clock = { ...clock, getTimeMs: () => clock.getTimeMs() + 3_600_000 };
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.getState().clockOffsetMs).toBe(-3_600_010);
});

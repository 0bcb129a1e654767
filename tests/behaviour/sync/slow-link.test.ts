import { createPairedFixture } from '../store-fixture';

const ONE_MBIT_BYTES_PER_SECOND = 125_000;
const RECEIPT_COUNT = 346;
const ITEMS = ['lager', 'tea', 'cola', 'schnitzel', 'burger', 'espresso'].map((productId) => ({
  productId,
  qty: 1,
}));

/**
 * A phone whose register sends only whole snapshots of about 375 kB, or 500 kB in the envelope.
 * `statuses` lists each later syncStatus.
 */
async function createLargeFixture(bytesPerSecond) {
  const fixture = await createPairedFixture();
  const { phone, clock, operator } = fixture;
  operator.setSwitches({ canResume: false });
  for (let index = 0; index < RECEIPT_COUNT; index += 1) operator.createReceipt('t-1', ITEMS);
  await clock.advanceTime(10);
  phone.bytesPerSecond = bytesPerSecond;
  phone.requests.length = 0;
  const statuses = [];
  phone.subscribe(({ syncStatus }, previous) => {
    if (syncStatus !== previous.syncStatus) statuses.push(syncStatus);
  });
  return { ...fixture, statuses };
}

test('the snapshot of these tests has at least 375 kB', async () => {
  const { operator } = await createLargeFixture(Infinity);

  expect(JSON.stringify(operator.listReceipts()).length).toBeGreaterThanOrEqual(375_000);
});

test('connects at 1 Mbit/s and stays live', async () => {
  const { phone, clock, statuses } = await createLargeFixture(ONE_MBIT_BYTES_PER_SECOND);
  phone.actions.resetBackoff();
  await clock.advanceTime(45_000);

  expect(statuses).toEqual(['connecting', 'live']);
});

test('downloads the snapshot once at 1 Mbit/s', async () => {
  const { phone, clock } = await createLargeFixture(ONE_MBIT_BYTES_PER_SECOND);
  phone.actions.resetBackoff();
  await clock.advanceTime(45_000);

  expect(phone.requests.map(({ method }) => method)).toEqual(['streamEvents']);
});

test('replaces a stalled stream at 1 Mbit/s without going offline', async () => {
  const { phone, clock, statuses } = await createLargeFixture(ONE_MBIT_BYTES_PER_SECOND);
  phone.eventPlan = { fault: 'stream_stalled' };
  await clock.advanceTime(1500);
  phone.eventPlan = {};
  await clock.advanceTime(45_000);

  expect(statuses).toEqual(['reconnecting', 'live']);
});

test('does not go offline during a snapshot that takes 7 s', async () => {
  const { phone, clock, statuses } = await createLargeFixture(72_000);
  phone.actions.resetBackoff();
  await clock.advanceTime(45_000);

  expect(statuses).toEqual(['connecting', 'live']);
});

test('goes offline after 8 s although bytes still arrive', async () => {
  const { phone, clock } = await createLargeFixture(20_000);
  phone.actions.resetBackoff();
  await clock.advanceTime(7999);
  expect(phone.getState().syncStatus).toBe('connecting');

  await clock.advanceTime(1);
  expect(phone.getState().syncStatus).toBe('offline');
});

test('closes a stream 8 s after it opened although bytes still arrive', async () => {
  const { phone, clock } = await createLargeFixture(20_000);
  phone.actions.resetBackoff();
  await clock.advanceTime(10_000);

  const [stream] = phone.listRequests('streamEvents');
  expect(phone.listRequests('getSnapshot')[0].timeMs - stream.timeMs).toBe(8000);
});

test('goes offline after 5 s when the bytes stop in the middle of a snapshot', async () => {
  const { phone, clock } = await createLargeFixture(ONE_MBIT_BYTES_PER_SECOND);
  phone.actions.resetBackoff();
  await clock.advanceTime(1000);
  phone.bytesPerSecond = 0;
  await clock.advanceTime(4000);

  expect(phone.getState().syncStatus).toBe('offline');
});

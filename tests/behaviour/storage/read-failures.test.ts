import { createPairedFixture } from '../store-fixture';

const CHANGES_KEY = 'local-changes.register-1';

/** The register has booked a card payment of the phone, whose response was lost. */
async function createPendingPaymentFixture() {
  const fixture = await createPairedFixture();
  const { phone, clock, createReceipt } = fixture;
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(100);
  return fixture;
}

/** Makes the next `failureCount` reads of `key` throw. Returns a function that ends the failures. */
function failReads(storage, key, failureCount = Infinity) {
  let remainingCount = failureCount;
  const spy = jest.spyOn(storage, 'getItem').mockImplementation((requestedKey) => {
    if (requestedKey !== key || remainingCount === 0) {
      return storage.values.get(requestedKey) ?? null;
    }
    remainingCount -= 1;
    throw new Error(`Cannot read ${key}`);
  });
  return () => spy.mockImplementation((requestedKey) => storage.values.get(requestedKey) ?? null);
}

function getReceiptNumber(phone) {
  return phone.getState().localChanges.paymentResults[0]?.payment.registerReceiptNo;
}

test('resolves a pending payment after one failed read, a product tap and a restart', async () => {
  const { phone, waitUntilSynced } = await createPendingPaymentFixture();
  failReads(phone.services.storage, CHANGES_KEY, 1);
  phone.restartApp();
  phone.startDraft('t-2', 'cola');
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(getReceiptNumber(phone)).toBe('R-0001');
});

test.each([
  ['storage', CHANGES_KEY],
  ['storage', 'device'],
  ['secureStorage', 'device-token'],
])('resolves a pending payment without a restart once %s can read %s', async (name, key) => {
  const { phone, clock } = await createPendingPaymentFixture();
  const endFailures = failReads(phone.services[name], key);
  phone.restartApp();
  await clock.advanceTime(10_000);
  endFailures();
  await clock.advanceTime(3000);

  expect(getReceiptNumber(phone)).toBe('R-0001');
});

test('reports a repeated read failure with its cause', async () => {
  const { phone } = await createPairedFixture();
  failReads(phone.services.storage, 'device');
  phone.restartApp();

  expect(phone.getState().loadError).toEqual({
    type: 'read_failed',
    cause: new Error('Cannot read device'),
  });
});

test('does not save over local changes that it could not read', async () => {
  const { phone, clock } = await createPendingPaymentFixture();
  const { storage } = phone.services;
  const storedText = storage.values.get(CHANGES_KEY);
  failReads(storage, CHANGES_KEY);
  phone.restartApp();
  await clock.advanceTime(1000);
  phone.startDraft('t-2', 'cola');

  expect(storage.values.get(CHANGES_KEY)).toBe(storedText);
});

test('does not save over a pairing that it could not read', async () => {
  const { phone } = await createPairedFixture();
  const { storage } = phone.services;
  const storedText = storage.values.get('device');
  failReads(storage, 'device');
  phone.restartApp();
  phone.actions.savePreferences({ keepScreenOn: true });

  expect(storage.values.get('device')).toBe(storedText);
});

describe.each([CHANGES_KEY, 'device'])('with a newer format in %s', (key) => {
  const NEWER_TEXT = '{"formatVersion":999,"data":{}}';

  async function createNewerFormatFixture() {
    const fixture = await createPairedFixture();
    fixture.phone.services.storage.setItem(key, NEWER_TEXT);
    fixture.phone.restartApp();
    await fixture.clock.advanceTime(1000);
    return fixture;
  }

  test('reports the newer format', async () => {
    const { phone } = await createNewerFormatFixture();

    expect(phone.getState().loadError).toEqual({ type: 'newer_format' });
  });

  test('leaves the document unchanged', async () => {
    const { phone } = await createNewerFormatFixture();
    phone.actions.startReceipt('t-1');
    phone.actions.savePreferences({ keepScreenOn: true });

    expect(phone.services.storage.getItem(key)).toBe(NEWER_TEXT);
  });

  test('can pair again after Disconnect', async () => {
    const { phone, pairPhone } = await createNewerFormatFixture();
    phone.actions.disconnectDevice();
    await pairPhone(phone);
    phone.restartApp();

    expect(phone.getState()).toMatchObject({ loadError: null, pairing: { status: 'paired' } });
  });
});

import { createPairedFixture } from '../store-fixture';

test('removes the device from the register on Disconnect', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  phone.actions.disconnectDevice();
  await clock.advanceTime(100);

  expect(operator.listDevices()).toEqual([]);
});

test('deletes the token, the local changes and the cache on Disconnect while offline', async () => {
  const { phone, waitForResult, startOutage } = await createPairedFixture();
  await waitForResult(phone.actions.sendDraft(phone.startDraft('t-1', 'lager')));
  phone.startDraft('t-2', 'lager');
  await startOutage(phone);
  phone.actions.disconnectDevice();
  phone.restartApp();

  const { storage, cacheStorage, secureStorage } = phone.services;
  expect(
    [storage, cacheStorage, secureStorage].flatMap(({ values }) => [...values.keys()]),
  ).toEqual(['device']);
});

test('ignores a response that arrives after Disconnect', async () => {
  const { phone, clock } = await createPairedFixture();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.actions.disconnectDevice();
  await clock.advanceTime(10_000);

  expect(phone.getState().receipts).toEqual({});
  expect(phone.listNoticeTypes()).toEqual([]);
});

test('is unpaired after Disconnect and a restart', async () => {
  const { phone } = await createPairedFixture();
  phone.actions.disconnectDevice();
  phone.restartApp();

  expect(phone.getState().pairing).toEqual({ status: 'unpaired', connection: null });
});

test('keeps the preferences on Disconnect', async () => {
  const { phone } = await createPairedFixture();
  phone.actions.savePreferences({ keepScreenOn: true, appearance: 'dark', language: 'de' });
  phone.actions.disconnectDevice();
  phone.restartApp();

  expect(phone.getState().preferences).toMatchObject({
    keepScreenOn: true,
    appearance: 'dark',
    language: 'de',
  });
});

test('deletes the data of earlier registers and the quarantine on Disconnect', async () => {
  const { phone } = await createPairedFixture();
  const { storage } = phone.services;
  const keys = ['local-changes.old', 'work.older', 'history.old', 'device.quarantine.id-1'];
  for (const key of [...keys, 'updates.overrideUrl']) storage.setItem(key, '{}');
  phone.actions.disconnectDevice();

  expect(storage.listKeys().sort()).toEqual(['device', 'updates.overrideUrl']);
});

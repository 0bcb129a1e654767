import { createPairedFixture } from './store-fixture';

test('removes the device from the register on Disconnect', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  phone.actions.disconnectDevice();
  await clock.advanceTime(100);

  expect(operator.listDevices()).toEqual([]);
  expect(phone.getState()).toMatchObject({ connection: null, revokedConnection: null });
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
  expect(phone.getState().connection).toBeNull();
});

test('ignores a response that arrives after Disconnect', async () => {
  const { phone, clock } = await createPairedFixture();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.actions.disconnectDevice();
  await clock.advanceTime(10_000);

  expect(phone.getState().receipts).toEqual({});
  expect(phone.listNoticeTypes()).toEqual([]);
});

import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { createUnpairedFixture } from '../store-fixture';

test('shows no permission prompt on Try now in demo mode', async () => {
  const localNetworkPermission = createFakePermission('undetermined');
  const { phone } = createUnpairedFixture({ localNetworkPermission });
  await phone.actions.pairDevice(DEMO_TARGET);
  phone.actions.resetBackoff();

  expect(await localNetworkPermission.getStatus()).toBe('undetermined');
});

test('orders in demo mode with no permission prompt and no request', async () => {
  const localNetworkPermission = createFakePermission('undetermined');
  const { phone, waitUntilSynced } = createUnpairedFixture({ localNetworkPermission });
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);

  expect(await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'))).toBe('confirmed');
  expect(await localNetworkPermission.getStatus()).toBe('undetermined');
  expect(phone.requests).toEqual([]);
});

/** A demo that was restarted with one sent order and one draft. */
async function createRestartedDemoPhone() {
  const { phone, clock, waitUntilSynced } = createUnpairedFixture();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.startDraft('t-1', 'cola');
  await clock.advanceTime(10_000);
  phone.restartApp();
  await waitUntilSynced(phone);
  return phone;
}

test('persists only the connection in demo mode', async () => {
  const { storage, cacheStorage } = (await createRestartedDemoPhone()).services;

  expect([...storage.values.keys(), ...cacheStorage.values.keys()]).toEqual(['device']);
});

test('opens an empty demo after a restart', async () => {
  const phone = await createRestartedDemoPhone();

  expect(phone.getTable('t-1').status).toBe('free');
});

test('opens an empty demo after Disconnect', async () => {
  const { phone, waitUntilSynced } = createUnpairedFixture();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.actions.disconnectDevice();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').status).toBe('free');
  expect(phone.getState().history).toEqual({});
});

test('keeps the shifts of the demo in memory only', async () => {
  const { phone, waitUntilSynced } = createUnpairedFixture();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  phone.actions.setOpeningFloat(10_000);
  phone.actions.endShift(1);

  expect(phone.getState().pastShifts).toMatchObject({ 1: { openingFloatCents: 10_000 } });
  expect(phone.services.storage.listKeys()).toEqual(['device']);
});

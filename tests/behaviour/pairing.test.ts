import { noop, range } from 'es-toolkit';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { createRestaurant, openRestaurant, REGISTER_HOST } from './test-restaurant';

const DEMO_TARGET = { host: 'DEMO', port: 8470, code: '' };

/** An unpaired phone, and a valid pairing target. */
function preparePairing(serviceOverrides) {
  const restaurant = createRestaurant();
  const target = { host: REGISTER_HOST, port: 8470, code: restaurant.operator.createPairingCode() };
  return { ...restaurant, phone: restaurant.createPhone(serviceOverrides), target };
}

test('stores the token in the secure storage only', async () => {
  const { phone } = await openRestaurant();
  const { storage, cacheStorage, secureStorage } = phone.services;
  const [{ deviceToken }] = phone.listRequests('streamEvents');

  expect([...secureStorage.values.values()]).toEqual([deviceToken]);
  expect([...storage.values, ...cacheStorage.values].join()).not.toContain(`"${deviceToken}"`);
});

test('pairs once when the waiter retries after a lost response', async () => {
  const { phone, operator, waitForResult, target } = preparePairing();
  phone.requestPlans.pairDevice = { fault: 'response_dropped' };
  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('timeout');
  phone.requestPlans = {};

  expect(await waitForResult(phone.actions.pairDevice(target))).toBeNull();
  expect(operator.listDevices()).toHaveLength(1);
});

test('pairs with the correct code after a wrong one', async () => {
  const { phone, waitForResult, target } = preparePairing();
  const failure = await waitForResult(phone.actions.pairDevice({ ...target, code: '000000' }));
  expect(failure).toBe('pairing_code_invalid');

  expect(await waitForResult(phone.actions.pairDevice(target))).toBeNull();
});

test('sends one pairing request for 30 reports of one code', async () => {
  const { phone, waitForResult, target } = preparePairing();
  await waitForResult(Promise.all(range(30).map(() => phone.actions.pairDevice({ ...target }))));

  expect(phone.listRequests('pairDevice')).toHaveLength(1);
});

test('reports an expired code', async () => {
  const { phone, clock, waitForResult, target } = preparePairing();
  await clock.advanceTime(300_000);

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('pairing_code_expired');
});

test.each([
  ['unreachable', { ok: false, error: { type: 'unreachable' } }],
  ['plugin_disabled', { ok: false, error: { type: 'plugin_disabled' } }],
  ['protocol_unsupported', { ok: true, value: { registerId: 'register-1', protocolVersion: 2 } }],
])('does not spend the code when the status call yields %s', async (failure, result) => {
  const { phone, operator, waitForResult, target } = preparePairing();
  phone.fixedResults.getStatus = result;

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe(failure);
  expect(operator.isPairingCodeValid(target.code)).toBe(true);
});

test.each(['8.8.8.8', '172.32.0.1', '010.0.0.1', '192.168.1.20.example.com'])(
  'refuses the host %s before any request',
  async (host) => {
    const { phone, target } = preparePairing();

    expect(await phone.actions.pairDevice({ ...target, host })).toBe('host_not_allowed');
    expect(phone.requests).toEqual([]);
  },
);

test('sends no request when local network access is denied', async () => {
  const localNetworkPermission = createFakePermission('undetermined', 'denied');
  const { phone, target } = preparePairing({ localNetworkPermission });

  expect(await phone.actions.pairDevice(target)).toBe('local_network_denied');
  expect(phone.requests).toEqual([]);
});

test('asks for local network access again on Try now, and reconnects before the answer', async () => {
  const { phone, clock, startOutage } = await openRestaurant();
  const requestAccess = jest.fn(() => new Promise(noop));
  phone.services.localNetworkPermission.requestAccess = requestAccess;
  await startOutage(phone);
  phone.hasWifi = true;
  phone.actions.reconnectNow();
  await clock.advanceTime(40);

  expect(requestAccess).toHaveBeenCalledTimes(1);
  expect(phone.getState().syncStatus).toBe('live');
});

test('shows no permission prompt on Try now in demo mode', async () => {
  const localNetworkPermission = createFakePermission('undetermined');
  const { phone } = preparePairing({ localNetworkPermission });
  await phone.actions.pairDevice(DEMO_TARGET);
  phone.actions.reconnectNow();

  expect(await localNetworkPermission.getStatus()).toBe('undetermined');
});

test('orders in demo mode with no permission prompt and no request', async () => {
  const localNetworkPermission = createFakePermission('undetermined');
  const { phone, waitUntilSynced } = preparePairing({ localNetworkPermission });
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);

  expect(await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'))).toBe('confirmed');
  expect(await localNetworkPermission.getStatus()).toBe('undetermined');
  expect(phone.requests).toEqual([]);
});

test('persists only the connection in demo mode, and restarts empty', async () => {
  const { phone, clock, waitUntilSynced } = preparePairing();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.startDraft('t-1', 'cola');
  await clock.advanceTime(10_000);
  phone.restartApp();
  await waitUntilSynced(phone);

  const { storage, cacheStorage } = phone.services;
  expect([...storage.values.keys(), ...cacheStorage.values.keys()]).toEqual(['device']);
  expect(phone.getTable('t-1').status).toBe('free');
});

test('opens an empty demo after Disconnect', async () => {
  const { phone, waitUntilSynced } = preparePairing();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  await phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.actions.disconnectDevice();
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').status).toBe('free');
  expect(phone.getState().history).toEqual({});
});

test('removes the device from the register on Disconnect', async () => {
  const { phone, clock, operator } = await openRestaurant();
  phone.actions.disconnectDevice();
  await clock.advanceTime(100);

  expect(operator.listDevices()).toEqual([]);
  expect(phone.getState()).toMatchObject({ connection: null, revokedConnection: null });
});

test('deletes the token, the work and the cache on Disconnect while offline', async () => {
  const { phone, waitForResult, startOutage } = await openRestaurant();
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
  const { phone, clock } = await openRestaurant();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  phone.actions.disconnectDevice();
  await clock.advanceTime(10_000);

  expect(phone.getState().receipts).toEqual({});
  expect(phone.listNoticeTypes()).toEqual([]);
});

test('keeps a renamed device label for the next pairing', async () => {
  const { phone, operator, pairPhone, waitForResult } = await openRestaurant();
  await waitForResult(phone.actions.renameDevice('Terrace'));
  phone.restartApp();
  await pairPhone(phone);

  expect(operator.listDevices().at(-1).deviceLabel).toBe('Terrace');
});

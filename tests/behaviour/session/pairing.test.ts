import { noop, range } from 'es-toolkit';
import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { createFakePermission } from '@dev/fakes/fake-permission';
import { createPairedFixture, createUnpairedFixture, REGISTER_HOST } from '../store-fixture';

test.each([
  ['deviceToken', 'device-token'],
  ['deviceKey', 'device-key'],
])('stores the %s in the secure storage only', async (field, storageKey) => {
  const { phone, registersByHost } = await createPairedFixture();
  const { storage, cacheStorage, secureStorage } = phone.services;
  const { keyStore } = registersByHost.get(REGISTER_HOST);
  const [credentials] = keyStore.listCredentials(phone.getState().pairing.connection.id);

  expect(secureStorage.getItem(storageKey)).toBe(credentials[field]);
  expect([...storage.values, ...cacheStorage.values].join()).not.toContain(
    `"${credentials[field]}"`,
  );
});

test('pairs once when the waiter retries after a lost response', async () => {
  const { phone, operator, waitForResult, target } = createUnpairedFixture();
  phone.requestPlans.pairDevice = { fault: 'response_dropped' };
  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('timeout');
  phone.requestPlans = {};

  expect(await waitForResult(phone.actions.pairDevice(target))).toBeNull();
  expect(operator.listDevices()).toHaveLength(1);
});

test('pairs with a valid code after an invalid one', async () => {
  const { phone, waitForResult, target } = createUnpairedFixture();
  const failure = await waitForResult(phone.actions.pairDevice({ ...target, code: '000000' }));
  expect(failure).toBe('pairing_code_invalid');

  expect(await waitForResult(phone.actions.pairDevice(target))).toBeNull();
});

test('sends one pairing request for 30 scans of one code', async () => {
  const { phone, waitForResult, target } = createUnpairedFixture();
  await waitForResult(Promise.all(range(30).map(() => phone.actions.pairDevice({ ...target }))));

  expect(phone.listRequests('pairDevice')).toHaveLength(1);
});

test('reports an expired code', async () => {
  const { phone, clock, waitForResult, target } = createUnpairedFixture();
  await clock.advanceTime(300_000);

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('pairing_code_expired');
});

test.each([
  ['server_error', { ok: false, error: { type: 'server_error' } }],
  ['plugin_disabled', { ok: false, error: { type: 'plugin_disabled' } }],
  ['protocol_unsupported', { ok: true, value: { protocolVersion: 99 } }],
  [
    'register_outdated',
    { ok: true, value: { registerId: 'r', registerName: '', protocolVersion: 1 } },
  ],
])('does not redeem the code when the status call yields %s', async (failure, result) => {
  const { phone, operator, waitForResult, target } = createUnpairedFixture();
  phone.fixedResults.getStatus = result;

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe(failure);
  expect(operator.isPairingCodeValid(target.code)).toBe(true);
});

test.each(['8.8.8.8', '172.32.0.1', '010.0.0.1', '192.168.1.20.example.com'])(
  'refuses the host %s before any request',
  async (host) => {
    const { phone, target } = createUnpairedFixture();

    expect(await phone.actions.pairDevice({ ...target, host })).toBe('host_not_allowed');
    expect(phone.requests).toEqual([]);
  },
);

test('sends no request when local network access is denied', async () => {
  const localNetworkPermission = createFakePermission('undetermined', 'denied');
  const { phone, target } = createUnpairedFixture({ localNetworkPermission });

  expect(await phone.actions.pairDevice(target)).toBe('local_network_denied');
  expect(phone.requests).toEqual([]);
});

test('requests local network access again on Try now', async () => {
  const { phone } = await createPairedFixture();
  const requestAccess = jest.spyOn(phone.services.localNetworkPermission, 'requestAccess');
  phone.actions.resetBackoff();

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

test('reconnects on Try now while the permission prompt is unanswered', async () => {
  const { phone, clock, startOutage } = await createPairedFixture();
  phone.services.localNetworkPermission.requestAccess = () => new Promise(noop);
  await startOutage(phone);
  phone.isLinkUp = true;
  phone.actions.resetBackoff();
  await clock.advanceTime(40);

  expect(phone.getState().syncStatus).toBe('live');
});

test('pairs when the local network prompt is answered after 5 s', async () => {
  const { phone, clock, waitForResult, target } = createUnpairedFixture();
  phone.isLinkUp = false;
  const outcome = phone.actions.pairDevice(target);
  await clock.advanceTime(5000);
  phone.isLinkUp = true;

  expect(await waitForResult(outcome)).toBeNull();
});

test('stays in the demo when a cancelled pairing is answered late', async () => {
  const { phone, clock, target } = createUnpairedFixture();
  phone.requestPlans.pairDevice = { responseDelayMs: 3000 };
  void phone.actions.pairDevice(target);
  await clock.advanceTime(1000);
  phone.actions.cancelPairing();
  await phone.actions.pairDevice(DEMO_TARGET);
  await clock.advanceTime(10_000);

  expect(phone.getState().pairing.connection.demo).toBe(true);
});

test('does not redeem the code when the installationId cannot be stored', async () => {
  const { phone, waitForResult, target } = createUnpairedFixture();
  phone.services.secureStorage.isFull = true;

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('storage_failed');
  expect(phone.listRequests('pairDevice')).toEqual([]);
});

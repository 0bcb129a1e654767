import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { selectLockStatus } from '@/state/selectors/status-selectors';
import { createPairedFixture, REGISTER_HOST } from '../store-fixture';

const OTHER_HOST = '192.168.1.21';

/** The phone has three unsent items for register-1. `target` belongs to register-2. */
async function createSwitchFixture() {
  const fixture = await createPairedFixture();
  const otherRegister = fixture.createRegister('register-2');
  fixture.registersByHost.set(OTHER_HOST, otherRegister);
  fixture.phone.startDraft('t-1', 'lager', 'lager', 'cola');
  const target = { host: OTHER_HOST, port: 8470, code: otherRegister.operator.createPairingCode() };
  return { ...fixture, target };
}

test('leaves no device at the register after pairing again and Disconnect', async () => {
  const { phone, clock, operator, pairPhone } = await createPairedFixture();
  await pairPhone(phone);
  phone.actions.disconnectDevice();
  await clock.advanceTime(100);

  expect(operator.listDevices()).toEqual([]);
});

test('still owns its lock after pairing again', async () => {
  const { phone, clock, pairPhone, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.openPayment(receiptId);
  await clock.advanceTime(100);
  await pairPhone(phone);

  expect(selectLockStatus(phone.getState(), receiptId)).toBe('own');
});

test('keeps the reason, address and label of a revocation across a restart', async () => {
  const { phone, revokePhone } = await createPairedFixture();
  await revokePhone(phone);
  phone.restartApp();

  expect(phone.getState().pairing).toMatchObject({
    status: 'revoked',
    connection: { host: '192.168.1.20', port: 8470, deviceLabel: 'Garden phone' },
  });
});

test('returns to the tables after a restart during Pair again', async () => {
  const { phone } = await createPairedFixture();
  phone.actions.startPairingAgain();
  phone.restartApp();

  expect(phone.getState().pairing.status).toBe('paired');
});

test('asks before unsent items are hidden by another register', async () => {
  const { phone, target, waitForResult } = await createSwitchFixture();

  expect(await waitForResult(phone.actions.pairDevice(target))).toBe('wrong_register');
  expect(phone.getState().pairing.connection.registerId).toBe('register-1');
});

test('asks before unsent items are hidden by the demo', async () => {
  const { phone } = await createSwitchFixture();

  expect(await phone.actions.pairDevice(DEMO_TARGET)).toBe('wrong_register');
});

test('hides the unsent items of the previous register after a confirmed switch', async () => {
  const { phone, target, waitForResult } = await createSwitchFixture();
  await waitForResult(phone.actions.pairDevice(target, { isSwitchConfirmed: true }));

  expect(phone.getState().localChanges.drafts).toEqual({});
});

test('shows the unsent items again after a switch back', async () => {
  const { phone, target, waitForResult, pairPhone } = await createSwitchFixture();
  await waitForResult(phone.actions.pairDevice(target, { isSwitchConfirmed: true }));
  await pairPhone(phone, REGISTER_HOST);

  expect(phone.getTable('t-1')).toMatchObject({ status: 'unsent', unsentUnitCount: 3 });
});

test('reports the unsent items of the previous register for the Disconnect warning', async () => {
  const { phone, target, waitForResult } = await createSwitchFixture();
  await waitForResult(phone.actions.pairDevice(target, { isSwitchConfirmed: true }));

  const [{ drafts }] = phone.actions.loadOtherRegistersChanges();
  expect(Object.values(drafts)).toMatchObject([{ tableId: 't-1' }]);
});

import { createIdSequence } from '@dev/fakes/id-sequence';
import { createBasicRegister } from '@tests/support/basic-register';
import { getValue } from '@tests/contract/results';
import { createStoreFixture, REGISTER_HOST } from '../store-fixture';
import { restoreVersion1Phone } from '../version-1-phone';

/** The stored phone, and a register that holds its receipts r-1 and r-6 and has booked op-1. */
async function createUpgradeFixture() {
  const fixture = createStoreFixture();
  const createId = jest.fn(createIdSequence()).mockReturnValueOnce('epoch-1');
  const register = createBasicRegister({
    clock: fixture.clock,
    createId,
    registerId: 'register-1',
  });
  fixture.registersByHost.set(REGISTER_HOST, register);

  const { deviceToken } = getValue(
    await register.createClient({ deviceToken: null, language: 'en' }).pairDevice({
      code: register.operator.createPairingCode(),
      installationId: 'version-1-device',
      deviceLabel: 'Terrace',
      idempotencyKey: 'pairing-1',
    }),
  );
  const client = register.createClient({ deviceToken, language: 'en' });
  for (const [id, receiptId, tableId, addition] of [
    ['op-0', 'r-1', 't-1', { id: 'l-1', productId: 'lager', qty: 2, note: '' }],
    ['op-9', 'r-6', 't-6', { id: 'l-6', productId: 'lager', qty: 5, note: '' }],
    ['op-1', 'r-2', 't-2', { id: 'l-3', productId: 'cola', qty: 1, note: '' }],
  ]) {
    const payload = { tableId, additions: [addition], reductions: [] };
    getValue(
      await client.sendWrite({
        id,
        epoch: 'epoch-1',
        kind: 'lines',
        receiptId,
        baseVersion: 0,
        payload,
      }),
    );
  }
  return {
    ...fixture,
    operator: register.operator,
    phone: restoreVersion1Phone(fixture.createPhone()),
  };
}

test('asks to pair again, and sends nothing with the token of version 1', async () => {
  const { phone, clock } = await createUpgradeFixture();
  await clock.advanceTime(10_000);

  expect(phone.getState().pairing.status).toBe('credentials_missing');
  expect(phone.requests).toEqual([]);
});

test('stays paired after one new pairing and a restart', async () => {
  const { phone, pairPhone, waitUntilSynced } = await createUpgradeFixture();
  await pairPhone(phone);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(phone.listRequests('pairDevice')).toHaveLength(1);
});

test('keeps the device label', async () => {
  const { phone, operator, pairPhone } = await createUpgradeFixture();
  await pairPhone(phone);

  const { id, deviceLabel } = phone.getState().pairing.connection;
  expect(deviceLabel).toBe('Terrace');
  expect(operator.listDevices()).toContainEqual({ deviceId: id, deviceLabel: 'Terrace' });
});

test('keeps the draft', async () => {
  const { phone, pairPhone } = await createUpgradeFixture();
  await pairPhone(phone);

  expect(phone.listUnsentLines('r-1')).toEqual(['2 Burger: no onion', '-1 Lager 0.5 L']);
});

test('keeps the payment parts', async () => {
  const { phone, pairPhone } = await createUpgradeFixture();
  await pairPhone(phone);

  expect(phone.listParts('r-1')).toMatchObject([
    { method: 'voucher', amountCents: 300 },
    { method: 'cash', amountCents: 300 },
  ]);
});

test('confirms the pending order that the register has booked, without booking it again', async () => {
  const { phone, operator, pairPhone } = await createUpgradeFixture();
  await pairPhone(phone);

  expect(phone.listUnsentLines('r-2')).toEqual([]);
  expect(operator.getReceipt('r-2').lines).toMatchObject([{ productId: 'cola', qty: 1 }]);
});

test('reports the pending payment that never reached the register', async () => {
  const { phone, pairPhone } = await createUpgradeFixture();
  await pairPhone(phone);

  expect(phone.listNotices()).toContainEqual(
    expect.objectContaining({ type: 'write_aborted', kind: 'pay', receiptId: 'r-6' }),
  );
});

import { randomUUID } from 'node:crypto';
import { getValue } from './results';
import { createLock, testContract, testOverHttp } from './session';
import { openStream } from './stream-reader';

testContract('reports its identity and protocol version without a token', async (session) => {
  const { registerId, registerName } = session.pairing;

  expect(getValue(await session.anonymousClient.getStatus())).toEqual({
    registerId,
    registerName,
    protocolVersion: 2,
  });
});

testContract('returns the same pairing for a retry with the same key', async (session) => {
  const result = await session.anonymousClient.pairDevice(session.pairingRequest);

  expect(result).toEqual({ ok: true, value: session.pairing });
});

testContract('keeps the credentials valid after a retry of their pairing', async (session) => {
  await session.anonymousClient.pairDevice(session.pairingRequest);

  expect(await session.client.getCatalog()).toMatchObject({ ok: true });
});

testContract('refuses an unknown pairing code', async (session) => {
  const request = { ...session.pairingRequest, code: '0'.repeat(16), idempotencyKey: randomUUID() };

  const result = await session.anonymousClient.pairDevice(request);

  expect(result).toMatchObject({ error: { code: 'pairing_code_invalid' } });
});

testContract('refuses a used pairing code', async (session) => {
  const request = { ...session.pairingRequest, idempotencyKey: randomUUID() };

  const result = await session.anonymousClient.pairDevice(request);

  expect(result).toMatchObject({ error: { code: 'pairing_code_invalid' } });
});

testContract('refuses a pairing key that is reused with another code', async (session) => {
  const request = { ...session.pairingRequest, code: await session.operator.createPairingCode() };

  const result = await session.anonymousClient.pairDevice(request);

  expect(result).toMatchObject({ error: { code: 'idempotency_key_reused' } });
});

testContract('requires the token for every other call', async (session) => {
  const client = session.createClient({ ...session.pairing, deviceToken: 'wrong' });
  const receipt = await session.createReceipt();

  const results = await Promise.all([
    client.getCatalog(),
    client.getSnapshot(null),
    client.renameDevice('Ben'),
    client.unpairDevice(),
    client.sendWrite(session.createLinesWrite(receipt)),
    client.resolveWrite(session.createLinesWrite(receipt)),
    client.lockReceipt(createLock(receipt), 1),
    client.unlockReceipt(createLock(receipt)),
    client.reportUnbookedPayment(receipt.id, { amountCents: 100, revision: 1 }),
    client.checkVoucher({ receiptId: receipt.id, code: 'A', parts: [] }),
  ]);

  expect(results).toEqual(Array(10).fill({ ok: false, error: { type: 'unauthorized' } }));
});

testContract('requires the token for the event stream', async (session) => {
  const client = session.createClient({ ...session.pairing, deviceToken: 'wrong' });

  const error = await client.streamEvents(jest.fn(), AbortSignal.timeout(8000));

  expect(error).toEqual({ type: 'unauthorized' });
});

testContract('shows a changed device label in the next lock', async (session) => {
  const receipt = await session.createReceipt();

  await session.client.renameDevice('Jörg');

  const result = await session.client.lockReceipt(createLock(receipt), 1);
  expect(getValue(result)).toMatchObject([{ lock: { deviceLabel: 'Jörg' } }]);
});

testContract('invalidates the token of a device that unpairs', async (session) => {
  await session.client.unpairDevice();

  expect(await session.client.getCatalog()).toMatchObject({ error: { type: 'unauthorized' } });
});

testContract('invalidates the token of a revoked device', async (session) => {
  await session.operator.revokeDevice(session.pairing.deviceId);

  expect(await session.client.getCatalog()).toMatchObject({ error: { type: 'unauthorized' } });
});

testContract('ends the event stream of a revoked device', async (session) => {
  const stream = await openStream(session.client);

  await session.operator.revokeDevice(session.pairing.deviceId);

  expect(await stream.waitForEnd()).toBe('closed');
});

testContract('releases the locks of a revoked device', async (session) => {
  const receipt = await session.createReceipt();
  const otherDevice = await session.pairDevice('Ben');
  getValue(await otherDevice.client.lockReceipt(createLock(receipt), 1));

  await session.operator.revokeDevice(otherDevice.pairing.deviceId);

  expect(await session.findActiveReceipt(receipt.id)).toMatchObject({ state: 'open', lock: null });
});

async function pairAgain({ anonymousClient, operator, pairingRequest }) {
  const code = await operator.createPairingCode();
  const request = { ...pairingRequest, code, deviceLabel: 'iPhone', idempotencyKey: randomUUID() };
  return getValue(await anonymousClient.pairDevice(request));
}

testContract('keeps the id and label of a known installationId', async (session) => {
  expect(await pairAgain(session)).toMatchObject({
    deviceId: session.pairing.deviceId,
    deviceLabel: 'Anna',
  });
});

testContract('keeps the id of a revoked device that pairs again', async (session) => {
  await session.operator.revokeDevice(session.pairing.deviceId);

  expect((await pairAgain(session)).deviceId).toBe(session.pairing.deviceId);
});

testContract(
  'invalidates the previous credentials of a device that pairs again',
  async (session) => {
    await pairAgain(session);

    expect(await session.client.getCatalog()).toMatchObject({ error: { type: 'unauthorized' } });
  },
);

testContract('issues a new key to a device that pairs again', async (session) => {
  expect((await pairAgain(session)).deviceKey).not.toBe(session.pairing.deviceKey);
});

testOverHttp('refuses the new token of a device inside its previous key', async (session) => {
  const { deviceToken } = await pairAgain(session);

  const result = await session.createClient({ ...session.pairing, deviceToken }).getCatalog();

  expect(result).toMatchObject({ error: { type: 'unauthorized' } });
});

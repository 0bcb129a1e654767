import { createHash, randomUUID } from 'node:crypto';
import { flipBit } from '@tests/encryption/jwe-edits';
import { encryptRequest, getDeviceKey, postEnvelope, sendEnvelope } from './raw-envelope';
import { getValue } from './results';
import { createLock, testOverHttp } from './session';

const INVALID_REQUEST = { isEncrypted: false, status: 400, body: { code: 'invalid_request' } };
const UNAUTHORIZED = { isEncrypted: true, status: 401, body: { code: 'unauthorized' } };
const PAIRING_CODE_INVALID = { status: 422, body: { code: 'pairing_code_invalid' } };

/** A valid call that locks a new receipt. Its `lock` shows whether the call had an effect. */
async function prepareLockCall(session) {
  const receipt = await session.createReceipt();
  const lock = createLock(receipt);
  const call = {
    method: 'PUT',
    path: `/receipts/${lock.receiptId}/locks/${lock.lockId}`,
    headers: {
      authorization: `Bearer ${session.pairing.deviceToken}`,
      'content-type': 'application/json',
    },
    body: '{"baseVersion":1}',
  };
  const getLock = async () => (await session.findActiveReceipt(receipt.id)).lock;
  return { call, receipt, getLock, key: getDeviceKey(session.pairing) };
}

function createPairingCall() {
  return {
    method: 'POST',
    path: '/pairings',
    headers: { 'idempotency-key': randomUUID(), 'content-type': 'application/json' },
    body: JSON.stringify({ installationId: randomUUID(), deviceLabel: 'Ben' }),
  };
}

function derivePairingKey(code) {
  const secret = createHash('sha256').update(`tableside-pairing:${code}`).digest('base64url');
  return { keyId: 'pairing', secret };
}

async function sendCall({ origin }, key, call) {
  return sendEnvelope(origin, key, await encryptRequest(key, call));
}

testOverHttp('applies a request that another JWE library encrypted', async (session) => {
  const { call, key, getLock } = await prepareLockCall(session);

  expect(await sendCall(session, key, call)).toMatchObject({ isEncrypted: true, status: 200 });
  expect(await getLock()).toMatchObject({ deviceLabel: 'Anna' });
});

for (const segmentName of ['header', 'iv', 'ciphertext', 'tag']) {
  testOverHttp(`refuses a request with a changed byte in its ${segmentName}`, async (session) => {
    const { call, key, getLock } = await prepareLockCall(session);
    const jwe = flipBit(await encryptRequest(key, call), segmentName);

    expect(await sendEnvelope(session.origin, key, jwe)).toMatchObject(INVALID_REQUEST);
    expect(await getLock()).toBeNull();
  });
}

testOverHttp('refuses a replayed request', async (session) => {
  const { call, key, receipt, getLock } = await prepareLockCall(session);
  const jwe = await encryptRequest(key, call);
  await sendEnvelope(session.origin, key, jwe);
  // Only the replay check can refuse it now: the device has never released its lockId.
  const nextLock = createLock(receipt);
  getValue(await session.client.lockReceipt(nextLock, 1));
  getValue(await session.client.unlockReceipt(nextLock));

  expect(await sendEnvelope(session.origin, key, jwe)).toMatchObject(INVALID_REQUEST);
  expect(await getLock()).toBeNull();
});

testOverHttp('refuses its own response as a request', async (session) => {
  const { call, key } = await prepareLockCall(session);
  const response = await postEnvelope(session.origin, await encryptRequest(key, call));

  const answer = await sendEnvelope(session.origin, key, await response.text());

  expect(answer).toMatchObject(INVALID_REQUEST);
});

testOverHttp('refuses a token inside the envelope of another device', async (session) => {
  const { call, getLock } = await prepareLockCall(session);
  const otherKey = getDeviceKey((await session.pairDevice('Ben')).pairing);

  expect(await sendCall(session, otherKey, call)).toMatchObject(UNAUTHORIZED);
  expect(await getLock()).toBeNull();
});

testOverHttp('refuses the key of another device under the kid of the token', async (session) => {
  const { call, key, getLock } = await prepareLockCall(session);
  const { deviceKey: secret } = (await session.pairDevice('Ben')).pairing;

  expect(await sendCall(session, { ...key, secret }, call)).toMatchObject(INVALID_REQUEST);
  expect(await getLock()).toBeNull();
});

testOverHttp('refuses a token inside an envelope with a pairing key', async (session) => {
  const { call, getLock } = await prepareLockCall(session);
  const key = derivePairingKey(await session.operator.createPairingCode());

  expect(await sendCall(session, key, call)).toMatchObject(UNAUTHORIZED);
  expect(await getLock()).toBeNull();
});

testOverHttp('pairs no device for an envelope with a device key', async (session) => {
  const response = await sendCall(session, getDeviceKey(session.pairing), createPairingCall());

  expect(response).toMatchObject(PAIRING_CODE_INVALID);
});

testOverHttp('refuses a used pairing code inside the envelope', async (session) => {
  const key = derivePairingKey(session.pairingRequest.code);

  const response = await sendCall(session, key, createPairingCall());

  expect(response).toMatchObject({ ...PAIRING_CODE_INVALID, isEncrypted: true });
});

testOverHttp('refuses an unknown pairing code without an envelope', async (session) => {
  const response = await sendCall(session, derivePairingKey('0'.repeat(16)), createPairingCall());

  expect(response).toMatchObject({ ...PAIRING_CODE_INVALID, isEncrypted: false });
});

testOverHttp('answers a revoked device inside the envelope', async (session) => {
  const { call, key } = await prepareLockCall(session);
  await session.operator.revokeDevice(session.pairing.deviceId);

  expect(await sendCall(session, key, call)).toMatchObject(UNAUTHORIZED);
});

for (const prefix of ['/api/v1', '/api/v2']) {
  testOverHttp(
    `refuses an unencrypted call with a valid token under ${prefix}`,
    async (session) => {
      const { call, getLock } = await prepareLockCall(session);

      const response = await fetch(`${session.origin}${prefix}${call.path}`, call);

      expect(response.status).toBe(404);
      expect(await getLock()).toBeNull();
    },
  );
}

testOverHttp('answers an unknown kid with unknown_device', async (session) => {
  const { call, key } = await prepareLockCall(session);

  expect(await sendCall(session, { ...key, keyId: randomUUID() }, call)).toMatchObject({
    isEncrypted: false,
    status: 401,
    body: { code: 'unknown_device' },
  });
});

for (const path of ['/operator/print-jobs', '/../../operator/print-jobs']) {
  testOverHttp(`does not reach the operator API with the path ${path}`, async (session) => {
    const { call, key } = await prepareLockCall(session);

    const response = await sendCall(session, key, { ...call, method: 'GET', path, body: '' });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
}

testOverHttp('answers an envelope above 384 KiB with 413', async (session) => {
  const response = await postEnvelope(session.origin, 'x'.repeat(384 * 1024 + 1));

  expect(response.status).toBe(413);
});

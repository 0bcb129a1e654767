import { derivePairingKey } from '@/register/http/envelope';
import type { RegisterClient } from '@/register/register-client';
import { nodeCipher } from '@tests/support/node-cipher';
import { createClient, decryptRequest, PAY_REQUEST } from './fixtures';

const PAIRING_REQUEST = {
  code: '7KQ4M2XD9HTBW3RC',
  installationId: 'installation-1',
  deviceLabel: 'Anna',
  idempotencyKey: 'key-1',
};

/** Returns the URL and the options of the first call of fetch. */
async function captureRequest(callClient: (client: RegisterClient) => Promise<unknown>) {
  const fetch = jest.fn(async () => Response.json({}));
  await callClient(createClient(fetch));
  const [[url, options]] = fetch.mock.calls;
  return { url, ...options };
}

async function captureMessage(callClient: (client: RegisterClient) => Promise<unknown>, key?) {
  return decryptRequest((await captureRequest(callClient)).body, key);
}

async function capturePairingMessage() {
  const key = await derivePairingKey(nodeCipher, PAIRING_REQUEST.code);
  return captureMessage((client) => client.pairDevice(PAIRING_REQUEST), key);
}

test('posts a call to the envelope with no header but its media type', async () => {
  const { method, url, headers } = await captureRequest((client) => client.getCatalog());

  expect([method, url, headers]).toEqual([
    'POST',
    'http://127.0.0.1:8470/api/v2/envelope',
    { 'content-type': 'application/jose' },
  ]);
});

test('sends a write with its token, key, epoch and language', async () => {
  const { head } = await captureMessage((client) => client.sendWrite(PAY_REQUEST));

  expect(head.headers).toMatchObject({
    authorization: 'Bearer token-1',
    'idempotency-key': 'op-1',
    'register-epoch': 'epoch-1',
    'accept-language': 'de',
  });
});

test('sends only the wire fields of a write', async () => {
  const payload = { parts: [{ id: 'part-1', method: 'debit' as const, amountCents: 900 }] };

  const { body } = await captureMessage((client) => client.sendWrite({ ...PAY_REQUEST, payload }));

  expect(JSON.parse(body)).toEqual({
    baseVersion: 1,
    parts: [{ method: 'debit', amountCents: 900 }],
  });
});

test('sends a status request without a header or a body', async () => {
  const { method, url, headers, body } = await captureRequest((client) => client.getStatus());

  expect([method, url, headers, body]).toEqual([
    'GET',
    'http://127.0.0.1:8470/api/v1/status',
    undefined,
    undefined,
  ]);
});

test('sends no token with a pairing request', async () => {
  expect((await capturePairingMessage()).head.headers).not.toHaveProperty('authorization');
});

test('sends no code with a pairing request', async () => {
  expect((await capturePairingMessage()).body).toBe(
    '{"installationId":"installation-1","deviceLabel":"Anna"}',
  );
});

test('escapes ids in the path', async () => {
  const lock = { receiptId: 'a/b', lockId: 'c?d' };

  const { head } = await captureMessage((client) => client.unlockReceipt(lock));

  expect(head.path).toBe('/receipts/a%2Fb/locks/c%3Fd');
});

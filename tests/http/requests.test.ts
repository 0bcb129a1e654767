import type { RegisterClient } from '@/register/register-client';
import { createClient, PAY_REQUEST } from './fixtures';

async function captureRequest(callClient: (client: RegisterClient) => Promise<unknown>) {
  const requests: Request[] = [];
  const client = createClient(async (request) => {
    requests.push(request.clone());
    return Response.json({});
  });
  await callClient(client);
  return requests[0]!;
}

test('sends a write with its token, key, epoch and language', async () => {
  const request = await captureRequest((client) => client.sendWrite(PAY_REQUEST));

  expect(Object.fromEntries(request.headers)).toMatchObject({
    authorization: 'Bearer token-1',
    'idempotency-key': 'op-1',
    'register-epoch': 'epoch-1',
    'accept-language': 'de',
  });
});

test('sends only the wire fields of a write', async () => {
  const payload = { parts: [{ id: 'part-1', method: 'debit' as const, amountCents: 900 }] };

  const request = await captureRequest((client) => client.sendWrite({ ...PAY_REQUEST, payload }));

  expect(await request.json()).toEqual({
    baseVersion: 1,
    parts: [{ method: 'debit', amountCents: 900 }],
  });
});

test('sends no token with a status request', async () => {
  const request = await captureRequest((client) => client.getStatus());

  expect(request.headers.has('authorization')).toBe(false);
});

test('sends no token with a pairing request', async () => {
  const pairingRequest = {
    code: '481930',
    installationId: 'installation-1',
    deviceLabel: 'Anna',
    idempotencyKey: 'key-1',
  };

  const request = await captureRequest((client) => client.pairDevice(pairingRequest));

  expect(request.headers.has('authorization')).toBe(false);
});

test('escapes ids in the path', async () => {
  const lock = { receiptId: 'a/b', lockId: 'c?d' };

  const request = await captureRequest((client) => client.unlockReceipt(lock));

  expect(request.url).toBe('http://127.0.0.1:8470/api/v1/receipts/a%2Fb/locks/c%3Fd');
});

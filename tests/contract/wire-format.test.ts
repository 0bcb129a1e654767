import { randomUUID } from 'node:crypto';
import { encryptRequest, getDeviceKey, postEnvelope, sendEnvelope } from './raw-envelope';
import { createAddition, testOverHttp, type ContractSession } from './session';

function createTokenHeader({ pairing }: ContractSession) {
  return { authorization: `Bearer ${pairing.deviceToken}` };
}

function createBody({ table, drink }: ContractSession, fields = {}): string {
  const additions = [createAddition(drink)];
  return JSON.stringify({
    baseVersion: 0,
    tableId: table.id,
    additions,
    reductions: [],
    ...fields,
  });
}

async function postLines(session: ContractSession, receiptId: string, body: string, headers = {}) {
  const key = getDeviceKey(session.pairing);
  const jwe = await encryptRequest(key, {
    method: 'POST',
    path: `/receipts/${receiptId}/lines`,
    body,
    headers: {
      ...createTokenHeader(session),
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      'register-epoch': (await session.getSnapshot()).epoch,
      ...headers,
    },
  });
  const response = await sendEnvelope(session.origin, key, jwe);
  expect(response.isEncrypted).toBe(true);
  return response;
}

testOverHttp('answers 400 to a body that is not JSON', async (session) => {
  const response = await postLines(session, randomUUID(), '{"baseVersion":');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

testOverHttp('answers 400 to a write without an idempotency key', async (session) => {
  const response = await postLines(session, randomUUID(), createBody(session), {
    'idempotency-key': '',
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

testOverHttp('answers 404 to an unknown receipt', async (session) => {
  const response = await postLines(session, randomUUID(), createBody(session, { baseVersion: 1 }));

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

testOverHttp('answers 413 to a body above 256 KiB', async (session) => {
  const body = createBody(session, { padding: 'x'.repeat(256 * 1024) });

  const response = await postLines(session, randomUUID(), body);

  expect(response).toMatchObject({ status: 413, body: { code: 'invalid_request' } });
});

testOverHttp('answers 422 to a refused write', async (session) => {
  await session.operator.updateProduct(session.drink.id, { active: false });

  const response = await postLines(session, randomUUID(), createBody(session));

  expect(response).toMatchObject({ status: 422, body: { code: 'product_unavailable' } });
});

testOverHttp('ignores unknown request fields', async (session) => {
  const response = await postLines(session, randomUUID(), createBody(session, { course: 2 }));

  expect(response).toMatchObject({ status: 200, body: { printStatus: 'printed' } });
});

testOverHttp('writes a message in the language of the request', async (session) => {
  const english = await postLines(session, randomUUID(), '{}', { 'accept-language': 'en' });
  const german = await postLines(session, randomUUID(), '{}', { 'accept-language': 'de' });

  expect(german.body.message).not.toBe(english.body.message);
});

testOverHttp('sends the event stream without caching, sniffing or compression', async (session) => {
  const call = { method: 'GET', path: '/events', headers: createTokenHeader(session) };
  const jwe = await encryptRequest(getDeviceKey(session.pairing), call);
  const { headers, body } = await postEnvelope(session.origin, jwe, { 'accept-encoding': 'gzip' });
  await body?.cancel();

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-encoding')).toBeNull();
});

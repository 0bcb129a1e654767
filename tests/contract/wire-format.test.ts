import { randomUUID } from 'node:crypto';
import { createAddition, testContract, type ContractSession } from './session';
import { HTTP_TARGETS } from './targets';

function testOverHttp(title: string, runTest: (session: ContractSession) => Promise<void>) {
  testContract(title, runTest, HTTP_TARGETS);
}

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
  const response = await fetch(`${session.origin}/api/v1/receipts/${receiptId}/lines`, {
    method: 'POST',
    body,
    headers: {
      ...createTokenHeader(session),
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      'register-epoch': (await session.getSnapshot()).epoch,
      ...headers,
    },
  });
  return { status: response.status, body: await response.json() };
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
  const { headers, body } = await fetch(`${session.origin}/api/v1/events`, {
    headers: { ...createTokenHeader(session), 'accept-encoding': 'gzip' },
  });
  await body?.cancel();

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-encoding')).toBeNull();
});

import { createExchange, formatMessage } from '@/register/http/envelope';
import { createJweCodec } from '@/register/http/jwe';
import { createIdSequence } from '@dev/fakes/id-sequence';
import { nodeCipher } from '@tests/support/node-cipher';

const KEY = { keyId: 'device-1', secret: 'A'.repeat(43) };
const RESPONSE_HEAD = { type: 'response', requestId: 'id-1', status: 200, headers: {} };
const EVENT_HEAD = { type: 'event', requestId: 'id-1', eventIndex: 0 };
const INVALID_RESPONSE = { type: 'invalid_response' };

const codec = createJweCodec(nodeCipher);
const encryptMessage = (head, body = '{}') => codec.encryptJwe(KEY, formatMessage(head, body));

/** An exchange whose latest request has the requestId `id-<attemptCount>`. */
async function startExchange(attemptCount = 1) {
  const exchange = createExchange(codec, KEY, createIdSequence());
  for (let index = 0; index < attemptCount; index += 1) {
    await exchange.encryptRequest({ method: 'GET', path: '/catalog', headers: {} }, '');
  }
  return exchange;
}

test('keeps the line feeds of a body', async () => {
  const exchange = await startExchange();

  const response = await exchange.decryptResponse(await encryptMessage(RESPONSE_HEAD, '{\n}\n'));

  expect(await response.text()).toBe('{\n}\n');
});

test('rejects the response to an earlier attempt', async () => {
  const exchange = await startExchange(2);
  const jwe = await encryptMessage(RESPONSE_HEAD);

  await expect(exchange.decryptResponse(jwe)).rejects.toMatchObject(INVALID_RESPONSE);
});

test('rejects an event as a response', async () => {
  const exchange = await startExchange();
  const jwe = await encryptMessage({ ...RESPONSE_HEAD, ...EVENT_HEAD });

  await expect(exchange.decryptResponse(jwe)).rejects.toMatchObject(INVALID_RESPONSE);
});

test('rejects a response as an event', async () => {
  const exchange = await startExchange();
  const jwe = await encryptMessage({ ...EVENT_HEAD, ...RESPONSE_HEAD });

  await expect(exchange.decryptEvent(jwe)).rejects.toMatchObject(INVALID_RESPONSE);
});

test('rejects an event of another stream', async () => {
  const exchange = await startExchange();
  const jwe = await encryptMessage({ ...EVENT_HEAD, requestId: 'id-9' });

  await expect(exchange.decryptEvent(jwe)).rejects.toMatchObject(INVALID_RESPONSE);
});

test('rejects a plaintext without a line feed', async () => {
  const exchange = await startExchange();
  const jwe = await codec.encryptJwe(KEY, JSON.stringify(RESPONSE_HEAD));

  await expect(exchange.decryptResponse(jwe)).rejects.toMatchObject(INVALID_RESPONSE);
});

import { getEventListeners } from 'node:events';
import { nodeCipher } from '@tests/support/node-cipher';
import {
  createClient,
  createStubbedFetch,
  decryptRequest,
  PAY_REQUEST,
  PAY_RESPONSE,
} from './fixtures';

jest.useFakeTimers();

/** expo/fetch rejects with a plain Error subclass, not with the TypeError that ky recognises. */
const NETWORK_ERROR = new Error('fetch failed: Could not connect to the server.');

const refuseConnection = () => Promise.reject(NETWORK_ERROR);
const stallHeaders = () => new Promise<Response>(() => {});
const createStalledResponse = (status: number) =>
  new Response(new ReadableStream(), { status, headers: { 'content-type': 'text/event-stream' } });

/** Runs all timers, and returns the result of `call` with its virtual duration. */
async function measureCall(call: Promise<object>) {
  const startTimeMs = Date.now();
  const measurement = call.then((result) => ({ ...result, elapsedMs: Date.now() - startTimeMs }));
  await jest.runAllTimersAsync();
  return measurement;
}

async function listRetriedHeads() {
  const fetch = createStubbedFetch(200, PAY_RESPONSE).mockRejectedValueOnce(NETWORK_ERROR);
  await measureCall(createClient(fetch).sendWrite(PAY_REQUEST));
  return Promise.all(
    fetch.mock.calls.map(async ([, { body }]) => (await decryptRequest(body)).head),
  );
}

test('retries a write with the same idempotency key', async () => {
  const heads = await listRetriedHeads();

  expect(heads.map(({ headers }) => headers['idempotency-key'])).toEqual(['op-1', 'op-1']);
});

test('retries a write with a new requestId', async () => {
  const [first, second] = await listRetriedHeads();

  expect(second.requestId).not.toBe(first.requestId);
});

test('ends the retries of a write within 8 s', async () => {
  const result = await measureCall(createClient(refuseConnection).sendWrite(PAY_REQUEST));

  expect(result).toMatchObject({ error: { type: 'unreachable' }, elapsedMs: 7750 });
});

test('ends the retries of a status request within 1 s', async () => {
  const result = await measureCall(createClient(refuseConnection).getStatus());

  expect(result).toMatchObject({ error: { type: 'unreachable' }, elapsedMs: 750 });
});

test('does not retry a snapshot request', async () => {
  const result = await measureCall(createClient(refuseConnection).getSnapshot(null));

  expect(result).toMatchObject({ error: { type: 'unreachable' }, elapsedMs: 0 });
});

test('does not retry a response with Retry-After', async () => {
  const fetch = jest.fn(
    async () => new Response('', { status: 503, headers: { 'retry-after': '1' } }),
  );

  await measureCall(createClient(fetch).getCatalog());

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('times out after 8 s without headers', async () => {
  const result = await measureCall(createClient(stallHeaders).sendWrite(PAY_REQUEST));

  expect(result).toMatchObject({ error: { type: 'timeout' }, elapsedMs: 8000 });
});

test.each([200, 422])('counts a retry and a stalled %i body toward one timeout', async (status) => {
  const fetch = jest
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue(createStalledResponse(status));

  const result = await measureCall(createClient(fetch).sendWrite(PAY_REQUEST));

  expect(result).toMatchObject({ error: { type: 'timeout' }, elapsedMs: 8000 });
});

test('aborts a request that times out', async () => {
  const fetch = jest.fn().mockResolvedValue(createStalledResponse(200));

  await measureCall(createClient(fetch).getCatalog());

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('keeps an event stream open beyond the timeout', async () => {
  const onEnd = jest.fn();
  const client = createClient(async () => createStalledResponse(200));

  void client.streamEvents(jest.fn(), new AbortController().signal).then(onEnd);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onEnd).not.toHaveBeenCalled();
});

test('settles at once when aborted between retries', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 100);

  const result = await measureCall(
    createClient(refuseConnection).sendWrite(PAY_REQUEST, controller.signal),
  );

  expect(result).toMatchObject({ error: { type: 'unreachable' }, elapsedMs: 100 });
});

test('sends nothing if the signal is already aborted', async () => {
  const fetch = jest.fn();

  await createClient(fetch).sendWrite(PAY_REQUEST, AbortSignal.abort());

  expect(fetch).not.toHaveBeenCalled();
});

test('passes an aborted signal to fetch if the call is aborted during the encryption', async () => {
  const controller = new AbortController();
  const fetch = jest.fn(refuseConnection);
  const { encryptText } = nodeCipher;
  jest.spyOn(nodeCipher, 'encryptText').mockImplementationOnce((...parameters) => {
    controller.abort();
    return encryptText(...parameters);
  });

  await measureCall(createClient(fetch).sendWrite(PAY_REQUEST, controller.signal));

  expect(fetch.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
});

test('leaves no listener on the signal of the caller', async () => {
  const { signal } = new AbortController();

  await measureCall(createClient(refuseConnection).getSnapshot(null, signal));

  expect(getEventListeners(signal, 'abort')).toHaveLength(0);
});

import * as reactNativeClasses from 'whatwg-fetch';
import {
  createClient,
  decryptRequest,
  encryptResponse,
  OVERSIZED_JWE,
  PAY_REQUEST,
  PAY_RESPONSE,
} from './fixtures';

// On a phone, the global fetch classes come from whatwg-fetch and support no streams, while
// expo/fetch returns a streaming response of another class. Node's Response stands in for that one.
const StreamingResponse = Response;

beforeAll(() => {
  const { Headers, Request, Response } = reactNativeClasses;
  Object.assign(globalThis, { Headers, Request, Response });
});

function createExpoResponse(text: string) {
  const { status, body } = new StreamingResponse(text);
  return { [Symbol.toStringTag]: 'Response', status, body, headers: new Headers() };
}

test('reads a response body with non-ASCII text', async () => {
  const payment = { ...PAY_RESPONSE.payment, registerReceiptNo: 'Käsespätzle €' };
  const client = createClient(async (_, { body }) =>
    createExpoResponse(await encryptResponse(body, 200, { ...PAY_RESPONSE, payment })),
  );

  expect(await client.sendWrite(PAY_REQUEST)).toMatchObject({ value: { payment } });
});

test('enforces the response size limit', async () => {
  const fetch = jest.fn().mockResolvedValue(createExpoResponse(OVERSIZED_JWE));

  expect(await createClient(fetch).getCatalog()).toMatchObject({
    error: { type: 'response_too_large' },
  });
});

test('keeps the token, the body and the redirect mode on a retry', async () => {
  const fetch = jest
    .fn()
    .mockRejectedValueOnce(new Error('fetch failed'))
    .mockResolvedValue(createExpoResponse('{}'));

  await createClient(fetch).renameDevice('Käsespätzle €');

  const [, options] = fetch.mock.calls[1];
  const { head, body } = await decryptRequest(options.body);
  expect([head.headers.authorization, body, options.redirect]).toEqual([
    'Bearer token-1',
    '{"deviceLabel":"Käsespätzle €"}',
    'manual',
  ]);
});

import * as reactNativeClasses from 'whatwg-fetch';
import { createClient, OVERSIZED_TEXT, PAY_REQUEST, PAY_RESPONSE } from './fixtures';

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

test('reads a response body', async () => {
  const fetch = jest.fn().mockResolvedValue(createExpoResponse(JSON.stringify(PAY_RESPONSE)));

  expect(await createClient(fetch).sendWrite(PAY_REQUEST)).toEqual({
    ok: true,
    value: PAY_RESPONSE,
  });
});

test('enforces the response size limit', async () => {
  const fetch = jest.fn().mockResolvedValue(createExpoResponse(OVERSIZED_TEXT));

  expect(await createClient(fetch).getCatalog()).toMatchObject({
    error: { type: 'response_too_large' },
  });
});

test('keeps the token, the body and the redirect mode on a retry', async () => {
  const fetch = jest
    .fn()
    .mockRejectedValueOnce(new Error('fetch failed'))
    .mockResolvedValue(createExpoResponse('{}'));

  await createClient(fetch).renameDevice('Jörg');

  const [request, options] = fetch.mock.calls[1];
  expect([request.headers.get('authorization'), await request.text(), options.redirect]).toEqual([
    'Bearer token-1',
    '{"deviceLabel":"Jörg"}',
    'manual',
  ]);
});

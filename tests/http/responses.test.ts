import {
  CLOSED_RECEIPT,
  createClient,
  createStubbedClient,
  OVERSIZED_TEXT,
  PAY_REQUEST,
  PAY_RESPONSE,
} from './fixtures';

const HTML = '<html><body>Guest Wi-Fi</body></html>';
const OTHER_RECEIPT = { ...CLOSED_RECEIPT, id: 'r-2' };
const OTHER_PAYMENT = { ...PAY_RESPONSE.payment, receiptId: 'r-2' };

const createErrorBody = (code: string, fields = {}) => ({ code, message: 'Text', ...fields });

describe('sendWrite', () => {
  const sendPayment = (status: number, body: object | string | null) =>
    createStubbedClient(status, body).sendWrite(PAY_REQUEST);

  test.each([200, 400, 401, 403, 404, 409, 413, 422, 429])(
    'reports HTML with status %i as invalid_response',
    async (status) => {
      expect(await sendPayment(status, HTML)).toMatchObject({
        error: { type: 'invalid_response' },
      });
    },
  );

  test.each([
    ['incomplete JSON', 200, '{"receipts":['],
    ['no content', 204, null],
    ['a success without its payment', 200, { ...PAY_RESPONSE, payment: undefined }],
    ['a success without the written receipt', 200, { ...PAY_RESPONSE, receipts: [OTHER_RECEIPT] }],
    ['the payment of another receipt', 200, { ...PAY_RESPONSE, payment: OTHER_PAYMENT }],
    ['a conflict without a receipt', 409, createErrorBody('receipt_closed')],
    [
      'a conflict of another receipt',
      409,
      createErrorBody('receipt_closed', { receipt: OTHER_RECEIPT }),
    ],
  ])('reports %s as invalid_response', async (_, status, body) => {
    expect(await sendPayment(status, body)).toMatchObject({ error: { type: 'invalid_response' } });
  });

  test.each([
    [401, 'unauthorized'],
    [503, 'plugin_disabled'],
  ])('maps a well-formed %i to %s', async (status, type) => {
    expect(await sendPayment(status, createErrorBody(type))).toEqual({
      ok: false,
      error: { type },
    });
  });

  test.each([500, 502, 503])('reports HTML with status %i as server_error', async (status) => {
    expect(await sendPayment(status, HTML)).toMatchObject({ error: { type: 'server_error' } });
  });

  test.each([400, 404, 413, 422])(
    'maps a well-formed %i with any code to a refusal',
    async (status) => {
      const result = await sendPayment(status, createErrorBody('day_closed'));

      expect(result).toEqual({
        ok: false,
        error: { type: 'refused', code: 'day_closed', message: 'Text' },
      });
    },
  );

  test.each([200, 422])('refuses an oversized body with status %i', async (status) => {
    const result = await sendPayment(status, OVERSIZED_TEXT);

    expect(result).toMatchObject({ error: { type: 'response_too_large' } });
  });

  test('ignores unknown fields', async () => {
    const result = await sendPayment(200, { ...PAY_RESPONSE, fiscalSignature: 'abc' });

    expect(result).toEqual({ ok: true, value: PAY_RESPONSE });
  });
});

test.each([
  [200, PAY_RESPONSE, 'invalid_response'],
  [400, createErrorBody('invalid_request'), 'invalid_response'],
  [401, createErrorBody('unauthorized'), 'invalid_response'],
  [401, createErrorBody('unknown_device'), 'unknown_device'],
  [409, createErrorBody('receipt_closed', { receipt: CLOSED_RECEIPT }), 'invalid_response'],
  [413, createErrorBody('invalid_request'), 'invalid_response'],
  [422, createErrorBody('payment_invalid'), 'invalid_response'],
  [422, createErrorBody('pairing_code_invalid'), 'unknown_device'],
  [500, {}, 'server_error'],
  [503, createErrorBody('plugin_disabled'), 'plugin_disabled'],
])('reports an unencrypted %i as a transport error (%#)', async (status, body, type) => {
  const client = createClient(async () => Response.json(body, { status }));

  const { error } = await client.sendWrite(PAY_REQUEST);

  expect(error).toEqual({ type, cause: expect.any(Error) });
});

describe('resolveWrite', () => {
  const createResolution = (httpStatus: number, body: object) => ({
    status: 'completed',
    httpStatus,
    body,
  });

  test.each([
    ['a refusal of the resolve call', 404, createErrorBody('not_found')],
    ['a malformed stored success', 200, createResolution(200, { receipts: [CLOSED_RECEIPT] })],
    [
      'a stored status that settles nothing',
      200,
      createResolution(401, createErrorBody('unauthorized')),
    ],
  ])('leaves the outcome unknown after %s', async (_, status, body) => {
    const result = await createStubbedClient(status, body).resolveWrite(PAY_REQUEST);

    expect(result).toMatchObject({ error: { type: 'invalid_response' } });
  });
});

test('returns the protocolVersion of a newer register with another status shape', async () => {
  const client = createClient(async () => Response.json({ protocolVersion: 3, register: {} }));

  expect(await client.getStatus()).toMatchObject({ value: { protocolVersion: 3 } });
});

test('rejects status 304 for a snapshot request without an ETag', async () => {
  const result = await createStubbedClient(304, null).getSnapshot(null);

  expect(result).toMatchObject({ error: { type: 'invalid_response' } });
});

test('returns the exception of fetch as the cause', async () => {
  const exception = new Error('The network connection was lost');

  const result = await createClient(() => Promise.reject(exception)).getSnapshot(null);

  expect(result).toEqual({ ok: false, error: { type: 'unreachable', cause: exception } });
});

test('returns the syntax error of a body as the cause', async () => {
  const result = await createStubbedClient(200, HTML).getCatalog();

  expect(result).toMatchObject({ error: { cause: { name: 'SyntaxError' } } });
});

test.each([
  [200, 1],
  [500, 0],
])('reports the body of a snapshot with status %i as progress %i times', async (status, count) => {
  const onProgress = jest.fn();

  await createClient(async () => new Response('{}', { status })).getSnapshot(null, undefined, {
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledTimes(count);
});

import type { WriteRequest } from '@/domain/write';
import type { RegisterEvent } from '@/register/events';
import { formatMessage, HEAD_SCHEMAS, parseMessage } from '@/register/http/envelope';
import { createJweCodec } from '@/register/http/jwe';
import type { TransportOptions } from '@/register/http/transport';
import type { RegisterClient } from '@/register/register-client';
import { nodeCipher } from '@tests/support/node-cipher';
import { createNodeClient } from '@tests/support/node-client';

export const TIMESTAMP = '2027-01-10T19:00:00.000Z';
export const OVERSIZED_TEXT = 'x'.repeat(8 * 1024 * 1024 + 1);
/** Exceeds the limit that applies before decryption. */
export const OVERSIZED_JWE = 'x'.repeat(12 * 1024 * 1024 + 1);

export const CLOSED_RECEIPT = {
  id: 'r-1',
  tableId: 't-1',
  state: 'closed',
  lines: [],
  totalCents: 900,
  version: 2,
  sequenceNumber: 2,
  createdBy: 'device',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  lock: null,
  unbookedPayments: [],
  mergedReceiptIds: [],
};

export const PAY_REQUEST = {
  id: 'op-1',
  epoch: 'epoch-1',
  receiptId: 'r-1',
  baseVersion: 1,
  kind: 'pay',
  payload: { parts: [{ method: 'debit', amountCents: 900 }] },
} satisfies WriteRequest;

export const PAY_RESPONSE = {
  receipts: [CLOSED_RECEIPT],
  payment: {
    receiptId: 'r-1',
    parts: PAY_REQUEST.payload.parts,
    changeCents: 0,
    status: 'confirmed',
    registerReceiptNo: 'Süd-0001',
  },
  printStatus: 'printed',
};

const DEVICE_KEY = { keyId: 'device-1', secret: Buffer.alloc(32, 1).toString('base64url') };

const codec = createJweCodec(nodeCipher);

export function createClient(fetch: TransportOptions['fetch'], port = 8470): RegisterClient {
  const credentials = {
    deviceId: 'device-1',
    deviceToken: 'token-1',
    deviceKey: DEVICE_KEY.secret,
  };
  return createNodeClient({ host: '127.0.0.1', port }, credentials, {
    getLanguage: () => 'de',
    fetch,
  });
}

export async function decryptRequest(jwe: string, key = DEVICE_KEY) {
  return parseMessage(HEAD_SCHEMAS.request, await codec.decryptJwe(key, jwe));
}

/** Returns the register's message for `requestJwe`. A `body` that is not a string is sent as JSON. */
async function encryptReply(requestJwe: string, headFields: object, body: unknown) {
  const { requestId } = (await decryptRequest(requestJwe)).head;
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return codec.encryptJwe(DEVICE_KEY, formatMessage({ requestId, ...headFields }, text));
}

export function encryptResponse(requestJwe: string, status: number, body: object | string) {
  return encryptReply(requestJwe, { type: 'response', status, headers: {} }, body);
}

/** Returns a fetch that answers every request with `status` and `body` inside the envelope. */
export function createStubbedFetch(status: number, body: object | string | null) {
  return jest.fn(
    async (_, request) => new Response(await encryptResponse(request.body, status, body ?? '')),
  );
}

export function createStubbedClient(status: number, body: object | string | null): RegisterClient {
  return createClient(createStubbedFetch(status, body));
}

/** Returns a client whose stream carries `events` and arrives in the chunks of `splitText(text)`. */
export function createStreamingClient(events: unknown[], splitText = (text: string) => [text]) {
  return createClient(async (_, request) => {
    const jwes = await Promise.all(
      events.map((event, eventIndex) =>
        encryptReply(request.body, { type: 'event', eventIndex }, event),
      ),
    );
    const chunks = splitText(jwes.map((jwe) => `data: ${jwe}\n\n`).join(''));
    return new Response(ReadableStream.from(chunks.map((chunk) => Buffer.from(chunk))), {
      headers: { 'content-type': 'text/event-stream; charset=utf-8' },
    });
  });
}

export async function collectEvents(client: RegisterClient) {
  const events: RegisterEvent[] = [];
  const { signal } = new AbortController();
  const error = await client.streamEvents((event) => events.push(event), signal);
  return { events, error };
}

import type { WriteRequest } from '@/domain/write';
import type { RegisterEvent } from '@/register/events';
import { createHttpClient } from '@/register/http/http-client';
import type { TransportOptions } from '@/register/http/transport';
import type { RegisterClient } from '@/register/register-client';

export const TIMESTAMP = '2027-01-10T19:00:00.000Z';
export const OVERSIZED_TEXT = 'x'.repeat(8 * 1024 * 1024 + 1);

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

export function createClient(fetch: TransportOptions['fetch'], port = 8470): RegisterClient {
  const address = { host: '127.0.0.1', port };
  return createHttpClient({ address, deviceToken: 'token-1', language: 'de', fetch });
}

/** Returns a client whose fetch answers every request with `status` and `body`. */
export function createStubbedClient(status: number, body: object | string | null): RegisterClient {
  const text = body === null || typeof body === 'string' ? body : JSON.stringify(body);
  return createClient(async () => new Response(text, { status }));
}

export const encodeEvents = (...events: object[]) =>
  Buffer.from(events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''));

export function createStreamingClient(chunks: Uint8Array[]) {
  const headers = { 'content-type': 'text/event-stream; charset=utf-8' };
  return createClient(async () => new Response(ReadableStream.from(chunks), { headers }));
}

export async function collectEvents(client: RegisterClient) {
  const events: RegisterEvent[] = [];
  const { signal } = new AbortController();
  const error = await client.streamEvents((event) => events.push(event), signal);
  return { events, error };
}

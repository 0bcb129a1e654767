import { z } from 'zod';
import type { Receipt } from '@/domain/order/receipt';
import type { RegisterResult } from '@/register/errors';
import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import { decodeResponse, INVALID_RESPONSE } from './decode-response';
import { ENDPOINTS, type Endpoint } from './endpoints';
import { streamEvents } from './event-stream';
import { tolerantCatalogSchema, tolerantSnapshotSchema } from './record-schemas';
import { canApplySnapshot, formatResumeHeaders } from './resume';
import {
  createTransport,
  RETRY_LIMITS,
  type RequestOptions,
  type TransportOptions,
} from './transport';
import { resolveWrite, sendWrite } from './writes';

/** A newer protocol may change every status field except protocolVersion. */
const anyStatusSchema = ENDPOINTS.getStatus.response.or(
  z
    .object({ protocolVersion: z.int().gt(PROTOCOL_VERSION) })
    .transform((status) => ({ ...status, registerId: '', registerName: '' })),
);

/** A register that knows no key for a pairing request cannot encrypt its refusal. */
const UNKNOWN_CODE = {
  ok: false,
  error: { type: 'refused', code: 'pairing_code_invalid', message: '' },
} as const;

export function createHttpClient(transportOptions: TransportOptions): RegisterClient {
  const sendRequest = createTransport(transportOptions);

  function callEndpoint<Value>(
    endpoint: Omit<Endpoint, 'response'> & { response: z.ZodType<Value> },
    options: RequestOptions = {},
  ) {
    return sendRequest(endpoint, options, (response) =>
      decodeResponse(endpoint.response, response),
    );
  }

  async function callReceiptEndpoint(
    endpoint: Omit<Endpoint, 'response'> & { response: z.ZodType<{ receipts: Receipt[] }> },
    epoch: string | undefined,
    options: RequestOptions,
  ): Promise<RegisterResult<Receipt[]>> {
    const headers = epoch === undefined ? undefined : { 'register-epoch': epoch };
    const result = await callEndpoint(endpoint, { ...options, headers });
    return result.ok ? { ok: true, value: result.value.receipts } : result;
  }

  return {
    getStatus: (signal) =>
      callEndpoint({ ...ENDPOINTS.getStatus, response: anyStatusSchema }, { signal }),
    async pairDevice({ code, idempotencyKey, ...body }, signal) {
      const result = await callEndpoint(ENDPOINTS.pairDevice, {
        pairingCode: code,
        headers: { 'idempotency-key': idempotencyKey },
        body,
        retryLimit: RETRY_LIMITS.untilTimeout,
        signal,
      });
      return !result.ok && result.error.type === 'unknown_device' ? UNKNOWN_CODE : result;
    },
    renameDevice: (deviceLabel) => callEndpoint(ENDPOINTS.renameDevice, { body: { deviceLabel } }),
    unpairDevice: () => callEndpoint(ENDPOINTS.unpairDevice),
    getCatalog: () => callEndpoint({ ...ENDPOINTS.getCatalog, response: tolerantCatalogSchema }),
    getSnapshot(etag, signal, { resumePoint, onProgress } = {}) {
      const headers = formatResumeHeaders(resumePoint);
      if (etag !== null) headers['if-none-match'] = etag;
      const options = { headers, retryLimit: RETRY_LIMITS.none, signal, onProgress };
      return sendRequest(ENDPOINTS.getSnapshot, options, async (response) => {
        if (etag !== null && response.status === 304) return { ok: true, value: null };
        const result = await decodeResponse(tolerantSnapshotSchema, response);
        if (!result.ok) return result;
        if (!canApplySnapshot(result.value, resumePoint)) return INVALID_RESPONSE;
        return { ok: true, value: { snapshot: result.value, etag: response.headers.get('etag') } };
      });
    },
    streamEvents: (onEvent, signal, options = {}) =>
      streamEvents(sendRequest, onEvent, signal, options),
    sendWrite: (request, signal) => sendWrite(sendRequest, request, signal),
    resolveWrite: (request, signal) => resolveWrite(sendRequest, request, signal),
    lockReceipt: (lock, baseVersion, epoch) =>
      callReceiptEndpoint(ENDPOINTS.lockReceipt, epoch, {
        pathParameters: lock,
        body: { baseVersion },
      }),
    unlockReceipt: (lock, epoch) =>
      callReceiptEndpoint(ENDPOINTS.unlockReceipt, epoch, { pathParameters: lock }),
    reportUnbookedPayment: (receiptId, body, epoch) =>
      callReceiptEndpoint(ENDPOINTS.reportUnbookedPayment, epoch, {
        pathParameters: { receiptId },
        body,
      }),
    checkVoucher: ({ receiptId, ...body }) =>
      callEndpoint(ENDPOINTS.checkVoucher, { pathParameters: { receiptId }, body }),
  };
}

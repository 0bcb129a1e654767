import { z } from 'zod';
import { catalogSchema } from '@/domain/catalog/catalog';
import { paymentSchema } from '@/domain/payment/payment';
import { counterSchema, idSchema } from '@/domain/primitives';
import { receiptSchema } from '@/domain/order/receipt';
import { epochSchema, snapshotSchema } from '@/domain/snapshot';
import { unbookedReportSchema } from '@/domain/payment/unbooked-payment';
import { voucherCheckSchema } from '@/domain/payment/voucher';
import {
  kitchenStatusPayloadSchema,
  linesPayloadSchema,
  printPayloadSchema,
  payPayloadSchema,
  printStatusSchema,
  splitPayloadSchema,
  transferPayloadSchema,
} from '@/domain/write';
import { deviceLabelSchema, eventSchema } from './wire-schemas';

/** The only call outside the envelope. Its path is the same in every protocol version. */
export const STATUS_PATH = '/api/v1/status';

export const EVENT_MEDIA_TYPE = 'text/event-stream';

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is an id. */
  path: string;
  /** By default, the device key encrypts a request and the device token authorizes it. */
  authentication?: 'none' | 'pairing_code';
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** z.null() stands for status 204. */
  response: z.ZodType;
};

const keyHeader = { 'idempotency-key': idSchema };
const epochHeader = { 'register-epoch': epochSchema };
const writeHeadersSchema = z.object({ ...keyHeader, ...epochHeader });
const optionalEpochHeaderSchema = z.object(epochHeader).partial();
const resumeHeadersSchema = z.object({
  'resume-epoch': epochSchema.optional(),
  'resume-sequence-number': z
    .string()
    .regex(/^\d{1,16}$/)
    .optional(),
});
const baseVersionField = { baseVersion: counterSchema };
const identitySchema = z.object({ registerId: idSchema, registerName: z.string() });
const receiptsSchema = z.object({ receipts: z.array(receiptSchema).min(1) });

/** The client, the simulator and the OpenAPI document all derive from this table. */
export const ENDPOINTS = {
  getStatus: {
    method: 'GET',
    path: STATUS_PATH,
    authentication: 'none',
    response: identitySchema.extend({ protocolVersion: z.int() }),
  },
  pairDevice: {
    method: 'POST',
    path: '/pairings',
    authentication: 'pairing_code',
    headers: z.object(keyHeader),
    body: z.object({ installationId: idSchema, deviceLabel: deviceLabelSchema }),
    // The token is printable ASCII, because requests return it in a header.
    response: identitySchema.extend({
      deviceId: idSchema,
      deviceLabel: deviceLabelSchema,
      deviceToken: z.string().regex(/^[!-~]{1,2048}$/),
      deviceKey: z.string().regex(/^[\w-]{43}$/),
    }),
  },
  renameDevice: {
    method: 'PATCH',
    path: '/pairings/current',
    body: z.object({ deviceLabel: deviceLabelSchema }),
    response: z.null(),
  },
  unpairDevice: { method: 'DELETE', path: '/pairings/current', response: z.null() },
  getCatalog: { method: 'GET', path: '/catalog', response: catalogSchema },
  getSnapshot: {
    method: 'GET',
    path: '/snapshot',
    headers: resumeHeadersSchema.extend({ 'if-none-match': z.string().optional() }),
    response: snapshotSchema,
  },
  streamEvents: {
    method: 'GET',
    path: '/events',
    headers: resumeHeadersSchema,
    response: eventSchema,
  },
  changeLines: {
    method: 'POST',
    path: '/receipts/:receiptId/lines',
    headers: writeHeadersSchema,
    body: linesPayloadSchema.extend(baseVersionField),
    response: receiptsSchema.extend({ printStatus: printStatusSchema }),
  },
  splitReceipt: {
    method: 'POST',
    path: '/receipts/:receiptId/split',
    headers: writeHeadersSchema,
    body: splitPayloadSchema.extend(baseVersionField),
    response: receiptsSchema.extend({ printStatus: printStatusSchema.optional() }),
  },
  transferReceipt: {
    method: 'POST',
    path: '/receipts/:receiptId/transfer',
    headers: writeHeadersSchema,
    body: transferPayloadSchema.extend(baseVersionField),
    response: receiptsSchema.extend({ printStatus: printStatusSchema.optional() }),
  },
  payReceipt: {
    method: 'POST',
    path: '/receipts/:receiptId/payment',
    headers: writeHeadersSchema,
    body: payPayloadSchema.extend(baseVersionField),
    response: receiptsSchema.extend({
      payment: paymentSchema,
      printStatus: printStatusSchema,
      kitchenPrintStatus: printStatusSchema.optional(),
    }),
  },
  setKitchenStatus: {
    method: 'POST',
    path: '/receipts/:receiptId/kitchen-status',
    headers: writeHeadersSchema,
    body: kitchenStatusPayloadSchema,
    response: receiptsSchema.extend({ printStatus: printStatusSchema }),
  },
  assignReceipt: {
    method: 'POST',
    path: '/receipts/:receiptId/assignment',
    headers: writeHeadersSchema,
    body: z.object({}),
    response: receiptsSchema,
  },
  printDocument: {
    method: 'POST',
    path: '/receipts/:receiptId/print',
    headers: writeHeadersSchema,
    body: printPayloadSchema,
    response: receiptsSchema.extend({ printStatus: printStatusSchema }),
  },
  resolveOperation: {
    method: 'POST',
    path: '/operations/:operationId/resolve',
    headers: z.object(epochHeader),
    response: z.discriminatedUnion('status', [
      z.object({ status: z.literal('completed'), httpStatus: z.int(), body: z.unknown() }),
      z.object({ status: z.literal('aborted'), message: z.string().optional() }),
    ]),
  },
  lockReceipt: {
    method: 'PUT',
    path: '/receipts/:receiptId/locks/:lockId',
    headers: optionalEpochHeaderSchema,
    body: z.object(baseVersionField),
    response: receiptsSchema,
  },
  unlockReceipt: {
    method: 'DELETE',
    path: '/receipts/:receiptId/locks/:lockId',
    headers: optionalEpochHeaderSchema,
    response: receiptsSchema,
  },
  reportUnbookedPayment: {
    method: 'PUT',
    path: '/receipts/:receiptId/unbooked-payment',
    headers: optionalEpochHeaderSchema,
    body: unbookedReportSchema,
    response: receiptsSchema,
  },
  checkVoucher: {
    method: 'POST',
    path: '/receipts/:receiptId/voucher-check',
    body: payPayloadSchema.extend({ code: z.string() }),
    response: voucherCheckSchema,
  },
} as const satisfies Record<string, Endpoint>;

/** Replaces each `:name` segment of endpoint.path with getSegment(name). */
export function formatPath(endpoint: Endpoint, getSegment: (name: string) => string): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => getSegment(name));
}

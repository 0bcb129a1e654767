import { z } from 'zod';
import type { Language } from '@/domain/language';
import { counterSchema, idSchema } from '@/domain/primitives';
import { NEW_RECEIPT_VERSION, type Receipt } from '@/domain/order/receipt';
import { epochSchema } from '@/domain/snapshot';
import {
  linesPayloadSchema,
  payPayloadSchema,
  splitPayloadSchema,
  transferPayloadSchema,
  type TransferPayload,
  type WriteRequest,
  type WriteResponse,
} from '@/domain/write';
import { applyRequestOnce } from './idempotency';
import { changeLines, mergeReceipts, splitReceipt } from './lines';
import { MESSAGES } from './messages';
import { payReceipt } from './payments';
import { createEmptyReceipt, getWritableReceipt, updateReceipt } from './receipts';
import type { Device, RegisterState } from './register-state';
import { captureResult, createRefusal, parseRequest, unwrapResult } from './rejection';

const envelopeSchema = z.object({
  id: idSchema,
  epoch: epochSchema,
  receiptId: idSchema,
  baseVersion: counterSchema,
});

const writeRequestSchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({ kind: z.literal('lines'), payload: linesPayloadSchema }),
  envelopeSchema.extend({ kind: z.literal('split'), payload: splitPayloadSchema }),
  envelopeSchema.extend({ kind: z.literal('transfer'), payload: transferPayloadSchema }),
  envelopeSchema.extend({ kind: z.literal('pay'), payload: payPayloadSchema }),
]);

function assertEpoch(state: RegisterState, epoch: string): void {
  if (epoch !== state.epoch) throw createRefusal('epoch_changed', MESSAGES.epochChanged);
}

function transferReceipt(
  state: RegisterState,
  device: Device,
  source: Receipt,
  { tableId, mergeTarget }: TransferPayload,
): Receipt[] {
  if (!state.catalog.capabilities.includes('transfer')) {
    throw createRefusal('not_found', MESSAGES.unsupported);
  }
  if (!mergeTarget) {
    const isListed = state.catalog.tables.some(({ id }) => id === tableId);
    if (!isListed) throw createRefusal('not_found', MESSAGES.tableNotFound);
    return [updateReceipt(state, source, { tableId })];
  }
  const target = getWritableReceipt(state, device, mergeTarget);
  if (target.id === source.id || target.tableId !== tableId) {
    throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  }
  return mergeReceipts(state, source, target);
}

function getOrCreateReceipt(state: RegisterState, device: Device, request: WriteRequest): Receipt {
  const id = request.receiptId;
  const isNew = request.baseVersion === NEW_RECEIPT_VERSION && !state.receiptsById.has(id);
  return isNew && request.kind === 'lines'
    ? createEmptyReceipt(state, { id, tableId: request.payload.tableId, createdBy: 'device' })
    : getWritableReceipt(state, device, request);
}

function applyWrite(state: RegisterState, device: Device, request: WriteRequest): WriteResponse {
  const receipt = getOrCreateReceipt(state, device, request);
  switch (request.kind) {
    case 'lines': {
      const result = changeLines(state, receipt, request.payload);
      return { receipts: [result.receipt], printStatus: result.printStatus };
    }
    case 'split':
      return { receipts: splitReceipt(state, receipt, request.payload) };
    case 'transfer':
      return { receipts: transferReceipt(state, device, receipt, request.payload) };
    case 'pay':
      return payReceipt(state, receipt, request.payload.parts);
  }
}

export function handleWrite(
  state: RegisterState,
  device: Device,
  input: WriteRequest,
  language: Language,
): WriteResponse {
  const request = parseRequest(writeRequestSchema, input);
  assertEpoch(state, request.epoch);
  // Check the idempotency key before baseVersion: a retry carries a stale version.
  return applyRequestOnce(state.writeResultsByKey, request.id, request, () =>
    captureResult(language, () => applyWrite(state, device, request)),
  );
}

export function resolveWrite(
  state: RegisterState,
  { id, epoch }: Pick<WriteRequest, 'id' | 'epoch'>,
  language: Language,
): WriteResponse {
  assertEpoch(state, epoch);
  const message = MESSAGES.operationAborted[language];
  // Storing the refusal blocks a request with this key that is still in the network.
  const stored = state.writeResultsByKey.get(id) ?? {
    fingerprint: null,
    result: { ok: false, error: { type: 'refused', code: 'operation_aborted', message } },
  };
  state.writeResultsByKey.set(id, stored);
  return unwrapResult(stored.result);
}

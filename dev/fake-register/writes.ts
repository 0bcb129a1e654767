import { z } from 'zod';
import type { Language } from '@/domain/language';
import { counterSchema, idSchema } from '@/domain/primitives';
import { NEW_RECEIPT_VERSION, type Receipt } from '@/domain/order/receipt';
import { epochSchema } from '@/domain/snapshot';
import {
  kitchenStatusPayloadSchema,
  linesPayloadSchema,
  printPayloadSchema,
  payPayloadSchema,
  splitPayloadSchema,
  transferPayloadSchema,
  type TransferPayload,
  type WriteRequest,
  type WriteResponse,
} from '@/domain/write';
import { applyRequestOnce } from './idempotency';
import { changeLines, mergeReceipts, splitReceipt } from './receipts/lines';
import { MESSAGES } from './messages';
import { payReceipt } from './payment/payments';
import { printTableChange } from './receipts/printer';
import {
  createEmptyReceipt,
  getActiveReceipt,
  saveReceipt,
  getWritableReceipt,
  updateReceipt,
} from './receipts/receipts';
import type { Device, RegisterState } from './register-state';
import { captureResult, createRefusal, parseRequest, unwrapResult } from './rejection';
import { assertCapability, hasCapability } from './service/capabilities';
import { setKitchenStatus } from './service/kitchen';
import { printDocument } from './service/print-requests';

const unversionedSchema = z.object({ id: idSchema, epoch: epochSchema, receiptId: idSchema });
const versionedSchema = unversionedSchema.extend({ baseVersion: counterSchema });

const writeRequestSchema = z.discriminatedUnion('kind', [
  versionedSchema.extend({ kind: z.literal('lines'), payload: linesPayloadSchema }),
  versionedSchema.extend({ kind: z.literal('split'), payload: splitPayloadSchema }),
  versionedSchema.extend({ kind: z.literal('transfer'), payload: transferPayloadSchema }),
  versionedSchema.extend({ kind: z.literal('pay'), payload: payPayloadSchema }),
  unversionedSchema.extend({
    kind: z.literal('kitchen_status'),
    payload: kitchenStatusPayloadSchema,
  }),
  unversionedSchema.extend({ kind: z.literal('assignment'), payload: z.object({}) }),
  unversionedSchema.extend({ kind: z.literal('print'), payload: printPayloadSchema }),
]);

export function assertEpoch(state: RegisterState, epoch: string): void {
  if (epoch !== state.epoch) throw createRefusal('epoch_changed', MESSAGES.epochChanged);
}

function transferReceipt(
  state: RegisterState,
  device: Device,
  source: Receipt,
  { tableId, mergeTarget }: TransferPayload,
): WriteResponse {
  assertCapability(state, 'transfer');
  if (!mergeTarget) {
    const isListed = state.catalog.tables.some(({ id }) => id === tableId);
    if (!isListed) throw createRefusal('not_found', MESSAGES.tableNotFound);
    const receipt = updateReceipt(state, source, { tableId });
    return { receipts: [receipt], ...printTableChange(state, source, receipt, source.lines) };
  }
  const target = getWritableReceipt(state, device, mergeTarget);
  if (target.id === source.id || target.tableId !== tableId) {
    throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  }
  return {
    receipts: mergeReceipts(state, source, target),
    ...printTableChange(state, source, target, source.lines),
  };
}

function writeLines(
  state: RegisterState,
  device: Device,
  request: WriteRequest & { kind: 'lines' },
): WriteResponse {
  const { receiptId: id, baseVersion, payload } = request;
  const isNew = baseVersion === NEW_RECEIPT_VERSION && !state.receiptsById.has(id);
  const source = isNew
    ? createEmptyReceipt(state, { id, tableId: payload.tableId, createdBy: 'device' })
    : getWritableReceipt(state, device, request);
  const isAssigned = hasCapability(state, 'courses') && payload.additions.length > 0;
  const assignment = isAssigned && { assignedDevice: source.assignedDevice ?? { ...device } };
  const { receipt, printStatus } = changeLines(state, { ...source, ...assignment }, payload);
  return { receipts: [receipt], printStatus };
}

function applyWrite(state: RegisterState, device: Device, request: WriteRequest): WriteResponse {
  switch (request.kind) {
    case 'lines':
      return writeLines(state, device, request);
    case 'split':
      return splitReceipt(state, getWritableReceipt(state, device, request), request.payload);
    case 'transfer':
      return transferReceipt(
        state,
        device,
        getWritableReceipt(state, device, request),
        request.payload,
      );
    case 'pay':
      return payReceipt(state, getWritableReceipt(state, device, request), request.payload.parts);
    case 'kitchen_status': {
      assertCapability(state, 'courses');
      const { lineIds, status } = request.payload;
      const result = setKitchenStatus(
        state,
        getActiveReceipt(state, request.receiptId),
        lineIds,
        status,
      );
      return { receipts: [result.receipt], printStatus: result.printStatus };
    }
    case 'assignment': {
      assertCapability(state, 'courses');
      const receipt = getActiveReceipt(state, request.receiptId);
      return { receipts: [saveReceipt(state, { ...receipt, assignedDevice: { ...device } })] };
    }
    case 'print':
      assertCapability(state, 'prints');
      return printDocument(state, request.receiptId, request.payload);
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

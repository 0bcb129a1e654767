import { mapValues } from 'es-toolkit/object/mapValues';
import type { WriteRequest, WriteResponse } from '@/domain/write';
import { isRejection, type RegisterResult } from '@/register/errors';
import { decodeBody, decodeResponse, INVALID_RESPONSE } from './decode-response';
import { ENDPOINTS } from './endpoints';
import { createTolerantWriteSchema } from './record-schemas';
import { RETRY_LIMITS, type SendRequest } from './transport';

type WriteResult = RegisterResult<WriteResponse>;

export const ENDPOINTS_BY_KIND = {
  lines: ENDPOINTS.changeLines,
  split: ENDPOINTS.splitReceipt,
  transfer: ENDPOINTS.transferReceipt,
  pay: ENDPOINTS.payReceipt,
  kitchen_status: ENDPOINTS.setKitchenStatus,
  assignment: ENDPOINTS.assignReceipt,
  print: ENDPOINTS.printDocument,
};

const RESPONSE_SCHEMAS_BY_KIND = mapValues(ENDPOINTS_BY_KIND, ({ response }) =>
  createTolerantWriteSchema(response),
);

function listWrittenReceiptIds({ kind, payload, receiptId }: WriteRequest): string[] {
  if (kind === 'split') return [receiptId, payload.newReceiptId];
  if (kind === 'transfer' && payload.mergeTarget) return [receiptId, payload.mergeTarget.receiptId];
  return [receiptId];
}

/** False if `result` has other receipts than `request` writes. An unreadable id matches any. */
function matchesRequest(request: WriteRequest, result: WriteResult): boolean {
  const receiptIds = listWrittenReceiptIds(request);
  if (!result.ok) {
    return result.error.type !== 'conflict' || receiptIds.includes(result.error.receipt.id);
  }
  const { receipts, malformedReceipts = [], payment } = result.value;
  if (payment && payment.receiptId !== request.receiptId) return false;
  const returnedIds = [...receipts, ...malformedReceipts].map(({ id }) => id);
  return returnedIds.includes(null) || receiptIds.every((id) => returnedIds.includes(id));
}

export function sendWrite(
  sendRequest: SendRequest,
  request: WriteRequest,
  signal?: AbortSignal,
): Promise<WriteResult> {
  const endpoint = ENDPOINTS_BY_KIND[request.kind];
  const options = {
    pathParameters: { receiptId: request.receiptId },
    headers: { 'idempotency-key': request.id, 'register-epoch': request.epoch },
    body: { ...request.payload, baseVersion: request.baseVersion },
    retryLimit: RETRY_LIMITS.untilTimeout,
    signal,
  };
  return sendRequest(endpoint, options, async (response) => {
    const result = await decodeResponse(RESPONSE_SCHEMAS_BY_KIND[request.kind], response);
    return matchesRequest(request, result) ? result : INVALID_RESPONSE;
  });
}

async function decodeResolution(request: WriteRequest, response: Response): Promise<WriteResult> {
  const resolution = await decodeResponse(ENDPOINTS.resolveOperation.response, response);
  if (!resolution.ok) {
    const { error } = resolution;
    const isEpochChanged = error.type === 'refused' && error.code === 'epoch_changed';
    // Any other rejection concerns the resolve call, and says nothing about the write.
    return isRejection(error) && !isEpochChanged ? INVALID_RESPONSE : resolution;
  }
  if (resolution.value.status === 'aborted') {
    const { message = '' } = resolution.value;
    return { ok: false, error: { type: 'refused', code: 'operation_aborted', message } };
  }
  const { httpStatus, body } = resolution.value;
  const result = decodeBody(RESPONSE_SCHEMAS_BY_KIND[request.kind], httpStatus, body);
  const isSettled = result.ok || isRejection(result.error);
  return isSettled && matchesRequest(request, result) ? result : INVALID_RESPONSE;
}

export function resolveWrite(
  sendRequest: SendRequest,
  request: WriteRequest,
  signal?: AbortSignal,
): Promise<WriteResult> {
  const options = {
    pathParameters: { operationId: request.id },
    headers: { 'register-epoch': request.epoch },
    signal,
  };
  return sendRequest(ENDPOINTS.resolveOperation, options, (response) =>
    decodeResolution(request, response),
  );
}

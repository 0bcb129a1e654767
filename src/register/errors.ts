import type { Receipt } from '@/domain/order/receipt';

/** The register rejected a request because the receipt changed. `receipt` is its current state. */
export type ConflictError = {
  type: 'conflict';
  code: 'version_conflict' | 'receipt_locked' | 'receipt_closed';
  message: string;
  receipt: Receipt;
};

/** The register rejected a request. `message` is text for the waiter. */
export type RefusalError = {
  type: 'refused';
  code: string;
  message: string;
  lineId?: string;
  voucherCode?: string;
};

/** After one of these errors, the outcome of a write is unknown. */
export type TransportErrorType =
  | 'unreachable'
  | 'timeout'
  | 'invalid_response'
  | 'response_too_large'
  | 'server_error'
  | 'unauthorized'
  /** An unencrypted response claims that the register lacks the key of the request. */
  | 'unknown_device'
  | 'plugin_disabled';

/** `cause` is the exception or validation error behind `type`, if there is one. */
type TransportError = { type: TransportErrorType; cause?: unknown };

export type RegisterError = ConflictError | RefusalError | TransportError;

export type RegisterResult<Value> =
  { ok: true; value: Value } | { ok: false; error: RegisterError };

/** True if the register has read the request and declined it. */
export function isRejection(error: RegisterError): error is ConflictError | RefusalError {
  return error.type === 'conflict' || error.type === 'refused';
}

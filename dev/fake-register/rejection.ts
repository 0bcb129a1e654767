import type { z } from 'zod';
import type { Language } from '@/domain/language';
import type { Receipt } from '@/domain/order/receipt';
import type {
  ConflictError,
  RefusalError,
  RegisterError,
  RegisterResult,
  TransportErrorType,
} from '@/register/errors';
import { MESSAGES, type LocalizedText } from './messages';

/** Rejects a request. A rule throws it before any state change, which makes each write atomic. */
export class Rejection extends Error {
  readonly localizeError: (language: Language) => RegisterError;

  constructor(code: string, localizeError: (language: Language) => RegisterError) {
    super(`The register rejected the request with code ${code}`);
    this.localizeError = localizeError;
  }
}

export function createRefusal(
  code: string,
  message: LocalizedText,
  cause: Pick<RefusalError, 'lineId' | 'voucherCode'> = {},
): Error {
  return new Rejection(code, (language) => ({
    type: 'refused',
    code,
    message: message[language],
    ...cause,
  }));
}

export function createConflict(
  code: ConflictError['code'],
  message: LocalizedText,
  receipt: Receipt,
): Error {
  return new Rejection(code, (language) => ({
    type: 'conflict',
    code,
    message: message[language],
    receipt,
  }));
}

export function createAccessError(type: TransportErrorType): Error {
  return new Rejection(type, () => ({ type }));
}

/** Returns the value of `action`, or the rejection that it throws. Other exceptions propagate. */
export function captureResult<Value>(
  language: Language,
  action: () => Value,
): RegisterResult<Value> {
  try {
    return { ok: true, value: action() };
  } catch (error) {
    if (error instanceof Rejection) return { ok: false, error: error.localizeError(language) };
    throw error;
  }
}

/** The inverse of captureResult. */
export function unwrapResult<Value>(result: RegisterResult<Value>): Value {
  if (result.ok) return result.value;
  throw new Rejection(result.error.type, () => result.error);
}

/** Returns `input` without unknown fields, or throws the refusal invalid_request. */
export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  return parsed.data;
}

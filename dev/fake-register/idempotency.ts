import type { RegisterResult } from '@/register/errors';
import { MESSAGES } from './messages';
import type { StoredResult } from './register-state';
import { createRefusal, unwrapResult } from './rejection';

/** Calls applyRequest for the first request with `key`, and replays its result for each retry. */
export function applyRequestOnce<Value>(
  resultsByKey: Map<string, StoredResult<Value>>,
  key: string,
  request: object,
  applyRequest: () => RegisterResult<Value>,
): Value {
  const fingerprint = JSON.stringify(request);
  const stored = resultsByKey.get(key) ?? { fingerprint, result: applyRequest() };
  if (stored.fingerprint !== null && stored.fingerprint !== fingerprint) {
    throw createRefusal('idempotency_key_reused', MESSAGES.keyReused);
  }
  resultsByKey.set(key, stored);
  return unwrapResult(stored.result);
}

import type { RegisterError } from '@/register/errors';
import type { SyncError } from '@/state/app-state';

/** A register has no reason to refuse a read, so a refusal counts as an invalid response. */
export function getSyncError(error: RegisterError): SyncError {
  return error.type === 'conflict' || error.type === 'refused' ? 'invalid_response' : error.type;
}

import { isRejection, type RegisterError } from '@/register/errors';
import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import type { SyncError } from '@/state/app-state';

/** A register has no reason to refuse a read, so a refusal counts as an invalid response. */
export function getSyncError(error: RegisterError): SyncError {
  return isRejection(error) ? 'invalid_response' : error.type;
}

export function findVersionError(protocolVersion: number): SyncError | null {
  if (protocolVersion === PROTOCOL_VERSION) return null;
  return protocolVersion > PROTOCOL_VERSION ? 'protocol_unsupported' : 'register_outdated';
}

/** A register of another protocol version has no envelope route, so only its status names the cause. */
export async function diagnoseError(
  client: RegisterClient,
  error: RegisterError,
  signal: AbortSignal,
): Promise<SyncError> {
  const status = error.type === 'invalid_response' ? await client.getStatus(signal) : null;
  return (status?.ok && findVersionError(status.value.protocolVersion)) || getSyncError(error);
}

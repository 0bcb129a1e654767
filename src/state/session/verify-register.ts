import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import type { SyncError } from '@/state/app-state';
import { getSyncError } from '@/state/sync/sync-error';

/**
 * Resolves with null if the address of `client` belongs to a supported register. A `registerId` of
 * null accepts any register. Sends no token, because the address may belong to another machine.
 */
export async function verifyRegister(
  client: RegisterClient,
  registerId: string | null,
  signal?: AbortSignal,
): Promise<SyncError | null> {
  const result = await client.getStatus(signal);
  if (!result.ok) {
    // A 401 to a call without a token does not mean that the token is revoked.
    return result.error.type === 'unauthorized' ? 'invalid_response' : getSyncError(result.error);
  }
  // Check protocolVersion first: the status of a newer protocol may have no registerId.
  if (result.value.protocolVersion !== PROTOCOL_VERSION) return 'protocol_unsupported';
  return registerId === null || result.value.registerId === registerId ? null : 'wrong_register';
}

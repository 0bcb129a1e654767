import type { RegisterClient } from '@/register/register-client';
import type { PairingFailure } from '@/state/app-state';
import { findVersionError, getSyncError } from '@/state/sync/sync-error';

/**
 * Resolves with null if the address of `client` reports a supported register. A `registerId` of null
 * accepts any register. The status is unauthenticated, so this detects mistakes, not attacks.
 */
export async function verifyRegister(
  client: RegisterClient,
  registerId: string | null,
  signal: AbortSignal,
): Promise<PairingFailure | null> {
  const result = await client.getStatus(signal);
  if (!result.ok) return getSyncError(result.error);
  // Check protocolVersion first: the status of a newer protocol may have no registerId.
  const versionError = findVersionError(result.value.protocolVersion);
  if (versionError) return versionError;
  return registerId === null || result.value.registerId === registerId ? null : 'wrong_register';
}

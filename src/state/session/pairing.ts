import { memoize } from 'es-toolkit/function/memoize';
import { match } from 'ts-pattern';
import { DEMO_HOST } from '@/domain/pairing/address';
import type { PairingTarget } from '@/domain/pairing/pairing-input';
import type { RegisterError } from '@/register/errors';
import type { SyncError } from '@/state/app-state';
import type { Credentials } from '@/state/storage/device-repository';
import type { StoreServices } from '@/state/store-services';
import { getSyncError } from '@/state/sync/sync-error';
import { verifyRegister } from './verify-register';

export type PairingFailure =
  | SyncError
  | 'host_not_allowed'
  | 'local_network_denied'
  | 'pairing_code_invalid'
  | 'pairing_code_expired';

type PairingResult =
  { ok: true; credentials: Credentials } | { ok: false; failure: PairingFailure };

function getPairingFailure(error: RegisterError): PairingFailure {
  return match(error)
    .returnType<PairingFailure>()
    .with({ code: 'pairing_code_expired' }, () => 'pairing_code_expired')
    .with(
      { code: 'pairing_code_invalid' },
      { code: 'invalid_request' },
      () => 'pairing_code_invalid',
    )
    .otherwise(getSyncError);
}

/** Returns a function that exchanges a pairing code for credentials. */
export function createPairingRequester(services: StoreServices) {
  // A code is single-use. After a lost response, only the same key obtains the token.
  const getIdempotencyKey = memoize<(request: string) => string>(() => services.createId());

  async function findAccessFailure(host: string): Promise<PairingFailure | null> {
    if (!services.isHostAllowed(host)) return 'host_not_allowed';
    const status = await services.localNetworkPermission.requestAccess();
    return status === 'denied' ? 'local_network_denied' : null;
  }

  return async function requestPairing(
    { host, port, code }: PairingTarget,
    deviceLabel: string,
  ): Promise<PairingResult> {
    const demo = host === DEMO_HOST;
    const accessFailure = demo ? null : await findAccessFailure(host);
    if (accessFailure) return { ok: false, failure: accessFailure };
    const client = demo
      ? services.createDemoClient()
      : services.createHttpClient({ host, port }, null);

    // On iOS the first request can fail behind the permission prompt. It must not spend the code.
    const statusError = await verifyRegister(client, null);
    if (statusError) return { ok: false, failure: statusError };

    const idempotencyKey = getIdempotencyKey(JSON.stringify([host, port, code, deviceLabel]));
    const pairing = await client.pairDevice({ code, deviceLabel, idempotencyKey });
    if (!pairing.ok) return { ok: false, failure: getPairingFailure(pairing.error) };
    getIdempotencyKey.cache.clear();

    const { deviceId: id, deviceToken, registerId, registerName } = pairing.value;
    const pairedAt = new Date(services.clock.getTimeMs()).toISOString();
    const connection = { id, registerId, registerName, host, port, deviceLabel, pairedAt, demo };
    return { ok: true, credentials: { connection, deviceToken: demo ? null : deviceToken } };
  };
}

import { memoize } from 'es-toolkit/function/memoize';
import { match } from 'ts-pattern';
import { DEMO_HOST } from '@/domain/pairing/address';
import type { Connection } from '@/domain/pairing/connection';
import type { PairingTarget } from '@/domain/pairing/pairing-input';
import type { RegisterError } from '@/register/errors';
import { REQUEST_TIMEOUT_MS, type RegisterClient } from '@/register/register-client';
import type { PairingFailure } from '@/state/app-state';
import type { BaseContext } from '@/state/base-context';
import type { Credentials, DeviceRepository } from '@/state/storage/device-repository';
import { getSyncError } from '@/state/sync/sync-error';
import { getTimestamp, waitForDelay } from '@/state/time';
import { createClientFactory } from './client-factory';
import { verifyRegister } from './verify-register';

const STATUS_RETRY_DELAY_MS = 500;

type PairingOptions = {
  previousConnection: Connection | null;
  /** If true, a register other than that of `previousConnection` fails with `wrong_register`. */
  requiresSameRegister: boolean;
  signal: AbortSignal;
};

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
export function createPairingRequester(context: BaseContext, deviceRepository: DeviceRepository) {
  const { services } = context;
  const { clock } = services;
  const clientFactory = createClientFactory(context);
  // A code is single-use. After a lost response, only the same idempotency key obtains the secrets.
  const getIdempotencyKey = memoize<(request: string) => string>(() => services.createId());

  async function findAccessFailure(host: string): Promise<PairingFailure | null> {
    if (!services.isHostAllowed(host)) return 'host_not_allowed';
    const status = await services.localNetworkPermission.requestAccess();
    return status === 'denied' ? 'local_network_denied' : null;
  }

  /** On iOS, each request fails until the user has answered the local network prompt. */
  async function verifyUntilTimeout(
    client: RegisterClient,
    registerId: string | null,
    signal: AbortSignal,
  ): Promise<PairingFailure | null> {
    const endTimeMs = clock.getTimeMs() + REQUEST_TIMEOUT_MS;
    let error = await verifyRegister(client, registerId, signal);
    while (error === 'unreachable' && !signal.aborted && clock.getTimeMs() < endTimeMs) {
      await waitForDelay(clock, STATUS_RETRY_DELAY_MS);
      error = await verifyRegister(client, registerId, signal);
    }
    return error;
  }

  return async function requestPairing(
    { host, port, code }: PairingTarget,
    { previousConnection, requiresSameRegister, signal }: PairingOptions,
  ): Promise<PairingResult> {
    const demo = host === DEMO_HOST;
    const accessFailure = demo ? null : await findAccessFailure(host);
    if (accessFailure) return { ok: false, failure: accessFailure };
    const client = demo
      ? clientFactory.createDemoClient()
      : clientFactory.createHttpClient({ host, port }, null);

    // The status call comes first, so that a failure does not redeem the single-use code.
    const requiredRegisterId = (requiresSameRegister && previousConnection?.registerId) || null;
    const statusError = await verifyUntilTimeout(client, requiredRegisterId, signal);
    if (statusError) return { ok: false, failure: statusError };

    const installationId = demo ? DEMO_HOST : deviceRepository.getInstallationId();
    if (installationId === null) return { ok: false, failure: 'storage_failed' };
    const deviceLabel = previousConnection?.deviceLabel ?? services.defaultDeviceLabel;
    const idempotencyKey = getIdempotencyKey(JSON.stringify([host, port, code, deviceLabel]));
    const request = { code, installationId, deviceLabel, idempotencyKey };
    const pairing = await client.pairDevice(request, signal);
    if (!pairing.ok) return { ok: false, failure: getPairingFailure(pairing.error) };
    getIdempotencyKey.cache.clear();

    const { deviceId, deviceToken, deviceKey, registerId, registerName } = pairing.value;
    // The register keeps the label of a known installationId. Only an unconfirmed rename overrides it.
    const isLabelConfirmed = previousConnection?.isLabelConfirmed ?? true;
    const connection = {
      id: deviceId,
      registerId,
      registerName,
      host,
      port,
      deviceLabel: isLabelConfirmed ? pairing.value.deviceLabel : deviceLabel,
      isLabelConfirmed,
      pairedAt: getTimestamp(clock),
      demo,
    };
    const secrets = demo ? null : { deviceToken, deviceKey };
    return { ok: true, credentials: { connection, secrets } };
  };
}

import type { Language } from '@/domain/language';
import { ENDPOINTS } from '@/register/http/endpoints';
import { deviceLabelSchema } from '@/register/http/wire-schemas';
import type { Pairing, PairingRequest } from '@/register/register-client';
import { deriveDigits } from './digit-code';
import { closeStreams } from './events';
import { applyRequestOnce } from './idempotency';
import { releaseDeviceLocks } from './locks';
import { MESSAGES } from './messages';
import type { Device, RegisterState } from './register-state';
import { captureResult, createAccessError, createRefusal, parseRequest } from './rejection';

const CODE_LIFETIME_MS = 5 * 60_000;
const RATE_LIMIT_WINDOW_MS = 60_000;
const MAX_FAILED_ATTEMPT_COUNT = 5;

export function createPairingCode(state: RegisterState): string {
  const code = deriveDigits(state.createId(), 6);
  if (state.pairingCodeExpiriesMs.has(code)) return createPairingCode(state);
  state.pairingCodeExpiriesMs.set(code, state.clock.getTimeMs() + CODE_LIFETIME_MS);
  return code;
}

export function isPairingCodeValid(state: RegisterState, code: string): boolean {
  const expiresAtMs = state.pairingCodeExpiriesMs.get(code);
  return expiresAtMs !== undefined && state.clock.getTimeMs() < expiresAtMs;
}

function isRateLimited(state: RegisterState): boolean {
  const oldestCountedTimeMs = state.failedAttemptTimesMs.at(-MAX_FAILED_ATTEMPT_COUNT) ?? -Infinity;
  return state.clock.getTimeMs() - oldestCountedTimeMs < RATE_LIMIT_WINDOW_MS;
}

function deleteCredentials(state: RegisterState, deviceId: string): void {
  for (const [deviceToken, device] of state.devicesByToken) {
    if (device.deviceId === deviceId) state.devicesByToken.delete(deviceToken);
  }
  closeStreams(state, deviceId);
}

/** A known `installationId` keeps its id, label and locks, and gets a new token. */
function redeemPairingCode(
  state: RegisterState,
  { code, installationId, deviceLabel }: Omit<PairingRequest, 'idempotencyKey'>,
): Pairing {
  if (!state.pairingCodeExpiriesMs.has(code)) {
    state.failedAttemptTimesMs.push(state.clock.getTimeMs());
    throw createRefusal('pairing_code_invalid', MESSAGES.pairingCodeInvalid);
  }
  if (!isPairingCodeValid(state, code)) {
    throw createRefusal('pairing_code_expired', MESSAGES.pairingCodeExpired);
  }
  state.pairingCodeExpiriesMs.delete(code);
  const device = state.devicesByInstallationId.get(installationId) ?? {
    deviceId: state.createId(),
    deviceLabel,
  };
  state.devicesByInstallationId.set(installationId, device);
  deleteCredentials(state, device.deviceId);
  const deviceToken = state.createId();
  state.devicesByToken.set(deviceToken, device);
  return { ...device, deviceToken, registerId: state.registerId, registerName: state.registerName };
}

export function pairDevice(
  state: RegisterState,
  request: PairingRequest,
  language: Language,
): Pairing {
  const { idempotencyKey } = request;
  const body = parseRequest(ENDPOINTS.pairDevice.body, request);
  const isRetry = state.pairingResultsByKey.has(idempotencyKey);
  if (!isRetry && isRateLimited(state)) throw createAccessError('too_many_attempts');
  return applyRequestOnce(state.pairingResultsByKey, idempotencyKey, body, () =>
    captureResult(language, () => redeemPairingCode(state, body)),
  );
}

export function renameDevice(device: Device, deviceLabel: string): void {
  device.deviceLabel = parseRequest(deviceLabelSchema, deviceLabel);
}

export function revokeDevice(state: RegisterState, deviceId: string): void {
  deleteCredentials(state, deviceId);
  releaseDeviceLocks(state, deviceId);
}

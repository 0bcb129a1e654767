import type { Language } from '@/domain/language';
import { ENDPOINTS } from '@/register/http/endpoints';
import { deviceLabelSchema } from '@/register/http/wire-schemas';
import type { PairingRequest, PairingResponse } from '@/register/register-client';
import { closeStreams } from '@dev/fake-register/events';
import { applyRequestOnce } from '@dev/fake-register/idempotency';
import { generateDeviceKey, generatePairingCode } from './key-store';
import { releaseDeviceLocks } from '@dev/fake-register/payment/locks';
import { MESSAGES } from '@dev/fake-register/messages';
import type { Device, RegisterState } from '@dev/fake-register/register-state';
import { captureResult, createRefusal, parseRequest } from '@dev/fake-register/rejection';

const CODE_LIFETIME_MS = 5 * 60_000;

export function createPairingCode(state: RegisterState): string {
  const code = generatePairingCode();
  state.pairingCodes.set(code, { createdAtMs: state.clock.getTimeMs(), isUsed: false });
  return code;
}

export function isPairingCodeValid(state: RegisterState, code: string): boolean {
  const entry = state.pairingCodes.get(code);
  return entry?.isUsed === false && state.clock.getTimeMs() < entry.createdAtMs + CODE_LIFETIME_MS;
}

function deleteCredentials(state: RegisterState, deviceId: string): void {
  for (const [deviceToken, device] of state.devicesByToken) {
    if (device.deviceId === deviceId) state.devicesByToken.delete(deviceToken);
  }
  closeStreams(state, deviceId);
}

/** A known `installationId` keeps its id, label and locks, and gets a new token and key. */
function redeemPairingCode(
  state: RegisterState,
  { code, installationId, deviceLabel }: Omit<PairingRequest, 'idempotencyKey'>,
): PairingResponse {
  const entry = state.pairingCodes.get(code);
  if (!entry || entry.isUsed) {
    throw createRefusal('pairing_code_invalid', MESSAGES.pairingCodeInvalid);
  }
  if (!isPairingCodeValid(state, code)) {
    throw createRefusal('pairing_code_expired', MESSAGES.pairingCodeExpired);
  }
  entry.isUsed = true;
  const device = state.devicesByInstallationId.get(installationId) ?? {
    deviceId: state.createId(),
    deviceLabel,
  };
  state.devicesByInstallationId.set(installationId, device);
  deleteCredentials(state, device.deviceId);
  const credentials = {
    deviceId: device.deviceId,
    deviceToken: state.createId(),
    deviceKey: generateDeviceKey(),
  };
  state.issuedCredentials.push(credentials);
  state.devicesByToken.set(credentials.deviceToken, device);
  const { registerId, registerName } = state;
  return { ...credentials, deviceLabel: device.deviceLabel, registerId, registerName };
}

export function pairDevice(
  state: RegisterState,
  request: PairingRequest,
  language: Language,
): PairingResponse {
  const { code, idempotencyKey } = request;
  const body = { ...parseRequest(ENDPOINTS.pairDevice.body, request), code };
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

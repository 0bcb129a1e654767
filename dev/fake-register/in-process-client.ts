import type { Language } from '@/domain/language';
import { payPayloadSchema, type WriteRequest } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import { expireLocks, lockReceipt, unlockReceipt } from './locks';
import { pairDevice, renameDevice, revokeDevice } from './pairing';
import { getActiveReceipt } from './receipts';
import type { Device, RegisterState } from './register-state';
import { captureResult, createAccessError, parseRequest } from './rejection';
import { getChangedSnapshot, streamEvents } from './sync';
import { checkVoucher } from './vouchers';
import { handleWrite, resolveWrite } from './writes';

export type ClientOptions = { deviceToken: string | null; language: Language };

/** Like the HTTP endpoint, its resolveWrite needs only the key and the epoch. */
export type InProcessClient = Omit<RegisterClient, 'resolveWrite'> & {
  resolveWrite(
    request: Pick<WriteRequest, 'id' | 'epoch'>,
    signal?: AbortSignal,
  ): ReturnType<RegisterClient['resolveWrite']>;
};

/** Each call takes effect on `state` synchronously. */
export function createInProcessClient(
  state: RegisterState,
  { deviceToken, language }: ClientOptions,
): InProcessClient {
  async function runPublic<Value>(
    action: () => Value,
    signal?: AbortSignal,
  ): Promise<RegisterResult<Value>> {
    if (signal?.aborted) return { ok: false, error: { type: 'unreachable' } };
    if (!state.switches.isPluginEnabled) return { ok: false, error: { type: 'plugin_disabled' } };
    expireLocks(state);
    return captureResult(language, action);
  }

  function runAuthenticated<Value>(action: (device: Device) => Value, signal?: AbortSignal) {
    return runPublic(() => {
      const device = deviceToken === null ? undefined : state.devicesByToken.get(deviceToken);
      if (!device) throw createAccessError('unauthorized');
      return action(device);
    }, signal);
  }

  const { registerId, registerName } = state;
  return {
    getStatus: (signal) =>
      runPublic(() => ({ registerId, registerName, protocolVersion: PROTOCOL_VERSION }), signal),
    pairDevice: (request) => runPublic(() => pairDevice(state, request, language)),
    renameDevice: (deviceLabel) =>
      runAuthenticated((device) => {
        renameDevice(device, deviceLabel);
        return null;
      }),
    unpairDevice: () =>
      runAuthenticated((device) => {
        revokeDevice(state, device.deviceId);
        return null;
      }),
    getCatalog: () => runAuthenticated(() => state.catalog),
    getSnapshot: (etag, signal) => runAuthenticated(() => getChangedSnapshot(state, etag), signal),
    async streamEvents(onEvent, signal) {
      const result = await runAuthenticated(
        (device) => streamEvents(state, device.deviceId, onEvent, signal),
        signal,
      );
      if (!result.ok) return result.error;
      await result.value;
      return { type: 'unreachable' };
    },
    sendWrite: (request, signal) =>
      runAuthenticated((device) => handleWrite(state, device, request, language), signal),
    resolveWrite: (request, signal) =>
      runAuthenticated(() => resolveWrite(state, request, language), signal),
    lockReceipt: (lock, baseVersion) =>
      runAuthenticated((device) => [lockReceipt(state, device, lock, baseVersion)]),
    unlockReceipt: (lock) => runAuthenticated((device) => [unlockReceipt(state, device, lock)]),
    checkVoucher: (request) =>
      runAuthenticated(() => {
        const { parts } = parseRequest(payPayloadSchema, request);
        const receipt = getActiveReceipt(state, request.receiptId);
        return checkVoucher(state, receipt, { code: request.code, parts }, language);
      }),
  };
}

import type { Language } from '@/domain/language';
import type { Receipt } from '@/domain/order/receipt';
import { unbookedReportSchema } from '@/domain/payment/unbooked-payment';
import { payPayloadSchema, type WriteRequest } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import { PROTOCOL_VERSION, type RegisterClient } from '@/register/register-client';
import { expireLocks, lockReceipt, unlockReceipt } from './payment/locks';
import { pairDevice, renameDevice, revokeDevice } from './pairing/pairing';
import { getActiveReceipt } from './receipts/receipts';
import type { Device, RegisterState } from './register-state';
import { captureResult, createAccessError, parseRequest } from './rejection';
import { getChangedSnapshot, streamEvents } from './sync';
import { reportUnbookedPayment } from './payment/unbooked-payments';
import { checkVoucher } from './payment/vouchers';
import { assertEpoch, handleWrite, resolveWrite } from './writes';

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
  async function runPublicCall<Value>(
    action: () => Value,
    signal?: AbortSignal,
  ): Promise<RegisterResult<Value>> {
    if (signal?.aborted) return { ok: false, error: { type: 'unreachable' } };
    if (!state.switches.isPluginEnabled) return { ok: false, error: { type: 'plugin_disabled' } };
    expireLocks(state);
    return captureResult(language, action);
  }

  function runAuthenticatedCall<Value>(action: (device: Device) => Value, signal?: AbortSignal) {
    return runPublicCall(() => {
      const device = deviceToken === null ? undefined : state.devicesByToken.get(deviceToken);
      if (!device) throw createAccessError('unauthorized');
      return action(device);
    }, signal);
  }

  function runReceiptCall(epoch: string | undefined, action: (device: Device) => Receipt) {
    return runAuthenticatedCall((device) => {
      if (epoch !== undefined) assertEpoch(state, epoch);
      return [action(device)];
    });
  }

  const { registerId, registerName } = state;
  return {
    getStatus: (signal) =>
      runPublicCall(
        () => ({ registerId, registerName, protocolVersion: PROTOCOL_VERSION }),
        signal,
      ),
    pairDevice: (request, signal) =>
      runPublicCall(() => pairDevice(state, request, language), signal),
    renameDevice: (deviceLabel) =>
      runAuthenticatedCall((device) => {
        renameDevice(device, deviceLabel);
        return null;
      }),
    unpairDevice: () =>
      runAuthenticatedCall((device) => {
        revokeDevice(state, device.deviceId);
        return null;
      }),
    getCatalog: () => runAuthenticatedCall(() => state.catalog),
    getSnapshot: (etag, signal, { resumePoint } = {}) =>
      runAuthenticatedCall(() => getChangedSnapshot(state, etag, resumePoint), signal),
    async streamEvents(onEvent, signal, { resumePoint } = {}) {
      const result = await runAuthenticatedCall(
        (device) => streamEvents(state, device.deviceId, onEvent, signal, resumePoint),
        signal,
      );
      if (!result.ok) return result.error;
      await result.value;
      return { type: 'unreachable' };
    },
    sendWrite: (request, signal) =>
      runAuthenticatedCall((device) => handleWrite(state, device, request, language), signal),
    resolveWrite: (request, signal) =>
      runAuthenticatedCall(() => resolveWrite(state, request, language), signal),
    lockReceipt: (lock, baseVersion, epoch) =>
      runReceiptCall(epoch, (device) => lockReceipt(state, device, lock, baseVersion)),
    unlockReceipt: (lock, epoch) =>
      runReceiptCall(epoch, (device) => unlockReceipt(state, device, lock)),
    reportUnbookedPayment: (receiptId, report, epoch) =>
      runReceiptCall(epoch, (device) =>
        reportUnbookedPayment(state, device, receiptId, parseRequest(unbookedReportSchema, report)),
      ),
    checkVoucher: (request) =>
      runAuthenticatedCall(() => {
        const { parts } = parseRequest(payPayloadSchema, request);
        const receipt = getActiveReceipt(state, request.receiptId);
        return checkVoucher(state, receipt, { code: request.code, parts }, language);
      }),
  };
}

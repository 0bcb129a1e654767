import { RETRY_LIMITS } from '@/register/http/transport';
import { REQUEST_TIMEOUT_MS } from '@/register/register-client';

/** Whether the request reaches the register, and what the client gets instead of the response. */
const FAULT_EFFECTS = {
  none: { isDelivered: true },
  connection_refused: { isDelivered: false, errorType: 'unreachable' },
  request_dropped: { isDelivered: false, isResponseDropped: true },
  response_dropped: { isDelivered: true, isResponseDropped: true },
  connection_reset: { isDelivered: true, errorType: 'unreachable' },
  invalid_response: { isDelivered: true, errorType: 'invalid_response' },
  server_error: { isDelivered: true, errorType: 'server_error' },
};

const RETRY_DELAYS_MS = [250, 500, 1000, 2000, 2000, 2000];
const PUBLIC_METHODS = ['getStatus', 'pairDevice'];

function createFailure(type) {
  return { ok: false, error: { type } };
}

/**
 * A `RegisterClient` that replaces HTTP with a virtual network. It models the timeout and the
 * same-key retries of the HTTP client, which run on `appClock` and so stop with the app.
 *
 * - `network.planRequest(request)` returns `{ fault, requestDelayMs, responseDelayMs }` for one
 *   transmission, and `duplicateDelayMs` if a copy arrives later.
 * - `network.planEvent(event)` returns `{ fault, delayMs }`. Its faults are `stream_stalled`,
 *   which is permanent, and `stream_reset`.
 * - `network.handleRequest(request)` returns the result of the machine at `request.address`.
 */
export function createFaultyClient({ clock, appClock, network, address, deviceToken }) {
  function transmitRequest(method, parameters, onResult) {
    const sentToken = PUBLIC_METHODS.includes(method) ? null : deviceToken;
    const request = { method, parameters, address, deviceToken: sentToken };
    const plan = network.planRequest(request);
    const { isDelivered, errorType, isResponseDropped } = FAULT_EFFECTS[plan.fault];

    clock.startTimer(plan.requestDelayMs, async () => {
      // A stream without a response delivers no event, so the register need not open it.
      const isHandled = method === 'streamEvents' ? plan.fault === 'none' : isDelivered;
      const response = isHandled ? await network.handleRequest(request) : null;
      const result = errorType ? createFailure(errorType) : response;
      if (!isResponseDropped) appClock.startTimer(plan.responseDelayMs, () => onResult(result));
    });
    if (plan.duplicateDelayMs) {
      clock.startTimer(plan.duplicateDelayMs, () => network.handleRequest(request));
    }
  }

  function callRegister(method, parameters, { signal, retryLimit = RETRY_LIMITS.short } = {}) {
    return new Promise((resolve) => {
      let isSettled = false;
      const abortCall = () => settleCall(createFailure('unreachable'));
      const cancelTimeout = appClock.startTimer(REQUEST_TIMEOUT_MS, () =>
        settleCall(createFailure('timeout')),
      );

      function settleCall(result) {
        isSettled = true;
        cancelTimeout();
        signal?.removeEventListener('abort', abortCall);
        resolve(result);
      }

      function attemptCall(retryCount) {
        if (isSettled) return;
        transmitRequest(method, parameters, (result) => {
          const canRetry = result.error?.type === 'unreachable' && retryCount < retryLimit;
          if (!canRetry) return settleCall(result);
          appClock.startTimer(RETRY_DELAYS_MS[retryCount], () => attemptCall(retryCount + 1));
        });
      }

      signal?.addEventListener('abort', abortCall);
      if (signal?.aborted) abortCall();
      attemptCall(0);
    });
  }

  function streamEvents(onEvent, signal) {
    return new Promise((resolve) => {
      let isEnded = false;
      let isStalled = false;
      let lastDeliveryTimeMs = 0;

      function endStream(error = { type: 'unreachable' }) {
        isEnded = true;
        resolve(error);
      }

      function forwardEvent(event) {
        if (isEnded || isStalled) return;
        const { fault, delayMs } = network.planEvent(event);
        isStalled = fault === 'stream_stalled';
        if (isStalled) return;
        // The events of one stream keep their order.
        lastDeliveryTimeMs = Math.max(lastDeliveryTimeMs, clock.getTimeMs() + delayMs);
        appClock.startTimer(lastDeliveryTimeMs - clock.getTimeMs(), () => {
          if (fault === 'stream_reset') connection.abort();
          if (!isEnded) onEvent(event);
        });
      }

      const connection = new AbortController();
      connection.signal.addEventListener('abort', () => endStream());
      signal.addEventListener('abort', () => connection.abort());
      transmitRequest('streamEvents', [forwardEvent, connection.signal], (result) => {
        if (!isStalled) endStream(result.error ?? result);
      });
    });
  }

  const { none, untilTimeout } = RETRY_LIMITS;
  return {
    streamEvents,
    getStatus: (signal) => callRegister('getStatus', [], { signal }),
    pairDevice: (request) => callRegister('pairDevice', [request], { retryLimit: untilTimeout }),
    renameDevice: (deviceLabel) => callRegister('renameDevice', [deviceLabel]),
    unpairDevice: () => callRegister('unpairDevice', []),
    getCatalog: () => callRegister('getCatalog', []),
    getSnapshot: (etag, signal) =>
      callRegister('getSnapshot', [etag], { signal, retryLimit: none }),
    sendWrite: (write, signal) =>
      callRegister('sendWrite', [write], { signal, retryLimit: untilTimeout }),
    resolveWrite: (write, signal) => callRegister('resolveWrite', [write], { signal }),
    lockReceipt: (lock, baseVersion) => callRegister('lockReceipt', [lock, baseVersion]),
    unlockReceipt: (lock) => callRegister('unlockReceipt', [lock]),
    checkVoucher: (request) => callRegister('checkVoucher', [request]),
  };
}

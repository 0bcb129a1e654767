import { noop } from 'es-toolkit';
import { getCurrentCall } from './virtual-client';
import { waitForDelay } from './virtual-clock';
import { serveRequest } from './virtual-server';

const PACKET_BYTE_COUNT = 1400;

const dropResponse = () => new Promise(noop);

function failConnection() {
  throw new TypeError('The virtual connection failed');
}

/** Whether the request reaches the register, and what the client gets instead of the response. */
const FAULT_EFFECTS = {
  none: { isDelivered: true },
  connection_refused: { isDelivered: false, replaceResponse: failConnection },
  request_dropped: { isDelivered: false, replaceResponse: dropResponse },
  response_dropped: { isDelivered: true, replaceResponse: dropResponse },
  connection_reset: { isDelivered: true, replaceResponse: failConnection },
  invalid_response: { isDelivered: true, replaceResponse: () => new Response('<html>') },
  server_error: { isDelivered: true, replaceResponse: () => new Response('', { status: 500 }) },
};

/**
 * A `fetch` that calls the simulator's request handler in process. Requests travel on `clock`.
 * Responses arrive on `appClock`, so a killed or suspended app receives none.
 *
 * - `network.planRequest({ method, parameters })` returns `{ fault, requestDelayMs,
 *   responseDelayMs }` for one transmission, and `duplicateDelayMs` if a copy arrives later.
 *   `method` and `parameters` are those of the `RegisterClient` call.
 * - `network.planEvent()` returns `{ fault, delayMs }`. Its faults are `stream_stalled`, which is
 *   permanent, and `stream_reset`.
 * - `network.getBytesPerSecond()` returns the bandwidth that all response bodies share.
 * - `network.findRegister(host)` returns the fake register at `host`, or undefined.
 * - `network.proxyRequest({ method, body }, sendRequest)`, if defined, is a proxy in front of the
 *   register. `sendRequest(body)` returns the register's response.
 * - `network.handleCall(client, method, parameters)` calls that register's in-process client.
 */
export function createVirtualFetch({ clock, appClock, network }) {
  let linkIdleTimeMs = 0;

  /** Enqueues `bytes` packet by packet, so that concurrent bodies take turns on the link. */
  async function transferBytes(bytes, stream, signal) {
    for (let offset = 0; offset < bytes.length && !signal.aborted; offset += PACKET_BYTE_COUNT) {
      const bytesPerSecond = network.getBytesPerSecond();
      if (bytesPerSecond === Infinity) return stream.enqueue(bytes.subarray(offset));
      if (bytesPerSecond === 0) return dropResponse();
      const packet = bytes.subarray(offset, offset + PACKET_BYTE_COUNT);
      const durationMs = (1000 * packet.length) / bytesPerSecond;
      linkIdleTimeMs = Math.max(linkIdleTimeMs, clock.getTimeMs()) + durationMs;
      await waitForDelay(appClock, Math.ceil(linkIdleTimeMs - clock.getTimeMs()));
      stream.enqueue(packet);
    }
  }

  /** Returns a copy of `response` whose body arrives over the link. Each chunk of a stream is an event. */
  function forwardResponse(response, signal, responseDelayMs) {
    if (!response.body) return response;
    const isEventStream = response.headers.get('content-type') === 'text/event-stream';
    const reader = response.body.getReader();

    async function forwardChunks(stream) {
      let lastDelivery = Promise.resolve();
      // A delivery waits for its delay and for the previous delivery, which keeps the order.
      function scheduleDelivery(delayMs, deliverChunk) {
        const arrival = waitForDelay(appClock, delayMs);
        lastDelivery = lastDelivery.then(() => arrival).then(deliverChunk);
        lastDelivery.catch((error) => stream.error(error));
      }

      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        const { value: bytes } = chunk;
        const plan = isEventStream ? network.planEvent() : { delayMs: responseDelayMs };
        if (plan.fault === 'stream_stalled') return reader.cancel();
        scheduleDelivery(plan.delayMs, () =>
          plan.fault === 'stream_reset' ? failConnection() : transferBytes(bytes, stream, signal),
        );
      }
      if (!signal.aborted) scheduleDelivery(responseDelayMs, () => stream.close());
    }

    const body = new ReadableStream({
      start(stream) {
        void forwardChunks(stream);
        signal.addEventListener('abort', () => {
          void reader.cancel();
          stream.error(signal.reason);
        });
      },
    });
    return new Response(body, response);
  }

  async function transmitRequest(url, { signal, ...options }) {
    const call = getCurrentCall();
    const plan = network.planRequest(call);
    const findRegister = () => network.findRegister(new URL(url).hostname);
    const interceptor = { method: call.method, handleCall: network.handleCall };
    const sendRequest = (body = options.body) =>
      serveRequest(findRegister(), new Request(url, { ...options, body }), interceptor);
    const { proxyRequest = () => sendRequest() } = network;
    const deliverRequest = () =>
      findRegister() && proxyRequest({ method: call.method, body: options.body }, sendRequest);

    if (plan.duplicateDelayMs) clock.startTimer(plan.duplicateDelayMs, deliverRequest);
    await waitForDelay(clock, plan.requestDelayMs);
    const { isDelivered, replaceResponse } =
      FAULT_EFFECTS[findRegister() ? plan.fault : 'connection_refused'];
    const response = isDelivered ? await deliverRequest() : null;
    const arrival = waitForDelay(appClock, plan.responseDelayMs);
    if (replaceResponse || signal.aborted) {
      void response?.body?.cancel();
      return arrival.then(replaceResponse);
    }
    const forwardedResponse = forwardResponse(response, signal, plan.responseDelayMs);
    await arrival;
    return forwardedResponse;
  }

  // An abort rejects at once, but does not stop a request that is already on its way.
  return (url, options) =>
    new Promise((resolve, reject) => {
      const { signal } = options;
      signal.throwIfAborted();
      signal.addEventListener('abort', () => reject(signal.reason));
      transmitRequest(url, options).then(resolve, reject);
    });
}

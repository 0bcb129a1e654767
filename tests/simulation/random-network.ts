const REQUEST_FAULTS = [
  'connection_refused',
  'connection_reset',
  'request_dropped',
  'response_dropped',
  'invalid_response',
  'server_error',
];
const STREAM_FAULTS = ['stream_stalled', 'stream_reset'];

/** Events are about ten times as frequent as requests. */
const EVENT_FAULT_FACTOR = 0.1;

/** Plans the transmissions of one phone. See tests/support/virtual-fetch.ts. */
export function createRandomNetwork(simulation) {
  const { clock, random, drawFault } = simulation;
  let outage = { endTimeMs: 0 };
  let bandwidthLimit = { endTimeMs: 0 };

  const isInOutage = () => clock.getTimeMs() < outage.endTimeMs;

  /** The longest delays exceed the request timeout, and arrive after the operation is resolved. */
  const drawLongDelayMs = () => random.drawInteger(50, random.drawItem([500, 3000, 20_000]));

  function drawDelayMs(fault, factor) {
    if (simulation.isStopped) return 0;
    return drawFault(fault, factor) ? drawLongDelayMs() : random.drawInteger(1, 40);
  }

  return {
    startOutage(durationMs) {
      const fault = random.drawItem(['connection_refused', 'request_dropped']);
      outage = { fault, endTimeMs: clock.getTimeMs() + durationMs };
    },

    limitBandwidth(bytesPerSecond, durationMs) {
      bandwidthLimit = { bytesPerSecond, endTimeMs: clock.getTimeMs() + durationMs };
    },

    getBytesPerSecond: () =>
      clock.getTimeMs() < bandwidthLimit.endTimeMs ? bandwidthLimit.bytesPerSecond : Infinity,

    planRequest({ method }) {
      if (isInOutage()) return { fault: outage.fault, requestDelayMs: 1, responseDelayMs: 1 };
      const fault = random.drawItem(REQUEST_FAULTS);
      const isDuplicated = method !== 'streamEvents' && drawFault('request_duplicated', 0.5);
      return {
        fault: drawFault(fault, 1) ? fault : 'none',
        requestDelayMs: drawDelayMs('request_delayed', 0.5),
        responseDelayMs: drawDelayMs('response_delayed', 0.5),
        duplicateDelayMs: isDuplicated ? drawLongDelayMs() : undefined,
      };
    },

    planEvent() {
      if (isInOutage()) return { fault: 'stream_stalled' };
      const fault = random.drawItem(STREAM_FAULTS);
      return {
        fault: drawFault(fault, EVENT_FAULT_FACTOR) ? fault : 'none',
        delayMs: drawDelayMs('event_delayed', EVENT_FAULT_FACTOR),
      };
    },
  };
}

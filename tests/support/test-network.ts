import { describeRequest } from './describe-request';

/** Wraps `fetch`, to record the requests of one device to `register` and to interrupt them. */
export function createTestNetwork(fetch, register) {
  let linkController = new AbortController();
  let interceptRequest = (_request, sendRequest) => sendRequest();
  const requests = [];
  const networkClosed = Promise.withResolvers();

  const isLinkEnabled = () => !linkController.signal.aborted;

  function setLinkEnabled(isEnabled) {
    linkController.abort();
    if (isEnabled) linkController = new AbortController();
  }

  return {
    /** Each request as "METHOD path", after decryption. */
    requests,
    isLinkEnabled,
    setLinkEnabled,

    /** Ends each pending and later request with status 503, after which ky keeps no timer. */
    closeNetwork: () => networkClosed.resolve(),

    async fetch(url, options) {
      const description = await describeRequest(register, url, options.body);
      requests.push(description);
      const sendRequest = (signal = AbortSignal.any([options.signal, linkController.signal])) =>
        fetch(url, { ...options, signal });
      return Promise.race([
        networkClosed.promise.then(() => new Response('', { status: 503 })),
        interceptRequest(description, sendRequest),
      ]);
    },

    /** Delays the requests that match `pattern` until the returned function is called. */
    deferRequests(pattern) {
      let releaseRequests;
      const released = new Promise((resolve) => (releaseRequests = resolve));
      interceptRequest = (request, sendRequest) =>
        pattern.test(request) ? released.then(() => sendRequest()) : sendRequest();
      return releaseRequests;
    },

    /** The requests that match `pattern` get status 500, and the register books nothing. */
    failRequests(pattern) {
      interceptRequest = async (request, sendRequest) =>
        pattern.test(request) ? new Response('', { status: 500 }) : sendRequest();
    },

    /** The register handles the requests that match `pattern`, but their responses never arrive. */
    dropResponses(pattern) {
      interceptRequest = async (request, sendRequest) => {
        const response = await sendRequest();
        return pattern.test(request) ? new Promise(() => undefined) : response;
      };
    },

    /** The register handles the request that matches `pattern`; Wi-Fi fails before its events and response. */
    disableLinkAfter(pattern) {
      interceptRequest = async (request, sendRequest) => {
        if (!pattern.test(request) || !isLinkEnabled()) return sendRequest();
        setLinkEnabled(false);
        // Without a signal, the disabled link does not abort this request.
        await sendRequest(null);
        throw new TypeError(`Response to ${request} was dropped`);
      };
    },
  };
}

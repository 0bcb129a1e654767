import ky, { isTimeoutError } from 'ky';
import type { Cipher } from '@/domain/cipher';
import { formatAddress, type Address } from '@/domain/pairing/address';
import type { Language } from '@/domain/language';
import type { RegisterResult, TransportErrorType } from '@/register/errors';
import { REQUEST_TIMEOUT_MS, type DeviceCredentials } from '@/register/register-client';
import { classifyUnencryptedResponse } from './decode-response';
import { EVENT_MEDIA_TYPE, formatPath, type Endpoint } from './endpoints';
import {
  createExchange,
  derivePairingKey,
  ENVELOPE_MEDIA_TYPE,
  ENVELOPE_PATH,
  type Exchange,
} from './envelope';
import { createJweCodec, type JweKey } from './jwe';
import { ProtocolError, readBody } from './response-body';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 2000;

/** The retry delays add up to 0.75 s for `short` and 7.75 s for `untilTimeout`. */
export const RETRY_LIMITS = { none: 0, short: 2, untilTimeout: 6 };

type FetchOptions = {
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
};

export type TransportOptions = {
  address: Address;
  /** If null, only `getStatus` and `pairDevice` can succeed. */
  credentials: DeviceCredentials | null;
  /** Called for each request, so a change of the language needs no new client. */
  getLanguage: () => Language;
  cipher: Cipher;
  /** Returns a random UUID. */
  createId: () => string;
  /** Must stream response bodies, as expo/fetch does. */
  fetch: (url: string, options: FetchOptions) => Promise<Response>;
};

export type RequestOptions = {
  pathParameters?: Record<string, string>;
  headers?: Record<string, string>;
  body?: object;
  retryLimit?: number;
  signal?: AbortSignal;
  /** If set, its key encrypts the request instead of the device key. */
  pairingCode?: string;
  /** If true, the response may be an event stream, which has no size limit and no timeout. */
  isStream?: boolean;
  /** Called for each chunk of a 200 response that is not an event stream. */
  onProgress?: () => void;
};

/** Sends a request and returns the result of readResponse. Never rejects. */
export type SendRequest = <Value>(
  endpoint: Endpoint,
  options: RequestOptions,
  readResponse: (response: Response, exchange: Exchange | null) => Promise<RegisterResult<Value>>,
) => Promise<RegisterResult<Value>>;

export function isEventStream({ status, headers }: Response): boolean {
  return status === 200 && headers.get('content-type')?.startsWith(EVENT_MEDIA_TYPE) === true;
}

/** Returns the body of a 200 response. Any other status is an unencrypted response, and throws. */
async function readSuccessBody(response: Response, onProgress?: () => void): Promise<string> {
  if (response.status === 200) return readBody(response, onProgress);
  throw new ProtocolError(classifyUnencryptedResponse(response.status, await readBody(response)));
}

/** ky does not recognise the network errors of expo/fetch, so every other exception counts as one. */
function classifyException(exception: unknown): TransportErrorType {
  if (exception instanceof ProtocolError) return exception.type;
  return isTimeoutError(exception) ? 'timeout' : 'unreachable';
}

export function createTransport(transportOptions: TransportOptions): SendRequest {
  const { address, credentials, getLanguage, cipher, createId, fetch } = transportOptions;
  const origin = `http://${formatAddress(address)}`;
  const codec = createJweCodec(cipher);
  const api = ky.create({
    prefix: origin,
    headers: { accept: 'application/json' },
    throwHttpErrors: false,
    timeout: false,
    totalTimeout: REQUEST_TIMEOUT_MS,
    retry: {
      // Every endpoint is idempotent, by its nature or by its key.
      methods: ['get', 'post', 'put', 'patch', 'delete'],
      delay: (retryCount) => FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1),
      backoffLimit: MAX_RETRY_DELAY_MS,
      shouldRetry: ({ error }) => classifyException(error) === 'unreachable',
    },
    hooks: {
      beforeRequest: [
        ({ request, options }) => {
          if (credentials === null || options.context.authentication) return;
          request.headers.set('authorization', `Bearer ${credentials.deviceToken}`);
        },
      ],
    },
  });

  async function getKey(pairingCode?: string): Promise<JweKey> {
    if (pairingCode !== undefined) return derivePairingKey(cipher, pairingCode);
    if (credentials === null) throw new ProtocolError('unknown_device');
    return { keyId: credentials.deviceId, secret: credentials.deviceKey };
  }

  return async (endpoint, options, readResponse) => {
    const { pathParameters = {}, headers = {}, body, signal } = options;
    // ky passes its signal to AbortSignal.any, which on React Native keeps a listener until abort.
    // A controller per request keeps those listeners off the caller's signal.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // React Native's Request drops `redirect`, so these go to fetch and not to ky.
    const fetchOptions = {
      signal: controller.signal,
      redirect: 'manual',
      credentials: 'omit',
    } as const;
    const path = formatPath(endpoint, (name) => encodeURIComponent(pathParameters[name] ?? ''));

    // Each of these reads the body as part of the attempt, so that ky's timeout and retries cover it.
    async function fetchUnencrypted(): Promise<Response> {
      const response = await fetch(origin + path, { ...fetchOptions, method: 'GET' });
      return new Response(await readSuccessBody(response));
    }

    async function fetchEncrypted(request: Request, exchange: Exchange): Promise<Response> {
      const head = { method: endpoint.method, path, headers: Object.fromEntries(request.headers) };
      const jwe = await exchange.encryptRequest(head, await request.text());
      const response = await fetch(origin + ENVELOPE_PATH, {
        ...fetchOptions,
        method: 'POST',
        headers: { 'content-type': ENVELOPE_MEDIA_TYPE },
        body: jwe,
      });
      if (options.isStream && isEventStream(response)) return response;
      return exchange.decryptResponse(await readSuccessBody(response, options.onProgress));
    }

    signal?.addEventListener('abort', abortRequest);
    try {
      signal?.throwIfAborted();
      const exchange =
        endpoint.authentication === 'none'
          ? null
          : createExchange(codec, await getKey(options.pairingCode), createId);
      const response = await api(path, {
        method: endpoint.method,
        headers: { 'accept-language': getLanguage(), ...headers },
        // Parsing removes the app's own fields. The register refuses an invalid body with a message.
        json: endpoint.body?.safeParse(body).data ?? body,
        retry: { limit: options.retryLimit ?? RETRY_LIMITS.short },
        context: { authentication: endpoint.authentication },
        signal: controller.signal,
        fetch: (request) => (exchange ? fetchEncrypted(request, exchange) : fetchUnencrypted()),
      });
      return await readResponse(response, exchange);
    } catch (exception) {
      // Only an abort closes the connection on iOS; cancelling the body's reader does not.
      abortRequest();
      return { ok: false, error: { type: classifyException(exception), cause: exception } };
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

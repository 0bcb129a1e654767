import ky, { isTimeoutError } from 'ky';
import { formatAddress, type Address } from '@/domain/pairing/address';
import type { Language } from '@/domain/language';
import type { RegisterResult, TransportErrorType } from '@/register/errors';
import { REQUEST_TIMEOUT_MS } from '@/register/register-client';
import { API_PREFIX, formatPath, type Endpoint } from './endpoints';
import { bufferResponse, ProtocolError } from './response-body';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 2000;

/** The retry delays add up to 0.75 s for `short` and 7.75 s for `untilTimeout`. */
export const RETRY_LIMITS = { none: 0, short: 2, untilTimeout: 6 };

/** Passed to fetch directly: React Native's Request drops `redirect`, so a ky option would be lost. */
const FETCH_OPTIONS = { redirect: 'manual', credentials: 'omit' } as const;

export type TransportOptions = {
  address: Address;
  deviceToken: string | null;
  language: Language;
  /** Must stream response bodies, as expo/fetch does. */
  fetch: (request: Request, options: typeof FETCH_OPTIONS) => Promise<Response>;
};

export type RequestOptions = {
  pathParameters?: Record<string, string>;
  headers?: Record<string, string>;
  body?: object;
  retryLimit?: number;
  signal?: AbortSignal;
  /** If true, the body of a 200 response has no size limit and no timeout. */
  isStream?: boolean;
  /** Called for each chunk of a 200 response, unless `isStream` is true. */
  onProgress?: () => void;
};

/** Sends a request and returns the result of readResponse. Never rejects. */
export type SendRequest = <Value>(
  endpoint: Endpoint,
  options: RequestOptions,
  readResponse: (response: Response) => Promise<RegisterResult<Value>>,
) => Promise<RegisterResult<Value>>;

/** ky does not recognise the network errors of expo/fetch, so every other exception counts as one. */
function classifyException(exception: unknown): TransportErrorType {
  if (exception instanceof ProtocolError) return exception.type;
  return isTimeoutError(exception) ? 'timeout' : 'unreachable';
}

export function createTransport({
  address,
  deviceToken,
  language,
  fetch,
}: TransportOptions): SendRequest {
  const api = ky.create({
    prefix: `http://${formatAddress(address)}${API_PREFIX}`,
    headers: { accept: 'application/json', 'accept-language': language },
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
          if (deviceToken === null || options.context.isPublic) return;
          request.headers.set('authorization', `Bearer ${deviceToken}`);
        },
      ],
    },
  });

  /** Reads the body as part of the attempt, so that ky's timeout and retries cover it. */
  async function fetchResponse(
    request: Request,
    { isStream, onProgress }: RequestOptions,
  ): Promise<Response> {
    const response = await fetch(request, FETCH_OPTIONS);
    return isStream && response.status === 200 ? response : bufferResponse(response, onProgress);
  }

  return async (endpoint, options, readResponse) => {
    const { pathParameters = {}, headers = {}, body, signal } = options;
    // ky passes its signal to AbortSignal.any, which on React Native keeps a listener until abort.
    // A controller per request keeps those listeners off the caller's signal.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    try {
      signal?.throwIfAborted();
      const path = formatPath(endpoint, (name) => encodeURIComponent(pathParameters[name] ?? ''));
      const response = await api(path, {
        method: endpoint.method,
        headers,
        // Parsing removes the app's own fields. The register refuses an invalid body with a message.
        json: endpoint.body?.safeParse(body).data ?? body,
        retry: { limit: options.retryLimit ?? RETRY_LIMITS.short },
        context: { isPublic: endpoint.isPublic },
        signal: controller.signal,
        fetch: (request) => fetchResponse(request, options),
      });
      return await readResponse(response);
    } catch (exception) {
      // Only an abort closes the connection on iOS; cancelling the body's reader does not.
      abortRequest();
      return { ok: false, error: { type: classifyException(exception), cause: exception } };
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

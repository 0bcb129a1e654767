import { attempt } from 'es-toolkit/util/attempt';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import type { RegisterError } from '@/register/errors';
import type { RegisterEvent } from '@/register/events';
import type { SyncOptions } from '@/register/register-client';
import { decodeResponse } from './decode-response';
import { ENDPOINTS, EVENT_MEDIA_TYPE } from './endpoints';
import type { Exchange } from './envelope';
import { tolerantEventSchema } from './record-schemas';
import { MAX_RESPONSE_BYTES, ProtocolError, readChunks } from './response-body';
import { canApplySnapshot, formatResumeHeaders } from './resume';
import { isEventStream, RETRY_LIMITS, type SendRequest } from './transport';
import { eventSchema } from './wire-schemas';

const KNOWN_EVENT_TYPES = new Set<string>(eventSchema.options.map(({ shape }) => shape.type.value));

const unknownEventSchema = z.object({
  type: z.string().refine((type) => !KNOWN_EVENT_TYPES.has(type)),
});

/** Returns null for an unknown event type. Throws for a malformed event, which may hide a change. */
function parseEvent(data: string): RegisterEvent | null {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(data));
  const parsed = tolerantEventSchema.safeParse(json);
  if (parsed.success) return parsed.data;
  if (unknownEventSchema.safeParse(json).success) return null;
  throw new ProtocolError('invalid_response', { cause: syntaxError ?? parsed.error });
}

function readEvents(
  response: Response,
  exchange: Exchange,
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
  { resumePoint, onProgress }: SyncOptions,
): Promise<void> {
  const pendingJwes: string[] = [];
  const parser = createParser({
    maxBufferSize: MAX_RESPONSE_BYTES,
    onEvent: ({ data }) => void pendingJwes.push(data),
    onError({ type }) {
      if (type === 'max-buffer-size-exceeded') throw new ProtocolError('response_too_large');
    },
  });
  return readChunks(response, async (text) => {
    onProgress?.();
    parser.feed(text);
    // Concurrent decryptions could finish out of order.
    for (const jwe of pendingJwes.splice(0)) {
      const event = parseEvent(await exchange.decryptEvent(jwe));
      // `signal` can abort during the decryption, or in the handler of the previous event.
      signal.throwIfAborted();
      if (event?.type === 'snapshot' && !canApplySnapshot(event.snapshot, resumePoint)) {
        throw new ProtocolError('invalid_response');
      }
      if (event) onEvent(event);
    }
  });
}

export async function streamEvents(
  sendRequest: SendRequest,
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
  options: SyncOptions,
): Promise<RegisterError> {
  const headers = { accept: EVENT_MEDIA_TYPE, ...formatResumeHeaders(options.resumePoint) };
  const result = await sendRequest<null>(
    ENDPOINTS.streamEvents,
    { headers, retryLimit: RETRY_LIMITS.none, isStream: true, signal },
    async (response, exchange) => {
      if (!exchange || !isEventStream(response)) return decodeResponse(z.never(), response);
      await readEvents(response, exchange, onEvent, signal, options);
      return { ok: true, value: null };
    },
  );
  return result.ok ? { type: 'unreachable' } : result.error;
}

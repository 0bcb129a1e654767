import { attempt } from 'es-toolkit/util/attempt';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import type { RegisterError } from '@/register/errors';
import type { RegisterEvent } from '@/register/events';
import { decodeResponse } from './decode-response';
import { ENDPOINTS } from './endpoints';
import { tolerantEventSchema } from './record-schemas';
import { MAX_RESPONSE_SIZE, ProtocolError, readChunks } from './response-body';
import { RETRY_LIMITS, type SendRequest } from './transport';
import { eventSchema } from './wire-schemas';

const MEDIA_TYPE = 'text/event-stream';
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
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
  onProgress?: () => void,
): Promise<void> {
  if (!response.headers.get('content-type')?.startsWith(MEDIA_TYPE)) {
    throw new ProtocolError('invalid_response');
  }
  const parser = createParser({
    maxBufferSize: MAX_RESPONSE_SIZE,
    onEvent({ data }) {
      // One chunk can hold several events, and the handler of the first may abort.
      signal.throwIfAborted();
      // maxBufferSize does not apply to an event that arrives complete in one chunk.
      if (data.length > MAX_RESPONSE_SIZE) throw new ProtocolError('response_too_large');
      const event = parseEvent(data);
      if (event) onEvent(event);
    },
    onError({ type }) {
      if (type === 'max-buffer-size-exceeded') throw new ProtocolError('response_too_large');
    },
  });
  return readChunks(response, (text) => {
    onProgress?.();
    parser.feed(text);
  });
}

export async function streamEvents(
  sendRequest: SendRequest,
  onEvent: (event: RegisterEvent) => void,
  signal: AbortSignal,
  onProgress?: () => void,
): Promise<RegisterError> {
  const result = await sendRequest<null>(
    ENDPOINTS.streamEvents,
    { headers: { accept: MEDIA_TYPE }, retryLimit: RETRY_LIMITS.none, isStream: true, signal },
    async (response) => {
      if (response.status !== 200) return decodeResponse(z.never(), response);
      await readEvents(response, onEvent, signal, onProgress);
      return { ok: true, value: null };
    },
  );
  return result.ok ? { type: 'unreachable' } : result.error;
}

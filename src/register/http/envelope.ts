import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { z } from 'zod';
import type { Cipher } from '@/domain/cipher';
import { idSchema } from '@/domain/primitives';
import { convertToBase64Url, type JweCodec, type JweKey } from './jwe';
import { MAX_PLAINTEXT_LENGTH, ProtocolError } from './response-body';

export const ENVELOPE_PATH = '/api/v2/envelope';
export const ENVELOPE_MEDIA_TYPE = 'application/jose';
export const PAIRING_KEY_ID = 'pairing';

const headersSchema = z.record(z.string(), z.string());

/** The plaintext of a message is its head as one line of JSON, a line feed, then its body. */
export const HEAD_SCHEMAS = {
  request: z.object({
    type: z.literal('request'),
    requestId: idSchema,
    method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']),
    path: z.string().startsWith('/'),
    headers: headersSchema,
  }),
  response: z.object({
    type: z.literal('response'),
    requestId: idSchema,
    status: z.int().min(200).max(599),
    headers: headersSchema,
  }),
  event: z.object({ type: z.literal('event'), requestId: idSchema, eventIndex: z.int().min(0) }),
};

export type Head<Type extends keyof typeof HEAD_SCHEMAS> = z.infer<(typeof HEAD_SCHEMAS)[Type]>;

export function formatMessage(head: Head<'request' | 'response' | 'event'>, body: string): string {
  return `${JSON.stringify(head)}\n${body}`;
}

/** Throws unless the first line of `plaintext` matches `headSchema`. */
export function parseMessage<Value>(headSchema: z.ZodType<Value>, plaintext: string) {
  const bodyIndex = plaintext.indexOf('\n') + 1;
  const head = headSchema.parse(JSON.parse(plaintext.slice(0, bodyIndex)));
  return { head, body: plaintext.slice(bodyIndex) };
}

/** `code` must be in canonical form. */
export async function derivePairingKey(cipher: Cipher, code: string): Promise<JweKey> {
  const digest = await cipher.calculateSha256(`tableside-pairing:${code}`);
  return { keyId: PAIRING_KEY_ID, secret: convertToBase64Url(digest) };
}

export type Exchange = ReturnType<typeof createExchange>;

/** The messages of one call. It accepts only what the register encrypted for the latest request. */
export function createExchange(codec: JweCodec, key: JweKey, createId: () => string) {
  let requestId = '';
  let expectedEventIndex = 0;

  async function decryptMessage<Value extends { requestId: string }>(
    headSchema: z.ZodType<Value>,
    jwe: string,
  ) {
    const [cause, message] = await attemptAsync(async () =>
      parseMessage(headSchema, await codec.decryptJwe(key, jwe)),
    );
    if (message?.head.requestId !== requestId) {
      throw new ProtocolError('invalid_response', {
        cause: cause ?? `requestId must be ${requestId}, received ${message?.head.requestId}`,
      });
    }
    if (message.body.length > MAX_PLAINTEXT_LENGTH) throw new ProtocolError('response_too_large');
    return message;
  }

  return {
    /** Call it for each attempt: the register refuses a repeated `requestId`. */
    encryptRequest(fields: Omit<Head<'request'>, 'type' | 'requestId'>, body: string) {
      requestId = createId();
      return codec.encryptJwe(key, formatMessage({ type: 'request', requestId, ...fields }, body));
    },

    async decryptResponse(jwe: string): Promise<Response> {
      const { head, body } = await decryptMessage(HEAD_SCHEMAS.response, jwe);
      // React Native's Response would read bytes as Latin-1, so the body is a string.
      return new Response(body || null, { status: head.status, headers: head.headers });
    },

    /** Call it for each event in order, and only after the previous call has resolved. */
    async decryptEvent(jwe: string): Promise<string> {
      const { head, body } = await decryptMessage(HEAD_SCHEMAS.event, jwe);
      if (head.eventIndex !== expectedEventIndex) {
        const cause = `eventIndex must be ${expectedEventIndex}, received ${head.eventIndex}`;
        throw new ProtocolError('invalid_response', { cause });
      }
      expectedEventIndex += 1;
      return body;
    },
  };
}

import { attemptAsync } from 'es-toolkit';
import { Hono, type Context } from 'hono';
import { ENDPOINTS, EVENT_MEDIA_TYPE } from '@/register/http/endpoints';
import { ENVELOPE_MEDIA_TYPE, formatMessage, type Head } from '@/register/http/envelope';
import type { JweCodec } from '@/register/http/jwe';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { MESSAGES } from '@dev/fake-register/messages';
import { createAccessError, createRefusal } from '@dev/fake-register/rejection';
import { decryptRequest } from './decrypt-request';
import { createRegisterApi } from './register-api';
import { limitBodySize } from './wire-format';

/** The largest request body as base64url, with space for its head. */
const MAX_ENVELOPE_BYTES = 384 * 1024;

/** A replay of these reads changes no state, and storing each poll's requestId would fill the memory. */
function isReplayAllowed({ method, path }: Head<'request'>): boolean {
  return [ENDPOINTS.getSnapshot, ENDPOINTS.getCatalog].some(
    (endpoint) => endpoint.method === method && endpoint.path === path,
  );
}

/** Decrypts a request, passes it to the register API and encrypts the response. */
export function createEnvelopeRoute(register: FakeRegister, codec: JweCodec): Hono {
  const api = createRegisterApi(register);

  // A rejection that this function throws becomes an unencrypted response.
  async function handleEnvelope(context: Context): Promise<Response> {
    const jwe = await context.req.text();
    if (!register.operator.getSwitches().isPluginEnabled) {
      throw createAccessError('plugin_disabled');
    }
    const { head, body, key, sender } = await decryptRequest(register, codec, jwe);
    const { requestId, method, path } = head;
    const headers = { ...head.headers, 'content-length': String(Buffer.byteLength(body)) };
    if (!isReplayAllowed(head) && !register.keyStore.recordRequestId(key.keyId, requestId)) {
      throw createRefusal('invalid_request', MESSAGES.invalidRequest);
    }

    const encryptEvent = (eventIndex: number, data: string) =>
      codec.encryptJwe(key, formatMessage({ type: 'event', requestId, eventIndex }, data));
    const [, response] = await attemptAsync(async () =>
      api.request(path, { method, headers, body: body || null }, { ...sender, encryptEvent }),
    );
    // The Request constructor refuses an invalid header, and a GET with a body.
    if (!response) throw createRefusal('invalid_request', MESSAGES.invalidRequest);
    if (response.headers.get('content-type') === EVENT_MEDIA_TYPE) return response;

    const fields = { status: response.status, headers: Object.fromEntries(response.headers) };
    const plaintext = formatMessage(
      { type: 'response', requestId, ...fields },
      await response.text(),
    );
    return context.body(await codec.encryptJwe(key, plaintext), 200, {
      'content-type': ENVELOPE_MEDIA_TYPE,
    });
  }

  return new Hono().post('/', limitBodySize(MAX_ENVELOPE_BYTES), handleEnvelope);
}

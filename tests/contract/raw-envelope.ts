import { randomUUID } from 'node:crypto';
import { joseCodec } from '@dev/simulator/jose-codec';

// These functions use none of the app's envelope code, so they check the format of protocol.md.

export function getDeviceKey({ deviceId, deviceKey }) {
  return { keyId: deviceId, secret: deviceKey };
}

export function encryptRequest(key, { body = '', ...fields }) {
  const head = { type: 'request', requestId: randomUUID(), headers: {}, ...fields };
  return joseCodec.encryptJwe(key, `${JSON.stringify(head)}\n${body}`);
}

export function postEnvelope(origin, jwe, headers = {}) {
  return fetch(`${origin}/api/v2/envelope`, {
    method: 'POST',
    body: jwe,
    headers: { 'content-type': 'application/jose', ...headers },
  });
}

/** Returns the inner response of a 200, and otherwise the unencrypted answer. */
export async function sendEnvelope(origin, key, jwe) {
  const response = await postEnvelope(origin, jwe);
  if (response.status !== 200) {
    return { isEncrypted: false, status: response.status, body: await response.json() };
  }
  const plaintext = await joseCodec.decryptJwe(key, await response.text());
  const bodyIndex = plaintext.indexOf('\n') + 1;
  const { status } = JSON.parse(plaintext.slice(0, bodyIndex));
  return { isEncrypted: true, status, body: JSON.parse(plaintext.slice(bodyIndex) || 'null') };
}

import { attemptAsync } from 'es-toolkit';
import { createJweCodec } from '@/register/http/jwe';
import { decryptRequest } from '@dev/simulator/decrypt-request';
import { nodeCipher } from './node-cipher';

const codec = createJweCodec(nodeCipher);

/** Returns "METHOD path" of the call inside `body`, or of the request itself if `register` has no key for it. */
export async function describeRequest(register, url, body) {
  const [, request] = await attemptAsync(() => decryptRequest(register, codec, body));
  if (request) return `${request.head.method} ${request.head.path}`;
  return `${body ? 'POST' : 'GET'} ${new URL(url).pathname}`;
}

import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@/register/http/http-client';
import { nodeCipher } from './node-cipher';

/** The production HTTP client on Node's fetch and cipher. */
export function createNodeClient(address, credentials, overrides = {}) {
  const defaults = { getLanguage: () => 'en', cipher: nodeCipher, createId: randomUUID, fetch };
  return createHttpClient({ address, credentials, ...defaults, ...overrides });
}

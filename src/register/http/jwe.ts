import { z } from 'zod';
import type { Cipher } from '@/domain/cipher';

export const JWE_ALGORITHMS = { alg: 'dir', enc: 'A256GCM' } as const;

/** `secret` is 32 bytes as base64url. */
export type JweKey = { keyId: string; secret: string };

/** Compact JWE (RFC 7516) with JWE_ALGORITHMS. `decryptJwe` rejects every other message. */
export type JweCodec = {
  encryptJwe(key: JweKey, plaintext: string): Promise<string>;
  decryptJwe(key: JweKey, jwe: string): Promise<string>;
};

export const jweHeaderSchema = z.strictObject({
  alg: z.literal(JWE_ALGORITHMS.alg),
  enc: z.literal(JWE_ALGORITHMS.enc),
  kid: z.string(),
});

/**
 * The header, the empty encrypted key, a 12-byte IV, the ciphertext and a 16-byte tag. Android takes
 * the tag length from the received tag, so only this check refuses a truncated one.
 */
const segmentsSchema = z.tuple([
  z.string(),
  z.literal(''),
  z.string().regex(/^[\w-]{16}$/),
  z.string(),
  z.string().regex(/^[\w-]{22}$/),
]);

export function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function convertToBase64(base64Url: string): string {
  const paddedLength = Math.ceil(base64Url.length / 4) * 4;
  return base64Url.replaceAll('-', '+').replaceAll('_', '/').padEnd(paddedLength, '=');
}

export function createJweCodec(cipher: Cipher): JweCodec {
  return {
    async encryptJwe({ keyId, secret }, plaintext) {
      const header = convertToBase64Url(btoa(JSON.stringify({ ...JWE_ALGORITHMS, kid: keyId })));
      const parts = await cipher.encryptText(convertToBase64(secret), plaintext, header);
      const segments = [parts.iv, parts.ciphertext, parts.tag].map(convertToBase64Url);
      return [header, '', ...segments].join('.');
    },

    async decryptJwe({ keyId, secret }, jwe) {
      const [header, , iv, ciphertext, tag] = segmentsSchema.parse(jwe.split('.'));
      const { kid } = jweHeaderSchema.parse(JSON.parse(atob(convertToBase64(header))));
      if (kid !== keyId) throw new Error(`kid must be ${keyId}, received ${kid}`);
      const parts = {
        iv: convertToBase64(iv),
        ciphertext: convertToBase64(ciphertext),
        tag: convertToBase64(tag),
      };
      return cipher.decryptText(convertToBase64(secret), parts, header);
    },
  };
}

import { memoize } from 'es-toolkit';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { JWE_ALGORITHMS, jweHeaderSchema, type JweCodec } from '@/register/http/jwe';

const importSecret = memoize((secret: string) =>
  crypto.subtle.importKey('raw', Buffer.from(secret, 'base64url'), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]),
);

/** The simulator uses another JWE implementation than the app, so that each checks the other. */
export const joseCodec: JweCodec = {
  encryptJwe: async ({ keyId, secret }, plaintext) =>
    new CompactEncrypt(new TextEncoder().encode(plaintext))
      .setProtectedHeader({ ...JWE_ALGORITHMS, kid: keyId })
      .encrypt(await importSecret(secret)),

  async decryptJwe({ keyId, secret }, jwe) {
    const { plaintext, protectedHeader } = await compactDecrypt(jwe, await importSecret(secret), {
      keyManagementAlgorithms: [JWE_ALGORITHMS.alg],
      contentEncryptionAlgorithms: [JWE_ALGORITHMS.enc],
    });
    const { kid } = jweHeaderSchema.parse(protectedHeader);
    if (kid !== keyId) throw new Error(`kid must be ${keyId}, received ${kid}`);
    return new TextDecoder().decode(plaintext);
  },
};

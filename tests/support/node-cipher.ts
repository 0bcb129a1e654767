import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';

const decodeBase64 = (text) => Buffer.from(text, 'base64');

/** A `Cipher` that uses no thread pool, so it finishes before a virtual clock advances. */
export const nodeCipher = {
  async encryptText(key, text, additionalData) {
    const iv = randomBytes(12);
    const cipher = createCipheriv(ALGORITHM, decodeBase64(key), iv);
    cipher.setAAD(Buffer.from(additionalData));
    const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]).toString('base64');
    return { iv: iv.toString('base64'), ciphertext, tag: cipher.getAuthTag().toString('base64') };
  },

  /** Like Android, it takes the tag length from the received tag. */
  async decryptText(key, parts, additionalData) {
    const tag = decodeBase64(parts.tag);
    const options = { authTagLength: tag.length };
    const decipher = createDecipheriv(
      ALGORITHM,
      decodeBase64(key),
      decodeBase64(parts.iv),
      options,
    );
    decipher.setAAD(Buffer.from(additionalData)).setAuthTag(tag);
    return Buffer.concat([
      decipher.update(parts.ciphertext, 'base64'),
      decipher.final(),
    ]).toString();
  },

  calculateSha256: async (text) => createHash('sha256').update(text).digest('base64'),
};

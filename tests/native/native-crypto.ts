import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

// Stand-ins for expo-crypto's two native modules, written from their Swift source.

const PADDED_BASE64 = /^([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

/** Like Swift's Data(base64Encoded:), it refuses base64url and missing padding. */
function convertToBytes(input) {
  if (typeof input !== 'string') return Buffer.from(input);
  if (!PADDED_BASE64.test(input)) throw new Error(`Expected padded base64, received ${input}`);
  return Buffer.from(input, 'base64');
}

const formatBytes = (bytes, format) => (format === 'base64' ? bytes.toString('base64') : bytes);

class EncryptionKey {
  static import = async (key) => Object.assign(new EncryptionKey(), { bytes: convertToBytes(key) });
  bytes;
}

class SealedData {
  static fromParts(...parts) {
    const [iv, ciphertext, tag] = parts.map(convertToBytes);
    return Object.assign(new SealedData(), { parts: { iv, ciphertext, tag } });
  }
  iv = async (format) => formatBytes(this.parts.iv, format);
  tag = async (format) => formatBytes(this.parts.tag, format);
  ciphertext = async ({ encoding }) => formatBytes(this.parts.ciphertext, encoding);
}

export const aesModule = {
  EncryptionKey,
  SealedData,

  async encryptAsync(plaintext, key, { nonce: ivLength, additionalData }) {
    const iv = randomBytes(ivLength);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv).setAAD(
      convertToBytes(additionalData),
    );
    const ciphertext = Buffer.concat([cipher.update(convertToBytes(plaintext)), cipher.final()]);
    return SealedData.fromParts(iv, ciphertext, cipher.getAuthTag());
  },

  async decryptAsync({ parts: { iv, ciphertext, tag } }, key, { output, additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, iv);
    decipher.setAAD(convertToBytes(additionalData)).setAuthTag(tag);
    return formatBytes(Buffer.concat([decipher.update(ciphertext), decipher.final()]), output);
  },
};

export const digestModule = {
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm.replace('-', '')).update(text).digest(encoding),
};

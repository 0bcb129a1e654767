import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
} from 'expo-crypto';
import type { Cipher } from '@/domain/cipher';

// expo-crypto reads a string as base64, so each text is passed as bytes.
const encoder = new TextEncoder();

export const expoCipher: Cipher = {
  async encryptText(key, text, additionalData) {
    const sealedData = await aesEncryptAsync(
      encoder.encode(text),
      await AESEncryptionKey.import(key, 'base64'),
      { nonce: { length: 12 }, tagLength: 16, additionalData: encoder.encode(additionalData) },
    );
    const [iv, ciphertext, tag] = await Promise.all([
      sealedData.iv('base64'),
      sealedData.ciphertext({ includeTag: false, encoding: 'base64' }),
      sealedData.tag('base64'),
    ]);
    return { iv, ciphertext, tag };
  },

  async decryptText(key, { iv, ciphertext, tag }, additionalData) {
    const bytes = await aesDecryptAsync(
      AESSealedData.fromParts(iv, ciphertext, tag),
      await AESEncryptionKey.import(key, 'base64'),
      { additionalData: encoder.encode(additionalData) },
    );
    return new TextDecoder().decode(bytes);
  },

  calculateSha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};

/** The output of AES-GCM: a 12-byte `iv`, the `ciphertext` and a 16-byte `tag`. */
type EncryptedParts = { iv: string; ciphertext: string; tag: string };

/** AES-256-GCM and SHA-256. Keys, digests and EncryptedParts are padded base64; texts are UTF-8. */
export type Cipher = {
  /** Generates a random `iv` for each call. */
  encryptText(key: string, text: string, additionalData: string): Promise<EncryptedParts>;
  /** Rejects unless `parts.tag` authenticates the other parts and `additionalData`. */
  decryptText(key: string, parts: EncryptedParts, additionalData: string): Promise<string>;
  calculateSha256(text: string): Promise<string>;
};

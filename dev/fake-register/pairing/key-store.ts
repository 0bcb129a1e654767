import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '@/domain/pairing/pairing-code';
import { convertToBase64Url } from '@/register/http/jwe';
import type { RegisterState } from '@dev/fake-register/register-state';

const DEVICE_KEY_BYTE_COUNT = 32;
const CODE_RETENTION_MS = 60 * 60_000;

/** Hermes has no `crypto`. The demo never calls this, because it pairs without a code. */
function generateBytes(byteCount: number): number[] {
  return [...crypto.getRandomValues(new Uint8Array(byteCount))];
}

export function generatePairingCode(): string {
  // 256 is a multiple of the alphabet's length, so each character is equally likely.
  return generateBytes(PAIRING_CODE_LENGTH)
    .map((byte) => PAIRING_CODE_ALPHABET[byte % PAIRING_CODE_ALPHABET.length])
    .join('');
}

export function generateDeviceKey(): string {
  return convertToBase64Url(btoa(String.fromCharCode(...generateBytes(DEVICE_KEY_BYTE_COUNT))));
}

export type KeyStore = ReturnType<typeof createKeyStore>;

/** What the simulator needs to decrypt a request. Each list has its newest entry first. */
export function createKeyStore(state: RegisterState) {
  return {
    /** Includes used and expired codes, whose holders get their refusal inside the envelope. */
    listPairingCodes(): string[] {
      const oldestTimeMs = state.clock.getTimeMs() - CODE_RETENTION_MS;
      return [...state.pairingCodes]
        .filter(([, { createdAtMs }]) => createdAtMs > oldestTimeMs)
        .map(([code]) => code)
        .reverse();
    },

    /** Includes revoked and replaced credentials, whose holders get an encrypted 401. */
    listCredentials: (deviceId: string) =>
      state.issuedCredentials.filter((credentials) => credentials.deviceId === deviceId).reverse(),

    /** Returns false if `requestId` has already been recorded for `keyId`. */
    recordRequestId(keyId: string, requestId: string): boolean {
      const entry = `${keyId} ${requestId}`;
      if (state.recordedRequestIds.has(entry)) return false;
      state.recordedRequestIds.add(entry);
      return true;
    },
  };
}

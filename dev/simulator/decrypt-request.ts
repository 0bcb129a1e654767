import { createHash } from 'node:crypto';
import { attempt, attemptAsync } from 'es-toolkit';
import { decodeProtectedHeader } from 'jose';
import { HEAD_SCHEMAS, PAIRING_KEY_ID, parseMessage } from '@/register/http/envelope';
import { jweHeaderSchema, type JweCodec, type JweKey } from '@/register/http/jwe';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { MESSAGES } from '@dev/fake-register/messages';
import { createAccessError, createRefusal, parseRequest } from '@dev/fake-register/rejection';

/** What the key of a request proves: its sender knows `pairingCode`, or was issued `deviceToken`. */
export type Sender = { pairingCode?: string; deviceToken?: string };

function listCandidates(
  { keyStore }: FakeRegister,
  keyId: string,
): { key: JweKey; sender: Sender }[] {
  if (keyId === PAIRING_KEY_ID) {
    return keyStore.listPairingCodes().map((pairingCode) => {
      const secret = createHash('sha256').update(`tableside-pairing:${pairingCode}`);
      return { key: { keyId, secret: secret.digest('base64url') }, sender: { pairingCode } };
    });
  }
  return keyStore.listCredentials(keyId).map(({ deviceKey, deviceToken }) => ({
    key: { keyId, secret: deviceKey },
    sender: { deviceToken },
  }));
}

/** Tries each key that the `kid` of `jwe` may stand for. Throws a rejection if none decrypts it. */
export async function decryptRequest(register: FakeRegister, codec: JweCodec, jwe: string) {
  const [, header] = attempt(() => decodeProtectedHeader(jwe));
  const { kid: keyId } = parseRequest(jweHeaderSchema, header);
  const candidates = listCandidates(register, keyId);
  for (const candidate of candidates) {
    const [, message] = await attemptAsync(async () =>
      parseMessage(HEAD_SCHEMAS.request, await codec.decryptJwe(candidate.key, jwe)),
    );
    if (message) return { ...message, ...candidate };
  }
  if (keyId === PAIRING_KEY_ID) {
    throw createRefusal('pairing_code_invalid', MESSAGES.pairingCodeInvalid);
  }
  if (candidates.length === 0) throw createAccessError('unknown_device');
  throw createRefusal('invalid_request', MESSAGES.invalidRequest);
}

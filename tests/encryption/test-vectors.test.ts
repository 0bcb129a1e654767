import { readFileSync } from 'node:fs';
import { parsePairingCode } from '@/domain/pairing/pairing-code';
import {
  derivePairingKey,
  formatMessage,
  HEAD_SCHEMAS,
  parseMessage,
} from '@/register/http/envelope';
import { createJweCodec } from '@/register/http/jwe';
import { joseCodec } from '@dev/simulator/jose-codec';
import { nodeCipher } from '@tests/support/node-cipher';

const page = readFileSync('docs/protocol.md', 'utf8');
const vectors = JSON.parse(page.match(/## Envelope test vectors.*?```json(.*?)```/s)[1]);

test('derives the documented pairing key', async () => {
  const key = await derivePairingKey(nodeCipher, parsePairingCode(vectors.pairingCode));

  expect(key).toEqual({ keyId: 'pairing', secret: vectors.keys.pairing });
});

describe.each([
  ['request', 0],
  ['response', 1],
  ['event', 2],
])('the documented %s', (type, index) => {
  const { kid, plaintext, jwe } = vectors.messages[index];
  const key = { keyId: kid, secret: vectors.keys[kid] };

  test.each([
    ['the app', createJweCodec(nodeCipher)],
    ['jose', joseCodec],
  ])('is decrypted by %s', async (_, codec) => {
    expect(await codec.decryptJwe(key, jwe)).toBe(plaintext);
  });

  test('has the format of the app', () => {
    const { head, body } = parseMessage(HEAD_SCHEMAS[type], plaintext);

    expect(formatMessage(head, body)).toBe(plaintext);
  });
});

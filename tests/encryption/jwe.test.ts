import { createCipheriv } from 'node:crypto';
import { CompactEncrypt } from 'jose';
import { createJweCodec } from '@/register/http/jwe';
import { joseCodec } from '@dev/simulator/jose-codec';
import { nodeCipher } from '@tests/support/node-cipher';
import { flipBit, replaceSegment } from './jwe-edits';

const SECRET_BYTES = Buffer.alloc(32, 0xfb);
const KEY = { keyId: 'device-1', secret: SECRET_BYTES.toString('base64url') };
const HEADER = { alg: 'dir', enc: 'A256GCM', kid: 'device-1' };

const appCodec = createJweCodec(nodeCipher);

/** Returns a JWE with a valid tag. jose generates no IV of another length than 12 bytes. */
function encryptWithIv(ivByteCount) {
  const header = Buffer.from(JSON.stringify(HEADER)).toString('base64url');
  const iv = Buffer.alloc(ivByteCount, 1);
  const cipher = createCipheriv('aes-256-gcm', SECRET_BYTES, iv).setAAD(Buffer.from(header));
  const ciphertext = Buffer.concat([cipher.update('text'), cipher.final()]);
  const segments = [iv, ciphertext, cipher.getAuthTag()].map((bytes) =>
    bytes.toString('base64url'),
  );
  return [header, '', ...segments].join('.');
}

// One text for each length of base64 padding.
describe.each(['Käsespätzle €', 'Käsespätzle €1', 'Käsespätzle €12'])('the text "%s"', (text) => {
  test('passes from the app to jose', async () => {
    expect(await joseCodec.decryptJwe(KEY, await appCodec.encryptJwe(KEY, text))).toBe(text);
  });

  test('passes from jose to the app', async () => {
    expect(await appCodec.decryptJwe(KEY, await joseCodec.encryptJwe(KEY, text))).toBe(text);
  });
});

describe.each([
  ['the app', appCodec],
  ['the simulator', joseCodec],
])('%s', (_, { encryptJwe, decryptJwe }) => {
  const encryptWithHeader = (header) =>
    new CompactEncrypt(Buffer.from('text')).setProtectedHeader(header).encrypt(SECRET_BYTES);

  test('accepts the header fields in another order', async () => {
    const jwe = await encryptWithHeader({ kid: 'device-1', enc: 'A256GCM', alg: 'dir' });

    expect(await decryptJwe(KEY, jwe)).toBe('text');
  });

  test.each([{ typ: 'JOSE' }, { kid: 'device-2' }, { alg: 'A256KW' }, { enc: 'A128CBC-HS256' }])(
    'rejects the header field %j',
    async (field) => {
      const jwe = await encryptWithHeader({ ...HEADER, ...field });

      await expect(decryptJwe(KEY, jwe)).rejects.toBeDefined();
    },
  );

  test.each(['header', 'iv', 'ciphertext', 'tag'])('rejects a changed %s', async (segment) => {
    const jwe = flipBit(await encryptJwe(KEY, 'text'), segment);

    await expect(decryptJwe(KEY, jwe)).rejects.toBeDefined();
  });

  test.each([
    ['a tag of 12 bytes', (tag) => tag.slice(0, 16)],
    ['a tag of 12 bytes that is padded to 22 characters', (tag) => `${tag.slice(0, 16)}      `],
  ])('rejects %s', async (_, editTag) => {
    const jwe = replaceSegment(await encryptJwe(KEY, 'text'), 'tag', editTag);

    await expect(decryptJwe(KEY, jwe)).rejects.toBeDefined();
  });

  test('accepts an IV of 12 bytes', async () => {
    expect(await decryptJwe(KEY, encryptWithIv(12))).toBe('text');
  });

  test.each([8, 16])('rejects an IV of %i bytes', async (ivByteCount) => {
    await expect(decryptJwe(KEY, encryptWithIv(ivByteCount))).rejects.toBeDefined();
  });

  test('rejects an encrypted key', async () => {
    const jwe = replaceSegment(await encryptJwe(KEY, 'text'), 'encryptedKey', () => 'AAAA');

    await expect(decryptJwe(KEY, jwe)).rejects.toBeDefined();
  });

  test('rejects another secret', async () => {
    const jwe = await encryptJwe({ ...KEY, secret: 'A'.repeat(43) }, 'text');

    await expect(decryptJwe(KEY, jwe)).rejects.toBeDefined();
  });
});

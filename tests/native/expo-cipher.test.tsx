import { expoCipher } from '@/platform/expo/cipher';
import { derivePairingKey } from '@/register/http/envelope';
import { createJweCodec } from '@/register/http/jwe';
import { joseCodec } from '@dev/simulator/jose-codec';

jest.mock(
  '../../node_modules/expo-crypto/build/aes/ExpoCryptoAES',
  () => jest.requireActual('./native-crypto').aesModule,
);
jest.mock(
  '../../node_modules/expo-crypto/build/ExpoCrypto',
  () => jest.requireActual('./native-crypto').digestModule,
);

const KEY = { keyId: 'device-1', secret: Buffer.alloc(32, 0xfb).toString('base64url') };

const codec = createJweCodec(expoCipher);

// One text for each length of base64 padding.
describe.each(['Käsespätzle €', 'Käsespätzle €1', 'Käsespätzle €12'])('the text "%s"', (text) => {
  test('is encrypted by expo-crypto and decrypted by jose', async () => {
    expect(await joseCodec.decryptJwe(KEY, await codec.encryptJwe(KEY, text))).toBe(text);
  });

  test('is encrypted by jose and decrypted by expo-crypto', async () => {
    expect(await codec.decryptJwe(KEY, await joseCodec.encryptJwe(KEY, text))).toBe(text);
  });
});

test('derives the pairing key of the test vector', async () => {
  const { secret } = await derivePairingKey(expoCipher, '7KQ4M2XD9HTBW3RC');

  expect(secret).toBe('zNCGdOwHbQXJguWWWGFC5dFZspkaRpM4wbkNtpS9K2k');
});

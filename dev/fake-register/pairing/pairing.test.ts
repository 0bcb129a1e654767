import { createBasicRegister } from '@tests/support/basic-register';
import { createRegisterFixture } from '@tests/simulator/register-fixture';
import { createVirtualClock } from '@tests/support/virtual-clock';

test.each([
  [299_999, { ok: true }],
  [300_000, { error: { code: 'pairing_code_expired' } }],
])('answers a code that is %i ms old with %j', async (ageMs, expectedResult) => {
  const { clock, operator, sendCode } = await createRegisterFixture();
  const code = operator.createPairingCode();

  await clock.advanceTime(ageMs);

  expect(await sendCode(code)).toMatchObject(expectedResult);
});

test('creates a code of 16 Crockford base32 characters', () => {
  expect(createBasicRegister().operator.createPairingCode()).toMatch(/^[0-9A-HJKMNP-TV-Z]{16}$/);
});

test.each([
  [3_599_999, 1],
  [3_600_000, 0],
])('lists a code that is %i ms old %i times for decryption', async (ageMs, expectedCount) => {
  const clock = createVirtualClock();
  const { operator, keyStore } = createBasicRegister({ clock });
  operator.createPairingCode();

  await clock.advanceTime(ageMs);

  expect(keyStore.listPairingCodes()).toHaveLength(expectedCount);
});

import { createRegisterFixture } from '@tests/simulator/register-fixture';

async function createFixtureAfterFailedAttempts(idempotencyKeys: string[]) {
  const fixture = await createRegisterFixture();
  for (const key of idempotencyKeys) await fixture.sendCode('wrong', key);
  return fixture;
}

test.each([
  [299_999, { ok: true }],
  [300_000, { error: { code: 'pairing_code_expired' } }],
])('answers a code that is %i ms old with %j', async (ageMs, expectedResult) => {
  const { clock, operator, sendCode } = await createRegisterFixture();
  const code = operator.createPairingCode();

  await clock.advanceTime(ageMs);

  expect(await sendCode(code)).toMatchObject(expectedResult);
});

test('accepts a code after four wrong codes', async () => {
  const { operator, sendCode } = await createFixtureAfterFailedAttempts(['a', 'b', 'c', 'd']);

  expect(await sendCode(operator.createPairingCode())).toMatchObject({ ok: true });
});

test('refuses any code after five wrong codes', async () => {
  const { operator, sendCode } = await createFixtureAfterFailedAttempts(['a', 'b', 'c', 'd', 'e']);

  const result = await sendCode(operator.createPairingCode());

  expect(result).toMatchObject({ error: { type: 'too_many_attempts' } });
});

test('ends the rate limit after a minute', async () => {
  const { clock, operator, sendCode } = await createFixtureAfterFailedAttempts([
    'a',
    'b',
    'c',
    'd',
    'e',
  ]);

  await clock.advanceTime(60_000);

  expect(await sendCode(operator.createPairingCode())).toMatchObject({ ok: true });
});

test('counts the retries of one wrong code once', async () => {
  const { operator, sendCode } = await createFixtureAfterFailedAttempts(['a', 'a', 'a', 'a', 'a']);

  expect(await sendCode(operator.createPairingCode())).toMatchObject({ ok: true });
});

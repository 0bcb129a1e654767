import { createRegisterFixture } from '@tests/simulator/register-fixture';

async function createLockedFixture() {
  const fixture = await createRegisterFixture();
  await fixture.client.lockReceipt(fixture.lock, 1);
  return fixture;
}

test.each([
  [119_999, 'paying'],
  [120_000, 'open'],
])('leaves a receipt %i ms after its lock in state %s', async (elapsedMs, expectedState) => {
  const { clock, operator, receipt } = await createLockedFixture();

  await clock.advanceTime(elapsedMs);

  expect(operator.getReceipt(receipt.id)?.state).toBe(expectedState);
});

test('streams the expiry once, with the expired lock and the same version', async () => {
  const { clock, events } = await createLockedFixture();

  await clock.advanceTime(125_000);

  expect(events.filter((event) => event.type === 'receipt.updated')).toMatchObject([
    { receipt: { state: 'paying', sequenceNumber: 2 } },
    {
      receipt: {
        state: 'open',
        sequenceNumber: 3,
        version: 1,
        lock: { expiresAt: '2027-01-08T18:02:00.000Z' },
      },
    },
  ]);
});

test('counts the 120 s from the last renewal', async () => {
  const { clock, operator, client, receipt, lock } = await createLockedFixture();
  await clock.advanceTime(100_000);

  await client.lockReceipt(lock, 1);
  await clock.advanceTime(100_000);

  expect(operator.getReceipt(receipt.id)?.state).toBe('paying');
});

test('accepts a payment after the lock of the payer has expired', async () => {
  const { clock, sendWrite } = await createLockedFixture();
  await clock.advanceTime(120_000);

  const result = await sendWrite('pay', { parts: [{ method: 'debit', amountCents: 900 }] });

  expect(result).toMatchObject({ value: { receipts: [{ state: 'closed' }] } });
});

test('lets another device replace an expired lock', async () => {
  const { clock, lock, pairClient } = await createLockedFixture();
  const otherClient = await pairClient();
  await clock.advanceTime(120_000);

  const result = await otherClient.lockReceipt({ ...lock, lockId: 'lock-2' }, 1);

  expect(result).toMatchObject({ value: [{ state: 'paying' }] });
});

test('removes an expired lock on release', async () => {
  const { clock, client, lock } = await createLockedFixture();
  await clock.advanceTime(120_000);

  expect(await client.unlockReceipt(lock)).toMatchObject({ value: [{ lock: null }] });
});

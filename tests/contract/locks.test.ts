import { getValue } from './results';
import { createLock, testContract, type ContractSession } from './session';

async function createLockedReceipt(session: ContractSession) {
  const receipt = await session.createReceipt();
  const lock = createLock(receipt);
  getValue(await session.client.lockReceipt(lock, 1));
  return { receipt, lock };
}

testContract('locks a receipt without changing its version', async (session) => {
  const receipt = await session.createReceipt();

  const receipts = getValue(await session.client.lockReceipt(createLock(receipt), 1));

  const lock = { deviceId: session.pairing.deviceId, deviceLabel: 'Anna' };
  expect(receipts).toMatchObject([{ state: 'paying', version: 1, lock }]);
});

testContract('sets a lock to expire after 120 s', async (session) => {
  const receipt = await session.createReceipt();

  const [lockedReceipt] = getValue(await session.client.lockReceipt(createLock(receipt), 1));

  const { serverTime } = await session.getSnapshot();
  const lockedAtMs = Date.parse(lockedReceipt!.lock!.expiresAt) - 120_000;
  expect(lockedAtMs).toBeGreaterThanOrEqual(Date.parse(receipt.createdAt));
  expect(lockedAtMs).toBeLessThanOrEqual(Date.parse(serverTime));
});

testContract('advances sequenceNumber on lock and on release', async (session) => {
  const receipt = await session.createReceipt();
  const lock = createLock(receipt);

  const [lockedReceipt] = getValue(await session.client.lockReceipt(lock, 1));
  const [releasedReceipt] = getValue(await session.client.unlockReceipt(lock));

  expect(lockedReceipt!.sequenceNumber).toBeGreaterThan(receipt.sequenceNumber);
  expect(releasedReceipt!.sequenceNumber).toBeGreaterThan(lockedReceipt!.sequenceNumber);
});

testContract('releases a lock', async (session) => {
  const { lock } = await createLockedReceipt(session);

  const receipts = getValue(await session.client.unlockReceipt(lock));

  expect(receipts).toMatchObject([{ state: 'open', version: 1, lock: null }]);
});

testContract('refuses a lock with a stale baseVersion', async (session) => {
  const receipt = await session.createReceipt();

  const result = await session.client.lockReceipt(createLock(receipt), 7);

  expect(result).toMatchObject({ error: { code: 'version_conflict' } });
});

testContract('refuses a lock of a second device', async (session) => {
  const { receipt } = await createLockedReceipt(session);
  const otherClient = (await session.pairDevice('Ben')).client;

  const result = await otherClient.lockReceipt(createLock(receipt), 1);

  expect(result).toMatchObject({ error: { code: 'receipt_locked' } });
});

testContract('reports the lock of another device before a stale baseVersion', async (session) => {
  const { receipt } = await createLockedReceipt(session);
  const otherClient = (await session.pairDevice('Ben')).client;

  const result = await otherClient.sendWrite(
    session.createLinesWrite({ id: receipt.id, version: 7 }),
  );

  expect(result).toMatchObject({ error: { code: 'receipt_locked' } });
});

testContract('accepts a payment from the owner of the lock', async (session) => {
  const { receipt } = await createLockedReceipt(session);

  const { receipts } = getValue(
    await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]),
  );

  expect(receipts).toMatchObject([{ state: 'closed', lock: null }]);
});

testContract('ignores a release by another device', async (session) => {
  const { lock } = await createLockedReceipt(session);
  const otherClient = (await session.pairDevice('Ben')).client;

  expect(getValue(await otherClient.unlockReceipt(lock))).toMatchObject([{ state: 'paying' }]);
});

testContract('ignores the release of a replaced lock', async (session) => {
  const { receipt, lock } = await createLockedReceipt(session);
  await session.client.lockReceipt(createLock(receipt), 1);

  expect(getValue(await session.client.unlockReceipt(lock))).toMatchObject([{ state: 'paying' }]);
});

testContract('ignores a lock request that arrives after its release', async (session) => {
  const receipt = await session.createReceipt();
  const lock = createLock(receipt);
  await session.client.unlockReceipt(lock);

  expect(getValue(await session.client.lockReceipt(lock, 1))).toEqual([receipt]);
});

testContract('refuses a lock, a release and an unbooked sum of another epoch', async (session) => {
  const { client } = session;
  const { receipt, lock } = await createLockedReceipt(session);
  const report = { amountCents: 100, revision: 1 };

  const results = [
    await client.lockReceipt(lock, 1, 'other-epoch'),
    await client.unlockReceipt(lock, 'other-epoch'),
    await client.reportUnbookedPayment(receipt.id, report, 'other-epoch'),
  ];

  expect(results).toMatchObject(Array(3).fill({ error: { code: 'epoch_changed' } }));
});

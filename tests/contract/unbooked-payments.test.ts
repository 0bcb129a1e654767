import type { Receipt } from '@/domain/order/receipt';
import type { RegisterClient } from '@/register/register-client';
import { getValue } from './results';
import { createLock, testContract } from './session';

async function reportSum(
  client: RegisterClient,
  receipt: Receipt,
  amountCents: number,
  revision = 1,
) {
  return getValue(await client.reportUnbookedPayment(receipt.id, { amountCents, revision }))[0]!;
}

testContract('shows an unbooked sum in the snapshot, at the same version', async (session) => {
  const receipt = await session.createReceipt();

  await reportSum(session.client, receipt, 500);

  expect(await session.findActiveReceipt(receipt.id)).toMatchObject({
    version: 1,
    state: 'open',
    unbookedPayments: [
      { deviceId: session.pairing.deviceId, deviceLabel: 'Anna', amountCents: 500 },
    ],
  });
});

testContract('advances sequenceNumber for a report', async (session) => {
  const receipt = await session.createReceipt();

  const { sequenceNumber } = await reportSum(session.client, receipt, 500);

  expect(sequenceNumber).toBeGreaterThan(receipt.sequenceNumber);
});

testContract('keeps one unbooked sum for each device', async (session) => {
  const receipt = await session.createReceipt();
  const ben = await session.pairDevice('Ben');
  await reportSum(session.client, receipt, 500, 7);
  await reportSum(session.client, receipt, 600, 8);

  const { unbookedPayments } = await reportSum(ben.client, receipt, 300, 1);

  expect(unbookedPayments).toMatchObject([
    { deviceLabel: 'Anna', amountCents: 600 },
    { deviceLabel: 'Ben', amountCents: 300 },
  ]);
});

testContract('removes the entry of a device that reports 0', async (session) => {
  const receipt = await session.createReceipt();
  await reportSum(session.client, receipt, 500, 1);

  expect((await reportSum(session.client, receipt, 0, 2)).unbookedPayments).toEqual([]);
});

testContract('ignores a report with a lower revision, also after a 0', async (session) => {
  const receipt = await session.createReceipt();
  await reportSum(session.client, receipt, 0, 2);

  expect((await reportSum(session.client, receipt, 500, 1)).unbookedPayments).toEqual([]);
});

testContract('applies a report that repeats the highest revision', async (session) => {
  const receipt = await session.createReceipt();
  await reportSum(session.client, receipt, 500, 1);

  expect((await reportSum(session.client, receipt, 0, 1)).unbookedPayments).toEqual([]);
});

testContract('accepts a report while another device holds the lock', async (session) => {
  const receipt = await session.createReceipt();
  const ben = await session.pairDevice('Ben');
  await ben.client.lockReceipt(createLock(receipt), 1);

  expect(await reportSum(session.client, receipt, 500)).toMatchObject({
    lock: { deviceLabel: 'Ben' },
    unbookedPayments: [{ amountCents: 500 }],
  });
});

testContract('keeps an unbooked sum when its device is revoked', async (session) => {
  const receipt = await session.createReceipt();
  const ben = await session.pairDevice('Ben');
  await reportSum(ben.client, receipt, 500);

  await session.operator.revokeDevice(ben.pairing.deviceId);

  expect(await session.findActiveReceipt(receipt.id)).toMatchObject({
    unbookedPayments: [{ deviceLabel: 'Ben', amountCents: 500 }],
  });
});

testContract('removes the unbooked sums of a paid receipt', async (session) => {
  const receipt = await session.createReceipt();
  await reportSum(session.client, receipt, 900);

  const result = await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  expect(getValue(result).receipts[0]!.unbookedPayments).toEqual([]);
});

testContract('refuses a report for a closed receipt', async (session) => {
  const receipt = await session.createReceipt();
  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  const report = { amountCents: 900, revision: 1 };
  const result = await session.client.reportUnbookedPayment(receipt.id, report);

  expect(result).toMatchObject({ error: { code: 'receipt_closed' } });
});

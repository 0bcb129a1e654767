import { randomUUID } from 'node:crypto';
import { getValue } from './results';
import { testContract } from './session';

testContract('replays the stored result after the receipt has changed', async (session) => {
  const request = session.createNewReceiptWrite();
  const firstResult = await session.client.sendWrite(request);
  await session.client.sendWrite(session.createLinesWrite({ id: request.receiptId, version: 1 }));

  expect(await session.client.sendWrite(request)).toEqual(firstResult);
});

testContract('books and prints concurrent duplicates once', async (session) => {
  const request = session.createNewReceiptWrite();

  const results = await Promise.all([1, 2, 3].map(() => session.client.sendWrite(request)));

  expect(results).toMatchObject(Array(3).fill({ value: { receipts: [{ totalCents: 900 }] } }));
  expect(await session.listPrintJobs(request.receiptId, 'order')).toHaveLength(1);
});

testContract('books and prints a repeated payment once', async (session) => {
  const receipt = await session.createReceipt();
  const request = session.createWrite('pay', receipt, {
    parts: [{ method: 'debit', amountCents: 900 }],
  });
  const firstResult = await session.client.sendWrite(request);

  expect(await session.client.sendWrite(request)).toEqual(firstResult);
  expect(await session.listPrintJobs(receipt.id, 'receipt')).toHaveLength(1);
});

testContract('replays a refusal after its cause is gone', async (session) => {
  const request = session.createNewReceiptWrite();
  await session.operator.updateProduct(session.drink.id, { active: false });
  await session.client.sendWrite(request);
  await session.operator.updateProduct(session.drink.id, { active: true });

  const result = await session.client.sendWrite(request);

  expect(result).toMatchObject({ error: { code: 'product_unavailable' } });
});

testContract('refuses a key that is reused with another body', async (session) => {
  const request = session.createNewReceiptWrite();
  await session.client.sendWrite(request);

  const result = await session.client.sendWrite({ ...request, baseVersion: 1 });

  expect(result).toMatchObject({ error: { code: 'idempotency_key_reused' } });
});

testContract('refuses a key that is reused with another path', async (session) => {
  const request = session.createNewReceiptWrite();
  await session.client.sendWrite(request);

  const result = await session.client.sendWrite({ ...request, receiptId: randomUUID() });

  expect(result).toMatchObject({ error: { code: 'idempotency_key_reused' } });
});

testContract('resolves a completed write to its stored result', async (session) => {
  const request = session.createNewReceiptWrite();
  const value = getValue(await session.client.sendWrite(request));

  expect(await session.client.resolveWrite(request)).toEqual({ ok: true, value });
});

testContract('resolves a write after its device has paired again', async (session) => {
  const request = session.createNewReceiptWrite();
  const value = getValue(await session.client.sendWrite(request));
  await session.operator.revokeDevice(session.pairing.deviceId);
  const { client } = await session.pairDevice('Anna');

  expect(await client.resolveWrite(request)).toEqual({ ok: true, value });
});

testContract('resolves a conflicting write to its stored conflict', async (session) => {
  const receipt = await session.createReceipt();
  const request = session.createLinesWrite({ id: receipt.id, version: 7 });
  await session.client.sendWrite(request);

  const result = await session.client.resolveWrite(request);

  expect(result).toMatchObject({ error: { code: 'version_conflict', receipt } });
});

testContract('resolves a write that never arrived as aborted, each time', async (session) => {
  const request = session.createNewReceiptWrite();

  const results = [
    await session.client.resolveWrite(request),
    await session.client.resolveWrite(request),
  ];

  expect(results).toMatchObject(Array(2).fill({ error: { code: 'operation_aborted' } }));
});

testContract('refuses a write that arrives after it was resolved', async (session) => {
  const request = session.createNewReceiptWrite();
  await session.client.resolveWrite(request);

  const result = await session.client.sendWrite(request);

  expect(result).toMatchObject({ error: { code: 'operation_aborted' } });
  expect(await session.findActiveReceipt(request.receiptId)).toBeUndefined();
});

testContract('refuses a write from another epoch', async (session) => {
  const result = await session.client.sendWrite({
    ...session.createNewReceiptWrite(),
    epoch: randomUUID(),
  });

  expect(result).toMatchObject({ error: { code: 'epoch_changed' } });
});

testContract('does not resolve a write from another epoch', async (session) => {
  const result = await session.client.resolveWrite({
    ...session.createNewReceiptWrite(),
    epoch: randomUUID(),
  });

  expect(result).toMatchObject({ error: { code: 'epoch_changed' } });
});

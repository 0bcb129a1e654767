import { randomUUID } from 'node:crypto';
import type { Receipt } from '@/domain/order/receipt';
import { getValue } from '../results';
import { createAddition, createLock, testContract, type ContractSession } from '../session';

function mergeReceipts(session: ContractSession, source: Receipt, target: Receipt) {
  const mergeTarget = { receiptId: target.id, baseVersion: target.version };
  const payload = { tableId: target.tableId, mergeTarget };
  return session.client.sendWrite(session.createWrite('transfer', source, payload));
}

testContract('moves a receipt to another table at its sent prices', async (session) => {
  const receipt = await session.createReceipt();
  const tableId = session.otherTable.id;
  await session.operator.updateProduct(session.drink.id, { priceCents: 500 });

  const result = await session.client.sendWrite(
    session.createWrite('transfer', receipt, { tableId }),
  );

  expect(getValue(result).receipts).toMatchObject([{ tableId, version: 2, totalCents: 900 }]);
});

testContract('refuses a transfer to an unknown table', async (session) => {
  const receipt = await session.createReceipt();
  const request = session.createWrite('transfer', receipt, { tableId: randomUUID() });

  expect(await session.client.sendWrite(request)).toMatchObject({ error: { code: 'not_found' } });
});

testContract('merges into another receipt and cancels the source', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt([createAddition(session.food)]);

  const { receipts } = getValue(await mergeReceipts(session, source, target));

  expect(receipts).toMatchObject([
    { id: source.id, state: 'cancelled', version: 2 },
    { id: target.id, state: 'open', version: 2, totalCents: 2100 },
  ]);
});

testContract('lists the source in mergedReceiptIds of the target', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt();

  await mergeReceipts(session, source, target);

  expect(await session.findActiveReceipt(target.id)).toMatchObject({
    mergedReceiptIds: [source.id],
  });
});

testContract('carries mergedReceiptIds through a chain of merges', async (session) => {
  const first = await session.createReceipt();
  const second = await session.createReceipt();
  const third = await session.createReceipt();
  const [, mergedSecond] = getValue(await mergeReceipts(session, first, second)).receipts;

  const { receipts } = getValue(await mergeReceipts(session, mergedSecond!, third));

  expect(receipts[1]!.mergedReceiptIds).toEqual([first.id, second.id]);
});

testContract('orders the change of the target before that of the source', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt();

  const { receipts } = getValue(await mergeReceipts(session, source, target));

  expect(receipts[1]!.sequenceNumber).toBeLessThan(receipts[0]!.sequenceNumber);
});

testContract('adds the unbooked sums of the source to those of the target', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt();
  await session.client.reportUnbookedPayment(source.id, { amountCents: 500, revision: 1 });
  await session.client.reportUnbookedPayment(target.id, { amountCents: 200, revision: 2 });

  const { receipts } = getValue(await mergeReceipts(session, source, target));

  expect(receipts).toMatchObject([
    { unbookedPayments: [] },
    { unbookedPayments: [{ deviceLabel: 'Anna', amountCents: 700 }] },
  ]);
});

testContract('joins the parts of a split line in a merge', async (session) => {
  const receipt = await session.createReceipt();
  const payload = { newReceiptId: randomUUID(), lines: [{ lineId: receipt.lines[0]!.id, qty: 1 }] };
  const splitResult = await session.client.sendWrite(
    session.createWrite('split', receipt, payload),
  );
  const [target, source] = getValue(splitResult).receipts;

  const { receipts } = getValue(await mergeReceipts(session, source!, target!));

  expect(receipts[1]!.lines).toEqual(receipt.lines);
});

testContract('keeps the source if the baseVersion of the target is stale', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt([createAddition(session.food)]);

  const result = await mergeReceipts(session, source, { ...target, version: 7 });

  expect(result).toMatchObject({ error: { code: 'version_conflict', receipt: target } });
  expect(await session.findActiveReceipt(source.id)).toEqual(source);
});

testContract('refuses a merge into a receipt that another device has locked', async (session) => {
  const source = await session.createReceipt();
  const target = await session.createReceipt([createAddition(session.food)]);
  const otherClient = (await session.pairDevice('Ben')).client;
  await otherClient.lockReceipt(createLock(target), 1);

  const result = await mergeReceipts(session, source, target);

  expect(result).toMatchObject({ error: { code: 'receipt_locked', receipt: { id: target.id } } });
});

testContract('refuses to merge a receipt into itself', async (session) => {
  const receipt = await session.createReceipt();

  const result = await mergeReceipts(session, receipt, receipt);

  expect(result).toMatchObject({ error: { code: 'invalid_request' } });
});

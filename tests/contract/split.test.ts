import { randomUUID } from 'node:crypto';
import type { Receipt } from '@/domain/order/receipt';
import { getValue } from './results';
import { createAddition, testContract, type ContractSession } from './session';

function splitFirstLine(
  session: ContractSession,
  receipt: Receipt,
  quantities: number[],
  newReceiptId: string = randomUUID(),
) {
  const lines = quantities.map((qty) => ({ lineId: receipt.lines[0]!.id, qty }));
  return session.client.sendWrite(session.createWrite('split', receipt, { newReceiptId, lines }));
}

testContract('moves units to a new receipt on the same table', async (session) => {
  const receipt = await session.createReceipt([createAddition(session.drink, 4)]);
  const newReceiptId = randomUUID();

  const { receipts } = getValue(await splitFirstLine(session, receipt, [1], newReceiptId));

  expect(receipts).toMatchObject([
    { id: receipt.id, version: 2, totalCents: 1350 },
    { id: newReceiptId, version: 1, totalCents: 450, tableId: session.table.id },
  ]);
});

testContract('keeps the id, price, note and orderedAt of a moved line', async (session) => {
  const receipt = await session.createReceipt([createAddition(session.drink, 2, 'no ice')]);
  await session.operator.updateProduct(session.drink.id, { priceCents: 500, active: false });

  const { receipts } = getValue(await splitFirstLine(session, receipt, [1]));

  expect(receipts[1]!.lines).toEqual([{ ...receipt.lines[0], qty: 1, unitCents: 450 }]);
});

testContract('gives each receipt of a split its own sequenceNumber', async (session) => {
  const receipt = await session.createReceipt();

  const { receipts } = getValue(await splitFirstLine(session, receipt, [1]));

  expect(receipts[0]!.sequenceNumber).not.toBe(receipts[1]!.sequenceNumber);
});

testContract('prints nothing for a split', async (session) => {
  const receipt = await session.createReceipt();
  const printJobs = await session.operator.listPrintJobs();

  getValue(await splitFirstLine(session, receipt, [1]));

  expect(await session.operator.listPrintJobs()).toEqual(printJobs);
});

testContract('refuses a split onto an existing receipt id', async (session) => {
  const receipt = await session.createReceipt();
  const otherReceipt = await session.createReceipt();

  const result = await splitFirstLine(session, receipt, [1], otherReceipt.id);

  expect(result).toMatchObject({ error: { code: 'split_invalid' } });
});

for (const [description, lineIndex] of Object.entries({ source: 0, 'new receipt': 1 })) {
  testContract(`refuses a split that makes the ${description} negative`, async (session) => {
    await session.operator.updateProduct(session.food.id, { priceCents: -200 });
    const additions = [createAddition(session.drink), createAddition(session.food)];
    const receipt = await session.createReceipt(additions);
    const lines = [{ lineId: additions[lineIndex]!.id, qty: 1 }];

    const result = await session.client.sendWrite(
      session.createWrite('split', receipt, { newReceiptId: randomUUID(), lines }),
    );

    expect(result).toMatchObject({ error: { code: 'split_invalid' } });
  });
}

const INVALID_QUANTITIES = {
  'no unit': [],
  'every unit': [2],
  'every unit in two entries': [1, 1],
  'more units than the line has': [3],
};

for (const [description, quantities] of Object.entries(INVALID_QUANTITIES)) {
  testContract(`refuses a split that moves ${description}`, async (session) => {
    const result = await splitFirstLine(session, await session.createReceipt(), quantities);

    expect(result).toMatchObject({ error: { code: 'split_invalid' } });
  });
}

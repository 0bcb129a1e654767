import { randomUUID } from 'node:crypto';
import type { Receipt } from '@/domain/order/receipt';
import { getValue } from './results';
import { createAddition, testContract, type ContractSession } from './session';

function reduceFirstLine(session: ContractSession, receipt: Receipt, removedQty: number) {
  const reductions = [{ lineId: receipt.lines[0]!.id, removedQty }];
  return session.client.sendWrite(session.createLinesWrite(receipt, { reductions }));
}

testContract('creates a receipt and its lines under the ids of the client', async (session) => {
  const addition = createAddition(session.drink, 2, 'ohne Eis, für Zoë');
  const request = session.createNewReceiptWrite([addition]);

  const { receipts } = getValue(await session.client.sendWrite(request));

  expect(receipts).toMatchObject([
    {
      id: request.receiptId,
      tableId: session.table.id,
      state: 'open',
      version: 1,
      totalCents: 900,
      createdBy: 'device',
      lock: null,
      lines: [{ ...addition, name: session.drink.name, unitCents: 450, sent: true }],
    },
  ]);
});

testContract(
  'prices a new line at the current price and keeps the price of a sent line',
  async (session) => {
    const receipt = await session.createReceipt();
    await session.operator.updateProduct(session.drink.id, { priceCents: 500 });

    const { receipts } = getValue(
      await session.client.sendWrite(session.createLinesWrite(receipt)),
    );

    expect(receipts).toMatchObject([
      { totalCents: 1400, lines: [{ unitCents: 450 }, { unitCents: 500 }] },
    ]);
  },
);

testContract('gives the lines of each write one increasing orderedAt', async (session) => {
  const receipt = await session.createReceipt([
    createAddition(session.drink),
    createAddition(session.food),
  ]);

  const { receipts } = getValue(await session.client.sendWrite(session.createLinesWrite(receipt)));

  const timesMs = receipts[0]!.lines.map((line) => Date.parse(line.orderedAt));
  expect(timesMs[1]).toBe(timesMs[0]);
  expect(timesMs[2]).toBeGreaterThan(timesMs[0]!);
});

testContract('prints only the new lines', async (session) => {
  const receipt = await session.createReceipt([createAddition(session.food, 1, 'well done')]);
  const additions = [createAddition(session.food, 1, 'no onion')];

  await session.client.sendWrite(session.createLinesWrite(receipt, { additions }));

  const [, ticket] = await session.listPrintJobs(receipt.id, 'order');
  expect(ticket?.text).toContain('no onion');
  expect(ticket?.text).not.toContain('well done');
});

testContract('refuses the whole write if one product is sold out', async (session) => {
  await session.operator.updateProduct(session.food.id, { active: false });
  const soldOutAddition = createAddition(session.food);
  const request = session.createNewReceiptWrite([createAddition(session.drink), soldOutAddition]);

  const result = await session.client.sendWrite(request);

  expect(result).toMatchObject({
    error: { code: 'product_unavailable', lineId: soldOutAddition.id },
  });
  expect(await session.findActiveReceipt(request.receiptId)).toBeUndefined();
});

testContract('reduces a sent line', async (session) => {
  const receipt = await session.createReceipt();

  const { receipts } = getValue(await reduceFirstLine(session, receipt, 1));

  expect(receipts).toMatchObject([{ version: 2, totalCents: 450, lines: [{ qty: 1 }] }]);
});

testContract('cancels a receipt whose last line is removed', async (session) => {
  const receipt = await session.createReceipt();

  const { receipts } = getValue(await reduceFirstLine(session, receipt, 2));

  expect(receipts).toMatchObject([{ state: 'cancelled', version: 2, lines: [] }]);
});

testContract('refuses to remove more units than a line has', async (session) => {
  const receipt = await session.createReceipt();

  const result = await reduceFirstLine(session, receipt, 3);

  expect(result).toMatchObject({
    error: { code: 'reduction_refused', lineId: receipt.lines[0]!.id },
  });
});

testContract('returns the current receipt for a stale baseVersion', async (session) => {
  const receipt = await session.createReceipt();
  await session.client.sendWrite(session.createLinesWrite(receipt));

  const result = await session.client.sendWrite(session.createLinesWrite(receipt));

  expect(result).toMatchObject({
    error: { code: 'version_conflict', receipt: { version: 2, totalCents: 1350 } },
  });
});

testContract('does not create an existing receipt again', async (session) => {
  const { id } = await session.createReceipt();

  const result = await session.client.sendWrite(session.createLinesWrite({ id, version: 0 }));

  expect(result).toMatchObject({ error: { code: 'version_conflict' } });
});

testContract('reports a closed receipt before a stale baseVersion', async (session) => {
  const receipt = await session.createReceipt();
  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  const result = await session.client.sendWrite(session.createLinesWrite(receipt));

  expect(result).toMatchObject({ error: { code: 'receipt_closed', receipt: { state: 'closed' } } });
});

testContract('refuses an unknown receipt', async (session) => {
  const request = session.createLinesWrite({ id: randomUUID(), version: 1 });

  expect(await session.client.sendWrite(request)).toMatchObject({ error: { code: 'not_found' } });
});

testContract('refuses an unknown table', async (session) => {
  const payload = { tableId: randomUUID(), additions: [createAddition(session.drink)] };
  const request = session.createLinesWrite({ id: randomUUID(), version: 0 }, payload);

  expect(await session.client.sendWrite(request)).toMatchObject({ error: { code: 'not_found' } });
});

const INVALID_ADDITIONS = {
  'no change': [],
  'qty 0': [{ qty: 0 }],
  'qty 1000': [{ qty: 1000 }],
  'a duplicate line id': [{ id: 'line-1' }, { id: 'line-1' }],
};

for (const [description, overrides] of Object.entries(INVALID_ADDITIONS)) {
  testContract(`refuses a write with ${description}`, async (session) => {
    const additions = overrides.map((fields) => ({ ...createAddition(session.drink), ...fields }));

    const result = await session.client.sendWrite(session.createNewReceiptWrite(additions));

    expect(result).toMatchObject({ error: { code: 'invalid_request' } });
  });
}

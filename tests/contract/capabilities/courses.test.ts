import { getValue } from '../results';
import { createLock } from '../session';
import { createItem, testService } from './service-session';

const CAPABILITIES = ['courses', 'seats', 'transfer'];

function orderHeldSoup(session) {
  return session.orderItems(
    createItem('soup', { qty: 2, courseId: 'mains', isHeld: true, seatNumber: 3 }),
  );
}

async function setStatus(session, receipt, status) {
  const lineIds = [receipt.lines[0].id, 'unknown-line'];
  return (await session.applyWrite('kitchen_status', { id: receipt.id }, { lineIds, status }))[0];
}

function splitOneUnit(session, receipt, tableId) {
  const lines = [{ lineId: receipt.lines[0].id, qty: 1 }];
  return session.applyWrite('split', receipt, { newReceiptId: `${receipt.id}.2`, lines, tableId });
}

testService(CAPABILITIES, 'prints no ticket for a held line', async (session) => {
  const receipt = await orderHeldSoup(session);

  expect(await session.listTexts(receipt)).toEqual([]);
});

testService(CAPABILITIES, 'prints one ticket when two devices fire at once', async (session) => {
  const receipt = await orderHeldSoup(session);
  const { client: otherClient } = await session.pairDevice('Ben');
  const payload = { lineIds: [receipt.lines[0].id], status: 'fired' };

  await Promise.all(
    [session.client, otherClient].map((client) =>
      client.sendWrite(session.createWrite('kitchen_status', { id: receipt.id }, payload)),
    ),
  );

  expect(await session.listTexts(receipt)).toEqual([expect.stringContaining('Soup')]);
});

testService(CAPABILITIES, 'prints the seat on the ticket', async (session) => {
  const receipt = await session.orderItems(createItem('soup', { seatNumber: 73 }));

  expect(await session.listTexts(receipt)).toEqual([expect.stringMatching(/\b73\b/)]);
});

testService(CAPABILITIES, 'keeps the version when a line is fired', async (session) => {
  const receipt = await orderHeldSoup(session);

  expect(await setStatus(session, receipt, 'fired')).toMatchObject({
    version: 1,
    lines: [{ kitchenStatus: 'fired' }],
  });
});

testService(CAPABILITIES, 'fires a line under the lock of another device', async (session) => {
  const receipt = await orderHeldSoup(session);
  const { client } = await session.pairDevice('Ben');
  getValue(await client.lockReceipt(createLock(receipt), 1));

  expect((await setStatus(session, receipt, 'fired')).lines[0].kitchenStatus).toBe('fired');
});

testService(CAPABILITIES, 'does not mark a held line as served', async (session) => {
  const receipt = await orderHeldSoup(session);

  expect((await setStatus(session, receipt, 'served')).lines[0].kitchenStatus).toBe('held');
});

testService(CAPABILITIES, 'does not report a held line as ready', async (session) => {
  const receipt = await orderHeldSoup(session);

  await session.operator.markLinesReady(receipt.id, [receipt.lines[0].id]);

  expect((await session.findActiveReceipt(receipt.id)).lines[0].kitchenStatus).toBe('held');
});

testService(CAPABILITIES, 'reports a fired line as ready', async (session) => {
  const receipt = await orderHeldSoup(session);
  await setStatus(session, receipt, 'fired');
  await session.operator.markLinesReady(receipt.id, [receipt.lines[0].id]);

  expect((await session.findActiveReceipt(receipt.id)).lines[0].kitchenStatus).toBe('ready');
});

testService(CAPABILITIES, 'does not return a served line to fired', async (session) => {
  const receipt = await orderHeldSoup(session);
  await setStatus(session, receipt, 'fired');
  await setStatus(session, receipt, 'served');

  expect((await setStatus(session, receipt, 'fired')).lines[0].kitchenStatus).toBe('served');
});

testService(CAPABILITIES, 'prints nothing for the void of a held line', async (session) => {
  const receipt = await orderHeldSoup(session);
  await session.changeLines(receipt, {
    reductions: [{ lineId: receipt.lines[0].id, removedQty: 1 }],
  });

  expect(await session.listTexts(receipt)).toEqual([]);
});

testService(CAPABILITIES, 'fires the held lines on payment', async (session) => {
  const receipt = await orderHeldSoup(session);
  const result = await session.payReceipt(receipt, [{ method: 'cash', amountCents: 1190 }]);

  expect(getValue(result).kitchenPrintStatus).toBe('printed');
  expect(await session.listTexts(receipt)).toEqual([expect.stringContaining('Soup')]);
});

testService(CAPABILITIES, 'does not rejoin a fired and a held part of a line', async (session) => {
  const receipt = await orderHeldSoup(session);
  const [source, part] = await splitOneUnit(session, receipt);
  await setStatus(session, part, 'fired');
  const mergeTarget = { receiptId: source.id, baseVersion: source.version };

  const [, merged] = await session.applyWrite('transfer', part, {
    tableId: source.tableId,
    mergeTarget,
  });

  const [{ id }] = receipt.lines;
  expect(merged.lines).toMatchObject([
    { id, kitchenStatus: 'held' },
    { id: expect.not.stringContaining(id), kitchenStatus: 'fired' },
  ]);
});

testService(CAPABILITIES, 'splits a receipt to another table', async (session) => {
  const receipt = await orderHeldSoup(session);
  const [, part] = await splitOneUnit(session, receipt, session.otherTable.id);

  expect(part.tableId).toBe(session.otherTable.id);
});

testService(CAPABILITIES, 'prints a table change when fired lines move', async (session) => {
  const receipt = await orderHeldSoup(session);
  await setStatus(session, receipt, 'fired');
  await session.applyWrite('transfer', receipt, { tableId: session.otherTable.id });

  expect(await session.listTexts(receipt, 'table_change')).toHaveLength(1);
});

testService(CAPABILITIES, 'prints no table change when only held lines move', async (session) => {
  const receipt = await orderHeldSoup(session);
  await session.applyWrite('transfer', receipt, { tableId: session.otherTable.id });

  expect(await session.listTexts(receipt, 'table_change')).toEqual([]);
});

testService(CAPABILITIES, 'copies the assigned device to a split receipt', async (session) => {
  const receipt = await orderHeldSoup(session);
  const [, part] = await splitOneUnit(session, receipt);

  expect(part.assignedDevice).toEqual({ deviceId: session.pairing.deviceId, deviceLabel: 'Anna' });
});

testService(CAPABILITIES, 'assigns a receipt to the device that takes it over', async (session) => {
  const receipt = await orderHeldSoup(session);
  const { client } = await session.pairDevice('Ben');

  const result = await client.sendWrite(session.createWrite('assignment', { id: receipt.id }, {}));

  expect(getValue(result).receipts).toMatchObject([
    { version: 1, assignedDevice: { deviceLabel: 'Ben' } },
  ]);
});

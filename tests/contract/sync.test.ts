import { getValue } from './results';
import { createAddition, createLock, testContract } from './session';
import { openStream } from './stream-reader';

testContract('starts each stream with a snapshot of the active receipts', async (session) => {
  const receipt = await session.createReceipt();

  const { firstEvent } = await openStream(session.client);

  expect(firstEvent).toMatchObject({
    type: 'snapshot',
    snapshot: { receipts: expect.arrayContaining([receipt]) },
  });
});

testContract('streams a complete receipt to another device', async (session) => {
  const stream = await openStream((await session.pairDevice('Ben')).client);

  const receipt = await session.createReceipt();

  expect(await stream.readReceiptEvent(receipt.id)).toEqual({ type: 'receipt.updated', receipt });
});

testContract('streams non-ASCII text as UTF-8', async (session) => {
  const stream = await openStream(session.client);

  const { id } = await session.createReceipt([createAddition(session.drink, 1, 'süß, 2 €')]);

  expect(await stream.readReceiptEvent(id)).toMatchObject({
    receipt: { lines: [{ note: 'süß, 2 €' }] },
  });
});

testContract('streams the closing of a receipt', async (session) => {
  const receipt = await session.createReceipt();
  const stream = await openStream(session.client);

  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  expect(await stream.readReceiptEvent(receipt.id)).toMatchObject({ receipt: { state: 'closed' } });
});

testContract('streams a lock and its release', async (session) => {
  const receipt = await session.createReceipt();
  const lock = createLock(receipt);
  const stream = await openStream(session.client);

  await session.client.lockReceipt(lock, 1);
  await session.client.unlockReceipt(lock);

  const events = [
    await stream.readReceiptEvent(receipt.id),
    await stream.readReceiptEvent(receipt.id),
  ];
  expect(events).toMatchObject([{ receipt: { state: 'paying' } }, { receipt: { state: 'open' } }]);
});

testContract('streams the catalogVersion of a price change', async (session) => {
  const stream = await openStream(session.client);
  const previousCatalog = getValue(await session.client.getCatalog());

  await session.operator.updateProduct(session.drink.id, { priceCents: 500 });

  const { catalogVersion } = getValue(await session.client.getCatalog());
  expect(catalogVersion).toBeGreaterThan(previousCatalog.catalogVersion);
  expect(await stream.readEventOfType('catalog.updated')).toMatchObject({ catalogVersion });
});

testContract('streams heartbeats', async (session) => {
  const stream = await openStream(session.client);

  const event = await stream.readEventOfType('heartbeat');

  expect(event).toEqual({ type: 'heartbeat', serverTime: expect.any(String) });
});

testContract('omits a closed receipt from the snapshot', async (session) => {
  const receipt = await session.createReceipt();

  await session.payReceipt(receipt, [{ method: 'debit', amountCents: 900 }]);

  expect(await session.findActiveReceipt(receipt.id)).toBeUndefined();
});

testContract('numbers changes across all receipts', async (session) => {
  const firstReceipt = await session.createReceipt();
  const secondReceipt = await session.createReceipt();

  expect(secondReceipt.sequenceNumber).toBeGreaterThan(firstReceipt.sequenceNumber);
});

testContract('serves no malformed receipt', async (session) => {
  await session.createReceipt();

  const result = getValue(await session.client.getSnapshot(null));

  expect(result?.snapshot).not.toHaveProperty('malformedReceipts');
});

testContract('serves no malformed catalog record', async (session) => {
  expect(getValue(await session.client.getCatalog())).not.toHaveProperty('malformedCounts');
});

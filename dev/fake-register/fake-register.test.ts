import { createBasicCatalog } from '@tests/support/basic-register';
import { getValue } from '@tests/contract/results';
import { createRegisterFixture } from '@tests/simulator/register-fixture';

test('is deterministic given its clock and createId', async () => {
  const fixtures = [await createRegisterFixture(), await createRegisterFixture()];

  const [first, second] = fixtures.map(({ operator }) => [
    operator.issueVoucher({ kind: 'multi', balanceCents: 1000 }),
    operator.listReceipts(),
  ]);

  expect(first).toEqual(second);
});

test('never changes a receipt that it has returned', async () => {
  const { operator, client, receipt, lock } = await createRegisterFixture();
  const originalJson = JSON.stringify(receipt);

  operator.reduceLine(receipt.id, receipt.lines[0]!.id, 1);
  await client.lockReceipt(lock, 2);
  operator.payReceipt(receipt.id);

  expect(JSON.stringify(receipt)).toBe(originalJson);
});

test('advances the version of a receipt that the operator cancels', async () => {
  const { operator, receipt } = await createRegisterFixture();

  operator.cancelReceipt(receipt.id);

  expect(operator.getReceipt(receipt.id)).toMatchObject({ state: 'cancelled', version: 2 });
});

test('prints the lines, tip, parts and change of a payment', async () => {
  const { operator, sendWrite } = await createRegisterFixture();

  await sendWrite('pay', {
    parts: [{ method: 'cash', amountCents: 900, tipCents: 100, tenderedCents: 2000 }],
  });

  expect(operator.listPrintJobs().at(-1)?.text.split('\n')).toEqual([
    'RECEIPT R-0001',
    'Table 12',
    '------------------------------------',
    '2 x Lager 0.5 L                 9.00',
    '------------------------------------',
    'Total EUR                       9.00',
    'Tip                             1.00',
    'Cash                           20.00',
    'Change                         10.00',
  ]);
});

test('marks a take-away on its ticket', async () => {
  const { operator, receipt, sendWrite } = await createRegisterFixture();
  operator.replaceCatalog({ capabilities: ['names'] });

  await sendWrite('lines', {
    tableId: receipt.tableId,
    additions: [{ id: 'cola-line', productId: 'cola', qty: 1, note: '' }],
    reductions: [],
    isTakeaway: true,
  });

  expect(operator.listPrintJobs().at(-1)?.text).toContain('TAKE-AWAY');
});

test('books a payment when the printer has no paper', async () => {
  const { operator, sendWrite } = await createRegisterFixture();
  operator.setSwitches({ hasPaper: false });

  const result = await sendWrite('pay', { parts: [{ method: 'debit', amountCents: 900 }] });

  expect(getValue(result)).toMatchObject({
    printStatus: 'failed',
    payment: { registerReceiptNo: 'R-0001' },
  });
});

test('names the line when reductions are switched off', async () => {
  const { operator, receipt, sendWrite } = await createRegisterFixture();
  const lineId = receipt.lines[0]!.id;
  operator.setSwitches({ allowsReductions: false });

  const result = await sendWrite('lines', {
    tableId: 't-12',
    additions: [],
    reductions: [{ lineId, removedQty: 1 }],
  });

  expect(result).toMatchObject({ error: { code: 'reduction_refused', lineId } });
});

test.each([
  ['pay', { parts: [{ method: 'debit', amountCents: 900, tipCents: 100 }] }],
  ['transfer', { tableId: 't-1' }],
] as const)('refuses a %s write that needs a missing capability', async (kind, payload) => {
  const { sendWrite } = await createRegisterFixture({
    catalog: { ...createBasicCatalog('en'), capabilities: [] },
  });

  const result = await sendWrite(kind, payload);

  expect(result).toMatchObject({ error: { message: 'This register does not support that.' } });
});

test('stops serving when the plugin is switched off', async () => {
  const { operator, client, streamEnd } = await createRegisterFixture();

  operator.setSwitches({ isPluginEnabled: false });

  expect(await streamEnd).toEqual({ type: 'unreachable' });
  expect(await client.getStatus()).toMatchObject({ error: { type: 'plugin_disabled' } });
});

test('streams an offered UI release', async () => {
  const { clock, operator, events } = await createRegisterFixture();

  operator.offerUiRelease({ version: '1.1.0' });
  await clock.advanceTime(0);

  expect(events.at(-1)).toEqual({ type: 'ui.updated', uiRelease: { version: '1.1.0' } });
});

test('changes the ETag with an offered UI release', async () => {
  const { operator, client } = await createRegisterFixture();
  const { etag } = getValue(await client.getSnapshot(null))!;

  operator.offerUiRelease({ version: '1.1.0' });

  expect(getValue(await client.getSnapshot(etag))?.snapshot.uiRelease).toEqual({
    version: '1.1.0',
  });
});

test('sends one heartbeat each second', async () => {
  const { clock, events } = await createRegisterFixture();

  await clock.advanceTime(2999);

  expect(events.map((event) => event.type)).toEqual(['snapshot', 'heartbeat', 'heartbeat']);
});

describe('resetState', () => {
  test('deletes the receipts and keeps the pairing', async () => {
    const { operator, client } = await createRegisterFixture();

    operator.resetState();

    expect(getValue(await client.getSnapshot(null))?.snapshot.receipts).toEqual([]);
  });

  test('ends open streams', async () => {
    const { operator, streamEnd } = await createRegisterFixture();

    operator.resetState();

    expect(await streamEnd).toEqual({ type: 'unreachable' });
  });

  test('starts a new epoch', async () => {
    const { operator, sendWrite } = await createRegisterFixture();

    operator.resetState();

    const result = await sendWrite('transfer', { tableId: 't-1' });
    expect(result).toMatchObject({ error: { code: 'epoch_changed' } });
  });
});

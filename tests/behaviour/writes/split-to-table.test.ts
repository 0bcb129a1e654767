import { selectOtherTables } from '@/state/selectors/table-selectors';
import { createPairedFixture } from '../store-fixture';

const SPLIT_TOTALS = [
  ['t-1', 1350],
  ['t-2', 450],
];

/** A receipt of 4 x 450 cents on t-1, and a function that splits one unit of it off to t-2. */
async function createSplitFixture() {
  const fixture = await createPairedFixture();
  const { phone, operator, createReceipt } = fixture;
  operator.replaceCatalog({ capabilities: ['seats'] });
  const receipt = operator.getReceipt(await createReceipt({ lager: 4 }));
  const splitToTable = () =>
    phone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }], 't-2');
  return {
    ...fixture,
    receipt,
    splitToTable,
    listTotals: () =>
      operator.listReceipts().map(({ tableId, totalCents }) => [tableId, totalCents]),
    async loseResponseAndRestart() {
      phone.requestPlans.sendWrite = { fault: 'connection_reset' };
      void splitToTable();
      await fixture.clock.advanceTime(1000);
      phone.restartApp();
      await fixture.waitUntilSynced(phone);
    },
  };
}

test('creates the new receipt on the target table', async () => {
  const { phone, waitForResult, splitToTable } = await createSplitFixture();
  await waitForResult(splitToTable());

  expect(phone.getTable('t-2')).toMatchObject({ openReceiptCount: 1, openTotalCents: 450 });
});

test('splits once on a double tap', async () => {
  const { waitForResult, splitToTable, listTotals } = await createSplitFixture();
  await waitForResult(Promise.all([splitToTable(), splitToTable()]));

  expect(listTotals()).toEqual(SPLIT_TOTALS);
});

test('splits once when the response is lost and the app is killed', async () => {
  const { loseResponseAndRestart, listTotals } = await createSplitFixture();
  await loseResponseAndRestart();

  expect(listTotals()).toEqual(SPLIT_TOTALS);
});

test('names the target table once a lost response is resolved', async () => {
  const { phone, loseResponseAndRestart } = await createSplitFixture();
  await loseResponseAndRestart();

  expect(phone.getState().localChanges.notices).toMatchObject([
    { notice: { type: 'receipt_moved', tableId: 't-1', targetTableId: 't-2', isSplit: true } },
  ]);
});

test('restores the target table of a pending split after a restart', async () => {
  const { phone, waitUntil, splitToTable } = await createSplitFixture();
  void splitToTable();
  phone.isLinkUp = false;
  phone.restartApp();
  await waitUntil(() => phone.getState().syncStatus === 'offline');

  expect(phone.getState().localChanges.operations).toMatchObject([{ payload: { tableId: 't-2' } }]);
});

test('moves nothing if the source changed after the waiter saw it', async () => {
  const { operator, waitForResult, receipt, splitToTable, listTotals } = await createSplitFixture();
  operator.addItems(receipt.id, [{ productId: 'pretzel', qty: 1 }]);

  expect(await waitForResult(splitToTable())).toMatchObject({ outcome: 'conflict' });
  expect(listTotals()).toEqual([['t-1', 2000]]);
});

test('leaves a locked receipt on the target table unchanged', async () => {
  const { operator, pairPhone, waitUntil, waitForResult, splitToTable, listTotals } =
    await createSplitFixture();
  const { id } = operator.createReceipt('t-2', [{ productId: 'tea', qty: 1 }]);
  (await pairPhone()).actions.openPayment(id);
  await waitUntil(() => operator.getReceipt(id).state === 'paying');
  await waitForResult(splitToTable());

  expect(listTotals()).toEqual([
    ['t-1', 1350],
    ['t-2', 300],
    ['t-2', 450],
  ]);
});

test('lists the new receipt under Other if the target table was deleted', async () => {
  const { phone, clock, operator, waitForResult, splitToTable } = await createSplitFixture();
  operator.replaceCatalog({
    tables: operator.getCatalog().tables.filter(({ id }) => id !== 't-2'),
  });
  await waitForResult(splitToTable());
  await clock.advanceTime(1000);

  expect(selectOtherTables(phone.getState())).toMatchObject([{ id: 't-2' }]);
});

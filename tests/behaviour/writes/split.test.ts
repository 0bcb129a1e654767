import { createPairedFixture } from '../store-fixture';

/** A receipt of 4 x 450 cents, and a function that splits off one unit of that version. */
async function createSplitFixture() {
  const fixture = await createPairedFixture();
  const { phone, operator, createReceipt } = fixture;
  const receipt = operator.getReceipt(await createReceipt({ lager: 4 }));
  return {
    ...fixture,
    receipt,
    splitOneUnit: () =>
      phone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]),
    listTotals: () => operator.listReceipts().map(({ totalCents }) => totalCents),
  };
}

test('shows the totals of both receipts after a split', async () => {
  const { phone, waitForResult, receipt, splitOneUnit } = await createSplitFixture();
  const { newReceiptId } = await waitForResult(splitOneUnit());

  expect([receipt.id, newReceiptId].map((id) => phone.getOrder(id).totalCents)).toEqual([
    1350, 450,
  ]);
});

test('prints nothing for a split', async () => {
  const { operator, waitForResult, splitOneUnit } = await createSplitFixture();
  await waitForResult(splitOneUnit());

  expect(operator.listPrintJobs().map(({ kind }) => kind)).toEqual(['order']);
});

describe.each([
  [
    'a double tap on Confirm',
    ({ waitForResult, splitOneUnit }) =>
      waitForResult(Promise.all([splitOneUnit(), splitOneUnit()])),
  ],
  [
    'a lost response and a kill',
    async ({ phone, clock, waitUntilSynced, splitOneUnit }) => {
      phone.requestPlans.sendWrite = { fault: 'connection_reset' };
      void splitOneUnit();
      await clock.advanceTime(1000);
      phone.restartApp();
      await waitUntilSynced(phone);
    },
  ],
])('after %s', (_, runSplit) => {
  test('has split once', async () => {
    const fixture = await createSplitFixture();
    await runSplit(fixture);

    expect(fixture.listTotals()).toEqual([1350, 450]);
  });

  test('shows no notice', async () => {
    const fixture = await createSplitFixture();
    await runSplit(fixture);

    expect(fixture.phone.listNoticeTypes()).toEqual([]);
  });
});

test('does not split a receipt that changed after the waiter saw it', async () => {
  const { clock, operator, waitForResult, receipt, splitOneUnit, listTotals } =
    await createSplitFixture();
  operator.addItems(receipt.id, [{ productId: 'pretzel', qty: 1 }]);
  await clock.advanceTime(100);

  expect(await waitForResult(splitOneUnit())).toMatchObject({ outcome: 'conflict' });
  expect(listTotals()).toEqual([2000]);
});

test('keeps the source open when the new receipt is paid', async () => {
  const { phone, waitForResult, splitOneUnit } = await createSplitFixture();
  const { newReceiptId } = await waitForResult(splitOneUnit());
  phone.actions.addPaymentPart(newReceiptId, 'cash');
  await waitForResult(phone.actions.finishPayment(newReceiptId));

  expect(phone.getTable('t-1')).toMatchObject({ openReceiptCount: 1, openTotalCents: 1350 });
});

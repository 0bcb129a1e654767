import { selectPayState } from '@/state/selectors/payment-selectors';
import { createPairedFixture } from '../store-fixture';

test('replaces all receipts after a reset, although their sequence numbers are lower', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  await createReceipt({ lager: 1 });
  await createReceipt({ cola: 1 });
  operator.resetState();
  await createReceipt({ tea: 1 });
  await clock.advanceTime(3000);

  expect(phone.getTable('t-1')).toMatchObject({ openReceiptCount: 1, openTotalCents: 300 });
  expect(phone.listNoticeTypes()).toEqual(['register_reset']);
});

test('disables auto-send for a draft after a reset', async () => {
  const { phone, clock, operator, waitForResult } = await createPairedFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  operator.resetState();
  await clock.advanceTime(3000);

  expect(await waitForResult(phone.actions.flushDraft(receiptId))).toBe('not_sent');
  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
});

test('ignores a lock response from before the reset', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  phone.requestPlans.lockReceipt = { responseDelayMs: 5000 };
  phone.actions.openPayment(await createReceipt({ lager: 1 }));
  await clock.advanceTime(100);
  operator.resetState();
  await clock.advanceTime(6000);

  expect(phone.getTable('t-1').status).toBe('free');
});

test.each([
  ['lock', (actions, receiptId) => actions.openPayment(receiptId)],
  ['unbooked sum', (actions, receiptId) => actions.addPaymentPart(receiptId, 'debit')],
])('takes no receipt of a later epoch from the response to its %s', async (_, sendCall) => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  const { epoch, receipts } = phone.getState();
  operator.restoreBackup(operator.createBackup());
  operator.cancelReceipt(receiptId);
  phone.requestPlans.getSnapshot = { fault: 'request_dropped' };

  sendCall(phone.actions, receiptId);
  await clock.advanceTime(100);

  expect(phone.getState()).toMatchObject({ epoch, receipts });
});

test('locks a receipt once it has the epoch that refused the lock', async () => {
  const { phone, clock, operator, createReceipt } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  operator.restoreBackup(operator.createBackup());

  phone.actions.openPayment(receiptId);
  await clock.advanceTime(5000);

  expect(operator.getReceipt(receiptId).state).toBe('paying');
});

test('reports an order whose response is from before the reset as indeterminate, not as a draft', async () => {
  const { phone, clock, operator, waitUntilSynced } = await createPairedFixture();
  phone.requestPlans.sendWrite = { responseDelayMs: 5000 };
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  await clock.advanceTime(100);
  operator.resetState();
  await waitUntilSynced(phone);

  expect(phone.getTable('t-1').status).toBe('free');
  expect(phone.listNotices()).toMatchObject([
    { type: 'register_reset' },
    {
      type: 'outcome_indeterminate',
      operation: { payload: { additions: [{ productId: 'lager' }] } },
    },
  ]);
});

test('reports a payment from before the reset as indeterminate, never as not booked', async () => {
  const { phone, clock, operator, createReceipt, waitUntilSynced } = await createPairedFixture();
  const receiptId = await createReceipt({ lager: 1 });
  phone.actions.addPaymentPart(receiptId, 'credit');
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.finishPayment(receiptId);
  await clock.advanceTime(100);
  operator.resetState();
  await waitUntilSynced(phone);

  expect(phone.listNoticeTypes()).toEqual(['register_reset', 'outcome_indeterminate']);
});

test('keeps the notice of an indeterminate outcome across restarts until it is dismissed', async () => {
  const { phone, clock, operator } = await createPairedFixture();
  void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
  operator.resetState();
  await clock.advanceTime(100);
  phone.restartApp();
  expect(phone.listNoticeTypes()).toEqual(['outcome_indeterminate', 'register_reset']);

  phone.actions.dismissNotice(phone.getState().localChanges.notices[0].id);
  phone.restartApp();
  expect(phone.listNoticeTypes()).toEqual(['register_reset']);
});

describe('after a restore from a backup', () => {
  /** The backup has one lager on t-1. */
  async function createBackupFixture() {
    const fixture = await createPairedFixture();
    const receiptId = await fixture.createReceipt({ lager: 1 });
    const backup = fixture.operator.createBackup();

    async function restoreBackup() {
      fixture.operator.restoreBackup(backup);
      await fixture.clock.advanceTime(3000);
    }

    return { ...fixture, receiptId, restoreBackup };
  }

  test('shows the older version of a receipt', async () => {
    const { phone, clock, operator, receiptId, restoreBackup } = await createBackupFixture();
    operator.addItems(receiptId, [{ productId: 'tea', qty: 1 }]);
    await clock.advanceTime(100);
    await restoreBackup();

    expect(phone.getTable('t-1').openTotalCents).toBe(450);
  });

  test('drops the reduction of a line that the backup lacks', async () => {
    const { phone, clock, operator, receiptId, restoreBackup } = await createBackupFixture();
    const { lines } = operator.addItems(receiptId, [{ productId: 'schnitzel', qty: 1 }]);
    await clock.advanceTime(100);
    phone.actions.editSentLine(receiptId, lines.at(-1), { qty: 0 });
    await restoreBackup();

    expect(phone.getTable('t-1').openTotalCents).toBe(450);
  });

  test('shows a receipt as open that was paid after the backup', async () => {
    const { phone, clock, operator, receiptId, restoreBackup } = await createBackupFixture();
    operator.payReceipt(receiptId);
    await clock.advanceTime(100);
    await restoreBackup();

    expect(phone.getTable('t-1')).toMatchObject({ status: 'occupied', openTotalCents: 450 });
  });

  test('offers Pay for a receipt that this phone paid after the backup', async () => {
    const { phone, receiptId, waitForResult, restoreBackup } = await createBackupFixture();
    phone.actions.addPaymentPart(receiptId, 'cash');
    await waitForResult(phone.actions.finishPayment(receiptId));
    await restoreBackup();

    expect(selectPayState(phone.getState(), receiptId).status).toBe('editing');
  });

  test('names the payment of a receipt that this phone paid after the backup', async () => {
    const { phone, receiptId, waitForResult, restoreBackup } = await createBackupFixture();
    phone.actions.addPaymentPart(receiptId, 'debit');
    await waitForResult(phone.actions.finishPayment(receiptId));
    await restoreBackup();

    expect(phone.listNotices()).toMatchObject([
      { reopenedPayments: [{ tableId: 't-1', registerReceiptNo: 'R-0001', chargeCents: 450 }] },
    ]);
  });

  test('loads a catalog that reuses a catalogVersion', async () => {
    const { phone, clock, operator, restoreBackup, startOutage, endOutage } =
      await createBackupFixture();
    operator.replaceCatalog({ currency: 'CHF' });
    await clock.advanceTime(100);
    await startOutage(phone);
    await restoreBackup();
    operator.replaceCatalog({ currency: 'USD' });
    await endOutage(phone);
    await clock.advanceTime(100);

    expect(phone.getState().catalog).toMatchObject({ catalogVersion: 2, currency: 'USD' });
  });
});

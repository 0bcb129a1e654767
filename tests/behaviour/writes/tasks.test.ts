import { selectTasks } from '@/state/selectors/task-selectors';
import { selectLocalClosureCause, selectIsAutoSendReady } from '@/state/selectors/write-selectors';
import { createPairedFixture } from '../store-fixture';

function listTasks(phone) {
  return selectTasks(phone.getState());
}

/** The Send of one Lager on table t-1 has not reached the register. */
async function createAbortedSendFixture() {
  const fixture = await createPairedFixture();
  const receiptId = fixture.phone.startDraft('t-1', 'lager');
  fixture.phone.requestPlans.sendWrite = { fault: 'request_dropped' };
  void fixture.phone.actions.sendDraft(receiptId);
  await fixture.waitUntilSynced(fixture.phone);
  return { ...fixture, receiptId };
}

describe('notices', () => {
  test('merges 150 orders and 150 payments without paper into one task', async () => {
    const { phone, operator, waitForResult } = await createPairedFixture();
    operator.setSwitches({ hasPaper: false });
    for (let index = 0; index < 150; index += 1) {
      const receiptId = phone.startDraft('t-1', 'lager');
      await waitForResult(phone.actions.sendDraft(receiptId));
      phone.actions.addPaymentPart(receiptId, 'credit');
      await waitForResult(phone.actions.finishPayment(receiptId));
    }

    const tasks = listTasks(phone);
    expect(tasks).toMatchObject([{ type: 'not_printed' }]);
    expect(tasks[0].notices).toHaveLength(300);
  });

  test('adds the failure of a Send to the task of its draft', async () => {
    const { phone } = await createAbortedSendFixture();

    expect(listTasks(phone)).toMatchObject([
      { type: 'unsent', failure: { type: 'write_aborted' } },
    ]);
  });

  test('does not show the failure of a discarded draft on a later one', async () => {
    const { phone, receiptId } = await createAbortedSendFixture();
    phone.actions.discardDraft(receiptId);

    phone.addUnits(receiptId, 'cola');

    expect(listTasks(phone)).toMatchObject([{ type: 'unsent', failure: undefined }]);
  });

  test('removes the notice of a lost Finish once the receipt is paid at the register', async () => {
    const { phone, clock, operator, createReceipt, waitUntilSynced } = await createPairedFixture();
    const receiptId = await createReceipt({ lager: 1 });
    phone.actions.addPaymentPart(receiptId, 'credit');
    phone.requestPlans.sendWrite = { fault: 'request_dropped' };
    void phone.actions.finishPayment(receiptId);
    await waitUntilSynced(phone);
    expect(phone.listNoticeTypes()).toEqual(['write_aborted']);

    operator.payReceipt(receiptId);
    await clock.advanceTime(100);

    expect(phone.listNoticeTypes()).toEqual(['payment_orphaned']);
  });

  test('removes the notice of a full storage once the changes are saved', async () => {
    const { phone } = await createPairedFixture();
    phone.services.storage.isFull = true;
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.services.storage.isFull = false;

    phone.addUnits(receiptId, 'lager');

    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('keeps the identity of a task while other state changes', async () => {
    const { phone, clock, operator } = await createAbortedSendFixture();
    const [task] = listTasks(phone);

    operator.createReceipt('t-2', [{ productId: 'cola', qty: 1 }]);
    await clock.advanceTime(100);

    expect(listTasks(phone)[0]).toBe(task);
  });
});

describe('sold-out lines', () => {
  async function createSoldOutFixture() {
    const fixture = await createPairedFixture();
    const receiptId = fixture.phone.startDraft('t-1', 'lager', 'schnitzel', 'tea');
    fixture.operator.updateProduct('schnitzel', { active: false });
    fixture.operator.updateProduct('tea', { active: false });
    await fixture.clock.advanceTime(1000);
    return { ...fixture, receiptId };
  }

  test('names both without a request', async () => {
    const { phone, receiptId } = await createSoldOutFixture();

    await phone.actions.autoSendDraft(receiptId);

    expect(phone.listRequests('sendWrite')).toEqual([]);
    expect(phone.listNotices()).toMatchObject([
      { type: 'lines_sold_out', lines: [{ name: 'Wiener Schnitzel' }, { name: 'Tea' }] },
    ]);
  });

  test('does not announce an auto-send', async () => {
    const { phone, receiptId } = await createSoldOutFixture();

    expect(selectIsAutoSendReady(phone.getState(), receiptId)).toBe(false);
  });
});

describe('the cause in a notice', () => {
  test('reports a lock as receipt_locked, not as a conflict', async () => {
    const { phone, clock, createReceipt, pairPhone, waitForResult } = await createPairedFixture();
    const otherPhone = await pairPhone();
    const receiptId = await createReceipt({ lager: 1 });
    phone.addUnits(receiptId, 'cola');
    otherPhone.actions.openPayment(receiptId);
    await clock.advanceTime(100);

    await waitForResult(phone.actions.autoSendDraft(receiptId));

    expect(phone.listNoticeTypes()).toEqual(['receipt_locked']);
  });

  test('names the own payment for an item that was added during it, after a restart too', async () => {
    const { phone, createReceipt, waitUntilSynced } = await createPairedFixture();
    const receiptId = await createReceipt({ lager: 1 });
    phone.actions.addPaymentPart(receiptId, 'credit');
    void phone.actions.finishPayment(receiptId);
    phone.addUnits(receiptId, 'cola');
    await waitUntilSynced(phone);
    phone.restartApp();
    await waitUntilSynced(phone);

    expect(selectLocalClosureCause(phone.getState(), receiptId)).toBe('own_payment');
    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('names the target table of a move whose response is lost', async () => {
    const { phone, createReceipt, waitUntilSynced } = await createPairedFixture();
    const receiptId = await createReceipt({ lager: 1 });
    phone.requestPlans.sendWrite = { fault: 'response_dropped' };
    void phone.actions.transferReceipt(phone.getOrder(receiptId).receipt, 't-8');
    await waitUntilSynced(phone);

    expect(phone.listNotices()).toEqual([
      { type: 'receipt_moved', receiptId, tableId: 't-1', targetTableId: 't-8' },
    ]);
  });

  test('records a status 500 in the notice of the write', async () => {
    const { phone, waitUntilSynced } = await createPairedFixture();
    // The register books nothing, and the fault replaces its response.
    phone.fixedResults.sendWrite = {
      ok: false,
      error: { type: 'refused', code: 'register_unavailable', message: '' },
    };
    phone.requestPlans.sendWrite = { fault: 'server_error' };
    void phone.actions.sendDraft(phone.startDraft('t-1', 'lager'));
    await waitUntilSynced(phone);

    expect(phone.listNotices()).toMatchObject([{ type: 'write_aborted', hasServerError: true }]);
  });
});

test('Send all skips a draft whose conflict arrived after the list was shown', async () => {
  const { phone, clock, operator, createReceipt, waitForResult } = await createPairedFixture();
  const changedReceiptId = await createReceipt({ lager: 1 });
  phone.addUnits(changedReceiptId, 'cola');
  const receiptIds = [changedReceiptId, phone.startDraft('t-2', 'tea')];
  operator.addItems(changedReceiptId, [{ productId: 'cola', qty: 1 }]);
  await clock.advanceTime(100);

  await waitForResult(phone.actions.sendUnblockedDrafts(receiptIds));

  expect(operator.listReceipts().map(({ totalCents }) => totalCents)).toEqual([850, 300]);
});

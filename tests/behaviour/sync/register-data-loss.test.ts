import { selectLocalClosureCause } from '@/state/selectors/write-selectors';
import { createTwoPhoneFixture } from '../conflicts/two-phone-fixture';
import { createSpritzFixture, ONE_FREE } from '../ordering/ordering-fixture';
import { createPairedFixture, REGISTER_HOST } from '../store-fixture';
import { formatLines } from '../test-phone';

/** Table t-1 has 2 Colas. `enterChanges` runs after the register has stopped. */
async function createDataLossFixture(enterChanges) {
  const fixture = await createPairedFixture();
  const { phone, clock, registersByHost } = fixture;
  const receiptId = await fixture.createReceipt({ cola: 2 });
  phone.isLinkUp = false;
  enterChanges?.(phone, receiptId);
  await fixture.startOutage(phone);

  const register = fixture.createRegister('register-1');
  registersByHost.set(REGISTER_HOST, register);
  phone.isLinkUp = true;
  await clock.advanceTime(20_000);
  await fixture.pairPhone(phone);
  return { ...fixture, receiptId, operator: register.operator };
}

function sendLager(phone, receiptId) {
  phone.addUnits(receiptId, 'lager');
  void phone.actions.sendDraft(receiptId);
}

function restoreOrder(phone) {
  return phone.actions.restoreOrder(phone.getState().localChanges.notices.at(-1).id);
}

test('names the lost tables and items after pairing again', async () => {
  const { phone } = await createDataLossFixture();

  expect(phone.listNotices()).toMatchObject([
    {
      type: 'register_reset',
      lostReceipts: [{ tableId: 't-1', lines: [{ name: 'Cola', qty: 2 }] }],
    },
  ]);
});

test('reports no conflict for the draft of a lost receipt', async () => {
  const { phone, receiptId } = await createDataLossFixture((phone, id) =>
    phone.addUnits(id, 'tea'),
  );

  expect(phone.listNoticeTypes()).toEqual(['register_reset']);
  expect(selectLocalClosureCause(phone.getState(), receiptId)).toBe('register_reset');
});

test('restores an order without an answer as a draft that leaving does not send', async () => {
  const { phone, operator, waitForResult } = await createDataLossFixture(sendLager);

  const receiptId = restoreOrder(phone);
  await waitForResult(phone.actions.autoSendDraft(receiptId));

  expect(phone.listUnsentLines(receiptId)).toEqual(['1 Lager 0.5 L']);
  expect(operator.listReceipts()).toEqual([]);
});

test('books a restored order on its table with Send', async () => {
  const { phone, operator, waitForResult } = await createDataLossFixture(sendLager);

  await waitForResult(phone.actions.sendDraft(restoreOrder(phone)));

  expect(operator.listReceipts()).toMatchObject([{ tableId: 't-1', totalCents: 450 }]);
});

test('restores an order with its name and isTakeaway', async () => {
  const { phone } = await createDataLossFixture((phone, receiptId) => {
    phone.actions.setReceiptName(receiptId, 'Meyer');
    phone.actions.setTakeaway(receiptId, true);
    sendLager(phone, receiptId);
  });

  expect(phone.getOrder(restoreOrder(phone))).toMatchObject({ name: 'Meyer', isTakeaway: true });
});

test('restores no line that a backup has on another receipt', async () => {
  const fixture = await createPairedFixture();
  const { phone, operator, clock, waitForResult, startOutage, endOutage } = fixture;
  const otherPhone = await fixture.pairPhone();
  const targetId = await fixture.createReceipt({ cola: 1 });
  const receiptId = phone.startDraft('t-2', 'lager');
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.sendDraft(receiptId);
  await clock.advanceTime(100);
  await startOutage(phone);
  const { receipts } = otherPhone.getState();
  await waitForResult(otherPhone.actions.mergeReceipts(receipts[receiptId], receipts[targetId]));
  operator.restoreBackup(operator.createBackup());
  await endOutage(phone);
  await clock.advanceTime(3000);

  expect(phone.listUnsentLines(restoreOrder(phone))).toEqual([]);
});

test('restores an order once', async () => {
  const { phone } = await createDataLossFixture(sendLager);
  const { id } = phone.getState().localChanges.notices.at(-1);
  phone.actions.restoreOrder(id);

  expect(phone.actions.restoreOrder(id)).toBeNull();
});

describe('after a restore', () => {
  /** Restores the state from before `changeReceipts`, and returns the lines that the notice lists. */
  async function listLostLines({ phone, clock, operator }, changeReceipts) {
    const backup = operator.createBackup();
    await changeReceipts();
    await clock.advanceTime(100);
    operator.restoreBackup(backup);
    await clock.advanceTime(5000);
    const { lostReceipts } = phone.listNotices().find(({ type }) => type === 'register_reset');
    return formatLines(lostReceipts.flatMap(({ lines }) => lines));
  }

  async function splitOneUnit({ phone, operator, receiptId, waitForResult }) {
    const receipt = operator.getReceipt(receiptId);
    const lines = [{ lineId: receipt.lines[0].id, qty: 1 }];
    return (await waitForResult(phone.actions.splitReceipt(receipt, lines))).newReceiptId;
  }

  test('lists a later order of an item that the backup has too', async () => {
    const fixture = await createTwoPhoneFixture({ cola: 2 });
    const addCola = () =>
      fixture.operator.addItems(fixture.receiptId, [{ productId: 'cola', qty: 1 }]);

    expect(await listLostLines(fixture, addCola)).toEqual(['1 Cola']);
  });

  test('lists no line whose split is undone', async () => {
    const fixture = await createTwoPhoneFixture({ cola: 2 });

    expect(await listLostLines(fixture, () => splitOneUnit(fixture))).toEqual([]);
  });

  test('lists no line whose merge is undone', async () => {
    const fixture = await createTwoPhoneFixture({ cola: 2 });
    const targetId = await fixture.createTarget('t-2');
    const mergeReceipts = () => fixture.mergeReceipts(fixture.phone, fixture.receiptId, targetId);

    expect(await listLostLines(fixture, mergeReceipts)).toEqual([]);
  });

  test('lists no line whose discount is undone', async () => {
    const fixture = await createSpritzFixture();
    fixture.editFirstLine(fixture.receiptId, ONE_FREE);

    expect(await listLostLines(fixture, () => fixture.sendDraft(fixture.receiptId))).toEqual([]);
  });

  test('names the reset as the cause for the new receipt of an undone split', async () => {
    const fixture = await createTwoPhoneFixture({ cola: 2 });
    let newReceiptId;
    await listLostLines(fixture, async () => (newReceiptId = await splitOneUnit(fixture)));

    expect(selectLocalClosureCause(fixture.phone.getState(), newReceiptId)).toBe('register_reset');
  });
});

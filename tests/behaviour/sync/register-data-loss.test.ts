import { selectLocalClosureCause } from '@/state/selectors/write-selectors';
import { createPairedFixture, REGISTER_HOST } from '../store-fixture';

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

import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { DINNER_ITEMS } from '@tests/support/service-fixtures';
import { createPairedFixture } from '../store-fixture';

const BILL = { kind: 'interim_bill' };
const DUMPLINGS = { name: 'Spinach dumplings', qty: 2, note: '' };

async function createDinnerFixture() {
  const fixture = await createPairedFixture();
  const { operator, phone, clock, waitForResult } = fixture;
  const { catalogVersion, ...catalog } = createSampleCatalog('en');
  operator.replaceCatalog(catalog);
  const receipt = operator.createReceipt('t-1', DINNER_ITEMS);
  await clock.advanceTime(100);
  const heldLineId = receipt.lines[2].id;
  return {
    ...fixture,
    receipt,
    heldLineId,
    fireMains: (target = receipt) =>
      waitForResult(phone.actions.setKitchenStatus(target, [heldLineId], 'fired')),
    listNotices: () => phone.getState().localChanges.notices.map(({ notice }) => notice),
  };
}

async function createPaperOutFixture() {
  const fixture = await createDinnerFixture();
  fixture.operator.setSwitches({ hasPaper: false });
  return fixture;
}

test('lists the lines of a Fire that did not print', async () => {
  const { fireMains, listNotices } = await createPaperOutFixture();

  await fireMains();

  expect(listNotices()).toMatchObject([{ type: 'order_not_printed', lines: [DUMPLINGS] }]);
});

test('lists the held lines of a payment whose ticket did not print', async () => {
  const { phone, receipt, clock, waitForResult, listNotices } = await createPaperOutFixture();
  phone.actions.openPayment(receipt.id);
  await clock.advanceTime(100);
  phone.actions.addPaymentPart(receipt.id, 'debit');

  await waitForResult(phone.actions.finishPayment(receipt.id));

  expect(listNotices()).toMatchObject([
    { type: 'receipt_not_printed' },
    { type: 'order_not_printed', lines: [DUMPLINGS] },
  ]);
});

test('lists the fired lines of a table change that did not print', async () => {
  const { phone, receipt, waitForResult, listNotices } = await createPaperOutFixture();

  await waitForResult(phone.actions.transferReceipt(receipt, 't-5'));

  expect(listNotices()).toMatchObject([
    { sourceTableId: 't-1', tableId: 't-5', lines: [{ name: 'Beef broth', qty: 2 }] },
  ]);
});

test('omits held lines from an order that did not print', async () => {
  const { phone, receipt, waitForResult, listNotices } = await createPaperOutFixture();
  phone.actions.reorderOneUnit(receipt.id, receipt.lines[1]);
  phone.actions.reorderOneUnit(receipt.id, receipt.lines[2]);

  await waitForResult(phone.actions.sendDraft(receipt.id));

  expect(listNotices()).toMatchObject([{ lines: [{ name: 'Beef broth', qty: 1 }] }]);
});

test('keeps the text of a message that did not print', async () => {
  const { phone, receipt, waitForResult, listNotices } = await createPaperOutFixture();

  await waitForResult(phone.actions.requestPrint(receipt, { kind: 'kitchen_message', text: 'Go' }));

  expect(listNotices()).toMatchObject([{ type: 'request_not_printed', text: 'Go' }]);
});

test('removes the notice of a failed bill once the bill prints', async () => {
  const { phone, operator, receipt, waitForResult, listNotices } = await createPaperOutFixture();
  await waitForResult(phone.actions.requestPrint(receipt, BILL));
  expect(listNotices()).toMatchObject([{ printKind: 'interim_bill' }]);
  operator.setSwitches({ hasPaper: true });

  await waitForResult(phone.actions.requestPrint(receipt, BILL));

  expect(listNotices()).toEqual([]);
});

test('keeps the notice of a copy of a paid receipt', async () => {
  const { phone, operator, receipt, waitForResult, listNotices } = await createPaperOutFixture();
  operator.payReceipt(receipt.id);

  await waitForResult(phone.actions.requestPrint(receipt, { kind: 'receipt_copy' }));

  expect(listNotices()).toMatchObject([{ printKind: 'receipt_copy' }]);
});

describe('a Fire after another device has split the course off', () => {
  async function fireAfterSplit(qty) {
    const fixture = await createDinnerFixture();
    const { receipt, heldLineId: lineId, pairPhone, waitForResult, fireMains } = fixture;
    const otherPhone = await pairPhone();
    const split = otherPhone.actions.splitReceipt(receipt, [{ lineId, qty }]);
    const { newReceiptId } = await waitForResult(split);
    await fireMains();
    return { ...fixture, newReceiptId };
  }

  test.each([1, 2])('names the %i units that are still held', async (qty) => {
    const { listNotices } = await fireAfterSplit(qty);

    expect(listNotices()).toMatchObject([
      { type: 'lines_still_held', lines: [{ ...DUMPLINGS, qty }] },
    ]);
  });

  test('removes its notice once they are fired', async () => {
    const { newReceiptId, fireMains, listNotices } = await fireAfterSplit(2);

    await fireMains({ id: newReceiptId, tableId: 't-1' });

    expect(listNotices()).toEqual([]);
  });
});

describe('a kitchen message whose outcome was unknown', () => {
  const MESSAGE = { kind: 'kitchen_message', text: 'Nut allergy' };
  const EXPECTED_NOTICE = { type: 'request_not_printed', text: 'Nut allergy' };

  async function createAbortedMessageFixture() {
    const fixture = await createDinnerFixture();
    const { phone, receipt, waitUntilSynced } = fixture;
    phone.requestPlans.sendWrite = { fault: 'request_dropped' };
    void phone.actions.requestPrint(receipt, MESSAGE);
    await waitUntilSynced(phone);
    phone.requestPlans = {};
    return fixture;
  }

  test('keeps its text if the request was lost', async () => {
    const { listNotices } = await createAbortedMessageFixture();

    expect(listNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  test('keeps its notice when the bill of its receipt prints', async () => {
    const { phone, receipt, waitForResult, listNotices } = await createAbortedMessageFixture();

    await waitForResult(phone.actions.requestPrint(receipt, BILL));

    expect(listNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  test('keeps its text if the register has rejected it for a closed receipt', async () => {
    const { phone, operator, receipt, waitUntilSynced, listNotices } = await createDinnerFixture();
    operator.payReceipt(receipt.id);
    phone.requestPlans.sendWrite = { fault: 'response_dropped' };

    void phone.actions.requestPrint(receipt, MESSAGE);
    await waitUntilSynced(phone);

    expect(listNotices()).toMatchObject([EXPECTED_NOTICE]);
  });
});

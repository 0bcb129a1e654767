import { createTwoPhoneFixture } from './two-phone-fixture';

describe('when two phones lower 2 burgers to 1', () => {
  async function createLoweredFixture() {
    const fixture = await createTwoPhoneFixture({ burger: 2 });
    fixture.setFirstLineQty(fixture.phone, 1);
    fixture.setFirstLineQty(fixture.otherPhone, 1);
    await fixture.waitForWrite(fixture.otherPhone.actions.sendDraft(fixture.receiptId));
    return fixture;
  }

  test('lists the voided unit among the remote changes of the second', async () => {
    const { listChanges } = await createLoweredFixture();

    expect(listChanges()).toMatchObject([{ type: 'lowered', lines: [{ name: 'Burger', qty: 1 }] }]);
  });

  test('leaves the second a conflict with nothing to send', async () => {
    const { phone, receiptId } = await createLoweredFixture();

    expect(phone.getOrder(receiptId)).toMatchObject({ hasConflict: true, unsentUnitCount: 0 });
  });

  test('voids one burger after Send on the second', async () => {
    const { phone, receiptId, waitForWrite, listRegisterLines } = await createLoweredFixture();
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(listRegisterLines()).toEqual(['1 Burger']);
  });

  test('voids one burger if both send at once, and the second sends again', async () => {
    const { phone, otherPhone, receiptId, waitForWrite, setFirstLineQty, listRegisterLines } =
      await createTwoPhoneFixture({ burger: 2 });
    setFirstLineQty(phone, 1);
    setFirstLineQty(otherPhone, 1);
    void otherPhone.actions.sendDraft(receiptId);
    await waitForWrite(phone.actions.sendDraft(receiptId));
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(listRegisterLines()).toEqual(['1 Burger']);
  });
});

test('totals 450 cents after another phone removes the line that this one has lowered', async () => {
  const { phone, otherPhone, receiptId, waitForWrite, setFirstLineQty } =
    await createTwoPhoneFixture({ burger: 2, lager: 1 });
  setFirstLineQty(phone, 1);
  setFirstLineQty(otherPhone, 0);
  await waitForWrite(otherPhone.actions.sendDraft(receiptId));

  expect(phone.getOrder(receiptId).totalCents).toBe(450);
});

test('ends the conflict when the waiter removes the last unsent line', async () => {
  const { phone, clock, operator, receiptId } = await createTwoPhoneFixture({ tea: 1 });
  phone.addUnits(receiptId, 'lager');
  operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
  await clock.advanceTime(100);
  phone.actions.removeChange(receiptId, phone.getOrder(receiptId).unsentLines[0].id);

  expect(phone.getOrder(receiptId).hasConflict).toBe(false);
});

test('names the units that another phone has split off', async () => {
  const { phone, otherPhone, operator, receiptId, waitForWrite, listChanges } =
    await createTwoPhoneFixture({ burger: 2 });
  const receipt = operator.getReceipt(receiptId);
  phone.addUnits(receiptId, 'cola');
  await waitForWrite(
    otherPhone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]),
  );

  expect(listChanges()).toMatchObject([{ type: 'split', lines: [{ name: 'Burger', qty: 1 }] }]);
});

test('names the table to which another phone has moved the receipt', async () => {
  const { phone, otherPhone, operator, receiptId, waitForWrite, listChanges } =
    await createTwoPhoneFixture({ tea: 1 });
  phone.addUnits(receiptId, 'cola');
  await waitForWrite(otherPhone.actions.transferReceipt(operator.getReceipt(receiptId), 't-8'));

  expect(listChanges()).toEqual([{ type: 'moved', tableId: 't-8' }]);
});

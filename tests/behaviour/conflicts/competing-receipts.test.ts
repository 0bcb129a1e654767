import { createTwoPhoneFixture } from './two-phone-fixture';

describe('when two phones start a receipt on a free table', () => {
  async function createCompetingFixture(...productIds) {
    const fixture = await createTwoPhoneFixture();
    const { phone, otherPhone, waitForWrite } = fixture;
    const receiptId = phone.startDraft('t-1', ...productIds);
    const otherReceiptId = otherPhone.startDraft('t-1', 'tea');
    await waitForWrite(otherPhone.actions.sendDraft(otherReceiptId));
    return { ...fixture, receiptId, otherReceiptId };
  }

  test('shows the second the order of the first', async () => {
    const { receiptId, listChanges } = await createCompetingFixture('lager');

    expect(listChanges(receiptId)).toMatchObject([
      { type: 'started', lines: [{ name: 'Tea', qty: 1 }] },
    ]);
  });

  test('reports the conflict at the first item if the draft was still empty', async () => {
    const { phone, receiptId } = await createCompetingFixture();
    phone.addUnits(receiptId, 'lager');

    expect(phone.getOrder(receiptId).hasConflict).toBe(true);
  });

  test('does not send the second draft on leaving', async () => {
    const { phone, receiptId, waitForWrite } = await createCompetingFixture('lager');
    await waitForWrite(phone.actions.autoSendDraft(receiptId));

    expect(phone.listRequests('sendWrite')).toEqual([]);
  });

  test('adds the second draft to the first receipt on request', async () => {
    const { phone, operator, receiptId, otherReceiptId, waitForWrite } =
      await createCompetingFixture('lager');
    phone.actions.mergeNewReceipt(receiptId, otherReceiptId);
    await waitForWrite(phone.actions.sendDraft(otherReceiptId));

    expect(operator.listReceipts()).toMatchObject([{ totalCents: 750 }]);
  });

  test('books a second receipt on Send', async () => {
    const { phone, operator, receiptId, waitForWrite } = await createCompetingFixture('lager');
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(operator.listReceipts()).toMatchObject([{ totalCents: 300 }, { totalCents: 450 }]);
  });
});

test('reports no conflict for a second receipt on an occupied table', async () => {
  const { phone } = await createTwoPhoneFixture({ tea: 1 });

  expect(phone.getOrder(phone.startDraft('t-1', 'lager')).hasConflict).toBe(false);
});

test('reports no conflict for another own receipt on the table of a draft', async () => {
  const { phone, waitForWrite } = await createTwoPhoneFixture();
  const receiptId = phone.startDraft('t-1', 'lager');
  await waitForWrite(phone.actions.sendDraft(phone.startDraft('t-1', 'tea')));

  expect(phone.getOrder(receiptId).hasConflict).toBe(false);
});

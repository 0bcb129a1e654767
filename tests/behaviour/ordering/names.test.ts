import { createOrderingFixture, createSpritzFixture } from './ordering-fixture';

describe('a name', () => {
  test('is sent without a line, trimmed', async () => {
    const { phone, operator, receiptId, sendDraft } = await createSpritzFixture();
    phone.actions.setReceiptName(receiptId, ' Mrs  Huber ');

    await sendDraft(receiptId);

    expect(operator.getReceipt(receiptId).name).toBe('Mrs Huber');
  });

  test('is no change once it is set back', async () => {
    const { phone, receiptId } = await createSpritzFixture();
    phone.actions.setReceiptName(receiptId, 'Huber');

    phone.actions.setReceiptName(receiptId, '');

    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
  });

  test('of a new receipt waits for the first line', async () => {
    const { phone, operator, sendDraft } = await createOrderingFixture();
    const receiptId = phone.actions.startReceipt('t-counter');
    phone.actions.setReceiptName(receiptId, 'Huber');
    phone.actions.setTakeaway(receiptId, true);
    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
    phone.addUnits(receiptId, 'aperol-spritz');

    await sendDraft(receiptId);

    expect(operator.getReceipt(receiptId)).toMatchObject({ name: 'Huber', isTakeaway: true });
  });
});

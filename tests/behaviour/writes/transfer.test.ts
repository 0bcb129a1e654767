import { createTwoPhoneFixture } from '../conflicts/two-phone-fixture';

describe('an own move', () => {
  test('is no conflict for the draft of its receipt', async () => {
    const { phone, operator, receiptId, waitForWrite } = await createTwoPhoneFixture({ tea: 1 });
    phone.addUnits(receiptId, 'cola');
    await waitForWrite(phone.actions.transferReceipt(operator.getReceipt(receiptId), 't-8'));

    expect(phone.listNoticeTypes()).toEqual([]);
  });

  test('keeps the unsent items unsent on the new table', async () => {
    const { phone, operator, receiptId, waitForWrite } = await createTwoPhoneFixture({ tea: 1 });
    phone.addUnits(receiptId, 'cola');
    await waitForWrite(phone.actions.transferReceipt(operator.getReceipt(receiptId), 't-8'));
    await waitForWrite(phone.actions.autoSendDraft(receiptId));

    expect(phone.getTable('t-8').unsentUnitCount).toBe(1);
  });

  test('is not listed among the remote changes of a draft with a conflict', async () => {
    const { phone, clock, operator, receiptId, waitForWrite, listChanges } =
      await createTwoPhoneFixture({ tea: 1 });
    phone.addUnits(receiptId, 'cola');
    const receipt = operator.addItems(receiptId, [{ productId: 'lager', qty: 1 }]);
    await clock.advanceTime(100);
    await waitForWrite(phone.actions.transferReceipt(receipt, 't-8'));

    expect(listChanges()).toMatchObject([{ type: 'added' }]);
  });

  test('of a receipt that was never sent books it on the new table', async () => {
    const { phone, operator, waitForWrite } = await createTwoPhoneFixture();
    const receiptId = phone.startDraft('t-1', 'lager');
    phone.actions.transferNewReceipt(receiptId, 't-8');
    await waitForWrite(phone.actions.sendDraft(receiptId));

    expect(operator.listReceipts()).toMatchObject([{ tableId: 't-8', totalCents: 450 }]);
  });
});

describe('an own merge', () => {
  /** The target has one lager and a draft of one cola. The source has one tea. */
  async function createMergeFixture() {
    const fixture = await createTwoPhoneFixture({ lager: 1 });
    const { phone, operator, receiptId: targetId, createReceipt } = fixture;
    const source = operator.getReceipt(await createReceipt({ tea: 1 }));
    const target = operator.getReceipt(targetId);
    phone.addUnits(targetId, 'cola');
    return { ...fixture, targetId, mergeSource: () => phone.actions.mergeReceipts(source, target) };
  }

  test('is not sent while the target has a pending write', async () => {
    const { phone, targetId, mergeSource, waitForResult } = await createMergeFixture();
    void phone.actions.sendDraft(targetId);

    expect(await waitForResult(mergeSource())).toBe('not_sent');
  });

  test('precedes a Send of the target that is tapped during it', async () => {
    const { phone, targetId, mergeSource, waitForResult, listRegisterLines } =
      await createMergeFixture();
    void mergeSource();
    await waitForResult(phone.actions.sendDraft(targetId));

    expect(listRegisterLines()).toEqual(['1 Lager 0.5 L', '1 Tea', '1 Cola']);
  });
});

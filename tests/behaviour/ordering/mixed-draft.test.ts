import { createSpritzFixture, ONE_FREE } from './ordering-fixture';

describe('a draft with every kind of change', () => {
  const EXPECTED_ORDER = {
    name: 'Huber',
    unsentDiscounts: [{ qty: 1, differenceCents: -720 }],
    unsentLines: [
      { productId: 'goulash', seatNumber: 2, willBeHeld: true },
      { qty: -1, reasonId: 'complaint' },
    ],
  };

  async function createDraftFixture() {
    const fixture = await createSpritzFixture();
    const { phone, receiptId, editFirstLine } = fixture;
    phone.addUnits(receiptId, 'goulash');
    const [{ id }] = phone.getOrder(receiptId).unsentLines;
    phone.actions.editUnsentLine(receiptId, id, { qty: 1, note: '', scope: 'all', seatNumber: 2 });
    phone.actions.setCourseHeld(receiptId, 'mains', true);
    phone.actions.setReceiptName(receiptId, 'Huber');
    editFirstLine(receiptId, { qty: 2, reasonId: 'complaint', ...ONE_FREE });
    return fixture;
  }

  test('is restored after a restart', async () => {
    const { phone, receiptId, waitUntilSynced } = await createDraftFixture();

    phone.restartApp();
    await waitUntilSynced(phone);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('is emptied by Discard, and restored by Undo', async () => {
    const { phone, receiptId } = await createDraftFixture();
    phone.actions.discardDraft(receiptId);
    expect(phone.getOrder(receiptId)).toMatchObject({
      name: '',
      unsentUnitCount: 0,
      totalCents: 2160,
    });

    phone.actions.undoDiscard(phone.getState().sessionNotices.at(-1).id);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('is restored after a lost request', async () => {
    const { phone, receiptId, sendDraft, waitUntilSynced } = await createDraftFixture();
    phone.requestPlans.sendWrite = { fault: 'request_dropped' };

    await sendDraft(receiptId);
    await waitUntilSynced(phone);

    expect(phone.getOrder(receiptId)).toMatchObject(EXPECTED_ORDER);
  });

  test('moves to the target of a merge', async () => {
    const { phone, receiptId, pairPhone, createReceipt, waitForResult, waitUntil } =
      await createDraftFixture();
    const colleague = await pairPhone();
    const targetId = await createReceipt({ 'beef-broth': 1 });
    await waitUntil(() => colleague.getOrder(targetId));
    const [source, target] = [receiptId, targetId].map((id) => colleague.getOrder(id).receipt);

    await waitForResult(colleague.actions.mergeReceipts(source, target));
    await waitUntil(() => phone.getOrder(targetId).hasConflict);

    expect(phone.getOrder(targetId)).toMatchObject(EXPECTED_ORDER);
  });
});

import { createSpritzFixture } from './ordering-fixture';

const VOID_ONE = { qty: 2, reasonId: 'complaint' };

/** Returns the function that the toast's Undo calls. */
function discardDraft(phone, receiptId) {
  phone.actions.discardDraft(receiptId);
  const { id } = phone.getState().sessionNotices.at(-1);
  return () => phone.actions.undoDiscard(id);
}

test('Undo after an own Send is no conflict', async () => {
  const { phone, receiptId, sendDraft } = await createSpritzFixture();
  phone.addUnits(receiptId, 'espresso');
  const undoDiscard = discardDraft(phone, receiptId);
  phone.addUnits(receiptId, 'goulash');
  await sendDraft(receiptId);

  undoDiscard();

  expect(phone.getOrder(receiptId)).toMatchObject({
    hasConflict: false,
    unsentLines: [{ productId: 'espresso' }],
  });
});

test('Undo restores no void that an own Send has booked meanwhile', async () => {
  const { phone, receiptId, editFirstLine, sendDraft } = await createSpritzFixture();
  editFirstLine(receiptId, VOID_ONE);
  const undoDiscard = discardDraft(phone, receiptId);
  editFirstLine(receiptId, VOID_ONE);
  await sendDraft(receiptId);

  undoDiscard();

  expect(phone.getOrder(receiptId).unsentLines).toEqual([]);
});

test('Undo after a change at the register is a conflict', async () => {
  const { phone, operator, receiptId, waitUntil } = await createSpritzFixture();
  phone.addUnits(receiptId, 'espresso');
  const undoDiscard = discardDraft(phone, receiptId);
  operator.addItems(receiptId, [{ productId: 'espresso', qty: 1 }]);
  await waitUntil(() => phone.getOrder(receiptId).sentLines.length === 2);

  undoDiscard();

  expect(phone.getOrder(receiptId).hasConflict).toBe(true);
});

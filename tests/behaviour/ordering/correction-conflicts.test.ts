import { selectRemoteChanges } from '@/state/selectors/conflict-selectors';
import { createSpritzFixture, ON_THE_HOUSE, ONE_FREE } from './ordering-fixture';

describe('a conflict', () => {
  async function createConflict(editAsColleague) {
    const fixture = await createSpritzFixture();
    const { phone, receiptId } = fixture;
    const colleague = await fixture.pairPhone();
    fixture.editFirstLine(receiptId, ONE_FREE);
    editAsColleague(colleague, fixture);
    await fixture.sendDraft(receiptId, colleague);
    await fixture.waitUntil(() => phone.getOrder(receiptId).hasConflict);
    return {
      order: phone.getOrder(receiptId),
      changes: selectRemoteChanges(phone.getState(), receiptId),
    };
  }

  test('names the units that a colleague has discounted', async () => {
    const { changes } = await createConflict((colleague, { receiptId, editFirstLine }) =>
      editFirstLine(receiptId, ONE_FREE, colleague),
    );

    expect(changes).toMatchObject([
      { type: 'discounted', lines: [{ productId: 'aperol-spritz', qty: 1 }] },
    ]);
  });

  test('lists the name that a colleague has set', async () => {
    const { changes } = await createConflict((colleague, { receiptId }) =>
      colleague.actions.setReceiptName(receiptId, 'Huber'),
    );

    expect(changes).toEqual([{ type: 'named', name: 'Huber' }]);
  });

  test('keeps a discount when a colleague has set the name', async () => {
    const { order } = await createConflict((colleague, { receiptId }) =>
      colleague.actions.setReceiptName(receiptId, 'Huber'),
    );

    expect(order.totalCents).toBe(1440);
  });

  test('drops a discount that a colleague has given to the whole line', async () => {
    const { order } = await createConflict((colleague, { receiptId }) =>
      colleague.actions.discountReceipt(receiptId, ON_THE_HOUSE),
    );

    expect(order).toMatchObject({ unsentUnitCount: 0, totalCents: 0 });
  });
});

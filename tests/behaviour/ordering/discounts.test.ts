import { selectRound } from '@/state/selectors/menu-selectors';
import { DRINK_TAX_RATE_PCT } from '@dev/fake-register/sample/menu';
import { createSpritzFixture, ONE_FREE, TEN_PERCENT } from './ordering-fixture';

/** One of the 3 units is booked as on the house. */
async function createDiscountedFixture() {
  const fixture = await createSpritzFixture();
  fixture.editFirstLine(fixture.receiptId, ONE_FREE);
  await fixture.sendDraft(fixture.receiptId);
  return fixture;
}

describe('a discount', () => {
  test('shows the total that the register then books', async () => {
    const { phone, receiptId, editFirstLine, sendDraft, listBookedPrices } =
      await createSpritzFixture();
    editFirstLine(receiptId, { discountEdit: { qty: 2, discount: TEN_PERCENT } });
    expect(phone.getOrder(receiptId).totalCents).toBe(2016);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [1, 720],
      [2, 648],
    ]);
  });

  test('covers no more units than a reduction leaves', async () => {
    const { receiptId, editFirstLine, sendDraft, listBookedPrices } = await createSpritzFixture();
    editFirstLine(receiptId, {
      qty: 1,
      reasonId: 'complaint',
      discountEdit: { qty: 3, discount: TEN_PERCENT },
    });

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([[1, 648]]);
  });

  test('on the receipt replaces the earlier one', async () => {
    const { phone, receiptId, sendDraft, listBookedPrices } = await createDiscountedFixture();
    phone.actions.discountReceipt(receiptId, TEN_PERCENT);
    expect(phone.getOrder(receiptId).totalCents).toBe(1944);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 648],
      [1, 648],
    ]);
  });

  test('can be removed', async () => {
    const { phone, receiptId, sendDraft, listBookedPrices } = await createDiscountedFixture();
    phone.actions.discountReceipt(receiptId, null);

    await sendDraft(receiptId);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 720],
    ]);
  });

  test('is counted once while its event precedes the response', async () => {
    const { phone, clock, receiptId, editFirstLine } = await createSpritzFixture();
    editFirstLine(receiptId, ONE_FREE);
    phone.requestPlans.sendWrite = { responseDelayMs: 3000 };
    void phone.actions.sendDraft(receiptId);

    await clock.advanceTime(2000);

    expect(phone.getOrder(receiptId)).toMatchObject({
      operation: { status: 'sending' },
      totalCents: 1440,
    });
  });

  test('is booked once after a lost response and a restart', async () => {
    const { phone, receiptId, editFirstLine, sendDraft, waitUntilSynced, listBookedPrices } =
      await createSpritzFixture();
    editFirstLine(receiptId, ONE_FREE);
    phone.requestPlans.sendWrite = { fault: 'response_dropped' };
    expect(await sendDraft(receiptId)).toBe('unknown');

    phone.restartApp();
    await waitUntilSynced(phone);

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 0],
    ]);
    expect(phone.getOrder(receiptId).unsentUnitCount).toBe(0);
  });

  test('that the register refuses leaves the other changes in the draft', async () => {
    const { phone, receiptId, editFirstLine, sendDraft } = await createSpritzFixture();
    const discountEdit = { qty: 1, discount: { ...TEN_PERCENT, id: 'withdrawn' } };
    editFirstLine(receiptId, { qty: 2, reasonId: 'complaint', discountEdit });

    await sendDraft(receiptId);

    expect(phone.listNotices().at(-1)).toMatchObject({ type: 'line_refused', isDiscount: true });
    expect(phone.getOrder(receiptId)).toMatchObject({
      unsentDiscounts: [],
      unsentLines: [{ qty: -1, reasonId: 'complaint' }],
    });
  });

  test('is not copied by one more or Repeat', async () => {
    const { phone, receiptId } = await createDiscountedFixture();
    const order = phone.getOrder(receiptId);

    phone.actions.reorderOneUnit(receiptId, order.sentLines[1]);

    expect(phone.getOrder(receiptId).unsentLines).toMatchObject([{ qty: 1, unitCents: 720 }]);
    expect(selectRound(phone.getState(), order).items).toMatchObject([{ qty: 3, unitCents: 720 }]);
  });

  test.each(['multi', 'single'])('lowers what a voucher of kind %s can cover', async (kind) => {
    const { phone, operator, receiptId, waitForResult } = await createDiscountedFixture();
    const code = operator.issueVoucher({
      kind,
      balanceCents: 5000,
      taxRatePct: DRINK_TAX_RATE_PCT,
    });

    const result = await waitForResult(phone.actions.checkVoucher(receiptId, code));

    expect(result.value.applicableCents).toBe(1440);
  });

  test('keeps its price through a split and a merge', async () => {
    const { phone, receiptId, waitForResult, listBookedPrices } = await createDiscountedFixture();
    const getReceipt = (id) => phone.getOrder(id).receipt;
    const lines = [{ lineId: getReceipt(receiptId).lines[1].id, qty: 1 }];

    const { newReceiptId } = await waitForResult(
      phone.actions.splitReceipt(getReceipt(receiptId), lines),
    );
    expect(listBookedPrices(newReceiptId)).toEqual([[1, 0]]);
    await waitForResult(
      phone.actions.mergeReceipts(getReceipt(newReceiptId), getReceipt(receiptId)),
    );

    expect(listBookedPrices(receiptId)).toEqual([
      [2, 720],
      [1, 0],
    ]);
  });
});

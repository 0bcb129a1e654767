import { selectCheckoutReceipt, selectIsClosedRemotely } from '@/state/selectors/write-selectors';
import { createPairedFixture } from '../store-fixture';

/** The event of each write arrives 1 s before its response. */
async function createRaceFixture() {
  const fixture = await createPairedFixture();
  const receipt = fixture.operator.getReceipt(await fixture.createReceipt({ lager: 2 }));
  fixture.phone.requestPlans.sendWrite = { responseDelayMs: 1000 };
  return { ...fixture, receipt };
}

function splitOneUnit(phone, receipt) {
  return phone.actions.splitReceipt(receipt, [{ lineId: receipt.lines[0].id, qty: 1 }]);
}

test.each([
  ['between the event and the response', 500],
  ['after the response', 1500],
])('keeps the receipt from before its own split %s', async (_description, elapsedMs) => {
  const { phone, clock, receipt } = await createRaceFixture();
  void splitOneUnit(phone, receipt);
  await clock.advanceTime(elapsedMs);

  expect(selectCheckoutReceipt(phone.getState(), receipt.id, 'split', undefined)).toMatchObject({
    status: 'submitted',
    receipt: { totalCents: 900 },
  });
});

test('shows the current receipt after a conflict', async () => {
  const { phone, operator, receipt, waitForResult } = await createRaceFixture();
  operator.addItems(receipt.id, [{ productId: 'cola', qty: 1 }]);
  await waitForResult(splitOneUnit(phone, receipt));

  expect(selectCheckoutReceipt(phone.getState(), receipt.id, 'split', undefined)).toMatchObject({
    status: 'editable',
    receipt: { totalCents: 1300 },
  });
});

test.each([500, 1500])(
  'does not attribute its own removal of the last line to another device after %i ms',
  async (elapsedMs) => {
    const { phone, clock, receipt } = await createRaceFixture();
    phone.actions.editSentLine(receipt.id, receipt.lines[0], { qty: 0 });
    void phone.actions.sendDraft(receipt.id);
    await clock.advanceTime(elapsedMs);

    expect(selectIsClosedRemotely(phone.getState(), receipt.id)).toBe(false);
  },
);

test('attributes a payment at the register to another device after an own write', async () => {
  const { phone, clock, operator, receipt, waitForResult } = await createRaceFixture();
  await waitForResult(splitOneUnit(phone, receipt));
  operator.payReceipt(receipt.id);
  await clock.advanceTime(100);

  expect(selectIsClosedRemotely(phone.getState(), receipt.id)).toBe(true);
});

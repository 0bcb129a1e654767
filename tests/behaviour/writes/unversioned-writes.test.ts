import { selectIsClosedRemotely } from '@/state/selectors/write-selectors';
import { createPairedFixture } from '../store-fixture';

const BILL = { kind: 'interim_bill' };

async function createPrintFixture() {
  const fixture = await createPairedFixture();
  const { operator } = fixture;
  operator.replaceCatalog({ capabilities: ['prints'] });
  const receipt = operator.getReceipt(await fixture.createReceipt({ lager: 1 }));
  const countBills = () =>
    operator.listPrintJobs().filter(({ kind }) => kind === 'interim_bill').length;
  return { ...fixture, receipt, countBills };
}

test('prints once for a double tap', async () => {
  const { phone, clock, receipt, countBills } = await createPrintFixture();
  void phone.actions.requestPrint(receipt, BILL);
  void phone.actions.requestPrint(receipt, BILL);
  await clock.advanceTime(100);

  expect(countBills()).toBe(1);
});

test('prints once when the response is lost and the app restarts', async () => {
  const { phone, clock, receipt, countBills, waitUntilSynced } = await createPrintFixture();
  phone.requestPlans.sendWrite = { fault: 'response_dropped' };
  void phone.actions.requestPrint(receipt, BILL);
  await clock.advanceTime(100);
  phone.restartApp();
  await waitUntilSynced(phone);

  expect(countBills()).toBe(1);
});

test('sends a draft while a print request of its receipt is in flight', async () => {
  const { phone, receipt, waitForResult } = await createPrintFixture();
  phone.addUnits(receipt.id, 'cola');
  void phone.actions.requestPrint(receipt, BILL);

  expect(await waitForResult(phone.actions.sendDraft(receipt.id))).toBe('confirmed');
});

test('does not report a print request as the cause of a closed receipt', async () => {
  const { phone, operator, receipt, waitForResult } = await createPrintFixture();
  phone.addUnits(receipt.id, 'cola');
  operator.payReceipt(receipt.id);

  await waitForResult(phone.actions.requestPrint(receipt, { kind: 'receipt_copy' }));

  expect(selectIsClosedRemotely(phone.getState(), receipt.id)).toBe(true);
});

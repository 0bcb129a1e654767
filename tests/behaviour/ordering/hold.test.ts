import { REGISTER_HOST } from '@tests/behaviour/store-fixture';
import { createOrderingFixture } from './ordering-fixture';

const MEAL = ['aperol-spritz', 'beef-broth', 'goulash'];

function listHeldProductIds(phone, receiptId) {
  const { unsentLines } = phone.getOrder(receiptId);
  return unsentLines.filter((line) => line.willBeHeld).map((line) => line.productId);
}

function listStatuses(operator, receiptId) {
  return operator.getReceipt(receiptId).lines.map((line) => line.kitchenStatus);
}

test('shows which lines will be held, and books exactly those as held', async () => {
  const { phone, operator, sendDraft } = await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);
  expect(listHeldProductIds(phone, receiptId)).toEqual(['goulash']);

  await sendDraft(receiptId);

  expect(listStatuses(operator, receiptId)).toEqual([undefined, 'fired', 'held']);
});

test('keeps an override through a restart', async () => {
  const { phone, operator, sendDraft, waitUntilSynced } = await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);
  phone.actions.setCourseHeld(receiptId, 'mains', false);
  phone.restartApp();
  await waitUntilSynced(phone);

  await sendDraft(receiptId);

  expect(listStatuses(operator, receiptId)).toEqual([undefined, 'fired', 'fired']);
});

test('holds a main that is entered while the Send of the held mains is pending', async () => {
  const { phone } = await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);
  void phone.actions.sendDraft(receiptId);

  phone.addUnits(receiptId, 'goulash');

  expect(listHeldProductIds(phone, receiptId)).toEqual(['goulash']);
});

test('does not hold a main that replaces the only held one', async () => {
  const { phone, sendOrder } = await createOrderingFixture();
  const receiptId = await sendOrder(...MEAL);
  const heldLine = phone.getOrder(receiptId).sentLines[2];
  phone.actions.editSentLine(receiptId, heldLine, { qty: 0, reasonId: 'complaint' });

  phone.addUnits(receiptId, 'duck');

  expect(listHeldProductIds(phone, receiptId)).toEqual([]);
});

test('does not hold one more of a main that has been fired', async () => {
  const { phone, sendOrder } = await createOrderingFixture();
  const receiptId = await sendOrder('goulash');

  phone.actions.reorderOneUnit(receiptId, phone.getOrder(receiptId).sentLines[0]);

  const [line] = phone.getOrder(receiptId).unsentLines;
  expect([line.courseId, line.willBeHeld, line.kitchenStatus]).toEqual(['mains', false, undefined]);
});

test('holds nothing of a take-away', async () => {
  const { phone } = await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);

  phone.actions.setTakeaway(receiptId, true);

  expect(listHeldProductIds(phone, receiptId)).toEqual([]);
});

test('holds nothing of a counter sale', async () => {
  const { phone } = await createOrderingFixture();

  expect(listHeldProductIds(phone, phone.startDraft('t-counter', ...MEAL))).toEqual([]);
});

test('never holds a drink, even one with a course', async () => {
  const { phone, startMenuDraft } = await createOrderingFixture();

  const receiptId = startMenuDraft(
    { productId: 'beef-broth' },
    { productId: 'aperol-spritz', courseId: 'mains' },
  );

  expect(listHeldProductIds(phone, receiptId)).toEqual([]);
});

test('sends a line without its course once the catalog has dropped that course', async () => {
  const { phone, operator, sendDraft, waitForCatalog } = await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);
  operator.replaceCatalog({ courses: [] });
  await waitForCatalog();

  await sendDraft(receiptId);

  expect(listStatuses(operator, receiptId)).toEqual([undefined, undefined, undefined]);
});

test('sends no course before the catalog of a new pairing has loaded', async () => {
  const { phone, operator, sendDraft, revokePhone, waitUntil, waitForResult } =
    await createOrderingFixture();
  const receiptId = phone.startDraft('t-1', ...MEAL);
  await revokePhone(phone);
  phone.requestPlans.getCatalog = { responseDelayMs: 5000 };
  const target = { host: REGISTER_HOST, port: 8470, code: operator.createPairingCode() };
  await waitForResult(phone.actions.pairDevice(target));
  await waitUntil(() => phone.getState().syncStatus === 'live');

  expect(await sendDraft(receiptId)).toBe('not_sent');
  expect(phone.getOrder(receiptId).unsentLines.at(-1).courseId).toBe('mains');
});

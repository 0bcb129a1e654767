import { DEMO_TARGET } from '@/domain/pairing/pairing-input';
import { selectServiceTasks } from '@/state/selectors/service-selectors';
import { selectTasks } from '@/state/selectors/task-selectors';
import { createUnpairedFixture } from '../store-fixture';

async function createFilledDemoFixture() {
  const fixture = createUnpairedFixture();
  const { phone, clock, waitUntilSynced } = fixture;
  await phone.actions.pairDevice(DEMO_TARGET);
  await waitUntilSynced(phone);
  phone.actions.fillDemo();
  phone.actions.fillDemo();
  await clock.advanceTime(10);
  return fixture;
}

function listKitchenStatuses(phone, tableId) {
  const receipt = Object.values(phone.getState().receipts).find(
    (other) => other.tableId === tableId,
  );
  return receipt.lines.flatMap(({ kitchenStatus }) => kitchenStatus ?? []);
}

test('adds the evening once for a double tap', async () => {
  const { phone } = await createFilledDemoFixture();

  expect(Object.keys(phone.getState().receipts)).toHaveLength(12);
});

test('has a table with each status that needs no fault, and with each marker', async () => {
  const { phone } = await createFilledDemoFixture();
  const summaries = phone.getState().catalog.tables.map(({ id }) => phone.getTable(id));

  expect(new Set(summaries.flatMap(({ status, marker }) => [status, marker ?? status]))).toEqual(
    new Set(['free', 'occupied', 'unsent', 'locked', 'unbooked', 'ready', 'bill', 'held']),
  );
});

test('has a task of each service type, a notice and an unsent order', async () => {
  const { phone, clock } = await createFilledDemoFixture();
  const state = phone.getState();
  const tasks = [...selectTasks(state), ...selectServiceTasks(state, 'mine', clock.getTimeMs())];

  expect(new Set(tasks.map(({ type }) => type))).toEqual(
    new Set(['not_printed', 'unsent', 'ready', 'bill', 'held', 'quiet', 'in_kitchen']),
  );
});

test.each([
  [19_000, 'fired'],
  [21_000, 'ready'],
])('reports a course that was fired %i ms ago as %s', async (elapsedMs, expectedStatus) => {
  const { phone, clock } = await createFilledDemoFixture();
  await clock.advanceTime(elapsedMs);

  expect(listKitchenStatuses(phone, 't-22')).toEqual([expectedStatus, expectedStatus]);
});

test('keeps a held course held', async () => {
  const { phone, clock } = await createFilledDemoFixture();
  await clock.advanceTime(60_000);

  expect(listKitchenStatuses(phone, 't-15')).toEqual(['held', 'held']);
});

test('has no quiet task for a receipt with unsent items', async () => {
  const { phone, clock } = await createFilledDemoFixture();
  const findQuietTask = () =>
    selectServiceTasks(phone.getState(), 'mine', clock.getTimeMs()).find(
      ({ type }) => type === 'quiet',
    );

  phone.addUnits(findQuietTask().receipt.id, 'pretzel');

  expect(findQuietTask()).toBeUndefined();
});

import { screen, waitFor } from '@testing-library/react-native';
import { listRegisterLines, renderAddItems } from '@tests/support/order-driver';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { countPresses, longPressControl, openTab, pressControl } from '@tests/support/user';

const renderMenu = (options) => renderAddItems({ catalog: createSampleCatalog('en'), ...options });

async function addFromCategory(categoryName, productName) {
  await openTab(categoryName);
  await pressControl(new RegExp(`^${productName},`));
}

async function sendItems(operator) {
  await pressControl(/^Send \d/);
  await waitFor(() => expect(listRegisterLines(operator)).not.toEqual([]));
  return listRegisterLines(operator);
}

async function sendDrinkStarterAndMain(operator) {
  await addFromCategory('Beer', 'Lager 0.5 L');
  await addFromCategory('Starters', 'Beef broth');
  await addFromCategory('Mains', 'Käsespätzle');
  return sendItems(operator);
}

test('sends a drink, a starter and a main in 7 presses', async () => {
  const { operator } = await renderMenu();

  const pressCount = await countPresses(() => sendDrinkStarterAndMain(operator));

  expect(pressCount).toBe(7);
});

test('fires the starter and holds the main', async () => {
  const { operator } = await renderMenu();

  const lines = await sendDrinkStarterAndMain(operator);

  expect(lines.map((line) => line.kitchenStatus)).toEqual([undefined, 'fired', 'held']);
  expect(operator.listPrintJobs()[0].text).not.toContain('Käsespätzle');
});

test('names the seat and the held course of the last item', async () => {
  await renderMenu();
  await pressControl('Seats', 'switch');
  await addFromCategory('Starters', 'Beef broth');

  await pressControl('Seat 2', 'radio');
  await addFromCategory('Mains', 'Käsespätzle');

  expect(screen.getByText('Seat 2 · Mains, held')).toBeOnTheScreen();
});

test('books each item on the seat that was selected for it', async () => {
  const { operator } = await renderMenu();
  await pressControl('Seats', 'switch');
  await addFromCategory('Starters', 'Beef broth');
  await pressControl('Add a seat');
  await pressControl(/^Beef broth,/);
  await pressControl('Whole table', 'radio');
  await pressControl(/^Beef broth,/);

  const lines = await sendItems(operator);

  expect(lines.map((line) => line.seatNumber)).toEqual([1, 5, undefined]);
});

test('starts with the seats off', async () => {
  await renderMenu();

  expect(await screen.findByRole('switch', { name: 'Seats' })).not.toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Seat 1' })).not.toBeOnTheScreen();
});

test('keeps the seats on for a receipt that has them', async () => {
  await renderMenu({
    prepareRegister: (operator) =>
      operator.createReceipt('t-2', [{ productId: 'goulash', qty: 1, seatNumber: 6 }]),
  });

  expect(await screen.findByRole('radio', { name: 'Seat 6' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Whole table' })).toBeChecked();
});

test('holds a starter whose course was changed to Mains', async () => {
  const { operator } = await renderMenu();
  await addFromCategory('Starters', 'Beef broth');
  await longPressControl(/^Goat cheese salad,/);
  await pressControl('Change the course: Starters');
  await pressControl('Mains', 'radio');
  await pressControl(/^Add ·/);

  const lines = await sendItems(operator);

  expect(lines[1]).toMatchObject({ courseId: 'mains', kitchenStatus: 'held' });
});

test('moves an item to another seat in Line edit, also with the seat row off', async () => {
  const { operator } = await renderMenu();
  await pressControl('Seats', 'switch');
  await addFromCategory('Starters', 'Beef broth');
  await pressControl('Seats', 'switch');
  await pressControl('Edit Beef broth');
  await pressControl('Change the seat: Seat 1');
  await pressControl('Seat 3', 'radio');
  await pressControl(/^Save ·/);

  expect(await sendItems(operator)).toMatchObject([{ seatNumber: 3 }]);
});

test('offers no seat and no course on a register without them', async () => {
  await renderAddItems();

  await longPressControl(/^Lager 0.5 L,/);

  expect(screen.queryByLabelText('Seats', { includeHiddenElements: true })).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Change the/)).not.toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import {
  addSteakWithSalad,
  filterAllergen,
  findTile,
  renderSampleMenu,
} from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { countPresses, openTable, pressControl } from '@tests/support/user';

/** Sends the draft, and returns the register's only line. */
async function sendLine(operator) {
  await pressControl('Send 1 item');
  await waitFor(() => expect(listRegisterLines(operator)).toHaveLength(1));
  const [{ unitCents, options }] = listRegisterLines(operator);
  return { unitCents, optionNames: options.map(({ name }) => name) };
}

test('adds a drink in a given size in 1 press', async () => {
  const { operator } = await renderSampleMenu('Beer');

  const pressCount = await countPresses(() => pressControl(/^Lager 0.3 L,/));

  expect(await sendLine(operator)).toEqual({ unitCents: 360, optionNames: ['0.3 L'] });
  expect(pressCount).toBe(1);
});

test('adds a steak, medium rare, in 2 presses', async () => {
  const { operator } = await renderSampleMenu('Mains');

  const pressCount = await countPresses(async () => {
    await pressControl(/^Rump steak,/);
    await pressControl('Medium rare');
  });

  expect(await sendLine(operator)).toEqual({
    unitCents: 2890,
    optionNames: ['Fries', 'Medium rare'],
  });
  expect(pressCount).toBe(2);
});

test('adds that steak with a side that costs extra in 3 presses', async () => {
  const { operator } = await renderSampleMenu('Mains');

  const pressCount = await countPresses(addSteakWithSalad);

  expect(await sendLine(operator)).toEqual({
    unitCents: 3040,
    optionNames: ['Salad', 'Medium rare'],
  });
  expect(pressCount).toBe(3);
});

test('marks the dishes with nuts in 2 presses', async () => {
  await renderSampleMenu('Mains');

  const pressCount = await countPresses(() => filterAllergen('Nuts'));

  await findTile('Trout with almond butter, €21.50, Nuts contained');
  expect(screen.getAllByRole('button', { name: /Nuts contained/ })).toHaveLength(2);
  expect(pressCount).toBe(2);
});

test('orders another round of drinks after a meal in 3 presses', async () => {
  const { operator } = await renderApp({ catalog: createSampleCatalog('en') });
  const { id } = operator.createReceipt('t-2', [
    { productId: 'lager', qty: 3, optionIds: ['beer-small'] },
    { productId: 'pretzel', qty: 1 },
  ]);
  operator.addItems(id, [{ productId: 'goulash', qty: 2 }]);
  await screen.findByLabelText(/^Table 2, €45.60/);

  const pressCount = await countPresses(async () => {
    await openTable('2');
    await pressControl('Repeat');
    await pressControl('Send 3 items · €10.80');
    await screen.findByLabelText(/^Table 2, €56.40/);
  });

  expect(listRegisterLines(operator).slice(3)).toMatchObject([
    { productId: 'lager', qty: 3, options: [{ name: '0.3 L' }] },
  ]);
  expect(pressCount).toBe(3);
});

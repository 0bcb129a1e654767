import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { listRegisterLines, renderReceipt } from '@tests/support/order-driver';
import { countPresses, pressControl } from '@tests/support/user';

const renderLagers = () =>
  renderReceipt([{ productId: 'lager', qty: 3 }], { catalog: createSampleCatalog('en') });

const openLine = () => pressControl(/^3×/);

async function sendChanges() {
  await pressControl(/^Send \d change/);
  await screen.findByText('Changes sent');
}

const listPrices = (operator) =>
  listRegisterLines(operator).map(({ qty, unitCents }) => [qty, unitCents]);

test('gives one sent drink on the house in 4 presses, Send included', async () => {
  const { operator } = await renderLagers();

  const pressCount = await countPresses(async () => {
    await openLine();
    await pressControl('On the house, −€4.50', 'checkbox');
    await pressControl('Save · €9.00');
    await sendChanges();
  });

  expect(listPrices(operator)).toEqual([
    [2, 450],
    [1, 0],
  ]);
  expect(pressCount).toBe(4);
});

test('deselecting an unsent discount removes it from the draft', async () => {
  await renderLagers();
  await openLine();
  await pressControl('Discount one more');
  await pressControl('10 %, −€0.90', 'checkbox');
  await pressControl('Save · €12.60');

  await openLine();
  await pressControl('10 %, −€0.90', 'checkbox');
  await pressControl('Save · €13.50');

  await waitFor(() => expect(screen.queryByText(/^Send \d/)).not.toBeOnTheScreen());
});

test('removes a booked discount', async () => {
  const { operator } = await renderLagers();
  await openLine();
  await pressControl(/^On the house/, 'checkbox');
  await pressControl(/^Save/);
  await sendChanges();

  await pressControl(/^1×/);
  await pressControl(/^On the house/, 'checkbox');
  await pressControl('Save · €4.50');
  await pressControl(/^Send \d change/);

  await waitFor(() =>
    expect(listPrices(operator)).toEqual([
      [2, 450],
      [1, 450],
    ]),
  );
});

test('names an unsent discount in To do', async () => {
  const { restartApp } = await renderLagers();
  await openLine();
  await pressControl(/^On the house/, 'checkbox');
  await pressControl(/^Save/);
  await screen.findByText('Send 1 change');

  await restartApp();
  await pressControl(/^Table 2 · not sent/);

  expect(await screen.findByRole('button', { name: /^Send: / })).toBeOnTheScreen();
  expect(screen.getAllByText(/1×\sLager \(On the house\)/)).not.toEqual([]);
});

test('disables Save for a void without a reason', async () => {
  await renderLagers();
  await openLine();

  await pressControl('Decrease');

  expect(screen.getByText('Takes back 1. Choose why:')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
});

test('prints the reason of a void', async () => {
  const { operator } = await renderLagers();
  await openLine();
  await pressControl('Decrease');
  await pressControl('Complaint', 'radio');
  await pressControl('Save · €9.00');

  await sendChanges();

  expect(operator.listPrintJobs().at(-1).text).toMatch(/VOID 1 x Lager.*Complaint/s);
});

test('asks for the reason before it removes a line', async () => {
  const { operator } = await renderLagers();
  await openLine();
  await pressControl('Remove');
  expect(screen.getByRole('button', { name: 'Remove line' })).toBeDisabled();

  await pressControl('Wrong item', 'radio');
  await pressControl('Remove line');
  await sendChanges();

  expect(operator.listPrintJobs().at(-1).text).toMatch(/VOID 3 x Lager.*Wrong item/s);
});

import { screen, waitFor } from '@testing-library/react-native';
import { addSteakWithSalad, findTile, renderSampleMenu } from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { updateOption } from '@tests/support/sample-menus';
import { doublePressControl, openTable, pressControl } from '@tests/support/user';

test('a tap adds a product whose defaults satisfy every group', async () => {
  const { operator } = await renderSampleMenu('Mains');

  await pressControl(/^Wiener Schnitzel, €18.90, #/);
  await pressControl('Send 1 item');

  await waitFor(() =>
    expect(listRegisterLines(operator)).toMatchObject([{ options: [{ name: 'Fries' }] }]),
  );
});

test('each variant counts its own units', async () => {
  await renderSampleMenu('Beer');

  await pressControl('Lager 0.3 L, €3.60');

  expect(await findTile('Lager 0.3 L, €3.60, 1 not sent')).toBeEnabled();
  expect(await findTile('Lager 0.5 L, €4.50')).toBeEnabled();
});

test('a double tap on the choice that adds the line adds it once', async () => {
  await renderSampleMenu('Mains');
  await pressControl(/^Rump steak,/);

  await doublePressControl('Medium rare');

  expect(await screen.findByRole('button', { name: /^Send \d/ })).toHaveTextContent('Send 1 item');
});

test('options show on the receipt with their surcharge', async () => {
  await renderSampleMenu('Mains');
  await addSteakWithSalad();

  await pressControl(/^Show receipt/);

  expect(await screen.findByRole('button', { name: /^1×/ })).toHaveTextContent(
    '1×Rump steakSalad +€1.50 · Medium rare€30.40',
  );
});

test('options show in Split', async () => {
  await renderSampleMenu('Mains');
  await addSteakWithSalad();
  await pressControl('Send 1 item');
  await openTable('2');

  await pressControl('Split');

  expect(await screen.findByRole('button', { name: /^Rump steak/ })).toHaveTextContent(
    /Salad \+€1.50 · Medium rare/,
  );
});

test('one of two units gets another option', async () => {
  const { operator } = await renderSampleMenu('Mains');
  await pressControl(/^Wiener Schnitzel,/);
  await pressControl(/^Wiener Schnitzel,/);
  await pressControl('Edit Wiener Schnitzel');

  await pressControl('1 of 2', 'radio');
  await pressControl('Salad, +€1.50', 'radio');
  await pressControl('Save · €39.30');
  await pressControl('Send 2 items');

  await waitFor(() =>
    expect(listRegisterLines(operator)).toMatchObject([{ unitCents: 1890 }, { unitCents: 2040 }]),
  );
});

test('one more of a line whose option has sold out opens Line edit', async () => {
  const { operator } = await renderSampleMenu('Mains');
  await addSteakWithSalad();
  await pressControl('Send 1 item');
  await openTable('2');
  await pressControl('Add');
  updateOption(operator, 'side-salad', { active: false });
  await pressControl(/^Rump steak,/);
  await screen.findByRole('radio', { name: 'Salad, Sold out' });
  await pressControl('Close');
  await pressControl(/^Show receipt/);

  await pressControl('One more Rump steak');
  await pressControl('Fries');

  expect(await screen.findByText('Fries · Medium rare')).toBeOnTheScreen();
});

test('an open price is entered on the keypad', async () => {
  const { operator } = await renderSampleMenu('Mains');
  await pressControl(/^Dish of the day, Open price, #/);
  expect(await screen.findByRole('button', { name: 'Add' })).toBeDisabled();

  for (const key of '14.5') await pressControl(key);
  await pressControl('Add · €14.50');
  await pressControl('Send 1 item');

  await waitFor(() => expect(listRegisterLines(operator)).toMatchObject([{ unitCents: 1450 }]));
});

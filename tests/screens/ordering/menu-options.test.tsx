import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import {
  addSteakWithSalad,
  filterAllergen,
  findTile,
  renderSampleMenu,
} from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { createLargeCatalog, updateOption } from '@tests/support/sample-menus';
import { longPressControl, openTable, pressControl, typeText } from '@tests/support/user';

describe('options', () => {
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

  test('show on the receipt with their surcharge', async () => {
    await renderSampleMenu('Mains');
    await addSteakWithSalad();

    await pressControl(/^Show receipt/);

    expect(await screen.findByRole('button', { name: /^1×/ })).toHaveTextContent(
      '1×Rump steakSalad +€1.50 · Medium rare€30.40',
    );
  });

  test('show in Split', async () => {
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
});

describe('a catalog change that affects a draft', () => {
  test('names a removed option', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await addSteakWithSalad();

    updateOption(operator, 'side-salad', null);

    expect(await screen.findByText(/^No longer available: Salad/)).toBeOnTheScreen();
  });

  test('sends only the lines without a removed option', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await addSteakWithSalad();
    await pressControl(/^Beef goulash,/);
    updateOption(operator, 'side-salad', null);

    await pressControl('Send the rest');

    await waitFor(() =>
      expect(listRegisterLines(operator)).toMatchObject([{ productId: 'goulash' }]),
    );
  });

  test('names the old and the new price of a repriced option', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await addSteakWithSalad();

    updateOption(operator, 'side-salad', { surchargeCents: 300 });

    expect(await screen.findByText('Rump steak: €30.40 → €31.90')).toBeOnTheScreen();
  });

  test('sends the units that the stock still covers', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await pressControl(/^Beef goulash,/);
    await pressControl(/^Beef goulash,/);
    await pressControl(/^Beef goulash,/);

    operator.setStockCount('goulash', 2);

    expect(await screen.findByText('Sold out: 1× Beef goulash')).toBeOnTheScreen();
    await pressControl('Send the rest');
    await waitFor(() => expect(listRegisterLines(operator)).toMatchObject([{ qty: 2 }]));
  });
});

describe('the allergen filter', () => {
  test('reads "No data" for a product without a list', async () => {
    await renderSampleMenu('Mains');

    await filterAllergen('Nuts');

    expect(await findTile('Dish of the day, Open price, No data')).toBeOnTheScreen();
  });

  test('counts the default options of a tile', async () => {
    await renderSampleMenu('Coffee');

    await filterAllergen('Milk');

    expect(await findTile('Cappuccino, €4.10, Milk contained')).toBeOnTheScreen();
  });

  test('marks an option', async () => {
    await renderSampleMenu('Coffee');
    await filterAllergen('Nuts');

    await longPressControl(/^Cappuccino, €4.10, #/);

    expect(
      await screen.findByRole('radio', { name: 'Almond milk, +€0.50, Nuts contained' }),
    ).toBeOnTheScreen();
  });

  test('keeps the mark on a sold-out tile', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await filterAllergen('Nuts');

    operator.setStockCount('risotto', 0);

    expect(await findTile('Pumpkin risotto, €15.20, Sold out, Nuts contained')).toBeDisabled();
  });

  test('notes the allergy on food and not on drinks', async () => {
    const { operator } = await renderSampleMenu('Mains');
    await filterAllergen('Nuts');

    await pressControl(/^Käsespätzle,/);
    await pressControl('Coffee', TAB_ROLE);
    await pressControl(/^Espresso,/);
    await pressControl('Send 2 items');

    await waitFor(() =>
      expect(listRegisterLines(operator)).toMatchObject([{ note: 'Allergy: Nuts' }, { note: '' }]),
    );
  });

  test('Line edit lists the allergens of the product and its chosen options', async () => {
    await renderSampleMenu('Mains');

    await pressControl(/^Rump steak,/);
    await pressControl('Fried egg, +€1.80', 'checkbox');

    expect(screen.getByText('€30.70 each · Eggs, Milk, Mustard')).toBeOnTheScreen();
  });
});

describe('stock', () => {
  test('a tile shows a count from 9 down, less the unsent units', async () => {
    await renderSampleMenu('Mains', {
      prepareRegister: (operator) => operator.setStockCount('goulash', 10),
    });

    await pressControl(/^Beef goulash, €16.40, #/);

    expect(await findTile('Beef goulash, €16.40, 9 left, 1 not sent')).toBeEnabled();
  });

  test('the last unit disables the tile and the strip', async () => {
    await renderSampleMenu('Mains', {
      prepareRegister: (operator) => operator.setStockCount('goulash', 1),
    });

    await pressControl('Beef goulash, €16.40, 1 left');

    expect(await findTile('Beef goulash, €16.40, 0 left, 1 not sent')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'One more Beef goulash' })).toBeDisabled();
  });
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

function renderLargeMenu() {
  return renderSampleMenu('Szechuan specials', { catalog: createLargeCatalog() });
}

test('a search in 300 products mounts only the visible tiles', async () => {
  await renderLargeMenu();

  await typeText('Search the menu', 'with');

  expect((await screen.findAllByRole('button', { name: /^\d+ / })).length).toBeLessThan(40);
});

test('orders one of 300 products by its number', async () => {
  const { operator } = await renderLargeMenu();

  await typeText('Search the menu', '287');
  await pressControl(/^287 /);
  await pressControl('Send 1 item');

  await waitFor(() => expect(listRegisterLines(operator)).toMatchObject([{ productId: 'p-287' }]));
});

test('reaches the last of 25 categories in 2 presses', async () => {
  await renderLargeMenu();

  await pressControl('All categories');
  const sheetTab = screen.getAllByRole(TAB_ROLE, { name: 'Black bean hot pots' }).at(-1);
  await fireEvent.press(sheetTab, { nativeEvent: {} });

  expect(await findTile(/^289 /)).toBeOnTheScreen();
});

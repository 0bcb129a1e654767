import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { TAB_ROLE } from '@/ui/chip';
import { createBasicCatalog } from '@tests/support/basic-register';
import { listProductLabels } from '@tests/support/menu-driver';
import { addLager, renderAddItems, renderReceipt } from '@tests/support/order-driver';
import { longPressControl, pressControl, typeText } from '@tests/support/user';

test('a product tap plays the light haptic', async () => {
  const { services } = await renderAddItems();

  await addLager();

  expect(services.playHaptic).toHaveBeenLastCalledWith('light');
});

test('a step in the strip plays the light haptic', async () => {
  const { services } = await renderAddItems();
  await addLager();
  services.playHaptic.mockClear();

  await pressControl('Remove one Lager 0.5 L');

  expect(services.playHaptic).toHaveBeenCalledWith('light');
});

test('minus removes one unit', async () => {
  await renderAddItems();
  await addLager();
  await addLager();

  await pressControl('Remove one Lager 0.5 L');

  expect(screen.getByRole('button', { name: 'Send 1 item' })).toBeEnabled();
});

test('the strip keeps its item at 0 units, and plus adds it again', async () => {
  await renderAddItems();
  await pressControl(/^Pils/);
  await addLager();

  await pressControl('Remove one Lager 0.5 L');
  expect(screen.getByRole('button', { name: 'Remove one Lager 0.5 L' })).toBeDisabled();
  await pressControl('One more Lager 0.5 L');

  expect(screen.getByRole('button', { name: 'Send 2 items' })).toBeEnabled();
});

test('the strip follows its line through an edit', async () => {
  await renderAddItems();
  await addLager();
  await pressControl('Edit Lager 0.5 L');
  await typeText('Special request', 'No foam');
  await pressControl('Save · €4.50');

  await pressControl('One more Lager 0.5 L');
  await pressControl(/^Show receipt/);

  expect(await screen.findByRole('button', { name: /No foam/ })).toHaveTextContent(/^2×/);
});

describe('a name that two categories have', () => {
  async function searchFunghi(query) {
    const categories = ['Pizza', 'Pasta'].map((name, sort) => ({ id: name, name, sort }));
    const products = categories.map(({ id }) => ({
      id: `funghi-${id}`,
      categoryId: id,
      name: 'Funghi',
      priceCents: 950,
      taxRatePct: 7,
      active: true,
    }));
    const catalog = { ...createBasicCatalog('en'), categories, products };
    const app = await renderAddItems({ catalog });
    await typeText('Search the menu', query);
    return app;
  }

  test('includes its category in search', async () => {
    await searchFunghi('funghi');

    await waitFor(() =>
      expect(listProductLabels()).toEqual(['Funghi (Pizza), €9.50', 'Funghi (Pasta), €9.50']),
    );
  });

  test('includes its category in the notice of an unprinted order', async () => {
    const { operator } = await searchFunghi('pasta funghi');
    operator.setSwitches({ hasPaper: false });

    await pressControl(/^Funghi/);
    await pressControl('Send 1 item');

    expect(await screen.findByText('Tell the kitchen: 1× Funghi (Pasta)')).toBeOnTheScreen();
  });

  test('includes its category on the receipt', async () => {
    await searchFunghi('pasta funghi');

    await pressControl(/^Funghi/);
    await pressControl(/^Show receipt/);

    expect(await screen.findByRole('button', { name: /^1×/ })).toHaveTextContent(
      '1×Funghi (Pasta)€9.50',
    );
  });
});

test('a tap on a renamed product shows its new name in the strip', async () => {
  const { operator } = await renderAddItems();
  await addLager();
  operator.updateProduct('lager', { name: 'Helles' });

  await pressControl(/^Helles,/);

  expect(screen.getByRole('button', { name: 'One more Helles' })).toBeOnTheScreen();
});

test('the label of the receipt icon has a native view', async () => {
  await renderAddItems();

  expect(await screen.findByLabelText('Show receipt')).toHaveProp('collapsable', false);
});

test('a sold-out product is disabled', async () => {
  const { operator } = await renderAddItems();

  operator.updateProduct('lager', { active: false });

  expect(
    await screen.findByRole('button', { name: 'Lager 0.5 L, €4.50, Sold out' }),
  ).toBeDisabled();
});

test('a catalog without products shows the empty state', async () => {
  await renderAddItems({ catalog: { ...createBasicCatalog('en'), products: [] } });

  expect(await screen.findByText('The menu is empty')).toBeOnTheScreen();
});

test('the tabs of 60 categories follow a choice in the sheet', async () => {
  const catalog = createBasicCatalog('en');
  const categories = range(60).map((sort) => ({ id: `c-${sort}`, name: `Group ${sort}`, sort }));
  const products = categories.map(({ id }) => ({ ...catalog.products[0], id, categoryId: id }));
  await renderAddItems({ catalog: { ...catalog, categories, products } });
  await pressControl('All categories');

  await pressControl('Group 59', TAB_ROLE);

  expect(screen.getByRole(TAB_ROLE, { name: 'Group 59' })).toBeSelected();
  expect(screen.getAllByRole(TAB_ROLE, { name: /^Group/ })).toHaveLength(20);
});

test('opens on Frequent once this device has sent an order', async () => {
  await renderAddItems();
  await pressControl('Coffee', TAB_ROLE);
  await pressControl(/^Espresso,/);
  await pressControl('Send 1 item');

  await longPressControl(/^Table 2,/);

  expect(await screen.findByRole(TAB_ROLE, { name: 'Frequent' })).toBeSelected();
  expect(listProductLabels()).toEqual(['Espresso, €3.20']);
});

test('Frequent does not appear while the menu is open', async () => {
  await renderReceipt([{ productId: 'cola', qty: 1 }], { window: { width: 1180, height: 820 } });
  await addLager();

  await pressControl('Send 1 item');

  await screen.findByText('1 item sent');
  expect(screen.getAllByRole(TAB_ROLE, { name: /^(Frequent|Beer)$/ })[0]).toHaveAccessibleName(
    'Beer',
  );
});

async function renderConflict() {
  const { operator, receiptId } = await renderReceipt([{ productId: 'pretzel', qty: 1 }]);
  await pressControl('Add items');
  await pressControl('Soft', TAB_ROLE);
  await pressControl(/^Cola,/);
  await pressControl(/^Cola,/);

  operator.addItems(receiptId, [{ productId: 'burger', qty: 2 }]);
  await screen.findByText('Changed on another device');
  return { operator };
}

test('a conflict names the new line', async () => {
  await renderConflict();

  expect(screen.getByText('New: 2× Burger')).toBeOnTheScreen();
});

test('one tap sends the draft after a conflict', async () => {
  const { operator } = await renderConflict();

  await pressControl('Send my 2 items');

  await waitFor(() => expect(operator.listReceipts()).toMatchObject([{ totalCents: 3400 }]));
});

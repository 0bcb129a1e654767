import { screen, waitFor } from '@testing-library/react-native';
import { addSteakWithSalad, findTile, renderSampleMenu } from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { updateOption } from '@tests/support/sample-menus';
import { pressControl } from '@tests/support/user';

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

import { screen, waitFor } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { filterAllergen, findTile, renderSampleMenu } from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { longPressControl, pressControl } from '@tests/support/user';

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

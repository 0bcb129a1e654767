import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TAB_ROLE } from '@/ui/chip';
import { listProductLabels } from '@tests/support/menu-driver';
import { performSystemBack, renderAddItems } from '@tests/support/order-driver';
import { typeText } from '@tests/support/user';

test('search spans all categories', async () => {
  await renderAddItems();

  await typeText('Search the menu', ' KAESE ');

  await waitFor(() => expect(listProductLabels()).toEqual(['Käsespätzle, €13.50']));
});

test('a search without a match names the query', async () => {
  await renderAddItems();

  await typeText('Search the menu', 'fish & chips');

  expect(await screen.findByText('Nothing on the menu matches “fish & chips”.')).toBeOnTheScreen();
});

test('a search hides the categories', async () => {
  await renderAddItems();

  await typeText('Search the menu', 'lager');

  expect(screen.queryByRole(TAB_ROLE, { name: 'Beer' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('Back ends a search first', async () => {
    await renderAddItems();
    await typeText('Search the menu', 'lager');

    await performSystemBack();

    expect(screen.getByLabelText('Search the menu')).toHaveDisplayValue('');
  });
}

test('a tile below the search adds nothing', async () => {
  await renderAddItems();
  const tile = await screen.findByRole('button', { name: /^Lager 0.5 L,/ });
  await typeText('Search the menu', 'cola');

  await fireEvent.press(tile, { nativeEvent: {} });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a search follows a change of the catalog', async () => {
  const { operator } = await renderAddItems();
  await typeText('Search the menu', 'helles');

  operator.updateProduct('lager', { name: 'Helles' });

  await waitFor(() => expect(listProductLabels()).toEqual(['Helles, €4.50']));
});

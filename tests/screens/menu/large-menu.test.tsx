import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TAB_ROLE } from '@/ui/chip';
import { findTile, renderSampleMenu } from '@tests/support/menu-driver';
import { listRegisterLines } from '@tests/support/order-driver';
import { createLargeCatalog } from '@tests/support/sample-menus';
import { pressControl, typeText } from '@tests/support/user';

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

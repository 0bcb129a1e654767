import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBasicCatalog } from '@tests/support/basic-register';
import { renderApp } from '@tests/support/render-app';
import { pressControl, pressMenuItem, typeText } from '@tests/support/user';

const CATALOG = {
  ...createBasicCatalog('en'),
  rooms: [
    { id: 'inside', name: 'Inside', sort: 0 },
    { id: 'terrace', name: 'Terrace', sort: 1 },
  ],
  tables: [
    { id: 'inside-1', roomId: 'inside', name: '1' },
    { id: 'inside-2', roomId: 'inside', name: '2' },
    { id: 'terrace-1', roomId: 'terrace', name: '1' },
  ],
};

function renderRooms() {
  return renderApp({
    catalog: CATALOG,
    prepareRegister: (operator) =>
      operator.createReceipt('inside-1', [{ productId: 'lager', qty: 1 }]),
  });
}

test('names the room of an ambiguous table in its title', async () => {
  await renderRooms();

  await pressControl(/^Table 1 \(Inside\),/);

  expect(await screen.findByRole('heading', { name: 'Table 1 (Inside)' })).toBeOnTheScreen();
});

test('names no room for a unique table', async () => {
  await renderRooms();

  expect(screen.getByRole('button', { name: 'Table 2, Free' })).toBeOnTheScreen();
});

test('names both rooms in a move between two tables 1', async () => {
  await renderRooms();
  await pressControl(/^Table 1 \(Inside\),/);
  await pressMenuItem('Move');
  await pressControl(/^Terrace/, Platform.OS === 'ios' ? 'button' : 'tab');

  await pressControl('Table 1 (Terrace), Free');

  expect(await screen.findByText('Move to Table 1 (Terrace)')).toBeOnTheScreen();
  expect(screen.getByText('€4.50 from Table 1 (Inside)')).toBeOnTheScreen();
});

test('names the room once in the label of a search result', async () => {
  await renderRooms();
  await pressControl('Search tables');

  await typeText('Search tables', '1');

  expect(await screen.findByRole('button', { name: 'Table 1 (Terrace), Free' })).toBeOnTheScreen();
});

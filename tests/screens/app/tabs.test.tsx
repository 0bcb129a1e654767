import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TAB_ROLE } from '@/ui/chip';
import { performSystemBack } from '@tests/support/order-driver';
import { renderApp } from '@tests/support/render-app';
import { openTab, openTable } from '@tests/support/user';

test('marks the open tab as selected', async () => {
  await renderApp();

  await openTab('Settings');

  expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeSelected();
  expect(screen.getByRole(TAB_ROLE, { name: 'Tables' })).not.toBeSelected();
});

test('covers the tab bar with the screen of a table', async () => {
  await renderApp();

  await openTable('1');

  await screen.findByText('This table is free');
  expect(screen.queryByRole(TAB_ROLE, { name: 'Settings' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('returns to Tables on Back from another tab', async () => {
    await renderApp();
    await openTab('Settings');
    await screen.findByText('Keep screen on');

    await performSystemBack();

    expect(await screen.findByRole(TAB_ROLE, { name: 'Tables' })).toBeSelected();
  });
}

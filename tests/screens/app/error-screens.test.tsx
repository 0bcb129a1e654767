import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { renderApp } from '@tests/support/render-app';
import { openTab, pressControl } from '@tests/support/user';

test('returns to Rooms from an unknown route', async () => {
  await renderApp();
  await act(() => router.navigate('/no-such-route'));

  await pressControl('Back to tables');

  expect(await screen.findByLabelText('Table 1, Free')).toBeOnTheScreen();
});

test('returns to Rooms from a screen that fails to render', async () => {
  jest.mocked(console.error).mockImplementation(noop);
  // Settings throws when it converts this appVersion to a string.
  await renderApp({ services: { appVersion: Object.create(null) } });
  await openTab('Settings');
  await screen.findByText('Something went wrong');

  await pressControl('Back to tables');

  expect(await screen.findByLabelText('Table 1, Free')).toBeOnTheScreen();
});

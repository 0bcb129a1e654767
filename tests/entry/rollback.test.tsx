import { nativeModules } from './native-modules';
import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { databaseStorage } from '@/platform/expo/database-storage';
import { startApp } from './start-app';

// The third launch of a release, whose rollback cannot reload.
beforeAll(() => {
  nativeModules.ExpoUpdates.isEmbeddedLaunch = false;
  nativeModules.ExpoUpdates.reload.mockRejectedValue(new Error('Cannot reload'));
  databaseStorage.setItem('updates.overrideUrl', 'http://127.0.0.1/ui-releases/2027.2/ios.json');
  databaseStorage.setItem('updates.launchCount', '2');
});

test('renders the app with the request to reopen it if a rollback cannot reload', async () => {
  const showAlert = jest.spyOn(Alert, 'alert');

  await startApp();

  expect(await screen.findByText('Connect to your register')).toBeOnTheScreen();
  expect(showAlert).toHaveBeenCalledWith(
    'This version keeps closing',
    expect.stringContaining('Close the app and open it again'),
  );
});

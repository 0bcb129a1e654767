import { screen, waitFor } from '@testing-library/react-native';
import { createFakeUpdater } from '@dev/fakes/fake-updater';
import { renderApp } from '@tests/support/render-app';
import { openTab, pressControl } from '@tests/support/user';

test('check 11: an offered UI version shows the banner and loads only after the tap', async () => {
  const onReload = jest.fn();
  const updater = createFakeUpdater({ currentVersion: '1.0.0', onReload });
  const loadRelease = jest.spyOn(updater, 'loadRelease');
  const { operator } = await renderApp({ services: { updater } });

  operator.offerUiRelease({ version: '1.4.0' });
  await openTab('Settings, New version available');
  await screen.findByText('New version available – load now');
  expect(loadRelease).not.toHaveBeenCalled();

  await pressControl('New version available – load now');
  await waitFor(() => expect(onReload).toHaveBeenCalledWith('1.4.0'));
});

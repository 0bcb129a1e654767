import { screen, waitFor } from '@testing-library/react-native';
import { createFakeUpdater } from '@dev/fakes/fake-updater';
import { renderApp } from '@tests/support/render-app';
import { openTab, pressControl } from '@tests/support/user';

const UPDATE_BANNER = 'New version available – load now';
const FAILURE_TITLE = 'The new version was not loaded';

/** Opens Settings with `uiRelease` on offer. If `isDeferred`, a download awaits `finishDownload()`. */
async function renderOffer({ uiRelease = { version: '1.4.0' }, failure, isDeferred } = {}) {
  const onReload = jest.fn();
  const download = Promise.withResolvers();
  const fakeUpdater = createFakeUpdater({ currentVersion: '1.0.0', failure, onReload });
  const loadRelease = (options) => download.promise.then(() => fakeUpdater.loadRelease(options));
  if (!isDeferred) download.resolve();
  const app = await renderApp({ services: { updater: { ...fakeUpdater, loadRelease } } });
  await openTab('Settings');
  app.operator.offerUiRelease(uiRelease);
  return { ...app, onReload, finishDownload: download.resolve };
}

test('hides the banner of a dismissed version', async () => {
  await renderOffer();

  await pressControl('Dismiss');

  await waitFor(() => expect(screen.queryByText(UPDATE_BANNER)).toBeNull());
});

test('offers the version that follows a dismissed one', async () => {
  const { operator } = await renderOffer();
  await pressControl('Dismiss');

  operator.offerUiRelease({ version: '1.5.0' });

  expect(await screen.findByText(UPDATE_BANNER)).toBeOnTheScreen();
});

test('loads a dismissed version from the About section', async () => {
  const { onReload } = await renderOffer();
  await pressControl('Dismiss');

  await pressControl(/^Load new version/);

  await waitFor(() => expect(onReload).toHaveBeenCalledWith('1.4.0'));
});

test('offers a version only in the About section after its error is dismissed', async () => {
  await renderOffer({ failure: 'download_failed' });
  await pressControl(UPDATE_BANNER);
  await screen.findByText(FAILURE_TITLE);

  await pressControl('Dismiss');

  expect(await screen.findByRole('button', { name: /^Load new version/ })).toBeOnTheScreen();
  expect(screen.queryByText(UPDATE_BANNER)).toBeNull();
});

test('says why the download of a dismissed version failed', async () => {
  await renderOffer({ failure: 'download_failed' });
  await pressControl('Dismiss');

  await pressControl(/^Load new version/);

  expect(await screen.findByText(/^The download failed/)).toBeOnTheScreen();
});

test('says why a download failed', async () => {
  await renderOffer({ failure: 'download_failed' });

  await pressControl(UPDATE_BANNER);

  expect(await screen.findByText(/^The download failed/)).toBeOnTheScreen();
});

test('asks for an app update when the release has another runtime version', async () => {
  await renderOffer({ uiRelease: { version: '2.0.0', runtimeVersion: '2.0.0' } });

  await pressControl(UPDATE_BANNER);

  expect(await screen.findByText(/Update the app itself/)).toBeOnTheScreen();
});

test('replaces the error of a failed version with the offer of the next one', async () => {
  const { operator } = await renderOffer({ failure: 'download_failed' });
  await pressControl(UPDATE_BANNER);
  await screen.findByText(FAILURE_TITLE);

  operator.offerUiRelease({ version: '1.5.0' });

  expect(await screen.findByText(UPDATE_BANNER)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('does not install a version that is withdrawn during its download', async () => {
  const { operator, onReload, finishDownload } = await renderOffer({ isDeferred: true });
  await pressControl(UPDATE_BANNER);
  operator.offerUiRelease(null);
  await waitFor(() =>
    expect(screen.queryByLabelText('Settings, New version available')).toBeNull(),
  );

  finishDownload();

  expect(await screen.findByText(/no longer offers version 1.4.0/)).toBeOnTheScreen();
  expect(onReload).not.toHaveBeenCalled();
});

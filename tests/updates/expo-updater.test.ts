import { setImmediate } from 'node:timers/promises';
import { createExpoUpdater } from '@/platform/updates/expo-updater';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import {
  createFetchResult,
  createUpdatesModule,
  RUNNING_URL,
  throwDiskError,
} from './update-test-doubles';

const OFFERED_URL = 'http://127.0.0.1:8470/ui-releases/2027.3/ios.json';

function createFixture(moduleOverrides = {}, entries = { 'updates.overrideUrl': RUNNING_URL }) {
  const updates = createUpdatesModule(moduleOverrides);
  const storage = createMemoryStorage(new Map(Object.entries(entries)));
  const updater = createExpoUpdater({
    updates,
    storage,
    platform: 'ios',
    currentVersion: '2027.2',
  });
  const loadRelease = (options = {}) =>
    updater.loadRelease({
      address: { host: '127.0.0.1', port: 8470 },
      release: { version: '2027.3' },
      onProgress: () => {},
      confirmReload: async () => true,
      ...options,
    });
  return {
    updates,
    storage,
    loadRelease,
    setOverride: updates.setUpdateURLAndRequestHeadersOverride,
  };
}

const rejectCall = () => Promise.reject(new Error('native call failed'));

test('sets the override, downloads, awaits the confirmation and reloads, in that order', async () => {
  const calls = [];
  const { loadRelease } = createFixture({
    setUpdateURLAndRequestHeadersOverride: (override) => calls.push(override),
    fetchUpdateAsync: async () => {
      calls.push('fetch');
      return createFetchResult();
    },
    reloadAsync: async () => calls.push('reload'),
  });
  const confirmReload = async () => {
    await setImmediate();
    calls.push('confirm');
    return true;
  };

  await loadRelease({ confirmReload });

  expect(calls).toEqual([
    { updateUrl: OFFERED_URL, requestHeaders: {} },
    'fetch',
    'confirm',
    'reload',
  ]);
});

test('stores the URL of the loaded release', async () => {
  const { storage, loadRelease } = createFixture();
  await loadRelease();
  expect(storage.getItem('updates.overrideUrl')).toBe(OFFERED_URL);
});

test('does not count earlier launches against the loaded release', async () => {
  const { storage, loadRelease } = createFixture({}, { 'updates.launchCount': '2' });
  await loadRelease();
  expect(storage.getItem('updates.launchCount')).toBeNull();
});

test('reports the progress of the download, and 1 once it is verified', async () => {
  const { updates, loadRelease } = createFixture();
  updates.fetchUpdateAsync.mockImplementation(async () => {
    updates.emitState({ isDownloading: true, downloadProgress: 0.4 });
    updates.emitState({ isDownloading: false, downloadProgress: 0 });
    return createFetchResult();
  });
  const onProgress = jest.fn();

  await loadRelease({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
});

test('reports no progress after the load has ended', async () => {
  const { updates, loadRelease } = createFixture({ fetchUpdateAsync: rejectCall });
  const onProgress = jest.fn();
  await loadRelease({ onProgress });

  updates.emitState({ isDownloading: true, downloadProgress: 0.1 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('downloads once for two concurrent loads', async () => {
  const { updates, loadRelease } = createFixture();
  await Promise.all([loadRelease(), loadRelease()]);
  expect(updates.fetchUpdateAsync).toHaveBeenCalledTimes(1);
});

test('loads on a retry after a failed download', async () => {
  const { updates, loadRelease } = createFixture();
  updates.fetchUpdateAsync.mockImplementationOnce(rejectCall);
  expect([await loadRelease(), await loadRelease()]).toMatchObject([
    { status: 'failed' },
    { status: 'reloading' },
  ]);
});

test.each([
  ['updates are disabled', { isEnabled: false }, { version: '2027.3' }, 'updates_disabled'],
  [
    'the offer names another runtime',
    {},
    { version: '2027.3', runtimeVersion: '2.0.0' },
    'runtime_mismatch',
  ],
  ['the version would alter the URL', {}, { version: '../api' }, 'download_failed'],
])('sets no override if %s', async (_cause, moduleOverrides, release, expected) => {
  const { loadRelease, setOverride } = createFixture(moduleOverrides);
  expect(await loadRelease({ release })).toMatchObject({ failure: expected });
  expect(setOverride).not.toHaveBeenCalled();
});

test.each([
  ['the download or its verification fails', rejectCall, 'download_failed'],
  ['the register returns no update', async () => ({ isNew: false }), 'download_failed'],
  [
    'the manifest has another version',
    async () => createFetchResult({ uiVersion: '2026.1' }),
    'download_failed',
  ],
  [
    'the manifest has another runtime',
    async () => createFetchResult({ runtimeVersion: '2.0.0' }),
    'runtime_mismatch',
  ],
])('keeps the running release if %s', async (_cause, fetchUpdateAsync, expected) => {
  const { updates, loadRelease, setOverride } = createFixture({ fetchUpdateAsync });
  expect(await loadRelease()).toMatchObject({ failure: expected });
  expect(setOverride).toHaveBeenLastCalledWith({ updateUrl: RUNNING_URL, requestHeaders: {} });
  expect(updates.reloadAsync).not.toHaveBeenCalled();
});

test.each([
  ['download', { fetchUpdateAsync: rejectCall }, 'native call failed'],
  ['reload', { reloadAsync: rejectCall }, 'native call failed'],
  [
    'version check',
    { fetchUpdateAsync: async () => createFetchResult({ uiVersion: '2026.1' }) },
    "The manifest's uiVersion must be 2027.3, received 2026.1",
  ],
])('returns the cause of a failed %s', async (_step, moduleOverrides, expectedMessage) => {
  const { cause } = await createFixture(moduleOverrides).loadRelease();
  expect(cause.message).toBe(expectedMessage);
});

test('returns the cause of a failed read of the previous URL', async () => {
  const { storage, loadRelease } = createFixture();
  storage.getItem = throwDiskError;
  expect((await loadRelease()).cause.message).toBe('database or disk is full');
});

test('keeps the running release if the reload is not confirmed', async () => {
  const { updates, loadRelease, setOverride } = createFixture();
  expect(await loadRelease({ confirmReload: async () => false })).toEqual({ status: 'cancelled' });
  expect(setOverride).toHaveBeenLastCalledWith({ updateUrl: RUNNING_URL, requestHeaders: {} });
  expect(updates.reloadAsync).not.toHaveBeenCalled();
});

test('keeps the embedded bundle if its first download fails', async () => {
  const { loadRelease, setOverride } = createFixture({ fetchUpdateAsync: rejectCall }, {});
  await loadRelease();
  expect(setOverride).toHaveBeenLastCalledWith(null);
});

test('keeps the running release if the download is not launchable', async () => {
  const { loadRelease, setOverride } = createFixture({ reloadAsync: rejectCall });
  expect(await loadRelease()).toMatchObject({ failure: 'download_failed' });
  expect(setOverride).toHaveBeenLastCalledWith({ updateUrl: RUNNING_URL, requestHeaders: {} });
});

test('keeps the running release if the new URL cannot be stored', async () => {
  const { storage, loadRelease, setOverride } = createFixture();
  storage.setItem = throwDiskError;
  expect(await loadRelease()).toMatchObject({ failure: 'download_failed' });
  expect(setOverride).toHaveBeenLastCalledWith({ updateUrl: RUNNING_URL, requestHeaders: {} });
});

test('sets no override if the previous URL cannot be read', async () => {
  const { storage, loadRelease, setOverride } = createFixture();
  storage.getItem = throwDiskError;
  expect(await loadRelease()).toMatchObject({ failure: 'download_failed' });
  expect(setOverride).not.toHaveBeenCalled();
});

test('keeps the download for the next start if the reload fails after an emergency launch', async () => {
  const { loadRelease, setOverride } = createFixture({
    isEmergencyLaunch: true,
    updateId: null,
    reloadAsync: rejectCall,
  });
  expect(await loadRelease()).toMatchObject({ failure: 'reopen_required' });
  expect(setOverride).toHaveBeenLastCalledWith({ updateUrl: OFFERED_URL, requestHeaders: {} });
});

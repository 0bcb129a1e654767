import { systemClock } from '@/platform/clock';
import { runLaunchGuard } from '@/platform/updates/launch-guard';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createUpdatesModule, RUNNING_URL, throwDiskError } from './update-test-doubles';

jest.useFakeTimers();

function createFixture(moduleOverrides = {}, entries = { 'updates.overrideUrl': RUNNING_URL }) {
  const updates = createUpdatesModule(moduleOverrides);
  const storage = createMemoryStorage(new Map(Object.entries(entries)));
  const foregroundListeners = new Set();
  function subscribeToForeground(onChange) {
    foregroundListeners.add(onChange);
    return () => foregroundListeners.delete(onChange);
  }
  function launchApp() {
    jest.clearAllTimers();
    foregroundListeners.clear();
    return runLaunchGuard({ updates, storage, clock: systemClock, subscribeToForeground });
  }
  /** Launches the app once per element of `durationsMs` and returns each decision's action. */
  const runLaunches = (...durationsMs) =>
    durationsMs.map((durationMs) => {
      const { action } = launchApp();
      jest.advanceTimersByTime(durationMs);
      return action;
    });
  return {
    updates,
    storage,
    launchApp,
    runLaunches,
    setForeground: (isForeground) =>
      foregroundListeners.forEach((onChange) => onChange(isForeground)),
    setOverride: updates.setUpdateURLAndRequestHeadersOverride,
  };
}

test('rolls back at the third launch after two runs shorter than 10 s', () => {
  expect(createFixture().runLaunches(9_999, 9_999, 0)).toEqual(['start', 'start', 'rollback']);
});

test('resets the launch count after a run of 10 s', () => {
  expect(createFixture().runLaunches(0, 10_000, 0, 0)).toEqual([
    'start',
    'start',
    'start',
    'start',
  ]);
});

test.each([
  ['resets the launch count on a move to the background', false, 'start'],
  ['keeps the launch count on a move to the foreground', true, 'rollback'],
])('%s', (_title, isForeground, expectedAction) => {
  const { runLaunches, setForeground } = createFixture();
  runLaunches(0, 0);

  setForeground(isForeground);

  expect(runLaunches(0)).toEqual([expectedAction]);
});

test.each([
  ['resolves', () => Promise.resolve(), { ok: true }],
  ['rejects', () => Promise.reject(new Error('failed')), { ok: false, cause: new Error('failed') }],
])(
  'reports whether the rollback reloads if reloadAsync %s',
  async (_verb, reloadAsync, expected) => {
    const { runLaunches, launchApp } = createFixture({ reloadAsync });
    runLaunches(0, 0);

    expect(await launchApp().reloadResult).toEqual(expected);
  },
);

test('clears the override before it reloads', () => {
  const calls = [];
  createFixture({
    setUpdateURLAndRequestHeadersOverride: (override) => calls.push(override),
    reloadAsync: async () => calls.push('reload'),
  }).runLaunches(0, 0, 0);
  expect(calls).toEqual([null, 'reload']);
});

test('repeats a rollback that did not take effect', () => {
  const { runLaunches } = createFixture({ reloadAsync: () => Promise.reject(new Error('failed')) });
  expect(runLaunches(0, 0, 0, 0)).toEqual(['start', 'start', 'rollback', 'rollback']);
});

test('discards the release URL once the embedded bundle runs after a rollback', () => {
  const { updates, storage, runLaunches } = createFixture();
  runLaunches(0, 0, 0);
  updates.isEmbeddedLaunch = true;

  runLaunches(0);

  expect(storage.getItem('updates.overrideUrl')).toBeNull();
});

test.each([
  ['the embedded bundle runs', { isEmbeddedLaunch: true }],
  ['the launch is an emergency launch', { isEmergencyLaunch: true, updateId: null }],
])('starts at the rollback count if %s', (_condition, moduleOverrides) => {
  const entries = { 'updates.overrideUrl': RUNNING_URL, 'updates.launchCount': '2' };
  expect(createFixture(moduleOverrides, entries).runLaunches(0)).toEqual(['start']);
});

test('never rolls back without an override', () => {
  expect(createFixture({}, {}).runLaunches(0, 0, 0)).toEqual(['start', 'start', 'start']);
});

test('clears the override on an emergency launch', () => {
  const { runLaunches, setOverride } = createFixture({ isEmergencyLaunch: true, updateId: null });
  runLaunches(0);
  expect(setOverride.mock.calls).toEqual([[null]]);
});

test('keeps a release that iOS reloaded into after an emergency launch', () => {
  const { runLaunches, setOverride } = createFixture({ isEmergencyLaunch: true });
  runLaunches(0);
  expect(setOverride).not.toHaveBeenCalled();
});

test('does not change the override in a build with updates disabled', () => {
  const { runLaunches, setOverride } = createFixture({ isEnabled: false });
  runLaunches(0, 0, 0);
  expect(setOverride).not.toHaveBeenCalled();
});

test.each(['getItem', 'setItem', 'removeItem'])('starts the app if storage.%s throws', (method) => {
  const { storage, runLaunches } = createFixture();
  storage[method] = throwDiskError;
  expect(runLaunches(10_000)).toEqual(['start']);
});

test('returns the storage error that interrupted it', () => {
  const { storage, launchApp } = createFixture();
  storage.getItem = throwDiskError;
  expect(launchApp().cause.message).toBe('database or disk is full');
});

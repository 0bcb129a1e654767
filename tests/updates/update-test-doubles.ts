export const RUNNING_URL = 'http://127.0.0.1:8470/ui-releases/2027.2/ios.json';

export function throwDiskError() {
  throw new Error('database or disk is full');
}

export function createFetchResult({ uiVersion = '2027.3', runtimeVersion = '1.0.0' } = {}) {
  const expoClient = { version: runtimeVersion, extra: { uiVersion } };
  return { isNew: true, manifest: { runtimeVersion, extra: { expoClient } } };
}

/** A test double of expo-updates that runs a downloaded release, unless `overrides` say otherwise. */
export function createUpdatesModule(overrides = {}) {
  const listeners = new Set();
  return {
    isEnabled: true,
    isEmbeddedLaunch: false,
    isEmergencyLaunch: false,
    runtimeVersion: '1.0.0',
    updateId: '0b7f6f0e-5d0c-4d53-9a55-3f1f4b1c2a10',
    fetchUpdateAsync: jest.fn(async () => createFetchResult()),
    reloadAsync: jest.fn(async () => {}),
    setUpdateURLAndRequestHeadersOverride: jest.fn(),
    addUpdatesStateChangeListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitState: (context) => listeners.forEach((listener) => listener({ context })),
    ...overrides,
  };
}

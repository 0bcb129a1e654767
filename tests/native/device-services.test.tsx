import { File, Paths } from 'expo-file-system';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { cacheStorage } from '@/platform/expo/cache-storage';
import { subscribeToForeground } from '@/platform/expo/foreground';
import { createLocalNetworkPermission } from '@/platform/expo/local-network-permission';
import { secureStorage } from '@/platform/expo/secure-storage';

jest.mock('expo-secure-store', () =>
  jest.requireActual('@dev/fakes/memory-storage').createMemoryStorage(),
);

describe.each([
  ['cacheStorage', cacheStorage],
  ['secureStorage', secureStorage],
])('%s', (_name, storage) => {
  test('returns the last stored value', () => {
    storage.setItem('key', 'first');
    storage.setItem('key', 'Käsespätzle');
    expect(storage.getItem('key')).toBe('Käsespätzle');
  });

  test('removes a value synchronously', () => {
    storage.setItem('key', 'first');
    storage.removeItem('key');
    expect(storage.getItem('key')).toBeNull();
  });

  test('accepts the removal of a missing value', () => {
    storage.removeItem('missing');
    expect(storage.getItem('missing')).toBeNull();
  });
});

test('cacheStorage removes the temporary file of an interrupted write', () => {
  new File(Paths.cache, 'key.tmp').writeSync('receipts');

  cacheStorage.removeItem('key');

  expect(new File(Paths.cache, 'key.tmp').exists).toBe(false);
});

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('reports the app states %j as the foreground changes %j', (states, expected) => {
  const changes = [];
  subscribeToForeground((isForeground) => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(changes).toEqual(expected);
});

describe('local network permission', () => {
  function createPermission(platform, version, requestResult) {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(requestResult);
    const permission = createLocalNetworkPermission();
    replacedPlatform.restore();
    return permission;
  }

  test.each([
    ['ios', '27.0', 'denied', 'granted'],
    ['android', 36, 'denied', 'granted'],
    ['android', 37, 'granted', 'granted'],
    ['android', 37, 'denied', 'denied'],
    ['android', 37, 'never_ask_again', 'denied'],
  ])(
    'on %s %s, where Android would return %s, is %s',
    async (platform, version, result, expected) => {
      expect(await createPermission(platform, version, result).requestAccess()).toBe(expected);
    },
  );

  test('is undetermined before the first request', async () => {
    expect(await createPermission('android', 37, 'denied').getStatus()).toBe('undetermined');
  });

  test('stays denied after a denied request', async () => {
    const permission = createPermission('android', 37, 'denied');
    await permission.requestAccess();
    expect(await permission.getStatus()).toBe('denied');
  });

  test('is granted once the user allows it in the system settings', async () => {
    const permission = createPermission('android', 37, 'denied');
    await permission.requestAccess();
    PermissionsAndroid.check.mockResolvedValue(true);
    expect(await permission.getStatus()).toBe('granted');
  });
});

import { randomUUID } from 'node:crypto';
import { PermissionsAndroid } from 'react-native';
import { aesModule, digestModule } from '@tests/native/native-crypto';
import createAppConfig from '../../app.config';
import { sqliteModule } from './native-sqlite';

// A test imports this file first. Each package's JavaScript then runs on these native modules, or
// on the stand-in that jest-expo provides.

const expoModulesCore = jest.requireMock('expo-modules-core');
const keychain = new Map();

export const nativeModules = {
  ExponentConstants: {
    manifest: createAppConfig({ projectRoot: '.' }),
    executionEnvironment: 'bare',
  },
  ExpoCamera: { getCameraPermissionsAsync: async () => ({ status: 'undetermined' }) },
  ExpoCrypto: { ...digestModule, randomUUID },
  ExpoCryptoAES: aesModule,
  ExpoSQLite: sqliteModule,
  ExpoSecureStore: {
    getValueWithKeySync: (key) => keychain.get(key) ?? null,
    setValueWithKeySync: (value, key) => void keychain.set(key, value),
  },
  ExpoUpdates: {
    isEnabled: true,
    shouldDeferToNativeForAPIMethodAvailabilityInDevelopment: true,
    isEmbeddedLaunch: true,
    addListener: () => ({ remove() {} }),
    reload: jest.fn(),
    setUpdateURLAndRequestHeadersOverride: jest.fn(),
  },
};

for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => nativeModules[name] ?? requireModule(name);
}

// React Native's preset has no native module behind the local-network prompt of Android 17.
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '@/platform/storage';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * The iOS Keychain or the Android Keystore. A key must match `/^[\w.-]+$/`.
 *
 * `removeItem` stores the empty string: expo-secure-store has only `deleteItemAsync`, which could
 * complete after a later `setItem` and delete the new value.
 */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key, OPTIONS) || null,
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  removeItem: (key) => SecureStore.setItem(key, '', OPTIONS),
};

import { PermissionsAndroid, Platform } from 'react-native';
import type { Permission } from '@/platform/device-services';

const ANDROID_17_API_LEVEL = 37;

/**
 * Always 'granted'. Android below API level 37 has no ACCESS_LOCAL_NETWORK. iOS prompts at the first
 * request and has no status API, so a denial there surfaces as a network error.
 */
const implicitPermission: Permission = {
  getStatus: async () => 'granted',
  requestAccess: async () => 'granted',
};

export function createLocalNetworkPermission(): Permission {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) {
    return implicitPermission;
  }

  const permissionName = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  // PermissionsAndroid.check does not distinguish a denied permission from an unrequested one.
  let wasRequested = false;
  return {
    async getStatus() {
      if (await PermissionsAndroid.check(permissionName)) return 'granted';
      return wasRequested ? 'denied' : 'undetermined';
    },
    async requestAccess() {
      const result = await PermissionsAndroid.request(permissionName);
      wasRequested = true;
      return result === 'granted' ? 'granted' : 'denied';
    },
  };
}

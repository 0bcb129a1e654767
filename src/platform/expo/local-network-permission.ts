import { PermissionsAndroid, Platform } from 'react-native';
import type { Permission } from '@/platform/device-services';

const ANDROID_17_API_LEVEL = 37;

/**
 * Android below 17 has no such permission. iOS prompts at the first request and has no API for the
 * status, so there a denial appears as an unreachable register.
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

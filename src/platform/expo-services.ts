import { noop } from 'es-toolkit/function/noop';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import * as Updates from 'expo-updates';
import { Appearance, Linking, Platform } from 'react-native';
import { appVersionsSchema } from './app-versions';
import { systemClock } from './clock';
import type { DeviceServices } from './device-services';
import { cacheStorage } from './expo/cache-storage';
import { CameraPreview, createCameraPermission } from './expo/camera';
import { databaseStorage } from './expo/database-storage';
import { getDefaultDeviceLabel } from './expo/device-label';
import { subscribeToForeground } from './expo/foreground';
import { playHaptic } from './expo/haptics';
import { setKeepScreenOn } from './expo/keep-awake';
import { createLocalNetworkPermission } from './expo/local-network-permission';
import { selectLocale } from './expo/locale';
import { secureStorage } from './expo/secure-storage';
import { createExpoUpdater } from './updates/expo-updater';

/** Discards the rejection of `effect`, a native call whose failure the user cannot correct. */
function ignoreRejection(effect: Promise<void>): void {
  effect.catch(noop);
}

export function createExpoServices(): DeviceServices {
  const { appVersion, uiVersion } = appVersionsSchema.parse(Constants.expoConfig);
  return {
    storage: databaseStorage,
    cacheStorage,
    secureStorage,
    clock: systemClock,
    createId: randomUUID,
    locale: selectLocale(getLocales()),
    appVersion,
    defaultDeviceLabel: getDefaultDeviceLabel(),
    cameraPermission: createCameraPermission(),
    CameraPreview,
    localNetworkPermission: createLocalNetworkPermission(),
    openSystemSettings: () => ignoreRejection(Linking.openSettings()),
    playHaptic: (kind) => ignoreRejection(playHaptic(kind)),
    setKeepScreenOn: (isEnabled) => ignoreRejection(setKeepScreenOn(isEnabled)),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    setBackgroundColor: (color) => ignoreRejection(setBackgroundColorAsync(color)),
    subscribeToForeground,
    updater: createExpoUpdater({
      updates: Updates,
      storage: databaseStorage,
      platform: Platform.OS,
      currentVersion: uiVersion,
    }),
  };
}

import { noop } from 'es-toolkit';
import type { Services } from '@/components/providers/services';
import { systemClock } from '@/platform/clock';
import { expoCipher } from '@/platform/expo/cipher';
import { selectLocale } from '@/platform/expo/locale';
import { createHttpClient } from '@/register/http/http-client';
import { createDemoClient, DEMO_VOUCHERS } from './fake-register/demo-client';
import { isDevelopmentHost } from './fakes/development-hosts';
import { createFakeCamera } from './fakes/fake-camera';
import { createFakePermission } from './fakes/fake-permission';
import { createFakeUpdater } from './fakes/fake-updater';

const APP_VERSION = '1.0.0';
const UI_VERSION_KEY = 'preview.uiVersion';

/** The localStorage item `key` presets the status to `granted` or `denied`. */
function createPreviewPermission(key: string) {
  const preset = localStorage.getItem(key);
  return createFakePermission(
    preset === 'granted' || preset === 'denied' ? preset : 'undetermined',
  );
}

/** The services of the browser preview. Pasted text counts as a scanned code. */
export function createPreviewServices(): Services {
  const { language: languageCode, region: regionCode = null } = new Intl.Locale(navigator.language);
  const createId = () => crypto.randomUUID();
  const { CameraPreview, scanCode } = createFakeCamera();
  addEventListener('paste', (event) => scanCode(event.clipboardData?.getData('text') ?? ''));

  return {
    storage: {
      getItem: (key) => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: (key) => localStorage.removeItem(key),
      listKeys: () => Object.keys(localStorage),
    },
    cacheStorage: localStorage,
    secureStorage: localStorage,
    clock: systemClock,
    createId,
    locale: selectLocale([{ languageCode, regionCode }]),
    appVersion: APP_VERSION,
    defaultDeviceLabel: 'Preview',
    cameraPermission: createPreviewPermission('preview.cameraPermission'),
    CameraPreview,
    localNetworkPermission: createPreviewPermission('preview.localNetworkPermission'),
    openSystemSettings: noop,
    playHaptic: noop,
    setKeepScreenOn: noop,
    setAppearance: noop,
    setBackgroundColor: noop,
    subscribeToForeground(onChange) {
      const handleChange = () => onChange(document.visibilityState === 'visible');
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    updater: createFakeUpdater({
      currentVersion: localStorage.getItem(UI_VERSION_KEY) ?? APP_VERSION,
      failure: localStorage.getItem('preview.failsUpdate') ? 'download_failed' : undefined,
      stepDelayMs: 500,
      onReload(version) {
        localStorage.setItem(UI_VERSION_KEY, version);
        location.assign('/');
      },
    }),
    // In a browser, expo-crypto calls WebCrypto.
    createHttpClient: (address, credentials, { getLanguage }) =>
      createHttpClient({ address, credentials, getLanguage, cipher: expoCipher, createId, fetch }),
    createDemoClient: (language) => createDemoClient({ clock: systemClock, createId, language }),
    demoVouchers: DEMO_VOUCHERS,
    isHostAllowed: isDevelopmentHost,
  };
}

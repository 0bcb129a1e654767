import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Also the runtime version that a UI release must match: raise it with each store release. */
const APP_VERSION = '1.0.0';
/** Raise it with each upload to a store. */
const BUILD_NUMBER = 1;
/** The version of the JavaScript bundle: raise it with each release, through a store or a register. */
const UI_VERSION = '2027.1';

const PRIVATE_ADDRESS_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera scans the QR code on your register and voucher codes.',
    NSLocalNetworkUsageDescription:
      'Tableside connects to your register over Wi-Fi to show tables and send orders and payments.',
  },
  de: {
    NSCameraUsageDescription: 'Die Kamera scannt den QR-Code an der Kasse und Gutscheincodes.',
    NSLocalNetworkUsageDescription:
      'Tableside verbindet sich über das WLAN mit der Kasse, um Tische anzuzeigen und Bestellungen und Zahlungen zu senden.',
  },
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: 'app.tableside.remote',
  buildNumber: String(BUILD_NUMBER),
  // A multitasking iPad app supports every orientation, whatever `orientation` says.
  supportsTablet: true,
  icon: {
    light: './assets/icon.png',
    dark: './assets/icon-dark.png',
    tinted: './assets/icon-tinted.png',
  },
  // The envelope's AES-GCM is CryptoKit's, and encryption that iOS provides is exempt.
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    ...PERMISSION_TEXTS.en,
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(
        PRIVATE_ADDRESS_RANGES.map((range) => [
          range,
          { NSExceptionAllowsInsecureHTTPLoads: true },
        ]),
      ),
    },
    ReactNetworkForceWifiOnly: true,
  },
};

const android: ExpoConfig['android'] = {
  package: 'app.tableside.remote',
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    backgroundColor: '#0B5D45',
    foregroundImage: './assets/icon-adaptive.png',
    // A themed icon uses only the alpha channel.
    monochromeImage: './assets/icon-adaptive.png',
  },
  permissions: ['android.permission.ACCESS_LOCAL_NETWORK'],
  // Declared by the project template or by libraries, for features that this app does not use.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: '#F5F4F0',
      dark: { image: './assets/splash-dark.png', backgroundColor: '#0F1110' },
    },
  ],
  './plugins/with-backup-exclusion.ts',
  './plugins/with-offline-barcode-scanner.ts',
  './plugins/with-optional-camera.ts',
  './plugins/with-tablet-rotation.ts',
];

/** Releases are served over plain HTTP, so `enabled` is false without UPDATES_CERTIFICATE_PATH. */
function createUpdatesConfig(projectRoot: string): ExpoConfig['updates'] {
  const certificatePath = process.env.UPDATES_CERTIFICATE_PATH;
  if (!certificatePath) return { enabled: false, checkAutomatically: 'NEVER' };
  return {
    enabled: true,
    checkAutomatically: 'NEVER',
    // expo-updates requires a URL. The updater overrides it with the paired register's.
    url: 'http://127.0.0.1/ui-releases',
    // The override requires this flag. The launch guard replaces the fallback that it disables.
    disableAntiBrickingMeasures: true,
    // A backup omits the launch guard's stored keys, so it must also omit the downloaded release.
    excludeFromBackup: true,
    codeSigningCertificate: path.relative(projectRoot, path.resolve(projectRoot, certificatePath)),
    codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
  };
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    name: 'Tableside',
    slug: 'tableside-remote',
    scheme: 'tableside',
    version: APP_VERSION,
    runtimeVersion: { policy: 'appVersion' },
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    ios,
    android,
    plugins,
    updates: createUpdatesConfig(projectRoot),
    experiments: { reactCompiler: true },
    extra: { uiVersion: UI_VERSION },
  };
}

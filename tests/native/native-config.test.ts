import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isValidUiVersion } from '@/domain/ui-release';
import { appVersionsSchema } from '@/platform/app-versions';
import { generateSigningIdentity } from '@tests/updates/release-fixtures';

function introspectConfig(certificatePath) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, UPDATES_CERTIFICATE_PATH: certificatePath },
  });
  const config = JSON.parse(output.toString());
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const { gradleProperties } = android;
  return { config, ...ios, gradleProperties, manifest, application: manifest.application[0] };
}

/** Maps the `android:name` of each manifest element to the value of `attributeName`. */
function mapAttribute(elements, attributeName) {
  return Object.fromEntries(elements.map(({ $ }) => [$['android:name'], $[attributeName]]));
}

function listNames(elements, mergeRule) {
  return elements
    .filter(({ $ }) => ($['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $ }) => $['android:name'])
    .sort();
}

const { config, infoPlist, expoPlist, gradleProperties, manifest, application } =
  introspectConfig('');

test('declares a valid UI version where the app reads it', () => {
  expect(isValidUiVersion(appVersionsSchema.parse(config).uiVersion)).toBe(true);
});

test("does not link Google's document scanner on Android", () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.camera.document-scanner-enabled',
    value: 'false',
  });
});

test('applies the plugin that excludes the database from iOS backups', () => {
  expect(config.plugins).toContain('./plugins/with-backup-exclusion.ts');
});

describe('Info.plist', () => {
  test('asks only for the camera and the local network', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each([
    ['en', 'register'],
    ['de', 'Kasse'],
  ])('explains both permissions in %s', (language, expectedWord) => {
    expect(config.locales[language].ios).toEqual({
      NSCameraUsageDescription: expect.stringContaining(expectedWord),
      NSLocalNetworkUsageDescription: expect.stringContaining(expectedWord),
    });
  });

  test('declares no non-exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '10.0.0.0/8': { NSExceptionAllowsInsecureHTTPLoads: true },
        '172.16.0.0/12': { NSExceptionAllowsInsecureHTTPLoads: true },
        '192.168.0.0/16': { NSExceptionAllowsInsecureHTTPLoads: true },
      },
    });
  });

  test('keeps requests off the cellular network', () => {
    expect(infoPlist.ReactNetworkForceWifiOnly).toBe(true);
  });

  test('allows landscape only on an iPad', () => {
    const landscape = 'UIInterfaceOrientationLandscapeLeft';
    expect(infoPlist.UISupportedInterfaceOrientations).not.toContain(landscape);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(landscape);
  });

  test("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android manifest', () => {
  test('declares only the permissions in use', () => {
    expect(listNames(manifest['uses-permission'], 'merge')).toEqual([
      'android.permission.ACCESS_LOCAL_NETWORK',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test("removes the libraries' unused permissions", () => {
    expect(listNames(manifest['uses-permission'], 'remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("removes ML Kit's telemetry and module download", () => {
    expect(listNames([...application.service, ...application['meta-data']], 'remove')).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.mlkit.vision.DEPENDENCIES',
    ]);
  });

  test('allows plain HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('requires no camera', () => {
    expect(mapAttribute(manifest['uses-feature'], 'android:required')).toEqual({
      'android.hardware.camera': 'false',
      'android.hardware.camera.autofocus': 'false',
    });
  });

  test('keeps its activity when the appearance changes', () => {
    expect(application.activity[0].$['android:configChanges']).toContain('uiMode');
  });

  test('starts in portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });
});

describe('without a certificate', () => {
  test('disables updates on iOS', () => {
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('disables updates on Android', () => {
    const metadata = mapAttribute(application['meta-data'], 'android:value');
    expect(metadata['expo.modules.updates.ENABLED']).toBe('false');
  });
});

describe('with a certificate', () => {
  const { certificatePath } = generateSigningIdentity();
  const certificate = readFileSync(certificatePath, 'utf8');
  const signedBuild = introspectConfig(certificatePath);

  test('enables signed updates on demand on iOS', () => {
    expect(signedBuild.expoPlist).toMatchObject({
      EXUpdatesEnabled: true,
      EXUpdatesCheckOnLaunch: 'NEVER',
      EXUpdatesURL: 'http://127.0.0.1/ui-releases',
      EXUpdatesRuntimeVersion: config.version,
      EXUpdatesDisableAntiBrickingMeasures: true,
      EXUpdatesCodeSigningCertificate: certificate,
      EXUpdatesCodeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
    });
  });

  test('excludes downloaded releases from iOS backups', () => {
    expect(signedBuild.expoPlist.EXUpdatesExcludeFromBackup).toBe(true);
  });

  test('enables signed updates on demand on Android', () => {
    expect(mapAttribute(signedBuild.application['meta-data'], 'android:value')).toMatchObject({
      'expo.modules.updates.ENABLED': 'true',
      'expo.modules.updates.EXPO_UPDATES_CHECK_ON_LAUNCH': 'NEVER',
      'expo.modules.updates.EXPO_UPDATE_URL': 'http://127.0.0.1/ui-releases',
      'expo.modules.updates.DISABLE_ANTI_BRICKING_MEASURES': 'true',
      'expo.modules.updates.CODE_SIGNING_CERTIFICATE': certificate,
      'expo.modules.updates.CODE_SIGNING_METADATA': '{"keyid":"main","alg":"rsa-v1_5-sha256"}',
    });
  });
});

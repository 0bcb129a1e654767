import { unionBy } from 'es-toolkit';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'].map(
  (name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } }),
);

/** Keeps the app installable without a rear camera, which the CAMERA permission would require. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-feature'] = unionBy(
      manifest['uses-feature'] ?? [],
      OPTIONAL_FEATURES,
      (feature) => feature.$['android:name'],
    );
    return manifestConfig;
  });

export default withOptionalCamera;

import { unionBy } from 'es-toolkit';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'].map(
  (name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } }),
);

/** Sets `android:required="false"` on the features that the CAMERA permission implies. */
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

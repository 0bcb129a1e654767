import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TELEMETRY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const MODULE_DOWNLOAD_METADATA = 'com.google.mlkit.vision.DEPENDENCIES';

type ManifestElement = { $: { 'android:name': string } };

/** Adds the marker that makes the manifest merger drop a library's element called `name`. */
function addRemovalMarker<Element extends ManifestElement>(name: string, elements: Element[] = []) {
  return [
    ...elements.filter((element) => element.$['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

/** Stops expo-camera's ML Kit from sending usage data to Google and downloading modules from it. */
const withOfflineBarcodeScanner: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = addRemovalMarker(TELEMETRY_SERVICE, application.service);
    application['meta-data'] = addRemovalMarker(MODULE_DOWNLOAD_METADATA, application['meta-data']);
    return manifestConfig;
  });

export default withOfflineBarcodeScanner;

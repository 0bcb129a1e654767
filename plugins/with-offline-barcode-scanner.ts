import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TELEMETRY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const MODULE_DOWNLOAD_METADATA = 'com.google.mlkit.vision.DEPENDENCIES';
const DOCUMENT_SCANNER_PROPERTY = 'expo.camera.document-scanner-enabled';

type ManifestElement = { $: { 'android:name': string } };

/** Adds an element with `tools:node="remove"`, so the manifest merger drops a library's `name`. */
function addRemovalMarker<Element extends ManifestElement>(name: string, elements: Element[] = []) {
  return [
    ...elements.filter((element) => element.$['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

const withoutMlKitServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = addRemovalMarker(TELEMETRY_SERVICE, application.service);
    application['meta-data'] = addRemovalMarker(MODULE_DOWNLOAD_METADATA, application['meta-data']);
    return manifestConfig;
  });

const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (propertiesConfig) => {
    propertiesConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      propertiesConfig.modResults,
      DOCUMENT_SCANNER_PROPERTY,
      'false',
    );
    return propertiesConfig;
  });

/** Removes ML Kit's telemetry, module download and document scanner from expo-camera on Android. */
const withOfflineBarcodeScanner: ConfigPlugin = (config) =>
  withPlugins(config, [withoutMlKitServices, withoutDocumentScanner]);

export default withOfflineBarcodeScanner;

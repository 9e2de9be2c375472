import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const uploaderRegistry =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, which reads barcodes on Android, reports its use to Google and has no switch for that.
 * Its reports find their uploader through this service, and are dropped without it.
 */
const withNoTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== uploaderRegistry,
    );
    const removal = {
      'android:name': uploaderRegistry,
      'tools:node': 'remove',
    };
    application.service = [...others, { $: removal }];
    return mod;
  });

export default withNoTelemetry;

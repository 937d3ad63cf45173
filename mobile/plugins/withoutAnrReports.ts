import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * From Android 11, Sentry reports each ANR even with `enableNativeCrashHandling: false`, and those
 * events bypass `scrubEvent`. No JavaScript option disables them.
 */
const withoutAnrReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'io.sentry.anr.enable',
      'false',
    );
    return modConfig;
  });

export default withoutAnrReports;

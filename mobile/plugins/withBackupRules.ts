import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const RULES_DIRECTORY = 'plugins/backupRules';

/**
 * Adds Android's device backup rules. They list what is included, which leaves out SecureStore.
 * iOS needs none: it backs up the document directory, and the keychain items are device-only.
 */
const withBackupRules: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(join(projectRoot, RULES_DIRECTORY), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};

export default withBackupRules;

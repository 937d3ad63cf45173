import { runExpo } from './runExpo';

interface ManifestElement {
  $: Record<string, string>;
}

interface Activity {
  'intent-filter'?: { action: ManifestElement[]; data?: ManifestElement[] }[];
}

interface Application extends ManifestElement {
  activity: Activity[];
  service?: ManifestElement[];
  'meta-data': ManifestElement[];
}

interface AndroidManifest {
  'uses-permission': ManifestElement[];
  application: Application[];
}

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
}

const config = JSON.parse(
  runExpo('config', '--type', 'introspect', '--json'),
) as IntrospectedConfig;

/** The native files as every config plugin leaves them. */
export const { infoPlist, entitlements } = config._internal.modResults.ios;
export const androidManifest = config._internal.modResults.android.manifest.manifest;

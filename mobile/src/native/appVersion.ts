import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import type { AppVersion } from '../device/appVersion';

// Both values are null on the web only.
export const appVersion: AppVersion = {
  name: nativeApplicationVersion ?? '',
  build: nativeBuildVersion ?? '',
};

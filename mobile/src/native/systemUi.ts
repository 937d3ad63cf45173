import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { SystemUi } from '../device/systemUi';
import { keepScreenOn } from './keepScreenOn';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createSystemUi(): SystemUi {
  void preventAutoHideAsync();
  return {
    hideSplashScreen: hide,
    keepScreenOn: () => keepScreenOn('progress'),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}

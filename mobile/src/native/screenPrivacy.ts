import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '../device/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'android') {
      // The library skips a repeated `prevent`, although a new activity starts without the flag.
      await allowScreenCaptureAsync();
      if (isEnabled) await preventScreenCaptureAsync();
    } else {
      // Each `enable` adds observers, and only `disable` removes them.
      await disableAppSwitcherProtectionAsync();
      if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    }
  },
};

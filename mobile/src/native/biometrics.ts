import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { Biometrics } from '../device/biometrics';
import { i18n } from '../i18n/i18n';

export const biometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async verifyBiometrics(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      // Android requires a cancel button on a prompt that has no passcode fallback.
      cancelLabel: i18n.t('common.cancel'),
      // An empty label hides iOS's fallback button.
      fallbackLabel: '',
    });
    return success;
  },
  async verifyDeviceOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ promptMessage })).success;
  },
};

import type { Biometrics } from '@daybinder/mobile/src/device/biometrics';

/** A browser dialog stands in for the system's prompt: OK passes the check. */
export const biometrics: Biometrics = {
  isAvailable: () => Promise.resolve(!window.preview.hasNoBiometrics),
  verifyBiometrics: (prompt) => Promise.resolve(window.confirm(`Biometrics: ${prompt}`)),
  verifyDeviceOwner: (prompt) => Promise.resolve(window.confirm(`Device passcode: ${prompt}`)),
};

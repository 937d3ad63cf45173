export interface Biometrics {
  /** True if a face or a fingerprint is enrolled and the app may use it. */
  isAvailable: () => Promise<boolean>;
  /** Accepts a face or a fingerprint, never the device's passcode. */
  verifyBiometrics: (prompt: string) => Promise<boolean>;
  /** Accepts whatever unlocks the device. Resolves to true on a device that has no screen lock. */
  verifyDeviceOwner: (prompt: string) => Promise<boolean>;
}

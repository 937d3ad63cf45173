export function createFakeBiometrics() {
  return {
    isAvailable: jest.fn(() => Promise.resolve(true)),
    verifyBiometrics: jest.fn(() => Promise.resolve(true)),
    verifyDeviceOwner: jest.fn(() => Promise.resolve(true)),
  };
}

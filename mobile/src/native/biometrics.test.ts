import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

test('a biometric check does not accept the passcode of the device', async () => {
  await biometrics.verifyBiometrics('Unlock');
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

test('an owner check accepts the passcode of the device', async () => {
  await biometrics.verifyDeviceOwner('Confirm');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Confirm' });
});

test.each(['verifyBiometrics', 'verifyDeviceOwner'] as const)(
  '%s fails on cancel',
  async (name) => {
    expect(await biometrics[name]('Confirm')).toBe(false);
  },
);

test('an owner check passes on a device without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await biometrics.verifyDeviceOwner('Confirm')).toBe(true);
});

import { Platform } from 'react-native';
import { screenPrivacy } from './screenPrivacy';

let mockCalls: string[] = [];

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: () => mockCalls.push('allow'),
  preventScreenCaptureAsync: () => mockCalls.push('prevent'),
  disableAppSwitcherProtectionAsync: () => mockCalls.push('disable'),
  enableAppSwitcherProtectionAsync: () => mockCalls.push('enable'),
}));

test.each([
  ['android', true, ['allow', 'prevent']],
  ['android', false, ['allow']],
  ['ios', true, ['disable', 'enable']],
  ['ios', false, ['disable']],
] as const)('on %s, setEnabled(%s) calls %j', async (platform, isEnabled, expectedCalls) => {
  mockCalls = [];
  jest.replaceProperty(Platform, 'OS', platform);
  await screenPrivacy.setEnabled(isEnabled);
  expect(mockCalls).toEqual(expectedCalls);
});

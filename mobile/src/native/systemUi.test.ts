import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createSystemUi } from './systemUi';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-splash-screen');

test('holds the splash screen', () => {
  createSystemUi();
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createSystemUi().setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('keeps the screen on under a tag that audio does not use', () => {
  const releaseScreen = createSystemUi().keepScreenOn();
  releaseScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('progress');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('progress');
});

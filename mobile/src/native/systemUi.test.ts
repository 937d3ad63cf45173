import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createSystemUi } from './systemUi';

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

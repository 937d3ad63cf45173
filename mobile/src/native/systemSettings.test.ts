import { Linking } from 'react-native';
import { systemSettings } from './systemSettings';

test('opens the settings of this app', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  systemSettings.openAppSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

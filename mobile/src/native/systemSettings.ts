import { Linking } from 'react-native';
import type { SystemSettings } from '../device/systemSettings';

export const systemSettings: SystemSettings = {
  openAppSettings: () => void Linking.openSettings(),
};

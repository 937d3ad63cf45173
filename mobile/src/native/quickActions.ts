import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { QuickActions } from '../device/quickActions';

export function createQuickActions(): QuickActions {
  let hasLaunchAction = Boolean(initial);
  return {
    registerNewPageAction: (title) =>
      void setItems([{ id: 'newPage', title, icon: Platform.OS === 'ios' ? 'compose' : null }]),
    subscribe(listener) {
      if (hasLaunchAction) listener();
      hasLaunchAction = false;
      const subscription = addListener(listener);
      return () => subscription.remove();
    },
  };
}

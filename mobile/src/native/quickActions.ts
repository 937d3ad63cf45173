import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { QuickActions } from '../device/quickActions';
import { deliverQueuedIntents } from './intentQueue';

const ANDROID_INTENT_ACTION = 'expo.modules.quickactions.SHORTCUT';

export function createQuickActions(): QuickActions {
  let hasLaunchAction = Boolean(initial);
  return {
    registerNewPageAction: (title) =>
      void setItems([{ id: 'newPage', title, icon: Platform.OS === 'ios' ? 'compose' : null }]),
    subscribe(listener) {
      const subscription = addListener(listener);
      if (Platform.OS === 'android') {
        deliverQueuedIntents([ANDROID_INTENT_ACTION]);
      } else if (hasLaunchAction) {
        hasLaunchAction = false;
        listener();
      }
      return () => subscription.remove();
    },
  };
}

import type { QuickActions } from '@daybinder/mobile/src/device/quickActions';

export const quickActions: QuickActions = {
  registerNewPageAction: () => undefined,
  subscribe(listener) {
    window.preview.pressQuickAction = listener;
    return () => delete window.preview.pressQuickAction;
  },
};

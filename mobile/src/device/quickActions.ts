export interface QuickActions {
  /** Adds the "new page" action to the app icon's menu. */
  registerNewPageAction: (title: string) => void;
  /** Calls `listener` for the action that launched the app and for each later one. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/** `inactive` is iOS only: the app switcher or a system dialog covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Calls `listener` on each state change. Returns the unsubscribe function. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}

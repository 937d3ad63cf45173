export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface SystemUi {
  hideSplashScreen: () => void;
  /** Prevents the screen timeout, which suspends the app, until the returned function is called. */
  keepScreenOn: () => () => void;
  /** Applies to what the system draws for the app, such as the keyboard and pickers. */
  setAppearance: (appearance: Appearance) => void;
}

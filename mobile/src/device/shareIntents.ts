import type { SourceFile } from './files';

export interface SharedContent {
  files: SourceFile[];
  /** Text or a link. Empty if there is none. */
  text: string;
  /** The title of a shared web page. Empty if there is none. */
  title: string;
}

export interface ShareIntents {
  /**
   * Calls `listener` for each Share and "Open with" from another app, including the one that
   * launched this app. Returns the unsubscribe function.
   */
  subscribe: (listener: (content: SharedContent) => void) => () => void;
}

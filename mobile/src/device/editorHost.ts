import type { Ref } from 'react';

export interface EditorHostHandle {
  /** Delivers a JSON-serializable request to the editor document. */
  sendRequest: (request: unknown) => void;
  /** Focuses the page body and opens the soft keyboard. */
  focus: () => void;
}

/** The WebView that runs the editor document. */
export interface EditorHostProps {
  ref: Ref<EditorHostHandle>;
  html: string;
  onEvent: (event: unknown) => void;
  /** The WebView's process ended. The host is unusable until it is remounted. */
  onCrash: () => void;
}

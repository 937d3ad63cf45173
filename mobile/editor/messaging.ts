import {
  EDITOR_MESSAGE_TYPE,
  isEditEvent,
  type EditorEvent,
  type EditorRequest,
} from '../src/features/editor/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

/** The envelope of react-native-pell-rich-editor's `sendAction`. */
type HostMessage =
  | { type: typeof EDITOR_MESSAGE_TYPE; name: 'request'; data: EditorRequest }
  | { type: 'content'; name: 'focus' | 'blur' }
  | { type: 'content'; name: 'setDisable'; data: boolean };

function postMessage(message: { type: string; data?: unknown }): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

let postedEditCount = 0;

export function getPostedEditCount(): number {
  return postedEditCount;
}

export function postEvent(event: EditorEvent): void {
  if (isEditEvent(event)) postedEditCount += 1;
  postMessage({ type: EDITOR_MESSAGE_TYPE, data: event });
}

export function postFocusChange(isFocused: boolean): void {
  postMessage({ type: isFocused ? 'CONTENT_FOCUSED' : 'CONTENT_BLUR' });
  postEvent({ type: 'focusChanged', isFocused });
}

export function subscribeToHost(listener: (message: HostMessage) => void): void {
  // iOS dispatches on `window` and Android on `document`. A capturing listener receives both, once.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data) as HostMessage),
    { capture: true },
  );
}

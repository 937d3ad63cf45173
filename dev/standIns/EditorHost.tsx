import type { EditorHostProps } from '@daybinder/mobile/src/device/editorHost';
import { EDITOR_MESSAGE_TYPE } from '@daybinder/mobile/src/features/editor/protocol';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';

/** What react-native-webview injects. It precedes the document's Content-Security-Policy. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') }</script>";

/** Runs the real editor document in a sandboxed iframe, with the native host's message format. */
export function EditorHost({ ref, html, onEvent, onCrash }: EditorHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => {
    const postMessage = (message: object): void =>
      frameRef.current?.contentWindow?.postMessage(JSON.stringify(message), '*');
    return {
      sendRequest: (data) => postMessage({ type: EDITOR_MESSAGE_TYPE, name: 'request', data }),
      focus() {
        frameRef.current?.focus();
        postMessage({ type: 'content', name: 'focus' });
      },
    };
  }, []);

  useLayoutEffect(() => {
    function receiveMessage(event: MessageEvent<string>): void {
      if (event.source !== frameRef.current?.contentWindow) return;
      const { type, data } = JSON.parse(event.data) as { type: string; data: unknown };
      if (type === EDITOR_MESSAGE_TYPE) onEvent(data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onEvent]);

  useEffect(() => {
    // On a phone, pressing a native button leaves the focus in the WebView.
    function retainFocus(event: MouseEvent): void {
      const isTextInput =
        event.target instanceof Element && event.target.matches('input, textarea');
      if (document.activeElement === frameRef.current && !isTextInput) event.preventDefault();
    }
    document.addEventListener('mousedown', retainFocus, true);
    return () => document.removeEventListener('mousedown', retainFocus, true);
  }, []);

  useEffect(() => {
    window.preview.crashEditor = onCrash;
  }, [onCrash]);

  return (
    <iframe
      ref={frameRef}
      title="Page editor"
      // Without it, closing a modal sets -1 when it returns the focus here.
      tabIndex={0}
      sandbox="allow-scripts"
      srcDoc={source}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

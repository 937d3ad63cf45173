import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import type { EditorHostProps } from '../device/editorHost';
import { EDITOR_MESSAGE_TYPE } from '../features/editor/protocol';

export function EditorHost({ ref, html, onEvent, onCrash }: EditorHostProps): ReactElement {
  const richEditorRef = useRef<RichEditor>(null);

  useImperativeHandle(
    ref,
    () => ({
      sendRequest: (request) =>
        richEditorRef.current?.sendAction(EDITOR_MESSAGE_TYPE, 'request', request),
      focus: () => richEditorRef.current?.focusContentEditor(),
    }),
    [],
  );

  return (
    <RichEditor
      ref={richEditorRef}
      // @ts-expect-error RichEditor reads `html`, but its type declarations omit the prop.
      html={html}
      useContainer={false}
      scrollEnabled
      // The document applies the font scale itself; Android would apply it a second time.
      textZoom={100}
      onMessage={(message) => {
        if (message.type === EDITOR_MESSAGE_TYPE) onEvent(message.data);
      }}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}

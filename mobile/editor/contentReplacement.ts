// Shows text that a pull brought, unless the user has typed since the app offered it.
import type { Editor } from '@tiptap/core';
import type { ReplaceContentRequest } from '../src/features/editor/protocol';
import { REMOTE_CHANGE_META } from './bodyEditor';
import { getPostedEditCount, postEvent } from './messaging';
import { parseBody } from './schema';
import { showTitle } from './titleField';

let isComposing = false;
let runDeferredReplacement: (() => void) | undefined;

document.addEventListener('compositionstart', () => {
  isComposing = true;
});
document.addEventListener('compositionend', () => {
  isComposing = false;
  // ProseMirror reads the composed text from the DOM after this event.
  setTimeout(() => runDeferredReplacement?.());
});

export function replaceContent(editor: Editor | null, request: ReplaceContentRequest): void {
  runDeferredReplacement = isComposing ? () => replaceContent(editor, request) : undefined;
  if (isComposing || request.editCount !== getPostedEditCount()) return;

  const { content } = request;
  const body = parseBody(content.bodyJson);
  showTitle(content.title);
  if (!body) {
    editor?.setEditable(false, false);
  } else if (editor && !editor.state.doc.eq(editor.schema.nodeFromJSON(body))) {
    const { anchor, head } = editor.state.selection;
    editor
      .chain()
      .setMeta(REMOTE_CHANGE_META, true)
      .setMeta('addToHistory', false)
      .setContent(body)
      .setTextSelection({ from: anchor, to: head })
      .run();
  }
  postEvent({ type: 'contentReplaced', content, needsRestart: !editor || !body });
}

import type { Editor } from '@tiptap/core';
import { MAX_PAGE_TITLE_LENGTH } from '../src/db/limits';
import { takeCodePoints } from '../src/lib/codePoints';
import { titleElement } from './elements';
import { postEvent } from './messaging';

export function fitTitleHeight(): void {
  titleElement.style.height = 'auto';
  titleElement.style.height = `${titleElement.scrollHeight}px`;
}

/** Makes `text` the first line of the body and puts the caret after it. Returns false if the body is full. */
function prependToBody(editor: Editor, text: string): boolean {
  const previousDocument = editor.state.doc;
  const range = { from: 0, to: editor.isEmpty ? previousDocument.content.size : 0 };
  editor.commands.insertContentAt(range, { type: 'paragraph', content: [{ type: 'text', text }] });
  editor.view.focus();
  return editor.state.doc !== previousDocument;
}

/** Reports title edits. Text typed or pasted past the end of a full title continues in the body. */
export function enableTitleEditing(editor: Editor): void {
  let acceptedTitle = titleElement.value;

  function acceptTitle(title: string): void {
    if (title === acceptedTitle) return;
    acceptedTitle = title;
    postEvent({ type: 'titleChanged', title });
  }

  function handleInput(isComposing: boolean): void {
    const input = titleElement.value.replace(/\n/g, ' ');
    const title = takeCodePoints(input, MAX_PAGE_TITLE_LENGTH);
    const isCaretAtEnd = titleElement.selectionEnd === input.length;
    if (title === input) {
      acceptTitle(title);
    } else if (isComposing) {
      // The limit is applied when the composition ends.
    } else if (isCaretAtEnd && prependToBody(editor, input.slice(title.length))) {
      acceptTitle(title);
      postEvent({ type: 'notice', notice: 'titleOverflowed' });
    } else {
      postEvent({ type: 'notice', notice: 'titleTooLong' });
    }
    if (!isComposing && titleElement.value !== acceptedTitle) titleElement.value = acceptedTitle;
    fitTitleHeight();
  }

  titleElement.readOnly = false;
  titleElement.addEventListener('input', (event) => handleInput(event.isComposing));
  titleElement.addEventListener('compositionend', () => handleInput(false));
  // Soft keyboards report Enter as an input type, not as a key.
  titleElement.addEventListener('beforeinput', (event) => {
    if (event.inputType !== 'insertLineBreak' && event.inputType !== 'insertParagraph') return;
    event.preventDefault();
    editor.commands.setTextSelection(0);
    editor.view.focus();
  });
}

import type { Editor } from '@tiptap/core';
import { MAX_PAGE_TITLE_LENGTH } from '../src/db/limits';
import { takeCodePoints } from '../src/lib/codePoints';
import { titleElement } from './elements';
import { postEvent } from './messaging';

/** The title that the app holds. */
let acceptedTitle = '';

export function fitTitleHeight(): void {
  titleElement.style.height = 'auto';
  titleElement.style.height = `${titleElement.scrollHeight}px`;
}

/** Shows a title that comes from the app. */
export function showTitle(title: string): void {
  acceptedTitle = title;
  titleElement.value = title;
  fitTitleHeight();
}

export function isTitleFocused(): boolean {
  return document.activeElement === titleElement;
}

/** Inserts `word` and a space after the title's selection, which it does not replace. */
export function insertWordInTitle(word: string): void {
  const { value, selectionEnd } = titleElement;
  const separator = /\S$/.test(value.slice(0, selectionEnd)) ? ' ' : '';
  titleElement.setRangeText(`${separator}${word} `, selectionEnd, selectionEnd, 'end');
  titleElement.dispatchEvent(new InputEvent('input'));
}

/** Sets the title's text, and keeps the caret before the text that followed it. */
function replaceTitle(title: string): void {
  const trailingLength = titleElement.value.length - titleElement.selectionEnd;
  const caretIndex = Math.max(0, title.length - trailingLength);
  titleElement.value = title;
  titleElement.setSelectionRange(caretIndex, caretIndex);
}

/** Starts the body with `text` and puts the caret after it. Returns false if the body is full. */
function prependToBody(editor: Editor, text: string): boolean {
  const previousDocument = editor.state.doc;
  const range = { from: 0, to: editor.isEmpty ? previousDocument.content.size : 0 };
  const paragraphs = text.split('\n').map((line) => ({
    type: 'paragraph',
    content: line === '' ? [] : [{ type: 'text', text: line }],
  }));
  editor.commands.insertContentAt(range, paragraphs);
  editor.view.focus();
  return editor.state.doc !== previousDocument;
}

/** Reports title edits. Text typed or pasted past the end of a full title continues in the body. */
export function enableTitleEditing(editor: Editor): void {
  function acceptTitle(title: string): void {
    if (title === acceptedTitle) return;
    acceptedTitle = title;
    postEvent({ type: 'titleChanged', title });
  }

  function handleOverflow(): void {
    const { value, selectionEnd } = titleElement;
    const [title = ''] = takeCodePoints(value, MAX_PAGE_TITLE_LENGTH).split('\n');
    const overflow = value.slice(title.length).replace(/^\n/, '');
    if (selectionEnd === value.length && prependToBody(editor, overflow)) {
      acceptTitle(title);
      postEvent({ type: 'notice', notice: 'titleOverflowed' });
    } else {
      postEvent({ type: 'notice', notice: 'titleTooLong' });
    }
  }

  function handleInput(isComposing: boolean): void {
    const input = titleElement.value.replace(/\n/g, ' ');
    const isWithinLimit = takeCodePoints(input, MAX_PAGE_TITLE_LENGTH) === input;
    if (isWithinLimit) acceptTitle(input);
    // Changing the value would cancel a composition, so the limit is applied when it ends.
    if (!isComposing) {
      if (!isWithinLimit) handleOverflow();
      if (titleElement.value !== acceptedTitle) replaceTitle(acceptedTitle);
    }
    fitTitleHeight();
  }

  titleElement.readOnly = false;
  // The body's selection is now invisible. After a toolbar command, a key would replace it.
  titleElement.addEventListener('focus', () =>
    editor.commands.setTextSelection(editor.state.selection.to),
  );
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

// The entry point of the document that runs in the editor's WebView. It shows one page.
import type { Editor } from '@tiptap/core';
import type { EditorRequest, LoadRequest } from '../src/features/editor/protocol';
import { createBodyEditor } from './bodyEditor';
import { showCaption } from './caption';
import { runCommand } from './commands';
import { replaceContent } from './contentReplacement';
import { bodyElement, nextPageButton, previousPageButton, titleElement } from './elements';
import { postEvent, postFocusChange, subscribeToHost } from './messaging';
import { parseBody } from './schema';
import { showSearchMatches } from './searchMatches';
import { enableTitleEditing, fitTitleHeight, showTitle } from './titleField';

/** Null before the page loads, and for a read-only page. */
let editor: Editor | null = null;

function loadPage({ title, bodyJson, plainText, selection, labels }: LoadRequest): void {
  titleElement.placeholder = labels.titlePlaceholder;
  titleElement.ariaLabel = labels.title;
  previousPageButton.ariaLabel = labels.previousPage;
  nextPageButton.ariaLabel = labels.nextPage;
  showTitle(title);

  const content = parseBody(bodyJson);
  if (content) {
    editor = createBodyEditor(content, labels);
    if (selection) editor.commands.setTextSelection({ from: selection.anchor, to: selection.head });
    enableTitleEditing(editor);
  } else {
    bodyElement.textContent = plainText;
  }
  postEvent({ type: 'loaded', isReadOnly: !editor });
}

function blurActiveElement(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
}

function revealCaret(): void {
  if (editor?.view.hasFocus()) editor.commands.scrollIntoView();
}

function handleRequest(request: EditorRequest): void {
  switch (request.type) {
    case 'load':
      loadPage(request);
      break;
    case 'replaceContent':
      replaceContent(editor, request);
      break;
    case 'setTheme':
      for (const [name, value] of Object.entries(request.cssVariables)) {
        document.documentElement.style.setProperty(`--${name}`, value);
      }
      fitTitleHeight();
      break;
    case 'setCaption':
      showCaption(request);
      break;
    case 'runCommand':
      if (editor) runCommand(editor, request.command);
      break;
    case 'scrollToHeading':
      bodyElement.querySelectorAll('h1, h2')[request.index]?.scrollIntoView();
      break;
    case 'showSearchMatches':
      if (editor) showSearchMatches(editor, request.query);
      break;
    case 'blur':
      blurActiveElement();
  }
}

subscribeToHost((message) => {
  switch (message.name) {
    case 'request':
      handleRequest(message.data);
      break;
    case 'focus':
      editor?.view.focus();
      revealCaret();
      break;
    case 'blur':
      blurActiveElement();
      break;
    case 'setDisable':
      editor?.setEditable(!message.data, false);
  }
});

function isTextField(target: EventTarget | null): boolean {
  return target === titleElement || target === editor?.view.dom;
}

document.addEventListener('focusin', ({ target }) => postFocusChange(isTextField(target)));
document.addEventListener('focusout', ({ relatedTarget }) =>
  postFocusChange(isTextField(relatedTarget)),
);
document.fonts.addEventListener('loadingdone', fitTitleHeight);
// The app shrinks the WebView when the keyboard opens.
window.addEventListener('resize', () => {
  fitTitleHeight();
  revealCaret();
});

postEvent({ type: 'ready' });

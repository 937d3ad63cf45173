import { Editor, type JSONContent } from '@tiptap/core';
import { ListKeymap } from '@tiptap/extension-list';
import { Placeholder, UndoRedo } from '@tiptap/extensions';
import type { EditorLabels } from '../src/features/editor/protocol';
import { computeBlockSplice } from './blockSplice';
import { interceptCheckboxChanges } from './checkboxes';
import { CommandShortcuts, getCommandState } from './commands';
import { DepthLimit } from './depthLimit';
import { bodyElement } from './elements';
import { postEvent } from './messaging';
import {
  convertPastedHtml,
  handleEmptyPaste,
  handleMultilineInput,
  parsePastedText,
} from './paste';
import { SCHEMA_EXTENSIONS } from './schema';
import { SizeLimit } from './sizeLimit';

/** The space kept between the caret and the edge of the viewport. */
const CARET_MARGIN = 32;

/** Marks a transaction that shows pulled text. It is not an edit. */
export const REMOTE_CHANGE_META = 'isRemoteChange';

/** Posts every change at once, so that the app always holds the current document. */
function reportTransactions(editor: Editor): void {
  let reportedDocument = editor.state.doc;
  let reportedCommandStateJson = '';

  editor.on('transaction', ({ transaction }) => {
    const { doc, selection } = editor.state;
    if (transaction.getMeta(REMOTE_CHANGE_META)) reportedDocument = doc;
    if (doc !== reportedDocument) {
      postEvent({ type: 'bodyChanged', splice: computeBlockSplice(reportedDocument, doc) });
      reportedDocument = doc;
    }
    postEvent({
      type: 'selectionChanged',
      selection: { anchor: selection.anchor, head: selection.head },
    });

    const commandState = getCommandState(editor);
    const commandStateJson = JSON.stringify(commandState);
    if (commandStateJson !== reportedCommandStateJson) {
      postEvent({ type: 'commandStateChanged', commandState });
      reportedCommandStateJson = commandStateJson;
    }
  });
}

export function createBodyEditor(content: JSONContent, labels: EditorLabels): Editor {
  const editor = new Editor({
    element: bodyElement,
    content,
    extensions: [
      ...SCHEMA_EXTENSIONS,
      ListKeymap,
      UndoRedo,
      Placeholder.configure({ placeholder: labels.bodyPlaceholder }),
      CommandShortcuts,
      SizeLimit,
      DepthLimit,
    ],
    // The rules for marks would remove the asterisks of `2 * 3 * 4`.
    enableInputRules: ['heading', 'bulletList', 'taskItem'],
    enablePasteRules: false,
    coreExtensionOptions: { clipboardTextSerializer: { blockSeparator: '\n' } },
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': labels.body },
      transformPastedHTML: convertPastedHtml,
      clipboardTextParser: parsePastedText,
      handlePaste: handleEmptyPaste,
      handleDOMEvents: { beforeinput: handleMultilineInput },
      scrollMargin: CARET_MARGIN,
      scrollThreshold: CARET_MARGIN,
    },
  });
  reportTransactions(editor);
  interceptCheckboxChanges(editor);
  return editor;
}

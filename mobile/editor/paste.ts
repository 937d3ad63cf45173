// The schema has no links, numbered lists, tables or images. Pasting keeps their text.
import { Fragment, Slice, type ResolvedPos } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';
import { postEvent } from './messaging';
import { convertBlocks } from './pastedBlocks';
import { renameElement } from './pastedElements';
import { convertInlines } from './pastedInlines';
import { convertLists } from './pastedLists';

const LIST_ITEM_TYPES = ['listItem', 'taskItem'];

export function convertPastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const heading of body.querySelectorAll('h3, h4, h5, h6')) renameElement(heading, 'h2');
  convertLists(body);
  convertInlines(body);
  convertBlocks(body);
  return body.innerHTML;
}

/** Makes a paragraph, or in a list an item, of each line. ProseMirror's default drops blank lines. */
export function parsePastedText(text: string, position: ResolvedPos): Slice {
  const { schema } = position.doc.type;
  const paragraphs = text
    .split(/\r\n?|\n/)
    .map((line) =>
      schema.node('paragraph', null, line === '' ? [] : schema.text(line, position.marks())),
    );
  const containerType = position.node(Math.max(0, position.depth - 1)).type;
  if (paragraphs.length === 1 || !LIST_ITEM_TYPES.includes(containerType.name))
    return Slice.maxOpen(Fragment.from(paragraphs));
  const items = paragraphs.map((paragraph) => containerType.create(null, paragraph));
  return Slice.maxOpen(Fragment.from(items));
}

function hasImageOrFile({ clipboardData }: ClipboardEvent): boolean {
  if (!clipboardData) return false;
  return clipboardData.files.length > 0 || /<img\b/i.test(clipboardData.getData('text/html'));
}

/** HTML without text, such as an image, would only delete the selection. Uses the plain text. */
export function handleEmptyPaste(view: EditorView, event: ClipboardEvent, slice: Slice): boolean {
  if (slice.size > 0) return false;
  const text = event.clipboardData?.getData('text/plain');
  if (text) view.pasteText(text);
  if (hasImageOrFile(event)) postEvent({ type: 'notice', notice: 'filePasted' });
  return true;
}

/** The clipboard of an Android keyboard inserts its lines as typed text, with no paste event. */
export function handleMultilineInput(view: EditorView, event: InputEvent): boolean {
  const text = event.data ?? '';
  if (event.inputType !== 'insertText' || !event.cancelable || !text.trim().includes('\n'))
    return false;
  event.preventDefault();
  return view.pasteText(text);
}

import type { Database } from '../../db/database';
import { MAX_BODY_BYTES, MAX_PAGE_TITLE_LENGTH } from '../../db/limits';
import type { SharedContent } from '../../device/shareIntents';
import { i18n } from '../../i18n/i18n';
import { exceedsUtf8Bytes, takeCodePoints } from '../../lib/codePoints';
import { splitFileName } from '../../lib/fileName';
import { normalizeLine } from '../../lib/normalizeLine';
import type { FileImporter } from '../attachments/fileImporter';
import { EMPTY_BODY, isTextOverLimit, serializeBody, type BodyNode } from '../editor/body';
import type { EditorSessions } from '../editor/editorSessions';
import { createPage, type PageLocation } from '../pages/pagesRepository';

export interface ShareDestination extends PageLocation {
  /** Null adds a page. */
  pageId: string | null;
}

interface Dependencies {
  database: Database;
  editorSessions: EditorSessions;
  fileImporter: FileImporter;
}

export class BodyTooLargeError extends Error {
  constructor() {
    super(`bodyJson must be at most ${MAX_BODY_BYTES} bytes`);
  }
}

function toParagraphs(text: string): BodyNode[] {
  if (isTextOverLimit(text)) throw new BodyTooLargeError();
  return text
    .split(/\r\n?|\n/)
    .map((line) =>
      line === ''
        ? { type: 'paragraph' }
        : { type: 'paragraph', content: [{ type: 'text', text: line }] },
    );
}

function assertBodyFits(blocks: BodyNode[]): void {
  if (exceedsUtf8Bytes(serializeBody(blocks).bodyJson, MAX_BODY_BYTES))
    throw new BodyTooLargeError();
}

/** A new page is named after the shared web page, or after its files. */
function getPageTitle({ title, files }: SharedContent): string {
  const onlyFileName = files.length === 1 ? files[0]?.name : null;
  const sharedTitle = normalizeLine(title || splitFileName(onlyFileName ?? '').stem);
  if (sharedTitle === '' && files.length > 0)
    return i18n.t('shareIn.pageTitle', { count: files.length });
  return takeCodePoints(sharedTitle, MAX_PAGE_TITLE_LENGTH);
}

function createSharedPage(
  database: Database,
  { tabId, date }: PageLocation,
  content: SharedContent,
): Promise<string> {
  const blocks = toParagraphs(content.text);
  assertBodyFits(blocks);
  return createPage(database, {
    tabId,
    date,
    content: { title: getPageTitle(content), ...serializeBody(blocks) },
  });
}

/** Edits the page's session, because it can hold text that is not saved yet. */
async function appendText(
  editorSessions: EditorSessions,
  pageId: string,
  text: string,
): Promise<void> {
  const session = await editorSessions.acquire(pageId);
  try {
    const blocks = toParagraphs(text);
    const existingBlocks = session.getBlocks();
    assertBodyFits(existingBlocks.concat(blocks));
    // An empty body has one empty paragraph, which the text replaces.
    const deleteCount = serializeBody(existingBlocks).bodyJson === EMPTY_BODY.bodyJson ? 1 : 0;
    session.applySplice({ index: existingBlocks.length - deleteCount, deleteCount, blocks });
  } finally {
    await editorSessions.release(session);
  }
}

/**
 * Writes the text, starts the import of the files, and returns the page's id.
 * An editor that already shows the page does not see the text: the caller must remount it.
 */
export async function saveSharedContent(
  { database, editorSessions, fileImporter }: Dependencies,
  content: SharedContent,
  destination: ShareDestination,
): Promise<string> {
  const pageId = destination.pageId ?? (await createSharedPage(database, destination, content));
  if (destination.pageId !== null && content.text !== '')
    await appendText(editorSessions, pageId, content.text);
  if (content.files.length > 0) void fileImporter.importFiles(pageId, content.files);
  return pageId;
}

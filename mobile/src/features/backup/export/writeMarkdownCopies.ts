import type { Queryable } from '../../../db/database';
import type { AttachmentRow } from '../../../db/entities';
import type { Files } from '../../../device/files';
import { takeCodePoints } from '../../../lib/codePoints';
import { toSafeFileName } from '../../../lib/fileName';
import { normalizeLine } from '../../../lib/normalizeLine';
import { convertPageToMarkdown, type MarkdownAttachment } from '../../export/markdown';
import { countContents } from '../backupRepository';
import { getArchivedFilePath } from '../copyStoredFile';
import { MARKDOWN_DIRECTORY } from '../format';
import { reportProgress, type OperationOptions } from '../operation';
import { listAttachmentsOfPages, readLivePages, type NumberedPage } from './exportRepository';

/** Keeps an extracted path below Windows' limit of 260 characters. */
const MAX_NAME_LENGTH = 50;
/** Awaiting each write in turn would leave the JavaScript thread idle for most of an export. */
const CONCURRENT_WRITE_COUNT = 32;

/** The number keeps the user's order, and makes equal names and Windows' reserved names distinct. */
function formatPathSegment(number: number, name: string): string {
  const segment = `${number} ${normalizeLine(takeCodePoints(name, MAX_NAME_LENGTH))}`;
  // Windows cannot open a directory whose name ends with a dot or a space.
  return toSafeFileName(segment).replace(/[. ]+$/, '');
}

function getMarkdownPath(page: NumberedPage): string {
  const [firstLine = ''] = page.plainText.trimStart().split('\n', 1);
  const fileStem = formatPathSegment(page.pageNumber, page.title || firstLine);
  return `${MARKDOWN_DIRECTORY}/${formatPathSegment(page.tabNumber, page.tabName)}/${page.date}/${fileStem}.md`;
}

function getNumericPath({ tabNumber, date, pageNumber }: NumberedPage): string {
  return `${MARKDOWN_DIRECTORY}/${tabNumber}/${date}/${pageNumber}.md`;
}

/** Rejects only after every write has ended, so that none recreates a deleted staging directory. */
async function waitForWrites(writes: Promise<void>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** Writes each page that is not in Trash, with links to the files that `contentsPath` already holds. */
export async function writeMarkdownCopies(
  source: Queryable,
  files: Files,
  contentsPath: string,
  options: OperationOptions,
): Promise<void> {
  async function describeAttachment(attachment: AttachmentRow): Promise<MarkdownAttachment> {
    const path = getArchivedFilePath(attachment);
    const sizeBytes = await files.getSizeBytes(files.getUri(`${contentsPath}/${path}`));
    return {
      name: attachment.name,
      isImage: attachment.kind === 'photo' || attachment.kind === 'sketch',
      url: sizeBytes === null ? null : `../../../${path}`,
    };
  }

  async function writePage(page: NumberedPage, batchAttachments: AttachmentRow[]): Promise<void> {
    const attachments = await Promise.all(
      batchAttachments.filter(({ pageId }) => pageId === page.id).map(describeAttachment),
    );
    const caption = `${page.tabName} · ${page.date}`;
    const markdown = convertPageToMarkdown({ ...page, caption, attachments });
    await files
      .writeText(`${contentsPath}/${getMarkdownPath(page)}`, markdown)
      // A file system can reject a name: APFS rejects a code point that is newer than the OS.
      .catch(() => files.writeText(`${contentsPath}/${getNumericPath(page)}`, markdown));
  }

  const { page: pageCount } = await countContents(source);
  let writtenCount = 0;
  await readLivePages(source, async (pages) => {
    const batchAttachments = await listAttachmentsOfPages(
      source,
      pages.map(({ id }) => id),
    );
    for (let offset = 0; offset < pages.length; offset += CONCURRENT_WRITE_COUNT) {
      const chunk = pages.slice(offset, offset + CONCURRENT_WRITE_COUNT);
      await waitForWrites(chunk.map((page) => writePage(page, batchAttachments)));
      writtenCount += chunk.length;
      reportProgress(options, writtenCount / pageCount);
    }
  });
}

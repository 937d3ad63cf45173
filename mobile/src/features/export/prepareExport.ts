import type { OutgoingTextFile } from '../../device/fileSharing';
import type { MailMessage } from '../../device/mail';
import { listAttachments, type Attachment } from '../attachments/attachmentsRepository';
import { getSettings } from '../settings/settingsRepository';
import type { ExportContext, Omission } from './collectFiles';
import { formatCaption, formatPageName, type ExportedPage } from './exportedPage';
import { convertPageToMarkdown } from './markdown';
import { buildPageMail } from './pageMail';
import { renderPagePdf } from './print/renderPagePdf';

export type ExportTarget = 'print' | 'email' | 'pdf' | 'markdown' | 'notesService';

export interface PreparedExport {
  omissions: Omission[];
  /** Opens the print dialog, the share sheet or the mail composer. */
  openSystemDialog: () => Promise<void>;
}

function buildMarkdownFile(page: ExportedPage, attachments: Attachment[]): OutgoingTextFile {
  const text = convertPageToMarkdown({
    ...page,
    caption: formatCaption(page),
    attachments: attachments.map(({ name }) => ({ name, isImage: false, url: null })),
  });
  return { text, name: `${formatPageName(page)}.md`, mime: 'text/markdown' };
}

/** Does the slow part of an export. Nothing leaves the app until `openSystemDialog` is called. */
export async function prepareExport(
  context: ExportContext,
  target: ExportTarget,
  page: ExportedPage,
  sendMail: (message: MailMessage) => Promise<void>,
): Promise<PreparedExport> {
  const { database } = context;
  const { fileSharing, printing } = context.services;
  const attachments = await listAttachments(database, page.id);
  switch (target) {
    case 'print':
    case 'pdf': {
      const { file, omissions } = await renderPagePdf(context, page, attachments);
      const sendFile = target === 'print' ? printing.printPdf : fileSharing.shareFile;
      return { omissions, openSystemDialog: () => sendFile(file) };
    }
    case 'email':
    case 'notesService': {
      const { message, omissions } = await buildPageMail(context, page, attachments);
      const { notesServiceAddress: address } = await getSettings(database);
      const recipients = target === 'notesService' && address !== null ? [address] : [];
      return { omissions, openSystemDialog: () => sendMail({ ...message, recipients }) };
    }
    case 'markdown': {
      const file = buildMarkdownFile(page, attachments);
      return { omissions: [], openSystemDialog: () => fileSharing.shareTextFile(file) };
    }
  }
}

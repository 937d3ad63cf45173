import type { OutgoingFile } from '../../device/fileSharing';
import type { MailMessage } from '../../device/mail';
import { i18n } from '../../i18n/i18n';
import type { Attachment } from '../attachments/attachmentsRepository';
import { toOutgoingFile } from '../attachments/toOutgoingFile';
import { convertBodyToText } from './bodyText';
import { collectFiles, type ExportContext, type Omission } from './collectFiles';
import { formatCaption, formatPageName, type ExportedPage } from './exportedPage';

/** In base64 this stays under 25 MB, a common limit of mail providers. */
export const MAX_MAIL_ATTACHMENT_BYTES = 18_000_000;

/** Takes attachments in order, and skips each one that would exceed MAX_MAIL_ATTACHMENT_BYTES. */
function limitTotalSize(attachments: Attachment[]): {
  selected: Attachment[];
  skipped: Omission[];
} {
  const selected: Attachment[] = [];
  const skipped: Omission[] = [];
  let remainingBytes = MAX_MAIL_ATTACHMENT_BYTES;
  for (const attachment of attachments) {
    if (attachment.sizeBytes > remainingBytes) {
      skipped.push({ attachment, reason: 'tooLarge' });
    } else {
      selected.push(attachment);
      remainingBytes -= attachment.sizeBytes;
    }
  }
  return { selected, skipped };
}

function formatMailBody(page: ExportedPage, unattached: Attachment[]): string {
  const names = unattached.map(({ name }) => name);
  const sections = [
    `${page.title}\n${formatCaption(page)}`.trim(),
    convertBodyToText(page).trimEnd(),
    names.length > 0 ? [i18n.t('export.notAttached'), ...names].join('\n') : '',
  ];
  return sections.filter((section) => section !== '').join('\n\n');
}

/** The body is plain text, because Android flattens HTML. It names the files that are not attached. */
export async function buildPageMail(
  context: ExportContext,
  page: ExportedPage,
  attachments: Attachment[],
): Promise<{ message: MailMessage; omissions: Omission[] }> {
  const subject = formatPageName(page);
  if (!(await context.services.mail.canCompose())) {
    // The share sheet that replaces the composer takes no files.
    return { message: { subject, body: formatMailBody(page, attachments) }, omissions: [] };
  }
  const { selected, skipped } = limitTotalSize(attachments);
  const collected = await collectFiles<OutgoingFile>(context, selected, (attachment, uri) =>
    Promise.resolve(toOutgoingFile(attachment, uri)),
  );
  const omissions = [...collected.omissions, ...skipped];
  const unattached = omissions.map(({ attachment }) => attachment);
  const body = formatMailBody(page, unattached);
  return { message: { subject, body, attachments: collected.items }, omissions };
}

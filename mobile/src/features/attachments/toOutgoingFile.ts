import type { OutgoingFile } from '../../device/fileSharing';
import type { Attachment } from './attachmentsRepository';
import { getDefaultExtension } from './describeSourceFile';
import { splitAttachmentName } from './splitAttachmentName';

/** Adds an extension to a name that has none, because iOS derives a file's type from it. */
export function toOutgoingFile(attachment: Attachment, uri: string): OutgoingFile {
  const { mime } = attachment;
  const { stem, extension } = splitAttachmentName(attachment);
  return { uri, mime, name: stem + (extension || getDefaultExtension(mime)) };
}

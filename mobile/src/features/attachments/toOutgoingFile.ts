import type { OutgoingFile } from '../../device/fileSharing';
import { splitFileName } from '../../lib/fileName';
import type { Attachment } from './attachmentsRepository';
import { getDefaultExtension } from './describeSourceFile';

/** Adds an extension to a name that has none, because iOS derives a file's type from it. */
export function toOutgoingFile({ name, mime }: Attachment, uri: string): OutgoingFile {
  const { stem, extension } = splitFileName(name);
  return { uri, mime, name: stem + (extension || getDefaultExtension(mime)) };
}

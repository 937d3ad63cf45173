import { splitFileName } from '../../lib/fileName';
import type { Attachment } from './attachmentsRepository';
import { getDefaultExtension } from './describeSourceFile';

/** A recording's name is free text, so the end of "Talk on Node.js" is not an extension. */
export function splitAttachmentName({ kind, name, mime }: Attachment): {
  stem: string;
  extension: string;
} {
  const parts = splitFileName(name);
  const isFreeText = kind === 'audio' && parts.extension !== getDefaultExtension(mime);
  return isFreeText ? { stem: name, extension: '' } : parts;
}

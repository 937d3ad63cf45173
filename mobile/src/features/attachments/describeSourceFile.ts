import { format } from 'date-fns/format';
import mimeTypes from 'mime';
import { MAX_ATTACHMENT_NAME_LENGTH } from '../../db/limits';
import type { SourceFile } from '../../device/files';
import { i18n } from '../../i18n/i18n';
import { takeCodePoints } from '../../lib/codePoints';
import { splitFileName } from '../../lib/fileName';
import { normalizeLine } from '../../lib/normalizeLine';

const UNKNOWN_MIME = 'application/octet-stream';
/** Matches a concrete type without its parameters. Android also reports wildcards. */
const MIME_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;
/** Other image types, such as GIF and SVG, would lose content as a JPEG and stay files. */
const PHOTO_MIME_PATTERN = /^image\/(jpe?g|png|hei[cf]|webp|avif|bmp)$/;

export interface SourceDescription {
  kind: 'photo' | 'file';
  name: string;
  mime: string;
}

function resolveMime({ mime, name }: SourceFile): string {
  const reportedMime = MIME_PATTERN.exec(mime ?? '')?.[0].toLowerCase() ?? UNKNOWN_MIME;
  if (reportedMime !== UNKNOWN_MIME) return reportedMime;
  return mimeTypes.getType(splitFileName(name ?? '').extension) ?? UNKNOWN_MIME;
}

/** Returns the usual extension of `mime` with its dot, or an empty string. */
export function getDefaultExtension(mime: string): string {
  const extension = mime === UNKNOWN_MIME ? null : mimeTypes.getExtension(mime);
  return extension === null ? '' : `.${extension}`;
}

/** Returns the fields that `source` gets as an attachment. A nameless file is named after `now`. */
export function describeSourceFile(source: SourceFile, now: Date): SourceDescription {
  const sourceMime = resolveMime(source);
  const kind = PHOTO_MIME_PATTERN.test(sourceMime) ? 'photo' : 'file';
  const mime = kind === 'photo' ? 'image/jpeg' : sourceMime;

  const sourceName = splitFileName(normalizeLine(source.name ?? ''));
  const stem =
    sourceName.stem ||
    i18n.t(`attachments.defaultName.${kind}`, { time: format(now, 'yyyy-MM-dd HH.mm') });
  const extension = kind === 'photo' ? '.jpg' : sourceName.extension || getDefaultExtension(mime);
  const name = takeCodePoints(stem, MAX_ATTACHMENT_NAME_LENGTH - extension.length) + extension;
  return { kind, name, mime };
}

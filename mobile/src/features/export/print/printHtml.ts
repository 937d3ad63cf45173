import { i18n } from '../../../i18n/i18n';
import { formatDuration } from '../../../lib/formatDuration';
import { ACCENTS, findAccentName } from '../../../theme/palette';
import type { Attachment } from '../../attachments/attachmentsRepository';
import { FONT_FACE_CSS } from '../../editor/generated/editorHtml';
import { formatPageName, type ExportedPage } from '../exportedPage';
import { convertBodyToHtml, escapeHtml } from './bodyHtml';
import { PRINT_CSS } from './printStyles';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";
const MAX_IMAGES_IN_TWO_COLUMNS = 12;

export interface PrintedImage extends Pick<Attachment, 'name' | 'kind'> {
  jpegBase64: string;
}

type ListedAttachment = Pick<Attachment, 'name' | 'durationSec'>;

function countColumns(imageCount: number): number {
  if (imageCount === 1) return 1;
  return imageCount <= MAX_IMAGES_IN_TWO_COLUMNS ? 2 : 3;
}

function buildGallery(images: PrintedImage[]): string {
  if (images.length === 0) return '';
  const figures = images.map(
    ({ name, kind, jpegBase64 }) => `<figure class="${kind}">
      <img alt="${escapeHtml(name)}" src="data:image/jpeg;base64,${jpegBase64}">
      <figcaption>${escapeHtml(name)}</figcaption></figure>`,
  );
  return `<section class="gallery" style="--columnCount: ${countColumns(images.length)}">
    <div class="figures">${figures.join('')}</div></section>`;
}

function buildAttachmentList(attachments: ListedAttachment[]): string {
  if (attachments.length === 0) return '';
  const lines = attachments.map(({ name, durationSec }) => {
    const duration = durationSec === null ? '' : `<span> · ${formatDuration(durationSec)}</span>`;
    return `<p>${escapeHtml(name)}${duration}</p>`;
  });
  return `<footer><h2>${i18n.t('export.alsoAttached')}</h2>${lines.join('')}</footer>`;
}

/** Returns a self-contained document. It shows `images`, and names `otherAttachments`. */
export function buildPrintHtml(
  page: ExportedPage,
  images: PrintedImage[],
  otherAttachments: ListedAttachment[],
): string {
  const { accent, tint } = ACCENTS[findAccentName(page.tab.colour)].light;
  const title = page.title.trim();
  return `<!doctype html><html><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(formatPageName(page))}</title>
    <style>${FONT_FACE_CSS}${PRINT_CSS}</style>
    </head><body style="--accent: ${accent}; --tint: ${tint}">
    <header>
      <p class="tab">${escapeHtml(page.tab.name)}</p>
      <p class="date">${escapeHtml(page.formattedDate)}</p>
    </header>
    ${title && `<h1>${escapeHtml(title)}</h1>`}
    <main>${convertBodyToHtml(page)}</main>
    ${buildGallery(images)}${buildAttachmentList(otherAttachments)}
    </body></html>`;
}

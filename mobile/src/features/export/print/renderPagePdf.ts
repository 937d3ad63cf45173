import type { DeviceServices } from '../../../device/DeviceServices';
import type { OutgoingFile } from '../../../device/fileSharing';
import type { JpegOptions } from '../../../device/imageProcessor';
import type { Attachment } from '../../attachments/attachmentsRepository';
import { collectFiles, type ExportContext, type Omission } from '../collectFiles';
import { formatPageName, type ExportedPage } from '../exportedPage';
import { buildPrintHtml } from './printHtml';

const MAX_EDGE_PX = 1600;
/** All images are inlined in one string, so they share a pixel count that bounds its size. */
const MAX_TOTAL_PIXEL_COUNT = 40_000_000;
/** The rest is the rendering, which reports no progress. */
const IMAGE_PROGRESS_WEIGHT = 0.8;

function computeJpegOptions(imageCount: number): JpegOptions {
  const edgePx = Math.floor(Math.sqrt(MAX_TOTAL_PIXEL_COUNT / imageCount));
  return { maxEdgePx: Math.min(edgePx, MAX_EDGE_PX), quality: 0.8 };
}

async function encodeJpegBase64(
  { files, imageProcessor }: DeviceServices,
  uri: string,
  options: JpegOptions,
): Promise<string> {
  const jpegUri = await imageProcessor.encodeJpeg(uri, options);
  return files.readBase64(jpegUri).finally(() => files.discardTemporaryFile(jpegUri));
}

/** The PDF shows the photos and sketches, and names every attachment that it does not show. */
export async function renderPagePdf(
  context: ExportContext,
  page: ExportedPage,
  attachments: Attachment[],
): Promise<{ file: OutgoingFile; omissions: Omission[] }> {
  const { services, onProgress } = context;
  const imageAttachments = attachments.filter(({ kind }) => kind === 'photo' || kind === 'sketch');
  const jpegOptions = computeJpegOptions(imageAttachments.length);
  const { items: images, omissions } = await collectFiles(
    { ...context, onProgress: (fraction) => onProgress(fraction * IMAGE_PROGRESS_WEIGHT) },
    imageAttachments,
    (attachment, uri) =>
      encodeJpegBase64(services, uri, jpegOptions).then(
        (jpegBase64) => ({ ...attachment, jpegBase64 }),
        () => 'unreadable' as const,
      ),
  );
  const otherAttachments = attachments.filter(({ id }) => !images.some((image) => image.id === id));
  const uri = await services.printing.renderPdf(buildPrintHtml(page, images, otherAttachments));
  return { file: { uri, name: `${formatPageName(page)}.pdf`, mime: 'application/pdf' }, omissions };
}

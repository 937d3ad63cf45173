// The script of PdfView's frame.
import type { PdfViewProps } from '@daybinder/mobile/src/device/pdfView';
import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist';

const RENDER_SCALE = 2;

GlobalWorkerOptions.workerSrc = '/generated/pdf.worker.min.mjs';

/** Adds the page's canvas, and draws it when it first becomes visible. */
function appendPage(page: PDFPageProxy): void {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.body.appendChild(document.createElement('canvas'));
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  new IntersectionObserver((entries, observer) => {
    const canvasContext = entries.some((entry) => entry.isIntersecting) && canvas.getContext('2d');
    if (!canvasContext) return;
    observer.disconnect();
    void page.render({ canvasContext, viewport }).promise.then(() => {
      canvas.role = 'img';
      canvas.ariaLabel = `Page ${page.pageNumber}`;
    });
  }).observe(canvas);
}

async function showPdf({
  uri,
  password,
  onPositionChange,
  onFailure,
}: PdfViewProps): Promise<void> {
  try {
    const data = await (await fetch(uri)).arrayBuffer();
    const pdf = await getDocument({ data, password, isEvalSupported: false }).promise;
    const pageCount = pdf.numPages;
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      appendPage(await pdf.getPage(pageNumber));
    }
    onPositionChange({ pageNumber: 1, pageCount });
    window.addEventListener('scroll', () => {
      const fraction =
        window.scrollY / (document.documentElement.scrollHeight - window.innerHeight);
      onPositionChange({ pageNumber: 1 + Math.round(fraction * (pageCount - 1)), pageCount });
    });
  } catch (error) {
    onFailure((error as Error).name === 'PasswordException' ? 'passwordRequired' : 'damaged');
  }
}

export type PdfFrameWindow = Window & { showPdf: typeof showPdf };

Object.assign(window, { showPdf });

import type { PdfViewProps } from '@daybinder/mobile/src/device/pdfView';
import type { ReactElement } from 'react';
import type { PdfFrameWindow } from './pdfFrame';

const FRAME_HTML = `<!doctype html>
<style>
  body { max-width: 800px; margin: 0 auto; padding: 0 12px }
  canvas { display: block; width: 100%; margin: 12px 0; background: white; box-shadow: 0 1px 3px #0003 }
</style>
<script type="module" src="/generated/pdfFrame.js"></script>`;

/** Metro cannot bundle PDF.js, so it runs in a frame. */
export function PdfView(props: PdfViewProps): ReactElement {
  return (
    <iframe
      title="PDF"
      srcDoc={FRAME_HTML}
      // A frame is transparent only if its element has the colour scheme of its document.
      style={{ flex: 1, border: 0, colorScheme: 'light' }}
      onLoad={({ currentTarget }) =>
        void (currentTarget.contentWindow as PdfFrameWindow).showPdf(props)
      }
    />
  );
}

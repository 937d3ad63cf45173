import { PAGE_MARGIN_PT, type Printing } from '@daybinder/mobile/src/device/printing';

const PAPER_STYLE = `<style>
  @page { size: A4; margin: ${PAGE_MARGIN_PT}pt }
  @media screen { html { box-sizing: border-box; width: 210mm; margin: auto; padding: ${PAGE_MARGIN_PT}pt } }
</style>`;

/** A web page cannot write a PDF, so the file holds the HTML. Printing opens it in a new tab. */
export const printing: Printing = {
  async renderPdf(html) {
    if (window.preview.isDiskFull) throw new Error('no space left for the PDF');
    while (window.preview.isPdfRenderBlocked) await new Promise(requestAnimationFrame);
    return URL.createObjectURL(new Blob([html, PAPER_STYLE], { type: 'text/html' }));
  },
  printPdf: ({ uri }) => Promise.resolve(void window.open(uri)),
};

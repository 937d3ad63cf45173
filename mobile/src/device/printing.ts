import type { OutgoingFile } from './fileSharing';

export const PAGE_MARGIN_PT = 54;

export interface Printing {
  /**
   * Lays out `html` on the region's paper size, inside PAGE_MARGIN_PT. Fonts and images must be
   * `data:` URIs. Returns the URI of a PDF that exists until the next launch.
   */
  renderPdf: (html: string) => Promise<string>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printPdf: (file: OutgoingFile) => Promise<void>;
}

export type PdfFailure = 'damaged' | 'passwordRequired';

export interface PdfPosition {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

/** Shows a PDF's pages in one vertical scroll view that fills its parent. */
export interface PdfViewProps {
  uri: string;
  /** Empty for a file that needs none. A wrong password fails with `passwordRequired`. */
  password: string;
  onPositionChange: (position: PdfPosition) => void;
  onFailure: (failure: PdfFailure) => void;
}

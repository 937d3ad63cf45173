import type { Page } from '@playwright/test';
import { buildPdf } from '../../dev/sample/buildPdf';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A JPEG APP1 segment with one EXIF tag: orientation 6, a quarter turn clockwise. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Exceeds the size limit of a page's body. */
export const OVERSIZED_TEXT = 'The meeting continued.\n'.repeat(100_000);

export function buildTextFile(name: string, text: string): TestFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

export async function buildPdfFile(
  name: string,
  options: { password?: string } = {},
): Promise<TestFile> {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: await buildPdf({ title: 'Quote', ...options }),
  };
}

/** Builds a 4,000 by 3,000 px JPEG that is upright only after its EXIF orientation is applied. */
export async function buildRotatedJpegFile(page: Page, name: string): Promise<TestFile> {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]),
  };
}

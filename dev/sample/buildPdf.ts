import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const MARGIN = 56;
const ROW_HEIGHT = 64;
const MONTHS = ['January', 'February', 'March', 'April', 'May', 'June'];

interface PdfOptions {
  title: string;
  pageCount?: number;
  password?: string;
}

/** Builds a PDF with a heading and a bar chart on each page. It runs in Node. */
export async function buildPdf({ title, pageCount = 1, password }: PdfOptions): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage();
    page.drawText(title, { x: MARGIN, y: 750, size: 32, font });
    page.drawText(`Part ${pageNumber}`, {
      x: MARGIN,
      y: 718,
      size: 16,
      color: rgb(0.36, 0.39, 0.45),
    });
    for (const [index, month] of MONTHS.entries()) {
      const y = 630 - index * ROW_HEIGHT;
      const width = 120 + ((index * 47 * pageNumber) % 250);
      page.drawText(month, { x: MARGIN, y: y + 9, size: 16 });
      page.drawRectangle({ x: 160, y, width, height: 30, color: rgb(0.15, 0.39, 0.92) });
    }
  }
  if (password !== undefined) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await pdf.save());
}

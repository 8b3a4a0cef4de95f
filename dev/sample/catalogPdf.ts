import { PDFDocument, PageSizes, rgb, StandardFonts, type PDFFont, type PDFPage, type RGB } from 'pdf-lib';

export interface CatalogChapter {
  title: string;
  description: string;
  /** The first row is the table's header. */
  rows: string[][];
}

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const ROW_HEIGHT = 30;
const NAVY = rgb(0.05, 0.2, 0.33);
const TEAL = rgb(0, 0.6, 0.6);
const LIGHT_GRAY = rgb(0.93, 0.96, 0.97);
const WHITE = rgb(1, 1, 1);

/** Draws an implant with its abutment, centered on `x` and hanging from `y`. */
function drawImplant(page: PDFPage, x: number, y: number, scale: number, color: RGB): void {
  const options = { x, y, scale, color };
  page.drawSvgPath('M-9 0 H9 L14 26 L20 32 L13 42 H-13 L-20 32 L-14 26 Z', { ...options, color: TEAL });
  page.drawSvgPath('M-15 45 H15 L10 128 Q0 138 -10 128 Z', options);
  for (let index = 0; index < 8; index++) {
    const [radius, top] = [20 - index * 0.8, 54 + index * 9];
    page.drawSvgPath(`M${-radius} ${top + 4} L${radius} ${top} v3 L${-radius} ${top + 7} Z`, options);
  }
}

function drawCover(page: PDFPage, fonts: Fonts, title: string): void {
  page.drawRectangle({ width: PAGE_WIDTH, height: PAGE_HEIGHT, color: NAVY });
  page.drawCircle({ x: 400, y: 290, size: 260, color: TEAL, opacity: 0.18 });
  drawImplant(page, 400, 490, 3, LIGHT_GRAY);
  page.drawText('MARMARA DENTAL', { x: MARGIN, y: 760, size: 16, font: fonts.bold, color: TEAL });
  page.drawText(title, {
    x: MARGIN,
    y: 680,
    size: 44,
    lineHeight: 52,
    maxWidth: CONTENT_WIDTH,
    font: fonts.bold,
    color: WHITE,
  });
}

function drawTable(page: PDFPage, fonts: Fonts, rows: string[][]): void {
  rows.forEach((cells, rowIndex) => {
    const y = 390 - rowIndex * ROW_HEIGHT;
    const isHeader = rowIndex === 0;
    if (rowIndex % 2 === 0)
      page.drawRectangle({
        x: MARGIN,
        y,
        width: CONTENT_WIDTH,
        height: ROW_HEIGHT,
        color: isHeader ? NAVY : LIGHT_GRAY,
      });
    const style = isHeader ? { font: fonts.bold, color: WHITE } : { font: fonts.regular, color: NAVY };
    cells.forEach((cell, columnIndex) =>
      page.drawText(cell, {
        x: MARGIN + 10 + (columnIndex * CONTENT_WIDTH) / cells.length,
        y: y + 10,
        size: 12,
        ...style,
      }),
    );
  });
}

function drawChapter(page: PDFPage, fonts: Fonts, { title, description, rows }: CatalogChapter): void {
  const textStyle = { x: MARGIN, color: NAVY, font: fonts.regular };
  page.drawText(title, { ...textStyle, y: 760, size: 28, font: fonts.bold });
  page.drawText(description, { ...textStyle, y: 725, size: 13, lineHeight: 19, maxWidth: CONTENT_WIDTH });
  page.drawRectangle({ x: MARGIN, y: 450, width: CONTENT_WIDTH, height: 220, color: LIGHT_GRAY });
  [1, 1.2, 1.4].forEach((scale, index) => drawImplant(page, 178 + index * 120, 560 + 67 * scale, scale, NAVY));
  drawTable(page, fonts, rows);
  page.drawText(`marmaradental.example  |  ${page.doc.getPageCount()}`, { ...textStyle, y: 40, size: 10 });
}

/** Returns an A4 document with a cover and one page for each chapter. */
export async function drawCatalog(title: string, chapters: CatalogChapter[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };
  drawCover(document.addPage(PageSizes.A4), fonts, title);
  for (const chapter of chapters) drawChapter(document.addPage(PageSizes.A4), fonts, chapter);
  return Buffer.from(await document.save());
}

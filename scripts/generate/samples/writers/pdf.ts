import fs from 'node:fs';

import {
  breakTextIntoLines,
  concatTransformationMatrix,
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFPage,
} from 'pdf-lib';

import { openFaces } from '@/lib/pdf/fonts/fontkit';

import { columnWidths, isAmountColumn, parseMarkup, type Issuer } from './markup';
import { protect } from './protect-pdf';

interface Style {
  size: number;
  isBold?: boolean;
  color?: string;
}

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const MEASURE = WIDTH - 2 * MARGIN;
const ROW_HEIGHT = 23;
const GREY = '5f6672';

const colorOf = (hex = '1c1f24') => {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hex, 'hex');
  return rgb(red / 255, green / 255, blue / 255);
};

const [OUTLINE_FONT] = openFaces(fs.readFileSync('assets/pdf-fonts/regular.ttf'));

/** Draws letters as shapes, so that the page has no text to read. */
function drawOutlines(
  page: PDFPage,
  text: string,
  x: number,
  y: number,
  { size, isBold, color }: Style,
): void {
  const scale = size / OUTLINE_FONT.unitsPerEm;
  const ink = {
    color: colorOf(color),
    ...(isBold && { borderColor: colorOf(color), borderWidth: 0.5 / scale }),
  };
  for (const glyph of OUTLINE_FONT.glyphsForString(text)) {
    const outline = glyph.path.scale(1, -1).toSVG();
    if (outline) page.drawSvgPath(outline, { x, y, scale, ...ink });
    x += glyph.advanceWidth * scale;
  }
}

export async function pdf(issuer: Issuer, markup: string, { isScan = false, password = '' } = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  const widthOf = (text: string, { size, isBold }: Style) =>
    (isBold ? bold : regular).widthOfTextAtSize(text, size);
  let page: PDFPage;
  let y = 0;

  function write(text: string, x: number, baseline: number, style: Style): void {
    if (isScan) return drawOutlines(page, text, x, baseline, style);
    page.drawText(text, {
      x,
      y: baseline,
      size: style.size,
      font: style.isBold ? bold : regular,
      color: colorOf(style.color),
    });
  }
  const fill = (x: number, bottom: number, width: number, height: number, hex: string) =>
    page.drawRectangle({ x, y: bottom, width, height, color: colorOf(hex) });

  /** Moves down by `height`, onto a new page unless that and `kept` fit. */
  function advance(height: number, kept = 0): void {
    if (y - height - kept < 80) {
      page = document.addPage();
      y = HEIGHT - 64;
      if (isScan) {
        fill(0, 0, WIDTH, HEIGHT, 'b9b6ae');
        page.pushOperators(concatTransformationMatrix(0.97, 0.012, -0.012, 0.97, 14, 9));
        fill(0, 0, WIDTH, HEIGHT, 'f1eee5');
      } else fill(0, HEIGHT - 22, WIDTH, 22, issuer.color);
    }
    y -= height;
  }

  function paragraph(text: string, style: Style, bullet = ''): void {
    const indent = bullet ? 16 : 0;
    breakTextIntoLines(text, [' '], MEASURE - indent, (part) => widthOf(part, style)).forEach(
      (line, index) => {
        advance(style.size * 1.45, style.isBold ? 60 : 0);
        if (bullet && index === 0) write(bullet, MARGIN + 3, y, style);
        write(line.trim(), MARGIN + indent, y, style);
      },
    );
    y -= 6;
  }

  function table(rows: string[][], hasHeadings: boolean): void {
    const widths = hasHeadings ? columnWidths(rows, MEASURE) : [160, MEASURE - 160];
    y -= 6;
    rows.forEach((cells, row) => {
      const isHeading = hasHeadings && row === 0;
      advance(ROW_HEIGHT);
      fill(MARGIN, y, MEASURE, isHeading ? ROW_HEIGHT : 0.6, isHeading ? issuer.color : 'd3d7de');
      let x = MARGIN;
      cells.forEach((text, column) => {
        const isBold = isHeading || (hasHeadings ? /^(Total|Net|Closing)/.test(cells[0]!) : column > 0);
        const style = { size: 10.5, isBold, color: isHeading ? 'ffffff' : undefined };
        const isAmount = hasHeadings && isAmountColumn(rows, column);
        write(text, isAmount ? x + widths[column]! - 6 - widthOf(text, style) : x + 6, y + 8, style);
        x += widths[column]!;
      });
    });
    y -= 12;
  }

  for (const block of parseMarkup(markup)) {
    if ('rows' in block) table(block.rows, block.kind === 'table');
    else if (block.kind === 'break') y = 0;
    else if (block.kind === 'title') {
      paragraph(block.text, { size: 24, isBold: true, color: issuer.color });
      paragraph(issuer.name, { size: 12, color: GREY });
    } else if (block.kind === 'heading') {
      y -= 8;
      paragraph(block.text, { size: 14, isBold: true, color: issuer.color });
    } else paragraph(block.text, { size: 11.5 }, block.kind === 'item' ? '•' : '');
  }

  const pages = document.getPages();
  for (page of pages) {
    const style = { size: 8.5, color: GREY };
    const number = `Page ${pages.indexOf(page) + 1} of ${pages.length}`;
    write(`${issuer.name}, ${issuer.address}`, MARGIN, 44, style);
    write(number, WIDTH - MARGIN - widthOf(number, style), 44, style);
  }
  if (password) await protect(document, password);
  return document.save({ useObjectStreams: false });
}

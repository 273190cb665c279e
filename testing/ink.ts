import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { PDFDocument } from 'pdf-lib';

import { scratchFolder } from './scratch';

/**
 * The box around all that is not white on a page as poppler displays it, in points from its top left.
 * Null for a blank page.
 */
export function inkBox(pdfBytes, page = 1) {
  const file = `${scratchFolder()}/page.pdf`;
  fs.writeFileSync(file, pdfBytes);
  const options = ['-gray', '-cropbox', '-r', '72', '-f', `${page}`, '-l', `${page}`];
  const picture = execFileSync('pdftoppm', [...options, file], { maxBuffer: Infinity });
  const [width, height] = picture.toString('latin1', 0, 32).split(/\s/).slice(1, 3).map(Number);
  const pixels = picture.subarray(-width * height);
  const box = { left: width, top: height, right: 0, bottom: 0 };
  pixels.forEach((grey, index) => {
    if (grey > 245) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, y + 1);
  });
  return box.right === 0 ? null : box;
}

/** One point for each pixel. */
export async function pdfOfPng(pngBytes) {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedPng(Buffer.from(pngBytes).toString('base64'));
  pdf.addPage([image.width, image.height]).drawImage(image);
  return pdf.save();
}

/** The same as `inkBox` for a PNG, in pixels. */
export const pngInkBox = async (pngBytes) => inkBox(await pdfOfPng(pngBytes));

/** The largest distance between matching edges of two boxes. */
export const boxDistance = (a, b) =>
  Math.max(...['left', 'top', 'right', 'bottom'].map((edge) => Math.abs(a[edge] - b[edge])));

import { PDFHexString, type PDFContext, type PDFDict } from 'pdf-lib';

import { hexOf } from '../edit/values';
import type { Canvas } from './canvas';

/** A path on the author's computer leads nowhere, and a script has no place in a PDF. */
const WEB_ADDRESS = /^(?:https?|ftp|mailto|tel|sms):/i;

/** Null for an address that a PDF should not link to. A URI in a PDF is ASCII. */
export function uriOf(address: string): string | null {
  const full = address.trim().replace(/^(?=www\.)/i, 'https://');
  if (!WEB_ADDRESS.test(full)) return null;
  return full.replace(/[^\x21-\x7e]+/g, (text) =>
    hexOf(String.fromCharCode(...new TextEncoder().encode(text)))
      .toUpperCase()
      .replace(/../g, '%$&'),
  );
}

export function linkAnnotations(context: PDFContext, { links, pageHeight }: Canvas): PDFDict[] {
  return links.flatMap(({ address, area: { x, y, width, height } }) => {
    const uri = uriOf(address);
    if (!uri) return [];
    const Rect = [x, pageHeight - y - height, x + width, pageHeight - y].map((side) =>
      Number(side.toFixed(2)),
    );
    const A = { S: 'URI', URI: PDFHexString.of(hexOf(uri)) };
    return context.obj({ Type: 'Annot', Subtype: 'Link', Rect, Border: [0, 0, 0], A });
  });
}

import type { PDFContext, PDFRef } from 'pdf-lib';

import { bytesOf } from '../file/syntax';
import { deflated } from '../file/write-file';

/** The most that the format allows. */
const ENTRIES_PER_BLOCK = 100;

export const hexCode = (code: number, digits: number) => code.toString(16).padStart(digits, '0');

/** Deflates only what is large enough to be worth the time. */
export function addStream(context: PDFContext, bytes: Uint8Array, entries = {}, least?: number): PDFRef {
  const [filter, contents] = deflated(bytes, least);
  return context.register(context.stream(contents, filter ? { ...entries, Filter: 'FlateDecode' } : entries));
}

/** The map by which readers copy and search text. `texts` are those of the codes from 1 on. */
export function addToUnicode(context: PDFContext, texts: string[], digits: number): PDFRef {
  const entries = texts.map((text, index) => {
    const units = Array.from({ length: text.length }, (_, at) => hexCode(text.charCodeAt(at), 4));
    return `<${hexCode(index + 1, digits)}> <${units.join('')}>`;
  });
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    `1 begincodespacerange <${'0'.repeat(digits)}> <${'f'.repeat(digits)}> endcodespacerange`,
  ];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_BLOCK) {
    const block = entries.slice(start, start + ENTRIES_PER_BLOCK);
    lines.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  lines.push('endcmap CMapName currentdict /CMap defineresource pop end end');
  return addStream(context, bytesOf(lines.join('\n')));
}
